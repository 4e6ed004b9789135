import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"
import { useItemContext } from "react-native-sortables"

import { useTheme } from "@/utils/theme"

/** Gives its parent an outline and a shadow while that item is dragged. */
export default function DragOutline({
  borderRadius,
}: {
  borderRadius: number
}): ReactNode {
  const { colors } = useTheme()
  const { activationAnimationProgress } = useItemContext()
  const visibility = useAnimatedStyle(() => ({
    opacity: activationAnimationProgress.get(),
  }))

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.outline,
        { borderRadius, borderColor: colors.primary },
        visibility,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: 2,
    boxShadow: "0 8px 18px rgba(0, 0, 0, 0.22)",
    pointerEvents: "none",
  },
})
