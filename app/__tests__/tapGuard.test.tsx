import { fireEvent, screen } from "@testing-library/react-native"

import {
  isCardDisplayOpen,
  renderFoodBoard,
  selectCards,
} from "@/test/boardQueries"
import { buildFoodRecords } from "@/test/builders"
import {
  advanceTime,
  getButton,
  sendTouchEvent,
  tapControl,
  touchElement,
} from "@/test/interactions"
import { renderApp } from "@/test/renderApp"

test.each([
  { durationMs: 499, expected: [] },
  { durationMs: 500, expected: ["Apple"] },
])(
  "a press of $durationMs ms against a 500 ms hold speaks $expected",
  async ({ durationMs, expected }) => {
    const { speech } = await renderApp(
      buildFoodRecords({ settings: { holdMs: 500, lockoutMs: 0 } }),
    )
    await touchElement(getButton("Food"), { durationMs: 500 })

    await touchElement(getButton("Apple"), { durationMs })

    expect(speech.spokenTexts).toEqual(expected)
  },
)

test.each([
  { slideDp: 9, expected: ["Apple"] },
  { slideDp: 10, expected: [] },
])("a slide of $slideDp dp speaks $expected", async ({ slideDp, expected }) => {
  const { speech } = await renderFoodBoard()

  await touchElement(getButton("Apple"), { slideDp })

  expect(speech.spokenTexts).toEqual(expected)
})

test("a finger that lifts outside the tile selects nothing", async () => {
  await renderFoodBoard()
  fireEvent(getButton("Apple"), "layout", {
    nativeEvent: { layout: { width: 32, height: 100 } },
  })

  await touchElement(getButton("Apple"), { slideDp: 5 })

  expect(isCardDisplayOpen()).toBe(false)
})

test("a touch that the scroll view takes over selects nothing", async () => {
  await renderFoodBoard()

  for (const phase of ["Grant", "End", "Terminate"])
    sendTouchEvent(getButton("Apple"), phase)

  expect(isCardDisplayOpen()).toBe(false)
})

test.each([
  { delayMs: 50, expected: true },
  { delayMs: 150, expected: false },
])(
  "the grid captures a touch $delayMs ms after a scroll: $expected",
  async ({ delayMs, expected }) => {
    await renderFoodBoard()
    const size = { width: 390, height: 600 }
    fireEvent.scroll(getButton("Apple"), {
      nativeEvent: {
        contentOffset: { x: 0, y: 20 },
        contentSize: size,
        layoutMeasurement: size,
      },
    })
    await advanceTime(delayMs)

    const isCaptured = screen
      .getByTestId("scrolling-grid")
      .props.onStartShouldSetResponderCapture()

    expect(isCaptured).toBe(expected)
  },
)

describe("feedback", () => {
  test("a tile shows its pressed state at touch-down", async () => {
    await renderFoodBoard()

    sendTouchEvent(getButton("Apple"), "Grant")

    expect(screen.getByTestId("press-feedback")).toBeOnTheScreen()
  })

  test("the pressed state ends when the finger moves too far", async () => {
    await renderFoodBoard()
    sendTouchEvent(getButton("Apple"), "Grant")

    sendTouchEvent(getButton("Apple"), "Move", 20)

    expect(screen.queryByTestId("press-feedback")).toBeNull()
  })

  test("a tile fills while the hold time runs", async () => {
    await renderApp(buildFoodRecords({ settings: { holdMs: 500 } }))

    sendTouchEvent(getButton("Food"), "Grant")

    expect(screen.getByTestId("hold-fill")).toBeOnTheScreen()
  })

  test.each([
    { outcome: "an accepted", slideDp: 0, pulseCount: 1 },
    { outcome: "a rejected", slideDp: 20, pulseCount: 0 },
  ])(
    "$outcome tap plays $pulseCount haptic pulses",
    async ({ slideDp, pulseCount }) => {
      const { haptics } = await renderApp(buildFoodRecords())

      await touchElement(getButton("Food"), { slideDp })

      expect(haptics.playPulse).toHaveBeenCalledTimes(pulseCount)
    },
  )
})

describe("lockout", () => {
  async function startLockout() {
    await renderApp(buildFoodRecords())
    await touchElement(getButton("Food"))
  }

  test.each([
    { delayMs: 799, expected: false },
    { delayMs: 800, expected: true },
  ])(
    "a tap $delayMs ms after a selection opens the card: $expected",
    async ({ delayMs, expected }) => {
      await startLockout()
      await advanceTime(delayMs)

      await touchElement(getButton("Apple"))

      expect(isCardDisplayOpen()).toBe(expected)
    },
  )

  test("a touch that begins inside it is ignored even if it ends outside", async () => {
    await startLockout()

    await touchElement(getButton("Apple"), { durationMs: 2000 })

    expect(isCardDisplayOpen()).toBe(false)
  })

  test("an ignored tap does not extend it", async () => {
    await startLockout()
    await advanceTime(700)
    await touchElement(getButton("Apple"))
    await advanceTime(100)

    await touchElement(getButton("Apple"))

    expect(isCardDisplayOpen()).toBe(true)
  })

  test("Close obeys it", async () => {
    await renderFoodBoard()
    await touchElement(getButton("Apple"))

    await touchElement(getButton("Close"))

    expect(isCardDisplayOpen()).toBe(true)
  })

  test("Close does not start it", async () => {
    await renderFoodBoard()
    await tapControl("Apple")
    await touchElement(getButton("Close"))

    await touchElement(getButton("Juice"))

    expect(isCardDisplayOpen()).toBe(true)
  })

  test("Back does not start it", async () => {
    await renderFoodBoard()
    await touchElement(getButton("Back"))

    await touchElement(getButton("Food"))

    expect(getButton("Apple")).toBeOnTheScreen()
  })

  test.each([
    { name: "Speak all", startsLockout: true },
    { name: "Remove last card", startsLockout: true },
    { name: "Clear", startsLockout: false },
  ])("$name starts it: $startsLockout", async ({ name, startsLockout }) => {
    await renderFoodBoard()
    await selectCards("Apple")
    await touchElement(getButton(name))

    await touchElement(getButton("Juice"))

    expect(isCardDisplayOpen()).toBe(!startsLockout)
  })
})
