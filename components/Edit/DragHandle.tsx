import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from "react-native-gesture-handler"
import { scheduleOnRN } from "react-native-worklets"

import type { DragControls } from "@/components/Edit/useGridDrag"
import AssistiveButton from "@/components/Guard/AssistiveButton"
import Icon from "@/components/Icon"
import { getCellPosition, type DragGrid } from "@/domain/dragGeometry"
import type { Point } from "@/domain/geometry"
import { listMoves } from "@/domain/moves"
import { minTargetSizes, radii, useTheme } from "@/utils/theme"

type Props = {
  itemId: string
  name: string
  index: number
  grid: DragGrid
  dragControls: DragControls
  onMove(targetIndex: number): void
  /** Called for activation by a keyboard or assistive technology, which cannot drag. */
  onActivate(): void
}

/** The callbacks run on the UI thread. With no minimum distance the drag wins over the scroll view. */
function createDragGesture(
  itemId: string,
  cellPosition: Point,
  { dragPosition, scrollOffset, startDrag, endDrag }: DragControls,
): PanGesture {
  return Gesture.Pan()
    .minDistance(0)
    .onStart(() => {
      dragPosition.set({
        x: cellPosition.x,
        y: cellPosition.y - scrollOffset.get(),
      })
      scheduleOnRN(startDrag, itemId)
    })
    .onChange(({ changeX, changeY }) => {
      const { x, y } = dragPosition.get()
      dragPosition.set({ x: x + changeX, y: y + changeY })
    })
    .onEnd(() => scheduleOnRN(endDrag, itemId))
}

export default function DragHandle({
  itemId,
  name,
  index,
  grid,
  dragControls,
  onMove,
  onActivate,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const moves = listMoves(index, grid.itemCount).filter(
    (move) => move.isPossible,
  )

  function runMove(actionName: string): void {
    const move = moves.find((candidate) => candidate.name === actionName)
    if (!move) return
    onMove(move.targetIndex)
    AccessibilityInfo.announceForAccessibility(
      t("edit.position", {
        position: move.targetIndex + 1,
        total: grid.itemCount,
      }),
    )
  }

  return (
    <AssistiveButton
      aria-label={t("edit.reorderItem", { name })}
      accessibilityActions={moves.map((move) => ({
        name: move.name,
        label: t(`edit.${move.name}`),
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        runMove(nativeEvent.actionName)
      }
      onActivate={onActivate}
      style={styles.button}
    >
      <GestureDetector
        gesture={createDragGesture(
          itemId,
          getCellPosition(grid, index),
          dragControls,
        )}
      >
        <View style={styles.touchArea}>
          <View style={[styles.backdrop, { backgroundColor: colors.surface }]}>
            <Icon
              name={grid.columnCount === 1 ? "menu" : "move"}
              color="onSurfaceVariant"
            />
          </View>
        </View>
      </GestureDetector>
    </AssistiveButton>
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  touchArea: {
    width: minTargetSizes.editorControl,
    height: minTargetSizes.editorControl,
    padding: 5,
  },
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.thumbnail,
  },
})
