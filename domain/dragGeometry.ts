import type { Point, Size } from "@/domain/geometry"

const AUTO_SCROLL_ZONE_DP = 40
const MAX_AUTO_SCROLL_DP_PER_MS = 1.2
/** The depth past the zone's inner edge at which the speed reaches its maximum. */
const FULL_SPEED_DEPTH_DP = 100

export type DragGrid = {
  itemCount: number
  columnCount: number
  itemSize: Size
  gap: number
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max))
}

export function getRowPitch({ itemSize, gap }: DragGrid): number {
  return itemSize.height + gap
}

export function getContentHeight(grid: DragGrid): number {
  return Math.ceil(grid.itemCount / grid.columnCount) * getRowPitch(grid)
}

export function getCellPosition(grid: DragGrid, index: number): Point {
  return {
    x: (index % grid.columnCount) * (grid.itemSize.width + grid.gap),
    y: Math.floor(index / grid.columnCount) * getRowPitch(grid),
  }
}

/** Returns the index of the cell nearest to an item whose top left corner is at `position`. */
export function getNearestIndex(grid: DragGrid, position: Point): number {
  const column = clampNumber(
    Math.round(position.x / (grid.itemSize.width + grid.gap)),
    0,
    grid.columnCount - 1,
  )
  const row = Math.max(0, Math.round(position.y / getRowPitch(grid)))
  return Math.min(row * grid.columnCount + column, grid.itemCount - 1)
}

type AutoScrollFrame = {
  scrollOffset: number
  viewportHeight: number
  /** The dragged item's top edge, relative to the viewport. */
  itemTop: number
  elapsedMs: number
}

/** Returns the next scroll offset. The further the item is pushed into an edge, the faster the list scrolls. */
export function getAutoScrollOffset(
  grid: DragGrid,
  { scrollOffset, viewportHeight, itemTop, elapsedMs }: AutoScrollFrame,
): number {
  const topDepth = Math.max(0, AUTO_SCROLL_ZONE_DP - itemTop)
  const bottomDepth = Math.max(
    0,
    itemTop + grid.itemSize.height + AUTO_SCROLL_ZONE_DP - viewportHeight,
  )
  const speed =
    clampNumber((bottomDepth - topDepth) / FULL_SPEED_DEPTH_DP, -1, 1) *
    MAX_AUTO_SCROLL_DP_PER_MS
  return clampNumber(
    scrollOffset + speed * elapsedMs,
    0,
    getContentHeight(grid) - viewportHeight,
  )
}
