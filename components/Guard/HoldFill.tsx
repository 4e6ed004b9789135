import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"

import { useLinearProgress } from "@/components/useLinearProgress"
import { useTheme } from "@/utils/theme"

export default function HoldFill({ holdMs }: { holdMs: number }): ReactNode {
  const { categoryColors } = useTheme()
  const progress = useLinearProgress(holdMs)
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: progress.get() }],
  }))

  return (
    <Animated.View
      testID="hold-fill"
      style={[
        StyleSheet.absoluteFill,
        styles.fill,
        { backgroundColor: categoryColors.teal.edge },
        fillStyle,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  fill: { opacity: 0.5, transformOrigin: "bottom" },
})
