import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Text from "@/components/Text"
import { useContentSize } from "@/components/useContentSize"
import { HEADER_CONTROL_SIZE, HEADER_MARGIN } from "@/domain/headerLayout"
import { radii, spacing, useTheme } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

const ARROW_SIZE = 16

/** A callout that points at the gear. In landscape it floats beside the empty state. */
export default function GateHint(): ReactNode {
  const { t } = useTranslation()
  const { width, height } = useContentSize()
  const backgroundColor = useTheme().colors.primaryContainer
  const isLandscape = width > height
  const maxFontScale = isLandscape ? 1 : MAX_FIXED_FONT_SCALE

  return (
    <View
      style={[
        styles.callout,
        isLandscape && styles.floating,
        { backgroundColor },
      ]}
    >
      <View style={[styles.arrow, { backgroundColor }]} />
      <Text isBold color="onPrimaryContainer" maxFontScale={maxFontScale}>
        {t("board.gate.hintTitle")}
      </Text>
      <Text color="onPrimaryContainer" maxFontScale={maxFontScale}>
        {t("board.gate.hint")}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  callout: {
    alignSelf: "flex-end",
    marginHorizontal: HEADER_MARGIN,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  floating: { position: "absolute", right: 0, maxWidth: "33%" },
  arrow: {
    position: "absolute",
    top: -ARROW_SIZE / 2 + 1,
    right: (HEADER_CONTROL_SIZE - ARROW_SIZE) / 2,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    borderRadius: 3,
    transform: [{ rotate: "45deg" }],
  },
})
