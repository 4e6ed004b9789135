import { CONCEPT_DRAWINGS } from "@/domain/symbols/drawings/concepts"
import { SKIN_COLORS } from "@/domain/symbols/drawings/palette"
import { PEOPLE_DRAWINGS } from "@/domain/symbols/drawings/people"
import type { SkinTone } from "@/domain/symbols/skinTones"

export type Icons = Record<string, { body: string; height?: number }>

const VIEW_BOX_SIZE = 32

export const DRAWING_IDS = Object.keys({
  ...PEOPLE_DRAWINGS,
  ...CONCEPT_DRAWINGS,
})

/** Returns a standalone SVG document. A symbol without skin ignores `skinTone`. */
export function buildSvgText(
  icons: Icons,
  symbolId: string,
  skinTone: SkinTone,
): string {
  const shapes =
    PEOPLE_DRAWINGS[symbolId]?.(SKIN_COLORS[skinTone]) ??
    CONCEPT_DRAWINGS[symbolId]
  if (shapes) return wrapInSvg(shapes.join(""))

  // The suffix "-light" alone does not identify a variant: "police-car-light" is another symbol.
  const hasVariant =
    skinTone !== "default" && `${symbolId}-medium-dark` in icons
  const icon = icons[hasVariant ? `${symbolId}-${skinTone}` : symbolId]
  if (!icon) throw new Error(`Unknown symbolId "${symbolId}"`)
  return wrapInSvg(icon.body, icon.height)
}

function wrapInSvg(body: string, height: number = VIEW_BOX_SIZE): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW_BOX_SIZE} ${height}">${body}</svg>`
}
