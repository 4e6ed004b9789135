import { act, fireEvent, screen } from "@testing-library/react-native"

import {
  getButton,
  pressButton,
  sendTouchEvent,
  touchElement,
} from "@/test/interactions"
import { getAnnouncements } from "@/test/platformEvents"
import { renderSettings } from "@/test/settingsScreen"

async function renderTile(settings) {
  await renderSettings(settings)
  const tile = getButton("Try it")
  fireEvent(tile, "layout", {
    nativeEvent: { layout: { width: 96, height: 130 } },
  })
  return tile
}

test.each([
  [
    "That press lasted 300 ms and would choose a card.",
    { holdMs: 300 },
    { durationMs: 300 },
  ],
  [
    "That press lasted 120 ms. It needs 300 ms to count.",
    { holdMs: 300 },
    { durationMs: 120 },
  ],
  ["The finger slid", {}, { slideDp: 10 }],
  ["Off the card", { pagesOn: true, slideToleranceOn: true }, { slideDp: 200 }],
])("explains a press: %s", async (expectedText, settings, touch) => {
  const tile = await renderTile(settings)

  await touchElement(tile, touch)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test("explains a press inside the lockout", async () => {
  const tile = await renderTile({ lockoutMs: 1200 })
  await touchElement(tile)

  await touchElement(tile)

  expect(screen.getByText(/others are ignored for 1200 ms/)).toBeOnTheScreen()
})

test("explains a press with a second finger", async () => {
  const tile = await renderTile()
  const changedTouches = [{ identifier: 1, pageX: 50, pageY: 50 }]

  sendTouchEvent(tile, "Grant")
  act(() => tile.props.onResponderStart({ nativeEvent: { changedTouches } }))
  sendTouchEvent(tile, "Release")

  expect(screen.getByText("Two fingers")).toBeOnTheScreen()
})

test("explains a press that became a scroll", async () => {
  const tile = await renderTile()

  sendTouchEvent(tile, "Grant")
  sendTouchEvent(tile, "Terminate")
  fireEvent(tile, "touchCancel")

  expect(screen.getByText("That was a scroll")).toBeOnTheScreen()
})

test("announces the result", async () => {
  const tile = await renderTile()

  await touchElement(tile)

  expect(getAnnouncements().at(-1)).toMatch(/would choose a card/)
})

test("clears the result when the hold time changes", async () => {
  await touchElement(await renderTile({ holdMs: 100 }))

  await pressButton("Decrease Hold time")

  expect(screen.getByText("Press the star")).toBeOnTheScreen()
})
