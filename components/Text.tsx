import type { ReactNode } from "react"
import { Text as NativeText, type TextProps } from "react-native"

import { fontSizes, useTheme, type ColorRole } from "@/utils/theme"
import { getFontStyle, useFontScale } from "@/utils/typography"

type Props = TextProps & {
  /** A token, or a size in sp. */
  size?: keyof typeof fontSizes | number
  color?: ColorRole
  isBold?: boolean
  isCentered?: boolean
  maxFontScale?: number
}

/**
 * Applies the system font scale itself instead of leaving it to the platform: Android 14 scales
 * non-linearly, and the grids compute their tile heights from the same linear factor.
 */
export default function Text({
  size = "body",
  color = "onSurface",
  isBold = false,
  isCentered = false,
  maxFontScale,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme()
  const fontScale = useFontScale(maxFontScale)
  const fontSize = typeof size === "number" ? size : fontSizes[size]

  return (
    <NativeText
      {...textProps}
      allowFontScaling={false}
      style={[
        getFontStyle(fontSize * fontScale, isBold),
        { color: colors[color], textAlign: isCentered ? "center" : "left" },
        style,
      ]}
    />
  )
}
