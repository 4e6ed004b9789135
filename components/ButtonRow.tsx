import { Children, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/utils/theme"

/** Lays out buttons side by side, and stacks them when their labels do not fit. */
export default function ButtonRow({
  children,
}: {
  children: ReactNode
}): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
  },
  cell: { flexGrow: 1, minWidth: "44%", maxWidth: "100%" },
})
