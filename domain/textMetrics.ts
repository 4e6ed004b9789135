const LINE_HEIGHT_EM = 1.3

/** Approximate advance widths of the bold app font, in em. The first matching pattern applies. */
const GLYPH_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ ijl.,:;!'’]/, 0.31],
  [/[frtI-]/, 0.41],
  [/[mwMW]/, 0.86],
  [/[A-Z]/, 0.68],
  // CJK characters and emoji.
  [/[\u2600-\u{10FFFF}]/u, 1.1],
]
const DEFAULT_GLYPH_WIDTH_EM = 0.58
const ASCII_WIDTHS_EM = Array.from({ length: 128 }, (_, code) =>
  getGlyphWidth(String.fromCharCode(code)),
)

export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_EM)
}

/** Estimates the width of `text` on one line, so that a layout needs no measuring pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0
  for (const glyph of text)
    widthEm += ASCII_WIDTHS_EM[glyph.charCodeAt(0)] ?? getGlyphWidth(glyph)
  return widthEm * fontSize
}

function getGlyphWidth(glyph: string): number {
  return (
    GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ??
    DEFAULT_GLYPH_WIDTH_EM
  )
}
