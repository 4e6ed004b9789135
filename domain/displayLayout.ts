import type { Size } from "@/domain/geometry"
import { estimateTextWidth, getLineHeight } from "@/domain/textMetrics"

const MIN_LABEL_FONT_SIZE = 32
const LABEL_FONT_SIZES = [56, 48, 40]
const MAX_LABEL_LINE_COUNT = 2
const SHORT_PHRASE_FONT_SIZE = 24
const LONG_PHRASE_FONT_SIZE = 18
const MAX_SHORT_PHRASE_LENGTH = 60
const MIN_PICTURE_SIZE = 140
/** Word wrapping leaves part of each line unused. */
const LINE_FILL_RATIO = 0.85

export const DISPLAY_TEXT_GAP = 24

type DisplayConstraints = {
  /** The space for picture and text together. */
  area: Size
  isLandscape: boolean
  label: string
  /** Empty when no phrase is shown. */
  phrase: string
  phraseFontSize: number
}

type DisplayLayout = { pictureSize: number; labelFontSize: number }

/** A long phrase is set smaller, so that it leaves room for the picture. */
export function getPhraseFontSize(phrase: string): number {
  return phrase.length > MAX_SHORT_PHRASE_LENGTH
    ? LONG_PHRASE_FONT_SIZE
    : SHORT_PHRASE_FONT_SIZE
}

/** Returns the largest picture and label that fit Card display. */
export function computeDisplayLayout({
  area,
  isLandscape,
  label,
  phrase,
  phraseFontSize,
}: DisplayConstraints): DisplayLayout {
  if (isLandscape) {
    const pictureSize = Math.min(area.height, area.width / 2)
    return {
      pictureSize,
      labelFontSize: selectLabelFontSize(
        label,
        area.width - pictureSize - DISPLAY_TEXT_GAP,
      ),
    }
  }

  const labelFontSize = selectLabelFontSize(label, area.width)
  const textHeight =
    estimateLineCount(label, labelFontSize, area.width) *
      getLineHeight(labelFontSize) +
    estimateLineCount(phrase, phraseFontSize, area.width) *
      getLineHeight(phraseFontSize)
  const remainingHeight = area.height - DISPLAY_TEXT_GAP - textHeight
  return {
    pictureSize: Math.min(
      area.width,
      Math.max(remainingHeight, MIN_PICTURE_SIZE),
    ),
    labelFontSize,
  }
}

function selectLabelFontSize(label: string, lineWidth: number): number {
  const isFitting = (fontSize: number): boolean =>
    estimateLineCount(label, fontSize, lineWidth) <= MAX_LABEL_LINE_COUNT &&
    label
      .split(" ")
      .every((word) => estimateTextWidth(word, fontSize) <= lineWidth)
  return LABEL_FONT_SIZES.find(isFitting) ?? MIN_LABEL_FONT_SIZE
}

function estimateLineCount(
  text: string,
  fontSize: number,
  lineWidth: number,
): number {
  const textWidth = estimateTextWidth(text, fontSize)
  return Math.ceil(
    textWidth /
      (textWidth <= lineWidth ? lineWidth : lineWidth * LINE_FILL_RATIO),
  )
}
