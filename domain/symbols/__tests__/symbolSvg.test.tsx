import { icons } from "@iconify-json/fluent-emoji-flat/icons.json"
import { render, screen } from "@testing-library/react-native"

import SvgPicture from "@/components/Picture/SvgPicture"
import { SKIN_TONES } from "@/domain/symbols/skinTones"
import { buildSvgText } from "@/domain/symbols/symbolSvg"
import { buildTestCatalog } from "@/test/symbols"

function countVariants(symbolId) {
  return new Set(
    SKIN_TONES.map((skinTone) => buildSvgText(icons, symbolId, skinTone)),
  ).size
}

test.each(["woman", "thumbs-up", "i", "help"])(
  "%s differs in every skin tone",
  (symbolId) => {
    expect(countVariants(symbolId)).toBe(SKIN_TONES.length)
  },
)

test.each(["red-apple", "more", "police-car"])(
  "%s ignores the skin tone",
  (symbolId) => {
    expect(countVariants(symbolId)).toBe(1)
  },
)

test("SvgPicture renders every symbol", () => {
  const failedIds = buildTestCatalog("en")
    .map(({ id }) => id)
    .filter((id) => {
      render(<SvgPicture svgText={buildSvgText(icons, id, "default")} />)
      const isBlank = screen.toJSON() === null
      screen.unmount()
      return isBlank
    })

  expect(failedIds).toEqual([])
})
