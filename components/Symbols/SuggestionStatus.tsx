import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, StyleSheet, View } from "react-native"

import Icon from "@/components/Icon"
import Text from "@/components/Text"
import { radii, spacing, useTheme } from "@/utils/theme"

type Props = { status: "hint" | "loading" | "noMatch"; height: number }

/** Two lines at this scale fit the row of the narrowest phone. */
const MAX_FONT_SCALE = 1.1

/** Holds the space of the suggestions while there are none. */
export default function SuggestionStatus({ status, height }: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View
      style={[styles.row, { height, backgroundColor: colors.surfaceContainer }]}
    >
      {status === "loading" ? (
        <ActivityIndicator aria-hidden color={colors.onSurfaceVariant} />
      ) : (
        <Icon
          name={status === "hint" ? "smile" : "search"}
          color="onSurfaceVariant"
        />
      )}
      <Text
        size="caption"
        color="onSurfaceVariant"
        numberOfLines={2}
        maxFontScale={MAX_FONT_SCALE}
        style={styles.message}
      >
        {t(`symbols.suggestions.${status}`)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
})
