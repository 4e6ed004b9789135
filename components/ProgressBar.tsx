import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { useTheme } from "@/utils/theme"

type Props = {
  /** The accessible name. */
  label: string
  /** From 0 to 1. */
  fraction: number
}

export default function ProgressBar({ label, fraction }: Props): ReactNode {
  const { colors } = useTheme()
  const percent = Math.round(fraction * 100)

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors.primary },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    alignSelf: "stretch",
    overflow: "hidden",
    height: 8,
    borderRadius: 4,
  },
  fill: { height: "100%", borderRadius: 4 },
})
