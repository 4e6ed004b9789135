import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import EditorHeader, { type EditorHeaderProps } from "@/components/EditorHeader"
import Screen from "@/components/Screen"
import { MAX_FORM_WIDTH, spacing } from "@/utils/theme"

type Props = EditorHeaderProps & {
  /** Fills the space between header and footer, without padding. */
  children: ReactNode
  /** Stays at the bottom while `children` scroll. */
  footer?: ReactNode
  /** Lifts the width limit of forms, for a grid. */
  isFullWidth?: boolean
  isModal?: boolean
}

/** The frame of every Edit mode screen. */
export default function EditorScreen({
  children,
  footer,
  isFullWidth = false,
  isModal,
  ...headerProps
}: Props): ReactNode {
  return (
    <Screen isModal={isModal}>
      <View style={[styles.column, !isFullWidth && styles.formWidth]}>
        <EditorHeader {...headerProps} />
        <View style={styles.body}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: "center", width: "100%" },
  formWidth: { maxWidth: MAX_FORM_WIDTH },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
})
