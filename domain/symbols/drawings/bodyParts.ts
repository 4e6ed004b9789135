import {
  BLACK,
  DARK_BROWN,
  DARK_PURPLE,
  WHITE,
  type SkinColors,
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

type Expression = "smile" | "sad" | "openMouth"

const MOUTH_PATHS: Record<Expression, string> = {
  smile: "M-1.9 3.1q1.9.8 3.8 0q.4 0 .2.4q-.7 1.3-2.1 1.3t-2.1-1.3q-.2-.4.2-.4",
  sad: "M-1.6 4.8q1.6-.8 3.2 0q.4 0 .3-.4q-.6-1.2-1.9-1.2t-1.9 1.2q-.1.4.3.4",
  openMouth: "M-1.5 2.8h3q.6 0 .6.7q-.2 2.1-2.1 2.1t-2.1-2.1q0-.7.6-.7",
}

/** One element draws a part of both eyes, because render time grows with the element count. */
const EYES = [
  drawPath(
    "M-3.6.3c0-1.7 2.6-1.7 2.6 0q0 .3-.3.3h-2q-.3 0-.3-.3M1 .3c0-1.7 2.6-1.7 2.6 0q0 .3-.3.3h-2q-.3 0-.3-.3",
    WHITE,
  ),
  drawLine("M-2.3-.15h.01M2.3-.15h.01", 1.6, DARK_BROWN),
  drawLine("M-2.3-.15h.01M2.3-.15h.01", 0.96, BLACK),
  drawLine("M-2.58-.42h.01M2.02-.42h.01", 0.36, WHITE),
]

/** 13 by 15 units, with its origin between the eyes. */
export function drawHead(
  skin: SkinColors,
  placement: Placement,
  expression: Expression = "smile",
): string {
  const eyebrowPath =
    expression === "sad"
      ? "M-3.3-1.5q1.2 0 2-.9M3.3-1.5q-1.2 0-2-.9"
      : "M-3.2-1.7q.8-.6 1.8-.4M3.2-1.7q-.8-.6-1.8-.4"
  return drawGroup(placement, [
    drawPath(
      "M-5 3.6C-7.4 3.4-7.4 1-6.8-.8C-7.4-3-6.6-5.2-4.6-5.8C-4.2-7.4-1.8-8.2 0-7.3C2-8.3 4.4-7.4 4.8-5.8C6.6-5.2 7.4-3 6.8-.8C7.4 1 7.4 3.4 5 3.6z",
      skin.hair,
    ),
    drawRectangle(-6.4, -0.7, 12.8, 2.7, 1.35, skin.shadow),
    drawPath(
      "M-5-1.2c0-.6.6-1 .8-1.9c.1-.8.4-1.3 1.2-1.2c2 .6 4 .5 5.8-.2c.8-.2 1.3.4 1.4 1.2c.2 1 .8 1.5.8 2.1V2c0 3-2 4.6-5 4.6S-5 5-5 2z",
      skin.base,
    ),
    drawLine(eyebrowPath, 0.5, skin.eyebrow),
    ...EYES,
    drawRoundedPath("M0 .8l.45 1.2h-.9z", 0.25, skin.crease),
    drawPath(MOUTH_PATHS[expression], skin.mouth),
  ])
}

/** Lies behind a head that has the same placement. */
export function drawLongHair(skin: SkinColors, placement: Placement): string {
  return drawGroup(placement, [
    drawPath(
      "M-7-1a7 7 0 0 1 14 0l.8 8q.2 2.5-2.3 2.5h-11Q-8 9.5-7.8 7z",
      skin.hair,
    ),
  ])
}

/** A head and a torso without arms: 16 by 28 units, with its origin at the bottom centre. */
export function drawBust(
  skin: SkinColors,
  placement: Placement,
  shirtColor: string,
  expression?: Expression,
): string {
  return drawGroup(placement, [
    drawPath("M-8 0v-8a5 5 0 0 1 5-5h6a5 5 0 0 1 5 5v8z", shirtColor),
    drawRectangle(-2.2, -16, 4.4, 4.8, 2.2, skin.crease),
    drawHead(skin, { x: 0, y: -20.2 }, expression),
  ])
}

/** A standing figure that holds out a hand at x = 7, with its origin between the feet. */
export function drawCompanion(
  skin: SkinColors,
  placement: Placement,
  shirtColor: string,
): string {
  return drawGroup(placement, [
    drawLine("M-1.7-9v7.5M1.7-9v7.5", 3, DARK_PURPLE),
    drawLine("M-2.5-15.3l-2.7 4M2.5-15.3l3.2 3.6", 2.5, shirtColor),
    drawCircle(-5.7, -9.9, 1.5, skin.base),
    drawCircle(6.7, -10.5, 1.7, skin.base),
    drawRectangle(-3.4, -16.9, 6.8, 8.7, 1.5, shirtColor),
    drawHead(skin, { x: 0, y: -22, scale: 0.8 }),
  ])
}

// Each hand has its origin at the wrist and its fingers towards positive x.

export function drawPointingHand(
  skin: SkinColors,
  placement: Placement,
): string {
  return drawGroup(placement, [
    drawRectangle(-0.3, -2.3, 5.6, 5, 2, skin.base),
    drawLine("M2.5-1.45h5.7M1.4-1.5l2.1-1.6", 1.7, skin.base),
    drawLine("M3.3-.5h1.8M3.3.6h1.8M3.3 1.65h1.5", 0.35, skin.crease),
  ])
}

export function drawSpreadHand(skin: SkinColors, placement: Placement): string {
  return drawGroup(placement, [
    drawRectangle(-0.3, -2.3, 5, 4.7, 2.1, skin.base),
    drawLine(
      "M1.4-1.5l1.7-2.3M3.5-1.5l3.5-.9M4-.45l3.8-.3M4 .6l3.5.4M3.3 1.65l3 .95",
      1.35,
      skin.base,
    ),
  ])
}

export function drawFlatHand(skin: SkinColors, placement: Placement): string {
  return drawGroup(placement, [
    drawRectangle(-0.3, -2.4, 5.5, 4.8, 2.1, skin.base),
    drawLine(
      "M1.4-1.6l2.1-1.9M3-1.75h4M3-.6h4.6M3 .6h4.2M3 1.75h3.2",
      1.3,
      skin.base,
    ),
    drawLine("M4.4-1.18h2.7M4.5 0h2.9M4.4 1.18h2.1", 0.3, skin.crease),
  ])
}

/** Seen from the side, palm upwards, with a cuff. */
export function drawOfferingHand(
  skin: SkinColors,
  placement: Placement,
  cuffColor: string,
): string {
  return drawGroup(placement, [
    drawLine("M11 .5l6.2-3.3", 2.6, skin.crease),
    drawPath(
      "M0-2c2.5-1.8 5-2.4 8-1.4h4.2c1.8 0 2.2 1.7 1.5 2.6l5.5-2.4c2-.8 3.2 1.4 1.5 2.6l-6.2 4.2c-1.2.8-2.5 1-4 .8L0 3.2z",
      skin.base,
    ),
    drawLine("M8-.3h4.3q1 0 1.4-.6", 0.6, skin.crease),
    drawRectangle(-4, -3, 4.6, 7.4, 1, cuffColor),
  ])
}
