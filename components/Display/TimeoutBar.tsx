import { useEffect, useEffectEvent, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"

import { useLinearProgress } from "@/components/useLinearProgress"
import { useTheme } from "@/utils/theme"

type Props = { timeoutMs: number; color: string; onTimeout(): void }

/** Shows the time left, and calls `onTimeout` at its end. Remounting restarts it. */
export default function TimeoutBar({
  timeoutMs,
  color,
  onTimeout,
}: Props): ReactNode {
  const { colors, isDark } = useTheme()
  const progress = useLinearProgress(timeoutMs)
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 - progress.get() }],
  }))

  const handleTimeout = useEffectEvent(onTimeout)
  useEffect(() => {
    const timer = setTimeout(handleTimeout, timeoutMs)
    return () => clearTimeout(timer)
  }, [timeoutMs])

  return (
    <View
      testID="timeout-bar"
      style={[
        styles.track,
        { backgroundColor: isDark ? colors.surfaceContainer : colors.surface },
      ]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: color }, fillStyle]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { overflow: "hidden", height: 8, borderRadius: 4 },
  fill: { flex: 1, transformOrigin: "left" },
})
