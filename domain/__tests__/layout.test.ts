import fc from "fast-check"

import { computeDisplayLayout } from "@/domain/displayLayout"
import { computeGridLayout, getOffsetToRevealRow } from "@/domain/gridLayout"

const gridConstraints = fc.record({
  viewport: fc.record({
    width: fc.integer({ min: 320, max: 1400 }),
    height: fc.integer({ min: 100, max: 1400 }),
  }),
  columnCount: fc.constantFrom(2, 3, 4),
  fontScale: fc.constantFrom(1, 1.3, 2),
  labels: fc.array(fc.string({ maxLength: 40 })),
  isPaged: fc.boolean(),
})

function assertForAllGrids(predicate) {
  fc.assert(
    fc.property(gridConstraints, (constraints) =>
      predicate(computeGridLayout(constraints), constraints),
    ),
    { seed: 1, numRuns: 1000 },
  )
}

function computeGrid(overrides = {}) {
  return computeGridLayout({
    viewport: { width: 390, height: 600 },
    columnCount: 2,
    fontScale: 1,
    labels: ["Apple"],
    isPaged: false,
    ...overrides,
  })
}

describe("grid layout", () => {
  test("tiles are at least 64 dp", () => {
    assertForAllGrids(
      ({ tileWidth, tileHeight }) => tileWidth >= 64 && tileHeight >= 64,
    )
  })

  test("labels are at least 18 sp", () => {
    assertForAllGrids(({ labelLayout }) => labelLayout.fontSize >= 18)
  })

  test("a tile is never taller than the viewport", () => {
    assertForAllGrids(
      ({ tileHeight }, { viewport }) => tileHeight <= viewport.height,
    )
  })

  test("a row is never wider than the viewport", () => {
    assertForAllGrids(
      ({ tileWidth, gap, margin, columnCount }, { viewport }) =>
        columnCount * (tileWidth + gap) - gap + 2 * margin <= viewport.width,
    )
  })

  test("all rows of a page fit the viewport", () => {
    assertForAllGrids(
      ({ tileHeight, gap, rowCount }, { viewport, isPaged }) =>
        !isPaged || rowCount * (tileHeight + gap) <= viewport.height,
    )
  })

  test("the label leaves at least a third of the tile to the picture", () => {
    assertForAllGrids(
      ({ tileHeight, labelLayout }) =>
        labelLayout.bandHeight <= (tileHeight * 2) / 3,
    )
  })

  describe("on a tablet", () => {
    const viewport = { width: 1024, height: 550 }

    test("a page flattens wide tiles instead of leaving half of it empty", () => {
      const { rowCount } = computeGrid({
        viewport,
        columnCount: 3,
        isPaged: true,
      })

      expect(rowCount).toBe(2)
    })

    test("large tiles have larger labels", () => {
      expect(computeGrid({ viewport }).labelLayout.fontSize).toBeGreaterThan(
        computeGrid().labelLayout.fontSize,
      )
    })
  })

  test("one long label gives every tile a taller band", () => {
    const layout = computeGrid({
      labels: ["Apple", "Peanut butter sandwich"],
    })

    expect(layout.labelLayout.bandHeight).toBeGreaterThan(
      computeGrid().labelLayout.bandHeight,
    )
  })

  test("labels grow with the font scale", () => {
    expect(computeGrid({ fontScale: 2 }).labelLayout.fontSize).toBeGreaterThan(
      computeGrid().labelLayout.fontSize,
    )
  })
})

test.each([
  { position: "above the viewport", itemIndex: 1, expected: 0 },
  { position: "inside the viewport", itemIndex: 4, expected: 150 },
  { position: "below the viewport", itemIndex: 10, expected: 300 },
])("reveals a row $position at offset $expected", ({ itemIndex, expected }) => {
  expect(
    getOffsetToRevealRow(
      { tileHeight: 90, gap: 10, columnCount: 2 },
      itemIndex,
      150,
      300,
    ),
  ).toBe(expected)
})

describe("Card display layout", () => {
  const constraints = {
    area: { width: 288, height: 440 },
    isLandscape: false,
    label: "Apple",
    phrase: "",
    phraseFontSize: 24,
  }

  test.each([
    { label: "Apple", expected: 56 },
    { label: "W".repeat(40), expected: 32 },
  ])("shows $label at $expected sp", ({ label, expected }) => {
    expect(computeDisplayLayout({ ...constraints, label }).labelFontSize).toBe(
      expected,
    )
  })

  test("the picture takes the full width beside short text", () => {
    expect(computeDisplayLayout(constraints).pictureSize).toBe(288)
  })

  test("the picture shrinks to leave room for a long phrase", () => {
    expect(
      computeDisplayLayout({ ...constraints, phrase: "word ".repeat(20) })
        .pictureSize,
    ).toBeLessThan(288)
  })
})
