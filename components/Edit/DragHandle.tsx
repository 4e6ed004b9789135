import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, StyleSheet } from "react-native"
import Sortable from "react-native-sortables"

import AssistiveButton from "@/components/Guard/AssistiveButton"
import Icon, { type IconName } from "@/components/Icon"
import { listMoves } from "@/domain/moves"
import { minTargetSizes, radii, useTheme } from "@/utils/theme"

type Props = {
  name: string
  icon: IconName
  index: number
  itemCount: number
  onMove(targetIndex: number): void
  /** Called for activation by a keyboard or assistive technology, which cannot drag. */
  onActivate(): void
}

export default function DragHandle({
  name,
  icon,
  index,
  itemCount,
  onMove,
  onActivate,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const moves = listMoves(index, itemCount).filter((move) => move.isPossible)

  function runMove(actionName: string): void {
    const move = moves.find((candidate) => candidate.name === actionName)
    if (!move) return
    onMove(move.targetIndex)
    AccessibilityInfo.announceForAccessibility(
      t("edit.position", { position: move.targetIndex + 1, total: itemCount }),
    )
  }

  return (
    <Sortable.Handle>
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
        style={[styles.handle, { backgroundColor: colors.surface }]}
      >
        <Icon name={icon} color="onSurfaceVariant" />
      </AssistiveButton>
    </Sortable.Handle>
  )
}

const styles = StyleSheet.create({
  handle: {
    alignItems: "center",
    justifyContent: "center",
    width: minTargetSizes.editorControl,
    height: minTargetSizes.editorControl,
    borderRadius: radii.control,
  },
})
