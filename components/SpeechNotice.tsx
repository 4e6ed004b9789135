import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Icon from "@/components/Icon"
import Text from "@/components/Text"
import { HEADER_CONTROL_SIZE } from "@/domain/headerLayout"
import { radii, spacing, useTheme } from "@/utils/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"

/** `children` is the button that dismisses the notice. */
export default function SpeechNotice({
  children,
}: {
  children?: ReactNode
}): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const message = t("board.speechUnavailable")
  useAnnouncement(message)

  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <Icon name="volume-x" />
      <Text role="alert" isBold maxFontScale={1} style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: HEADER_CONTROL_SIZE,
    padding: 6,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  message: { flex: 1 },
})
