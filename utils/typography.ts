import { createContext, use } from "react"
import type { TextStyle } from "react-native"

import { getLineHeight } from "@/domain/textMetrics"
import { fontFamilies } from "@/utils/theme"

const MAX_FONT_SCALE = 2

/** The limit for text inside a control of fixed size, such as a header or the sentence strip. */
export const MAX_FIXED_FONT_SCALE = 1.3

export const FontScaleContext = createContext(1)

/** Returns the system font scale, clamped to [1, maxScale]: no text falls below its design size. */
export function useFontScale(maxScale: number = MAX_FONT_SCALE): number {
  return Math.min(Math.max(use(FontScaleContext), 1), maxScale)
}

/** `fontSize` is in dp, with the font scale already applied. */
export function getFontStyle(fontSize: number, isBold: boolean): TextStyle {
  return {
    fontFamily: isBold ? fontFamilies.bold : fontFamilies.regular,
    fontSize,
    lineHeight: getLineHeight(fontSize),
  }
}
