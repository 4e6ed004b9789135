import type { ReactNode } from "react"
import { Pressable, StyleSheet, View } from "react-native"

import Icon, { type IconName } from "@/components/Icon"
import Text from "@/components/Text"
import {
  minTargetSizes,
  PRESSED_OPACITY,
  radii,
  spacing,
  useTheme,
} from "@/utils/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"

export const NOTICE_COLORS = {
  error: { background: "errorContainer", foreground: "error" },
  info: { background: "primaryContainer", foreground: "onPrimaryContainer" },
} as const

type Props = {
  /** An error is announced to screen readers. */
  variant: keyof typeof NOTICE_COLORS
  message: string
  title?: string
  icon?: IconName
  action?: { label: string; onPress(): void }
}

export default function Notice({
  variant,
  message,
  title,
  icon,
  action,
}: Props): ReactNode {
  const { colors } = useTheme()
  const isError = variant === "error"
  useAnnouncement(isError ? message : null)
  const { background, foreground } = NOTICE_COLORS[variant]

  return (
    <View
      role={isError ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon
        name={icon ?? (isError ? "alert-circle" : "info")}
        color={foreground}
      />
      <View style={styles.content}>
        {title !== undefined && (
          <Text isBold color={foreground}>
            {title}
          </Text>
        )}
        <Text
          size={title === undefined ? "body" : "caption"}
          color={foreground}
        >
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Text isBold color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: "stretch",
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1 },
  action: {
    alignSelf: "flex-start",
    justifyContent: "center",
    minWidth: minTargetSizes.editorControl,
    minHeight: minTargetSizes.editorControl,
    marginBottom: -spacing.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
  actionLabel: { textDecorationLine: "underline" },
})
