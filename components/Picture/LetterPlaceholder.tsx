import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import Icon from "@/components/Icon"
import Text from "@/components/Text"
import { getInitial } from "@/domain/text"
import { useTheme } from "@/utils/theme"

const GLYPH_TO_PICTURE_RATIO = 0.46

/** Fills its parent with the initial of `label`, or with an icon while `label` is blank. */
export default function LetterPlaceholder({
  label,
  size,
}: {
  label: string
  size: number
}): ReactNode {
  const { colors } = useTheme()
  const initial = getInitial(label)
  const glyphSize = Math.round(size * GLYPH_TO_PICTURE_RATIO)

  return (
    <View
      aria-hidden
      testID="letter-placeholder"
      style={[
        StyleSheet.absoluteFill,
        styles.centered,
        { backgroundColor: colors.surface },
      ]}
    >
      {initial === "" ? (
        <Icon name="image" size={glyphSize} color="onSurfaceVariant" />
      ) : (
        <Text isBold size={glyphSize} maxFontScale={1}>
          {initial}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
})
