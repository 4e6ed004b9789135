import { screen, within } from "@testing-library/react-native"

import GuardedPressable from "@/components/Guard/GuardedPressable"
import ScanHighlight from "@/components/Scan/ScanHighlight"
import { getHeading } from "@/test/boardQueries"
import { buildCard, buildFoodRecords } from "@/test/builders"
import {
  advanceTime,
  openEditMode,
  sendTouchEvent,
  touchElement,
} from "@/test/interactions"
import { setAppState } from "@/test/platformEvents"
import { renderApp } from "@/test/renderApp"

// The real components, wrapped to count their renders.
jest.mock("@/components/Scan/ScanHighlight", () =>
  jest.fn(jest.requireActual("@/components/Scan/ScanHighlight").default),
)
jest.mock("@/components/Guard/GuardedPressable", () =>
  jest.fn(jest.requireActual("@/components/Guard/GuardedPressable").default),
)

const INTERVAL_MS = 1000

function getHighlightedNames() {
  return screen
    .getAllByRole("button")
    .filter((button) => within(button).queryByTestId("scan-highlight"))
    .map((button) => button.props["aria-label"])
}

function touchSurface(options) {
  return touchElement(screen.getByTestId("scan-surface"), options)
}

async function advanceSteps(stepCount) {
  for (let step = 0; step < stepCount; step++) await advanceTime(INTERVAL_MS)
}

async function scanToFoodBoard({ settings, ...options } = {}) {
  const services = await renderApp(
    buildFoodRecords({
      ...options,
      settings: {
        scanningOn: true,
        scanIntervalMs: INTERVAL_MS,
        lockoutMs: 0,
        ...settings,
      },
    }),
  )
  await touchSurface({ durationMs: settings?.holdMs })
  return services
}

test.each([
  { stepCount: 0, expected: ["Back"] },
  { stepCount: 1, expected: ["Apple", "Juice"] },
  { stepCount: 2, expected: ["Cookie"] },
  { stepCount: 3, expected: ["Back"] },
])(
  "highlights $expected after $stepCount steps",
  async ({ stepCount, expected }) => {
    await scanToFoodBoard()

    await advanceSteps(stepCount)

    expect(getHighlightedNames()).toEqual(expected)
  },
)

test("says a card chosen by row, then by item", async () => {
  const { speech } = await scanToFoodBoard()
  await advanceSteps(1)
  await touchSurface()
  await advanceSteps(1)

  await touchSurface()

  expect(speech.spokenTexts).toEqual(["Juice"])
})

test("covers the strip once it holds a card", async () => {
  await scanToFoodBoard()
  await advanceSteps(2)
  await touchSurface()
  await touchSurface()

  await advanceSteps(1)

  expect(getHighlightedNames()).toEqual([
    "Speak all",
    "Remove last card",
    "Clear",
  ])
})

test("skips a hidden card", async () => {
  await scanToFoodBoard({
    cards: [buildCard("Apple", { isHidden: true }), buildCard("Juice")],
  })

  await advanceSteps(1)

  expect(getHighlightedNames()).toEqual(["Juice"])
})

test("ignores a touch shorter than the hold time", async () => {
  await scanToFoodBoard({ settings: { holdMs: 500 } })

  await touchSurface({ durationMs: 499 })

  expect(getHeading("Food")).toBeOnTheScreen()
})

test("ignores a touch during the lockout", async () => {
  await scanToFoodBoard({ settings: { lockoutMs: 800 } })

  await touchSurface()

  expect(getHeading("Food")).toBeOnTheScreen()
})

test("keeps the first highlight for a full interval after the lockout", async () => {
  await scanToFoodBoard({ settings: { lockoutMs: 2000 } })

  await advanceTime(2000 + INTERVAL_MS - 1)

  expect(getHighlightedNames()).toEqual(["Back"])
})

test("accepts a touch that slides", async () => {
  await scanToFoodBoard()

  await touchSurface({ slideDp: 120 })

  expect(getHeading("Showsay")).toBeOnTheScreen()
})

test("pauses while a finger is down", async () => {
  await scanToFoodBoard()
  sendTouchEvent(screen.getByTestId("scan-surface"), "Grant")

  await advanceSteps(2)

  expect(getHighlightedNames()).toEqual(["Back"])
})

test("pauses in the background", async () => {
  await scanToFoodBoard()
  await setAppState("background")

  await advanceSteps(2)

  expect(getHighlightedNames()).toEqual(["Back"])
})

test("says each highlight when cues are on", async () => {
  const { speech } = await scanToFoodBoard({ settings: { scanCuesOn: true } })

  await advanceSteps(1)

  expect(speech.spokenTexts).toEqual(["Food", "Back", "Apple, Juice"])
})

test("stops in Edit mode", async () => {
  const { speech } = await renderApp(
    buildFoodRecords({ settings: { scanningOn: true, scanCuesOn: true } }),
  )
  await openEditMode()

  await advanceSteps(5)

  expect(speech.spokenTexts).toEqual(["Food"])
})

test("a step re-renders only the highlights that change", async () => {
  await scanToFoodBoard()
  ScanHighlight.mockClear()

  await advanceSteps(1)

  expect(ScanHighlight.mock.calls.map(([props]) => props.controlId)).toEqual([
    "back",
    "apple",
    "juice",
  ])
})

test("a step re-renders no tile or button", async () => {
  await scanToFoodBoard()
  await advanceSteps(1)
  GuardedPressable.mockClear()

  await advanceSteps(1)

  expect(GuardedPressable).not.toHaveBeenCalled()
})
