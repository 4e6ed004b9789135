import type { Rectangle } from "@/domain/geometry"
import { clampNumber } from "@/domain/numberRange"

type MenuLayout = {
  x: number
  width: number
  /** The window position of the point that lies `pivotFraction` down the menu. */
  pivotY: number
  /** From 0, the menu's top edge, to 1, its bottom edge. */
  pivotFraction: number
}

/**
 * Positions a menu over `anchor` and inside `bounds`. The anchor is as far down the menu as it is
 * down `bounds`, so a menu of any height up to `bounds.height` fits without being measured.
 */
export function computeMenuLayout(
  anchor: Rectangle,
  bounds: Rectangle,
  contentWidth: number,
): MenuLayout {
  const width = clampNumber(contentWidth, anchor.width, bounds.width)
  const pivotY = clampNumber(
    anchor.y + anchor.height / 2,
    bounds.y,
    bounds.y + bounds.height,
  )
  return {
    x: clampNumber(
      anchor.x + anchor.width - width,
      bounds.x,
      bounds.x + bounds.width - width,
    ),
    width,
    pivotY,
    pivotFraction: (pivotY - bounds.y) / bounds.height,
  }
}
