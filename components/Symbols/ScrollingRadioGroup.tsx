import type { ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"

import { spacing } from "@/utils/theme"

type Props = {
  /** The accessible name. */
  label: string
  children: ReactNode
}

export default function ScrollingRadioGroup({
  label,
  children,
}: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
    paddingBottom: 10,
  },
})
