import { computeMenuLayout } from "@/domain/menuLayout"

const BOUNDS = { x: 10, y: 50, width: 300, height: 400 }
const ANCHOR = { x: 200, y: 100, width: 80, height: 48 }

test.each([
  ["is as wide as its anchor at least", 40, { x: 200, width: 80 }],
  ["grows to the left for long content", 180, { x: 100, width: 180 }],
  ["is no wider than the bounds", 900, { x: 10, width: 300 }],
])("the menu %s", (_, contentWidth, expectedLayout) => {
  expect(computeMenuLayout(ANCHOR, BOUNDS, contentWidth)).toMatchObject(
    expectedLayout,
  )
})

test.each([0, 50, 230, 402, 460])(
  "a menu of 380 dp stays inside the bounds for an anchor at y=%d",
  (y) => {
    const layout = computeMenuLayout({ ...ANCHOR, y }, BOUNDS, 100)

    const top = layout.pivotY - layout.pivotFraction * 380
    expect(top).toBeGreaterThanOrEqual(50)
    expect(top + 380).toBeLessThanOrEqual(450)
  },
)
