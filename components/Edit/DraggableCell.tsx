import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"

import type { DragControls } from "@/components/Edit/useGridDrag"
import { getCellPosition, type DragGrid } from "@/domain/dragGeometry"
import { radii, TRANSITION_MS, useTheme } from "@/utils/theme"

const TIMING = { duration: TRANSITION_MS }

type Props = {
  grid: DragGrid
  index: number
  isDragged: boolean
  dragControls: DragControls
  children: ReactNode
}

/** Follows the finger while it is dragged, and otherwise moves to the cell at `index`. */
export default function DraggableCell({
  grid,
  index,
  isDragged,
  dragControls,
  children,
}: Props): ReactNode {
  const { colors } = useTheme()
  const { dragPosition, scrollOffset } = dragControls
  const { x, y } = getCellPosition(grid, index)
  const maxLeft = getCellPosition(grid, grid.columnCount - 1).x

  const positionStyle = useAnimatedStyle(() => {
    if (!isDragged)
      return { left: withTiming(x, TIMING), top: withTiming(y, TIMING) }
    const position = dragPosition.get()
    return {
      left: Math.max(0, Math.min(position.x, maxLeft)),
      top: position.y + scrollOffset.get(),
    }
  })

  return (
    <Animated.View
      style={[
        styles.cell,
        grid.itemSize,
        isDragged && styles.dragged,
        positionStyle,
      ]}
    >
      {children}
      {isDragged && (
        <View
          testID="drag-outline"
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            { borderColor: colors.primary },
          ]}
        />
      )}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  cell: { position: "absolute" },
  dragged: { zIndex: 1, transform: [{ scale: 1.02 }] },
  outline: {
    borderWidth: 2,
    borderRadius: radii.tile,
    boxShadow: "0 8px 18px rgba(0, 0, 0, 0.22)",
    pointerEvents: "none",
  },
})
