import {
  drawBust,
  drawCompanion,
  drawFlatHand,
  drawHead,
  drawLongHair,
  drawOfferingHand,
  drawPointingHand,
  drawSpreadHand,
} from "@/domain/symbols/drawings/bodyParts"
import {
  drawArrowhead,
  drawBall,
  drawHeart,
  drawWaterGlass,
} from "@/domain/symbols/drawings/objectParts"
import {
  BLUE,
  BROWN,
  DARK_BLUE,
  DARK_PURPLE,
  GREEN,
  ORANGE,
  RED,
  WHITE,
  type SkinColors,
} from "@/domain/symbols/drawings/palette"
import {
  drawCircle,
  drawLine,
  drawPath,
  drawRectangle,
  drawRoundedPath,
} from "@/domain/symbols/drawings/shapes"

/** Each drawing returns its shapes from back to front. */
export const PEOPLE_DRAWINGS: Record<string, (skin: SkinColors) => string[]> = {
  i: (skin) => [
    drawBust(skin, { x: 19, y: 30 }, BLUE),
    drawLine("M13.5 19.2Q6 18.5 4.2 24q-.7 4 3.8 3.3", 4.2, DARK_BLUE),
    drawPointingHand(skin, { x: 8.8, y: 26.9, scale: 1.35, rotation: -16 }),
  ],
  you: (skin) => [
    drawBust(skin, { x: 23.4, y: 30, scale: 0.95 }, ORANGE),
    drawPointingHand(skin, { x: 3.2, y: 16.5, scale: 1.4 }),
    drawRectangle(1, 13, 2.8, 7.6, 0.9, BLUE),
  ],
  mine: (skin) => [
    drawRectangle(6, 21, 20, 8, 2, BLUE),
    drawBust(skin, { x: 16, y: 30 }, BLUE),
    drawLine(
      "M10.5 19.2Q5.5 20.5 5.5 25.5q0 2.5 3 2.5M21.5 19.2q5 1.3 5 6.3q0 2.5-3 2.5",
      4,
      DARK_BLUE,
    ),
    drawBall(16, 24.3, 5.7),
    drawFlatHand(skin, { x: 8.7, y: 28, scale: 0.8, rotation: -18 }),
    drawFlatHand(skin, {
      x: 23.3,
      y: 28,
      scale: 0.8,
      rotation: 18,
      isMirrored: true,
    }),
  ],
  want: (skin) => [
    drawLine("M11 22l6.5-4.5", 3.6, DARK_BLUE),
    drawBust(skin, { x: 8.5, y: 30, scale: 0.85 }, BLUE),
    drawSpreadHand(skin, { x: 17.8, y: 17.2, scale: 0.8, rotation: -50 }),
    drawLine("M8 24.5q8 3.5 15-3", 3.6, DARK_BLUE),
    drawSpreadHand(skin, { x: 23.4, y: 21, scale: 0.85, rotation: -58 }),
    drawBall(25.8, 6.8, 4.6),
  ],
  give: (skin) => [
    drawOfferingHand(skin, { x: 4.8, y: 14.5, scale: 0.75 }, BLUE),
    drawBall(10.6, 7.6, 4.4),
    drawLine("M18.5 5q7-.5 7.3 8", 2.4, DARK_PURPLE),
    drawArrowhead({ x: 25.8, y: 13.5, rotation: 92, scale: 1.15 }, DARK_PURPLE),
    drawOfferingHand(
      skin,
      { x: 27.2, y: 25.5, scale: 0.75, isMirrored: true },
      ORANGE,
    ),
  ],
  help: (skin) => [
    drawOfferingHand(skin, { x: 6.5, y: 25, scale: 1.1 }, BLUE),
    drawPath(
      "M15.6 10q.8-2 .1-4.5c-.7-3 3.2-4 4-.9q.7 3.6 3.5 6.4l-3 3z",
      skin.base,
    ),
    drawRectangle(13, 8.9, 10.7, 11, 3.5, skin.base),
    drawLine("M12 10.4h6M11.3 13.1h6M11.7 15.8h6M12.7 18.5h6", 2.9, skin.base),
    drawLine("M11.6 11.75h4M11.4 14.45h4.2M12.2 17.15h3.4", 0.6, skin.crease),
    drawRectangle(23, 10.2, 5, 8.4, 1.1, ORANGE),
  ],
  finished: (skin) => [
    drawBust(skin, { x: 16, y: 30, scale: 0.85 }, BLUE),
    drawLine("M11 21.8L7.5 26.5L6 21.5M21 21.8l3.5 4.7l1.5-5", 3.4, DARK_BLUE),
    drawSpreadHand(skin, {
      x: 5.8,
      y: 20.5,
      scale: 0.85,
      rotation: 78,
      isMirrored: true,
    }),
    drawSpreadHand(skin, { x: 26.2, y: 20.5, scale: 0.85, rotation: -78 }),
    drawCircle(26, 6, 4.5, GREEN),
    drawLine("M23.9 6.1l1.5 1.5l2.7-3", 1.3, WHITE),
  ],
  stop: (skin) => [
    drawRoundedPath(
      "M10.6 3h10.8L29 10.6v10.8L21.4 29H10.6L3 21.4V10.6z",
      1,
      RED,
    ),
    drawFlatHand(
      { ...skin, base: WHITE, crease: RED },
      { x: 17, y: 24.3, scale: 2.2, rotation: -90 },
    ),
  ],
  wait: (skin) => [
    drawCircle(21, 11, 9, BLUE),
    drawCircle(21, 11, 7, WHITE),
    drawLine("M21 6.2V11l3.2 2", 1.4, DARK_PURPLE),
    drawFlatHand(skin, { x: 10.5, y: 27, scale: 2.05, rotation: -90 }),
    drawRectangle(6.5, 26.4, 8, 3.6, 1, ORANGE),
  ],
  eat: (skin) => [
    drawHead(skin, { x: 12, y: 14.5, scale: 1.6 }, "openMouth"),
    drawPath("M23.5 18.6c-.2-3 1.5-4.5 4.5-4.3c.2 3-1.5 4.5-4.5 4.3", GREEN),
    drawPath(
      "M23.3 18.6c3.7-2 7.2.2 6.7 4.9c-.5 4.5-3.3 7.5-6.7 6.1c-2.6 1.1-4.8-.4-6-3.2a2 2 0 0 0 1.9-2.6a2 2 0 0 0-.3-3.5a1.6 1.6 0 0 0-.6-1.5c1.3-1.1 3.1-1.2 5-.2",
      RED,
    ),
  ],
  drink: (skin) => [
    drawHead(skin, { x: 12, y: 14.5, scale: 1.6 }),
    drawWaterGlass({ x: 24.5, y: 24, scale: 0.46 }),
    drawLine("M12.6 20.8l9-5.4q1.2-.5 1.5.8l1 9", 1.2, RED),
  ],
  play: (skin) => [
    drawLine("M10 21l-1 7M13.5 21l3 3l2.3 1.3", 3.2, DARK_PURPLE),
    drawLine("M8.3 28.9h3.2M19.3 26.3l1.6-2.6", 2.2, ORANGE),
    drawLine("M9.5 14.5l-4 2.5M14 14.5l5-2.5", 2.6, DARK_BLUE),
    drawCircle(4, 17.9, 1.6, skin.base),
    drawCircle(20.3, 11.3, 1.6, skin.base),
    drawRectangle(8.2, 12.8, 7.2, 9, 2, BLUE),
    drawHead(skin, { x: 11.8, y: 7.8, scale: 0.78 }),
    drawBall(26, 19.5, 4.4),
  ],
  sit: (skin) => [
    drawLine("M8 12.5V29M8 23.5h9.5V29", 2, BROWN),
    drawLine("M12.5 20.6h8.8V27.5", 3.8, DARK_PURPLE),
    drawLine("M20.7 28.8h4", 2.4, RED),
    drawRectangle(9.4, 12.3, 7, 8.5, 2.4, BLUE),
    drawLine("M13 15l2 3h3", 2.4, DARK_BLUE),
    drawCircle(19.3, 17.8, 1.5, skin.base),
    drawHead(skin, { x: 13.2, y: 7.6, scale: 0.75 }),
  ],
  "thank-you": (skin) => [
    drawBust(skin, { x: 13, y: 30 }, BLUE),
    drawLine("M7.5 20L4.5 27.5l4.5-3", 4, DARK_BLUE),
    drawFlatHand(skin, { x: 9.7, y: 23.5, scale: 0.95, rotation: -62 }),
    drawHeart({ x: 26, y: 19 }),
  ],
  sorry: (skin) => [
    drawBust(skin, { x: 17, y: 30 }, BLUE, "sad"),
    drawLine("M11.5 19.3Q6 21 5.5 26q.5 2.8 7 0", 4.2, DARK_BLUE),
    drawHeart({ x: 20, y: 27.8, scale: 0.95 }),
    drawFlatHand(skin, { x: 12.5, y: 26.3, scale: 0.9, rotation: -14 }),
  ],
  tummy: (skin) => [
    drawLine("M11.5 14.5Q6 17 6.5 21.5M20.5 14.5q5.5 2.5 5 7", 3.2, DARK_BLUE),
    drawRectangle(9.5, 12.6, 13, 12, 3, BLUE),
    drawRectangle(9.5, 25, 13, 5, 0.8, DARK_PURPLE),
    drawPath(
      "M9.5 19.5q6.5-3 13 0q1 3.5 0 6.8q-6.5 2.8-13 0q-1-3.3 0-6.8",
      skin.base,
    ),
    drawLine("M15.2 23.5q.8 1.2 1.6 0", 0.9, skin.crease),
    drawFlatHand(
      { ...skin, base: skin.shadow },
      { x: 7, y: 22.6, scale: 0.65, rotation: 10 },
    ),
    drawFlatHand(
      { ...skin, base: skin.shadow },
      { x: 25, y: 22.6, scale: 0.65, rotation: -10, isMirrored: true },
    ),
    drawHead(skin, { x: 16, y: 7.9, scale: 0.8 }),
  ],
  friend: (skin) => [
    drawLongHair(skin, { x: 23, y: 8, scale: 0.75 }),
    drawCompanion(skin, { x: 9, y: 30 }, BLUE),
    drawCompanion(skin, { x: 23, y: 30, isMirrored: true }, ORANGE),
  ],
  family: (skin) => [
    drawLongHair(skin, { x: 23, y: 8.85, scale: 0.85 }),
    drawRectangle(2.2, 24, 13.6, 6, 0, BLUE),
    drawRectangle(16.2, 24, 13.6, 6, 0, ORANGE),
    drawBust(skin, { x: 9, y: 26, scale: 0.85 }, BLUE),
    drawBust(skin, { x: 23, y: 26, scale: 0.85 }, ORANGE),
    drawPath("M10.5 30v-1a4 4 0 0 1 4-4h3a4 4 0 0 1 4 4v1z", GREEN),
    drawHead(skin, { x: 16, y: 20.7, scale: 0.75 }),
  ],
}
