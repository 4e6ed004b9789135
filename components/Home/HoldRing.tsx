import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedProps } from "react-native-reanimated"
import Svg, { Circle } from "react-native-svg"

import { useLinearProgress } from "@/components/useLinearProgress"
import { useTheme } from "@/utils/theme"

const STROKE_WIDTH = 5

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

/** A ring that closes clockwise from the top in `durationMs`. */
export default function HoldRing({
  durationMs,
  size,
}: {
  durationMs: number
  size: number
}): ReactNode {
  const { colors } = useTheme()
  const progress = useLinearProgress(durationMs)
  const radius = (size - STROKE_WIDTH) / 2
  const circumference = 2 * Math.PI * radius
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }))

  return (
    <View testID="hold-ring" style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width={size} height={size}>
        <AnimatedCircle
          cx={size / 2}
          cy={size / 2}
          r={radius}
          fill="none"
          stroke={colors.primary}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: "-90deg" }], pointerEvents: "none" },
})
