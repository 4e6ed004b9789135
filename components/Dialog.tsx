import type { ReactNode } from "react"
import { Modal, ScrollView, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import Text from "@/components/Text"
import { radii, spacing, useTheme } from "@/utils/theme"

type Props = {
  title: string
  message?: string
  /** Content above the title, such as a thumbnail. */
  header?: ReactNode
  /** Content below the message, usually a ButtonRow. */
  children: ReactNode
  /** Called for Android's back button and the screen reader's escape gesture. */
  onDismiss(): void
}

/** A modal dialog that is open for as long as it is rendered. */
export default function Dialog({
  title,
  message,
  header,
  children,
  onDismiss,
}: Props): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onDismiss}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[
          styles.backdrop,
          { paddingVertical: Math.max(insets.top, insets.bottom, spacing.lg) },
        ]}
      >
        <View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.dialog,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
            },
          ]}
        >
          {header}
          <Text
            role="heading"
            size="heading"
            isBold
            isCentered
            style={styles.text}
          >
            {title}
          </Text>
          {message !== undefined && (
            <Text color="onSurfaceVariant" isCentered style={styles.text}>
              {message}
            </Text>
          )}
          <View style={styles.content}>{children}</View>
        </View>
      </ScrollView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 20,
  },
  dialog: {
    alignItems: "center",
    gap: spacing.sm,
    width: "100%",
    maxWidth: 420,
    padding: 20,
    borderWidth: 1.5,
    borderRadius: radii.panel,
  },
  text: { alignSelf: "stretch" },
  content: { alignSelf: "stretch", gap: spacing.md, marginTop: spacing.md },
})
