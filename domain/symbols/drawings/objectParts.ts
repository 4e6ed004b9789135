import {
  BLUE,
  BROWN,
  DARK_BROWN,
  GRAY,
  LIGHT_BLUE,
  LIGHT_BROWN,
  PALE_BLUE,
  RED,
  WHITE,
} from "@/domain/symbols/drawings/palette"
import {
  drawCircle,
  drawGroup,
  drawLine,
  drawPath,
  drawRectangle,
  drawRoundedPath,
  type Placement,
} from "@/domain/symbols/drawings/shapes"

export function drawBall(x: number, y: number, radius: number): string {
  return drawGroup({ x, y, scale: radius }, [
    drawCircle(0, 0, 1, RED),
    drawLine("M.2-.64a.67.67 0 0 1 .44.44", 0.2, WHITE),
  ])
}

/** Has its origin at the bottom tip. */
export function drawHeart(placement: Placement): string {
  return drawGroup(placement, [
    drawPath("M0 0c-7-4.5-5-10 0-7.3c5-2.7 7 2.8 0 7.3", RED),
  ])
}

/** Points towards positive x, with its origin where the shaft ends. */
export function drawArrowhead(placement: Placement, color: string): string {
  return drawGroup(placement, [
    drawRoundedPath("M0-2.6L3.4 0L0 2.6z", 0.6, color),
  ])
}

/** A block of 6 by 6 units with its top left corner at (x, y). */
export function drawBlock(x: number, y: number, color: string): string {
  return drawRectangle(x, y, 6, 6, 1.1, color)
}

/** 16 units wide without its flaps, with its origin at the bottom centre. `content` lies behind the front wall. */
export function drawOpenBox(placement: Placement, content = ""): string {
  return drawGroup(placement, [
    drawRoundedPath("M-7.5-10l1.5-3h12l1.5 3z", 0.5, DARK_BROWN),
    drawRoundedPath(
      "M-7.6-10l1.5-3l-3.4-1.6l-2 2.8zM7.6-10l-1.5-3l3.4-1.6l2 2.8z",
      0.5,
      BROWN,
    ),
    content,
    drawPath("M-8-10H8v8.5Q8 0 6.5 0h-13Q-8 0-8-1.5z", LIGHT_BROWN),
    drawRectangle(-6, -4, 4, 2.2, 0.5, WHITE),
  ])
}

/** Stands on the bottom margin and starts at the left margin. */
export function drawTable(top: number, width: number): string {
  return [
    drawRectangle(3.6, top, 2.6, 30 - top, 1, BROWN),
    drawRectangle(width - 2.25, top, 2.6, 30 - top, 1, BROWN),
    drawRectangle(4, top, width - 4, 4.6, 0, BROWN),
    drawRectangle(2, top, width, 3, 1.2, LIGHT_BROWN),
  ].join("")
}

export function drawBulb(color: string, filamentColor: string): string {
  return [
    drawRectangle(13.6, 15, 4.8, 5, 1.5, GRAY),
    drawPath(
      "M16 5a5.6 5.6 0 0 1 3.9 9.6q-.9.9-1 2.2q-.1.8-.9.8h-4q-.8 0-.9-.8q-.1-1.3-1-2.2A5.6 5.6 0 0 1 16 5",
      color,
    ),
    drawLine("M14.2 11l1.8 1.6l1.8-1.6M16 12.6V17", 0.9, filamentColor),
  ].join("")
}

/** 20 by 28 units, with its origin at the centre. */
export function drawWaterGlass(placement: Placement): string {
  return drawGroup(placement, [
    drawRoundedPath("M-9.5-13h19L7 13H-7z", 1.2, LIGHT_BLUE),
    drawRoundedPath("M-9.5-13h19L7 13H-7z", 0.5, PALE_BLUE),
    drawRoundedPath("M-7.2-5.5q3.6-1.8 7.2 0t7.2 0L5.6 10.4H-5.6z", 0.7, BLUE),
    drawLine("M4.4-1.5l-.9 9", 1.3, WHITE),
    drawCircle(-3, 0, 1.1, LIGHT_BLUE),
    drawCircle(-1, 4.5, 0.8, LIGHT_BLUE),
  ])
}
