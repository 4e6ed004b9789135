import {
  drawArrowhead,
  drawBall,
  drawBlock,
  drawBulb,
  drawOpenBox,
  drawTable,
  drawWaterGlass,
} from "@/domain/symbols/drawings/objectParts"
import {
  AMBER,
  BLUE,
  BROWN,
  DARK_BROWN,
  DARK_PURPLE,
  GRAY,
  GREEN,
  LIGHT_BROWN,
  RED,
  WHITE,
  YELLOW,
} from "@/domain/symbols/drawings/palette"
import {
  drawCircle,
  drawGroup,
  drawLine,
  drawPath,
  drawRectangle,
  drawRoundedPath,
} from "@/domain/symbols/drawings/shapes"

/** Each drawing lists its shapes from back to front. */
export const CONCEPT_DRAWINGS: Record<string, string[]> = {
  more: [
    drawBlock(10.8, 24, RED),
    drawBlock(17.4, 24, RED),
    drawBlock(24, 24, RED),
    drawBlock(14.1, 17.4, RED),
    drawBlock(20.7, 17.4, RED),
    drawBlock(17.4, 10.8, RED),
    drawLine("M8.5 3.7v10M3.5 8.7h10", 3.4, GREEN),
  ],
  go: [
    drawRoundedPath("M10 12.5h7V6l12 10l-12 10v-6.5h-7z", 1.2, GREEN),
    drawLine("M3.8 12.2h2.4M2.5 16h3.7M3.8 19.8h2.4", 1.8, GREEN),
  ],
  not: [
    drawLine(
      "M16 3.7a12.3 12.3 0 0 0 0 24.6a12.3 12.3 0 0 0 0-24.6M7.5 7.5l17 17",
      3.4,
      RED,
    ),
  ],
  again: [
    drawLine("M26.2 20.5A11 11 0 1 1 23 8.2", 4.6, BLUE),
    drawArrowhead({ x: 22.8, y: 8.2, scale: 2.1, rotation: 48 }, BLUE),
  ],
  in: [
    drawOpenBox({ x: 16, y: 30, scale: 1.1 }, drawBall(0, -11, 4)),
    drawLine("M16 2.5v4", 2.6, DARK_PURPLE),
    drawArrowhead({ x: 16, y: 6.8, scale: 1.2, rotation: 90 }, DARK_PURPLE),
  ],
  out: [
    drawOpenBox(
      { x: 11.5, y: 30, scale: 0.85 },
      drawLine("M0-9v-11c0-11 16.5-11 16.5 1", 3, DARK_PURPLE),
    ),
    drawArrowhead({ x: 25.5, y: 14.3, scale: 1.2, rotation: 90 }, DARK_PURPLE),
    drawBall(25.5, 25.5, 4.5),
  ],
  on: [
    drawTable(19, 28),
    drawBall(16, 14.5, 4.5),
    drawLine("M16 2.5V5", 2.4, DARK_PURPLE),
    drawArrowhead({ x: 16, y: 5.2, rotation: 90 }, DARK_PURPLE),
  ],
  off: [
    drawTable(17, 17),
    drawLine("M10 13.5c1-11 15.5-11 15.5 0", 2.6, DARK_PURPLE),
    drawArrowhead({ x: 25.5, y: 14.3, scale: 1.2, rotation: 90 }, DARK_PURPLE),
    drawBall(25.5, 25.5, 4.5),
  ],
  under: [drawTable(8, 28), drawBall(16, 24.5, 5.5)],
  table: [drawGroup({ x: 0, y: -4 }, [drawTable(12, 28)])],
  "turn-on": [
    drawBulb(YELLOW, AMBER),
    drawLine(
      "M16 1.7v1.2M8.3 4l1.5 1.4M23.7 4l-1.5 1.4M5.5 10.5h2.3M26.5 10.5h-2.3M8.3 17l1.5-1.4M23.7 17l-1.5-1.4",
      1.4,
      AMBER,
    ),
    drawRectangle(8, 22, 16, 8, 4, GREEN),
    drawCircle(20, 26, 2.9, WHITE),
  ],
  "turn-off": [
    drawBulb(DARK_PURPLE, GRAY),
    drawRectangle(8, 22, 16, 8, 4, RED),
    drawCircle(12, 26, 2.9, WHITE),
  ],
  big: [
    drawCircle(4.8, 27.2, 2.8, GRAY),
    drawBall(19, 19, 11),
    drawLine("M3.3 3.3l4 4", 2.6, DARK_PURPLE),
    drawArrowhead({ x: 7, y: 7, scale: 1.2, rotation: 45 }, DARK_PURPLE),
  ],
  little: [
    drawCircle(20, 20, 10, GRAY),
    drawBall(5.5, 26.8, 3.2),
    drawLine("M5.5 9v8", 2.6, DARK_PURPLE),
    drawArrowhead({ x: 5.5, y: 17, scale: 1.2, rotation: 90 }, DARK_PURPLE),
  ],
  open: [
    drawRectangle(4, 16.5, 19, 5, 1, DARK_BROWN),
    drawPath("M4 19h19v9.5q0 1.5-1.5 1.5h-16Q4 30 4 28.5z", LIGHT_BROWN),
    drawGroup({ x: 4.5, y: 17.5, rotation: -48 }, [
      drawRectangle(0, -3.6, 18, 3.6, 1.2, BROWN),
    ]),
    drawLine("M27.3 17q.5-5.5-3-9.5", 2.6, GREEN),
    drawArrowhead({ x: 24.3, y: 7.5, scale: 1.2, rotation: -130 }, GREEN),
  ],
  close: [
    drawPath("M6.5 19h19v9.5q0 1.5-1.5 1.5H8q-1.5 0-1.5-1.5z", LIGHT_BROWN),
    drawRectangle(5.3, 16, 21.4, 4, 1.2, BROWN),
    drawLine("M9 3.5q9-.5 11.5 6", 2.6, RED),
    drawArrowhead({ x: 20.6, y: 9.8, scale: 1.2, rotation: 72 }, RED),
  ],
  same: [
    drawBall(8.5, 10.5, 6.5),
    drawBall(23.5, 10.5, 6.5),
    drawLine("M11 22h10M11 27h10", 2.6, DARK_PURPLE),
  ],
  different: [
    drawBall(8.5, 10.5, 6.5),
    drawRoundedPath("M23.5 5L29 16H18z", 1, BLUE),
    drawLine("M11 22h10M11 27h10", 2.6, DARK_PURPLE),
    drawLine("M18.5 19.3l-5 10.4", 1.8, RED),
  ],
  water: [drawWaterGlass({ x: 16, y: 16 })],
}
