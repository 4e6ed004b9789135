import {
  getAutoScrollOffset,
  getCellPosition,
  getNearestIndex,
} from "@/domain/dragGeometry"

const grid = {
  itemCount: 21,
  columnCount: 2,
  itemSize: { width: 90, height: 90 },
  gap: 10,
}

function getNextOffset(itemTop, scrollOffset = 300) {
  return getAutoScrollOffset(grid, {
    scrollOffset,
    viewportHeight: 500,
    itemTop,
    elapsedMs: 10,
  })
}

test("cells fill each row before the next", () => {
  expect(getCellPosition(grid, 5)).toEqual({ x: 100, y: 200 })
})

test.each([
  {
    location: "just short of the next row",
    position: { x: 0, y: 49 },
    expected: 0,
  },
  {
    location: "past half of the next row",
    position: { x: 0, y: 51 },
    expected: 2,
  },
  { location: "right of the grid", position: { x: 900, y: 0 }, expected: 1 },
  { location: "above the grid", position: { x: 0, y: -400 }, expected: 0 },
  {
    location: "over the empty last cell",
    position: { x: 100, y: 1000 },
    expected: 20,
  },
])("an item $location targets index $expected", ({ position, expected }) => {
  expect(getNearestIndex(grid, position)).toBe(expected)
})

test.each([
  { location: "past the top edge", itemTop: -100, expected: 288 },
  { location: "in the middle", itemTop: 200, expected: 300 },
  { location: "past the bottom edge", itemTop: 500, expected: 312 },
])(
  "an item $location scrolls from 300 to $expected",
  ({ itemTop, expected }) => {
    expect(getNextOffset(itemTop)).toBe(expected)
  },
)

test("auto-scroll stops at the end of the content", () => {
  expect(getNextOffset(500, 595)).toBe(600)
})
