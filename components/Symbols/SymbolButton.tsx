import type { ReactNode } from "react"
import { Pressable, StyleSheet, View } from "react-native"

import SvgPicture from "@/components/Picture/SvgPicture"
import Text from "@/components/Text"
import { PRESSED_OPACITY, radii, spacing, useTheme } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

type Props = {
  /** The accessible name. */
  label: string
  svgText: string
  /** The width in dp. A caption adds to the height. */
  size: number
  role?: "button" | "radio"
  isSelected?: boolean
  /** Shows `label` under the picture. */
  hasCaption?: boolean
  onPress(): void
}

const MIN_SIZE_FOR_CONTROL_RADIUS = 64

export default function SymbolButton({
  label,
  svgText,
  size,
  role = "button",
  isSelected = false,
  hasCaption = false,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme()
  const borderRadius =
    size < MIN_SIZE_FOR_CONTROL_RADIUS ? radii.thumbnail : radii.control

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === "radio" ? isSelected : undefined}
      // ARIA does not allow aria-selected on a button, but both phone platforms announce this state.
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={({ pressed }) => [
        hasCaption && styles.captioned,
        {
          width: size,
          borderRadius,
          backgroundColor: colors.imageBackground,
          opacity: pressed ? PRESSED_OPACITY : 1,
        },
      ]}
    >
      <View style={{ height: size }}>
        <SvgPicture svgText={svgText} />
      </View>
      {hasCaption && (
        <Text
          size="caption"
          color="onImageBackground"
          isBold
          isCentered
          numberOfLines={2}
          maxFontScale={MAX_FIXED_FONT_SCALE}
          style={styles.caption}
        >
          {label}
        </Text>
      )}
      {isSelected && (
        <View
          style={[
            styles.outlineGap,
            { borderRadius, borderColor: colors.surface },
          ]}
        />
      )}
      <View
        style={[
          StyleSheet.absoluteFill,
          {
            borderRadius,
            borderWidth: isSelected ? 3 : 1.5,
            borderColor: isSelected ? colors.primary : colors.outlineVariant,
          },
        ]}
      />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  captioned: { flexGrow: 1 },
  caption: {
    marginTop: -spacing.sm,
    paddingHorizontal: 2,
    paddingBottom: spacing.sm,
  },
  // The dark theme's primary colour is as light as the picture's background, so a dark line separates them.
  outlineGap: { position: "absolute", inset: 0, borderWidth: 5.5 },
})
