import { Children, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { radii, useTheme } from "@/utils/theme"

/** A rounded surface that draws a divider between its children. */
export default function Panel({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const { colors } = useTheme()
  const rows = Children.toArray(children) as ReactElement[]

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {rows.map((row, index) => (
        <View
          key={row.key}
          style={
            index > 0 && [
              styles.divided,
              { borderColor: colors.outlineVariant },
            ]
          }
        >
          {row}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { overflow: "hidden", borderWidth: 1.5, borderRadius: radii.panel },
  divided: { borderTopWidth: 1 },
})
