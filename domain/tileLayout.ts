import { estimateTextWidth, getLineHeight } from "@/domain/textMetrics"

export const TILE_BORDER_WIDTH = 2
export const TILE_BOTTOM_BORDER_WIDTH = 5
export const LABEL_PADDING = 2

const LABEL_FONT_SIZE = 22
const MIN_LABEL_FONT_SIZE = 18
const MIN_WIDTH_FOR_FULL_LABEL = 140
/** The font scale stops where a line would hold fewer than about nine characters. */
const MIN_LINE_WIDTH_EM = 5

export type LabelLayout = {
  /** In dp, with the font scale applied. */
  fontSize: number
  bandHeight: number
  maxLineCount: number
}

export type TileLayout = {
  tileWidth: number
  tileHeight: number
  /** null leaves the label out. */
  labelLayout: LabelLayout | null
}

export function getLabelLineWidth(tileWidth: number): number {
  return tileWidth - 2 * (TILE_BORDER_WIDTH + LABEL_PADDING)
}

/** Returns the label size that all tiles of a grid share. The band has two lines if any of `labels` needs them. */
function computeLabelLayout(
  tileWidth: number,
  fontScale: number,
  labels: readonly string[],
): LabelLayout {
  const isCompact = tileWidth < MIN_WIDTH_FOR_FULL_LABEL
  const baseSize = isCompact ? MIN_LABEL_FONT_SIZE : LABEL_FONT_SIZE
  const lineWidth = getLabelLineWidth(tileWidth)
  const fontSize = Math.max(
    baseSize,
    Math.floor(Math.min(baseSize * fontScale, lineWidth / MIN_LINE_WIDTH_EM)),
  )
  const lineHeight = getLineHeight(fontSize)
  const needsTwoLines = labels.some(
    (label) => estimateTextWidth(label, fontSize) > lineWidth,
  )
  const singleLinePadding = isCompact ? 10 : 14

  return {
    fontSize,
    maxLineCount: 2,
    bandHeight: needsTwoLines
      ? 2 * lineHeight + 4
      : lineHeight + singleLinePadding,
  }
}

/** Returns the layout of tiles of `tileWidth` that have a square picture above their `labels`. */
export function computeTileLayout(
  tileWidth: number,
  fontScale: number,
  labels: readonly string[] | null,
): TileLayout {
  const labelLayout = labels && computeLabelLayout(tileWidth, fontScale, labels)
  const tileHeight =
    tileWidth -
    TILE_BORDER_WIDTH +
    TILE_BOTTOM_BORDER_WIDTH +
    (labelLayout?.bandHeight ?? 0)
  return { tileWidth, tileHeight, labelLayout }
}

/** Returns the shorter edge of the tile's picture area. */
export function getPictureSize({
  tileWidth,
  tileHeight,
  labelLayout,
}: TileLayout): number {
  return Math.min(tileWidth, tileHeight - (labelLayout?.bandHeight ?? 0))
}
