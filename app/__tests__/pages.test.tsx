import { screen } from "@testing-library/react-native"

import {
  getButtonNames,
  isCardDisplayOpen,
  renderFoodBoard,
  selectCards,
} from "@/test/boardQueries"
import { buildCard } from "@/test/builders"
import { getButton, tapControl, touchElement } from "@/test/interactions"

const cards = Array.from({ length: 8 }, (_, index) =>
  buildCard(`Card ${index + 1}`),
)

describe("with pages on", () => {
  beforeEach(() =>
    renderFoodBoard({ cards, settings: { pagesOn: true, stripOn: false } }),
  )

  test("shows the page position", () => {
    expect(screen.getByText("1 of 2")).toBeOnTheScreen()
  })

  test("Next page shows the remaining cards", async () => {
    await tapControl("Next page")

    expect(getButtonNames(/^Card/)).toEqual(["Card 7", "Card 8"])
  })

  test("Previous page goes back", async () => {
    await tapControl("Next page")

    await tapControl("Previous page")

    expect(getButton("Card 1")).toBeOnTheScreen()
  })

  test("Previous page is disabled on the first page", () => {
    expect(getButton("Previous page")).toBeDisabled()
  })

  test("a page button starts the lockout", async () => {
    await touchElement(getButton("Next page"))

    await touchElement(getButton("Card 7"))

    expect(isCardDisplayOpen()).toBe(false)
  })

  test("the page stays after a card has been shown", async () => {
    await tapControl("Next page")

    await selectCards("Card 8")

    expect(screen.getByText("2 of 2")).toBeOnTheScreen()
  })
})

test.each([
  { pagesOn: true, slideToleranceOn: true, expected: true },
  { pagesOn: true, slideToleranceOn: false, expected: false },
  { pagesOn: false, slideToleranceOn: true, expected: false },
])(
  "with pages $pagesOn and tolerance $slideToleranceOn a 25 dp slide selects: $expected",
  async ({ expected, ...settings }) => {
    await renderFoodBoard({ settings })

    await touchElement(getButton("Apple"), { slideDp: 25 })

    expect(isCardDisplayOpen()).toBe(expected)
  },
)
