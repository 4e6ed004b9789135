import { BUTTON_COLORS } from "@/components/Button"
import { NOTICE_COLORS } from "@/components/Notice"
import { COLOR_IDS } from "@/domain/records"
import { getContrastRatio } from "@/test/contrast"
import { DARK_THEME, LIGHT_THEME } from "@/utils/theme"

const SURFACE_PAIRS = ["background", "surface", "surfaceContainer"].flatMap(
  (background) =>
    ["onSurface", "onSurfaceVariant", "primary", "error"].map((foreground) => ({
      foreground,
      background,
    })),
)
const COLOR_PAIRS = [
  ...SURFACE_PAIRS,
  { foreground: "onImageBackground", background: "imageBackground" },
  ...Object.values(BUTTON_COLORS),
  ...Object.values(NOTICE_COLORS),
]

describe.each([
  ["light", LIGHT_THEME],
  ["dark", DARK_THEME],
])("%s theme", (_, { colors, categoryColors }) => {
  test.each(COLOR_PAIRS)(
    "$foreground on $background has 7:1 contrast",
    ({ foreground, background }) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(7)
    },
  )

  test.each(COLOR_IDS)("a label on the %s fill has 7:1 contrast", (colorId) => {
    expect(
      getContrastRatio(colors.onSurface, categoryColors[colorId].fill),
    ).toBeGreaterThanOrEqual(7)
  })

  test.each(COLOR_IDS)(
    "the %s tile border has 3:1 contrast with the page",
    (colorId) => {
      expect(
        getContrastRatio(categoryColors[colorId].edge, colors.background),
      ).toBeGreaterThanOrEqual(3)
    },
  )

  test("the scanning highlight has 7:1 contrast with the page", () => {
    expect(
      getContrastRatio(colors.focus, colors.background),
    ).toBeGreaterThanOrEqual(7)
  })
})
