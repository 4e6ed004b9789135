import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import Text from "@/components/Text"
import { spacing } from "@/utils/theme"
import { useFontScale } from "@/utils/typography"

export type RowProps = {
  title: string
  description?: string
  leading?: ReactNode
  isDisabled?: boolean
}

const MIN_TEXT_WIDTH = 120

/** A row of a Panel. `children` is its control, which moves below the text when space is short. */
export default function Row({
  title,
  description,
  leading,
  isDisabled = false,
  children,
}: RowProps & { children?: ReactNode }): ReactNode {
  const fontScale = useFontScale()

  return (
    <View style={styles.row}>
      {leading}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text isBold color={isDisabled ? "onSurfaceVariant" : "onSurface"}>
          {title}
        </Text>
        {description !== undefined && (
          <Text size="caption" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.md,
    rowGap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexShrink: 1 },
})
