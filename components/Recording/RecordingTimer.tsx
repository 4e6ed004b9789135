import { useEffect, useEffectEvent, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import ProgressBar from "@/components/ProgressBar"
import Text from "@/components/Text"
import { useWakeLock } from "@/components/useWakeLock"
import { MAX_RECORDING_MS } from "@/domain/sound"
import { minTargetSizes, spacing, useTheme } from "@/utils/theme"

const TICK_INTERVAL_MS = 100

/** Formats a duration below one minute: "0:07". */
function formatDuration(durationMs: number): string {
  return `0:${String(Math.floor(durationMs / 1000)).padStart(2, "0")}`
}

/** Shows the time since mount, and calls `onLimitReached` at MAX_RECORDING_MS. */
export default function RecordingTimer({
  onLimitReached,
}: {
  onLimitReached(): void
}): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [elapsedMs, setElapsedMs] = useState(0)
  // Android's shortest screen timeout is no longer than a recording.
  useWakeLock()

  const handleLimit = useEffectEvent(onLimitReached)
  useEffect(() => {
    const startTimeMs = performance.now()
    const limitTimer = setTimeout(handleLimit, MAX_RECORDING_MS)
    const tickTimer = setInterval(
      () =>
        setElapsedMs(
          Math.min(performance.now() - startTimeMs, MAX_RECORDING_MS),
        ),
      TICK_INTERVAL_MS,
    )
    return () => {
      clearTimeout(limitTimer)
      clearInterval(tickTimer)
    }
  }, [])

  return (
    <View style={styles.timer}>
      <View style={[styles.indicator, { backgroundColor: colors.error }]} />
      <Text role="timer" isBold style={styles.time}>
        {formatDuration(elapsedMs)}
      </Text>
      <View style={styles.progress}>
        <ProgressBar
          label={t("recording.timeUsed")}
          fraction={elapsedMs / MAX_RECORDING_MS}
        />
      </View>
      <Text color="onSurfaceVariant" style={styles.time}>
        {formatDuration(MAX_RECORDING_MS)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: minTargetSizes.editorControl,
  },
  indicator: { width: 14, height: 14, borderRadius: 7 },
  time: { fontVariant: ["tabular-nums"] },
  progress: { flex: 1 },
})
