import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import ProgressBar from "@/components/ProgressBar"
import Text from "@/components/Text"
import { useWakeLock } from "@/components/useWakeLock"
import { minTargetSizes, spacing } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

export type BatchProgress = { completedCount: number; totalCount: number }

type Props = BatchProgress & { phase: "preparing" | "saving" }

export default function BatchProgressBar({
  phase,
  completedCount,
  totalCount,
}: Props): ReactNode {
  const { t } = useTranslation()
  useWakeLock()
  const label = t(`forms.several.${phase}`, {
    position: Math.min(completedCount + 1, totalCount),
    total: totalCount,
  })

  return (
    <View style={styles.container}>
      <Text isBold isCentered maxFontScale={MAX_FIXED_FONT_SCALE}>
        {label}
      </Text>
      <ProgressBar label={label} fraction={completedCount / totalCount} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: minTargetSizes.communicatorControl,
  },
})
