import {
  CARD_LAYOUTS,
  computeLabelFontSizeMm,
  getCardDimensions,
  getRegionPaper,
  listPrintableGroups,
  paginateGroups,
} from "@/domain/printLayout"
import { estimateTextWidth } from "@/domain/textMetrics"
import { buildCard, buildCategory, buildFoodRecords } from "@/test/builders"

const { small, large } = CARD_LAYOUTS

function describeGroups(groups) {
  return groups.map(
    ({ category, cards }) =>
      `${category.name}: ${cards.map((card) => card.label).join(" ")}`,
  )
}

test.each([
  ["US", "letter"],
  ["CA", "letter"],
  ["MX", "letter"],
  ["GB", "a4"],
  ["BR", "a4"],
  [null, "a4"],
])("gives region %s the paper %s", (regionCode, expectedPaper) => {
  expect(getRegionPaper(regionCode)).toBe(expectedPaper)
})

test.each([
  ["centimeter", { width: 4.5, height: 5.5 }],
  ["inch", { width: 1.8, height: 2.2 }],
])("converts a card's size to the unit %s", (unit, expectedSize) => {
  expect(getCardDimensions(small, unit)).toEqual(expectedSize)
})

describe("listPrintableGroups", () => {
  test("follows sortOrder rather than array order", () => {
    const { categories, cards } = buildFoodRecords({
      categories: [buildCategory("Food"), buildCategory("Play")],
      cards: [
        buildCard("Apple"),
        buildCard("Juice"),
        buildCard("Ball", { categoryId: "play" }),
      ],
    })

    const groups = listPrintableGroups({
      categories: categories.toReversed(),
      cards: cards.toReversed(),
    })

    expect(describeGroups(groups)).toEqual(["Food: Apple Juice", "Play: Ball"])
  })

  test("omits a hidden card", () => {
    const records = buildFoodRecords({
      cards: [buildCard("Apple", { isHidden: true }), buildCard("Juice")],
    })

    expect(describeGroups(listPrintableGroups(records))).toEqual([
      "Food: Juice",
    ])
  })

  test("omits a category without cards", () => {
    expect(listPrintableGroups(buildFoodRecords({ cards: [] }))).toEqual([])
  })
})

describe("paginateGroups", () => {
  const buildGroup = (name, labels) => ({
    category: buildCategory(name),
    cards: labels.map((label) => buildCard(label)),
  })

  test("continues a category on the next page when a page is full", () => {
    const pages = paginateGroups(
      [buildGroup("Food", ["A", "B", "C", "D", "E"])],
      large,
    )

    expect(describeGroups(pages)).toEqual(["Food: A B C D", "Food: E"])
  })

  test("starts a new page for each category", () => {
    const pages = paginateGroups(
      [buildGroup("Food", ["A"]), buildGroup("Play", ["B"])],
      large,
    )

    expect(describeGroups(pages)).toEqual(["Food: A", "Play: B"])
  })
})

describe("computeLabelFontSizeMm", () => {
  test("gives all short labels the same size", () => {
    expect(computeLabelFontSizeMm("No", small)).toBe(
      computeLabelFontSizeMm("Sandwich", small),
    )
  })

  test("reduces a long word until it fits the card's width", () => {
    const word = "Geschwindigkeitsmesser"

    const fontSizeMm = computeLabelFontSizeMm(word, small)

    expect(estimateTextWidth(word, fontSizeMm)).toBeLessThan(small.widthMm)
  })

  test("keeps the widest label at 3 mm or more", () => {
    expect(
      computeLabelFontSizeMm("W".repeat(40), small),
    ).toBeGreaterThanOrEqual(3)
  })
})
