import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import HoldFill from "@/components/Guard/HoldFill"
import { useTheme } from "@/utils/theme"

/** Covers a pressed control with a tint and a border, and fills it while `holdMs` runs. */
export default function PressFeedback({
  holdMs,
  borderRadius,
}: {
  holdMs: number
  borderRadius: number
}): ReactNode {
  const { colors } = useTheme()

  return (
    <View
      testID="press-feedback"
      style={[
        StyleSheet.absoluteFill,
        styles.frame,
        { borderRadius, borderColor: colors.focus },
      ]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.tint,
          { backgroundColor: colors.outline },
        ]}
      />
      {holdMs > 0 && <HoldFill holdMs={holdMs} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderWidth: 4 },
  tint: { opacity: 0.25 },
})
