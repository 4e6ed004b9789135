import type { Size } from "@/domain/geometry"
import { computeTileLayout, type TileLayout } from "@/domain/tileLayout"

const MIN_TILE_SIZE = 64

/** Below this cell width the margins give way to the labels. */
const MIN_CELL_WIDTH_FOR_FULL_MARGINS = 112
/** Leaves the top of the next row visible, which shows that the grid scrolls. */
const MAX_ROW_TO_VIEWPORT_RATIO = 0.86
/** A page may flatten its tiles by this much to hold one more row. */
const MIN_PAGED_ROW_RATIO = 0.75
/** On a tablet a row of this height is large enough, however wide its tiles are. */
const SUFFICIENT_ROW_HEIGHT = 260
const VIEWPORT_HEIGHT_PER_FONT_SCALE = 160
/** Labels grow with tiles that are larger than this, up to MAX_TILE_FONT_SCALE. */
const TILE_SIZE_PER_FONT_SCALE = 260
const MAX_TILE_FONT_SCALE = 1.5

export type GridLayout = TileLayout & {
  columnCount: number
  /** Rows on one page. */
  rowCount: number
  /** Space between tiles. Each cell has half of it on every side. */
  gap: number
  /** Space between the outer tiles and the sides of the viewport. */
  margin: number
}

type GridConstraints = {
  viewport: Size
  columnCount: number
  fontScale: number
  /** null for tiles without labels. */
  labels: readonly string[] | null
  isPaged: boolean
}

/** Returns one tile size for the whole grid: a square picture plus the label band, flattened to fit the viewport. */
export function computeGridLayout({
  viewport,
  columnCount,
  fontScale,
  labels,
  isPaged,
}: GridConstraints): GridLayout {
  const isNarrow =
    viewport.width / columnCount < MIN_CELL_WIDTH_FOR_FULL_MARGINS
  const gap = isNarrow ? 6 : 12
  const margin = isNarrow ? 8 : 16
  const tileWidth = Math.floor(
    (viewport.width - 2 * margin + gap) / columnCount - gap,
  )
  const tileScale = Math.min(
    Math.min(tileWidth, viewport.height * MAX_ROW_TO_VIEWPORT_RATIO) /
      TILE_SIZE_PER_FONT_SCALE,
    MAX_TILE_FONT_SCALE,
  )
  // In a low viewport a scaled label would leave no room for the picture.
  const labelScale = Math.min(
    Math.max(fontScale, tileScale),
    viewport.height / VIEWPORT_HEIGHT_PER_FONT_SCALE,
  )
  const squareTile = computeTileLayout(tileWidth, labelScale, labels)

  const fullRowHeight = squareTile.tileHeight + gap
  const minRowHeight = Math.min(
    fullRowHeight * MIN_PAGED_ROW_RATIO,
    SUFFICIENT_ROW_HEIGHT,
  )
  const rowCount = Math.max(1, Math.floor(viewport.height / minRowHeight))
  const maxRowHeight = isPaged
    ? viewport.height / rowCount
    : viewport.height * MAX_ROW_TO_VIEWPORT_RATIO
  const tileHeight = Math.max(
    MIN_TILE_SIZE,
    Math.floor(Math.min(fullRowHeight, maxRowHeight) - gap),
  )

  return { ...squareTile, tileHeight, columnCount, rowCount, gap, margin }
}

/** Returns the scroll offset nearest to `currentOffset` at which the row of `itemIndex` is fully visible. */
export function getOffsetToRevealRow(
  layout: GridLayout,
  itemIndex: number,
  currentOffset: number,
  viewportHeight: number,
): number {
  const rowHeight = layout.tileHeight + layout.gap
  const rowTop = Math.floor(itemIndex / layout.columnCount) * rowHeight
  return Math.min(
    rowTop,
    Math.max(currentOffset, rowTop + rowHeight - viewportHeight),
  )
}
