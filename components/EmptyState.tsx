import type { ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"

import EmptyIllustration from "@/components/EmptyIllustration"
import type { IconName } from "@/components/Icon"
import Text from "@/components/Text"
import { useContentSize } from "@/components/useContentSize"
import { spacing } from "@/utils/theme"

type Props = {
  title: string
  message?: string
  /** The icon on the illustration's front card. */
  icon?: IconName
  /** The action that resolves the state. */
  children?: ReactNode
}

const MIN_HEIGHT_FOR_FULL_ILLUSTRATION = 640

export default function EmptyState({
  title,
  message,
  icon = "image",
  children,
}: Props): ReactNode {
  const { height } = useContentSize()

  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <EmptyIllustration
        icon={icon}
        scale={height < MIN_HEIGHT_FOR_FULL_ILLUSTRATION ? 0.6 : 1}
      />
      <Text
        role="heading"
        size="title"
        isBold
        isCentered
        maxFontScale={1.5}
        style={[styles.text, styles.title]}
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text color="onSurfaceVariant" isCentered style={styles.text}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.action}>{children}</View> : null}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: spacing.lg,
  },
  text: { width: "100%", maxWidth: 420 },
  title: { marginTop: spacing.lg },
  action: { maxWidth: "100%", marginTop: spacing.md },
})
