import type { ReactNode } from "react"
import { ScrollView, StyleSheet } from "react-native"

import { spacing } from "@/utils/theme"

/** The scrolling content of an EditorScreen that has no text field. */
export default function ScrollBody({
  children,
}: {
  children: ReactNode
}): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={scrollBodyStyles.content}>
      {children}
    </ScrollView>
  )
}

export const scrollBodyStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
})
