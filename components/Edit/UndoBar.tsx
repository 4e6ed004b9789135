import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, StyleSheet, View } from "react-native"

import Button from "@/components/Button"
import Text from "@/components/Text"
import { useEditState } from "@/stores/editStore"
import { minTargetSizes, radii, spacing, useTheme } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"
import { useAnnouncement } from "@/utils/useAnnouncement"

export default function UndoBar({ name }: { name: string }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const undoDeletion = useEditState((state) => state.undoDeletion)
  useAnnouncement(t("edit.deletedAnnouncement", { name }))

  async function handleUndo(): Promise<void> {
    if (await undoDeletion())
      AccessibilityInfo.announceForAccessibility(t("edit.restored", { name }))
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
      <Text
        role="status"
        color="onInverseSurface"
        numberOfLines={3}
        maxFontScale={MAX_FIXED_FONT_SCALE}
        style={styles.message}
      >
        {t("edit.deleted", { name })}
      </Text>
      <Button
        variant="inverse"
        icon="rotate-ccw"
        label={t("edit.undo")}
        maxFontScale={MAX_FIXED_FONT_SCALE}
        onPress={() => void handleUndo()}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: minTargetSizes.communicatorControl,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
})
