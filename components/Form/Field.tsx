import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import FieldError from "@/components/Form/FieldError"
import Text from "@/components/Text"
import { spacing } from "@/utils/theme"

type Props = {
  title: string
  /** Small text at the end of the title's line. */
  note?: string
  errorMessage?: string | null
  children: ReactNode
}

export default function Field({
  title,
  note,
  errorMessage,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text isBold style={styles.title}>
          {title}
        </Text>
        {note !== undefined && (
          <Text size="caption" color="onSurfaceVariant">
            {note}
          </Text>
        )}
      </View>
      {children}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
})
