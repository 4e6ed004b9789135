import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import ErrorAnchor from "@/components/Form/ErrorAnchor"
import Icon from "@/components/Icon"
import Text from "@/components/Text"
import { spacing } from "@/utils/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"

export default function FieldError({
  message,
}: {
  message: string
}): ReactNode {
  useAnnouncement(message)

  return (
    <ErrorAnchor scope="field">
      <View style={styles.row}>
        <Icon name="alert-circle" size={20} color="error" />
        <Text role="alert" isBold color="error" style={styles.message}>
          {message}
        </Text>
      </View>
    </ErrorAnchor>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  message: { flex: 1 },
})
