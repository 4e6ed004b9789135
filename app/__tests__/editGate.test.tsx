import { screen } from "@testing-library/react-native"

import { getHeading } from "@/test/boardQueries"
import { buildFoodRecords } from "@/test/builders"
import {
  activateAssistively,
  advanceTime,
  getButton,
  holdGear,
  openEditMode,
  pressButton,
  queryButton,
  runAccessibilityAction,
} from "@/test/interactions"
import {
  getAnnouncements,
  pressAndroidBack,
  setAppState,
} from "@/test/platformEvents"
import { renderApp } from "@/test/renderApp"

const MINUTE_MS = 60_000

async function simulateBackgroundTime(durationMs) {
  await setAppState("background")
  jest.setSystemTime(Date.now() + durationMs)
  await setAppState("active")
}

async function activateGear({ activationCount, intervalMs }) {
  for (let index = 0; index < activationCount; index++) {
    await activateAssistively(getButton("Edit mode"))
    await advanceTime(intervalMs)
  }
}

test("releasing the gear before 2 s does nothing", async () => {
  await renderApp()

  await holdGear(1999)

  expect(getHeading("Showsay")).toBeOnTheScreen()
})

test("the gate opens with a haptic pulse", async () => {
  const { haptics } = await renderApp()

  await openEditMode()

  expect(haptics.playPulse).toHaveBeenCalledTimes(1)
})

describe("with assistive technology", () => {
  beforeEach(() => renderApp())

  test("plain activation does not open Edit mode", async () => {
    await activateAssistively(getButton("Edit mode"))

    expect(getHeading("Showsay")).toBeOnTheScreen()
  })

  test("plain activation announces how to open it", async () => {
    await activateAssistively(getButton("Edit mode"))

    expect(getAnnouncements()).toEqual([
      expect.stringContaining("Hold for 2 seconds"),
    ])
  })

  test("the named action opens it after a confirmation", async () => {
    await runAccessibilityAction(getButton("Edit mode"), "Open edit mode")

    await pressButton("Open")

    expect(getHeading("Categories")).toBeOnTheScreen()
  })

  test.each([
    { intervalMs: 200, expected: true },
    { intervalMs: 1000, expected: false },
  ])(
    "five activations $intervalMs ms apart ask to open it: $expected",
    async ({ intervalMs, expected }) => {
      await activateGear({ activationCount: 5, intervalMs })

      expect(screen.queryByText("Open edit mode?") !== null).toBe(expected)
    },
  )
})

describe("empty Home", () => {
  beforeEach(() => renderApp())

  test("tells the communicator to ask for cards", () => {
    expect(screen.getByText("Ask a grown-up to add cards")).toBeOnTheScreen()
  })

  test("offers the communicator no way into Edit mode", () => {
    expect(queryButton("Create first category")).toBeNull()
  })

  test("leads to the category form once the gate has been passed", async () => {
    await openEditMode()
    await pressButton("Done")

    await pressButton("Create first category")

    expect(getHeading("New category")).toBeOnTheScreen()
  })

  test("withdraws that button when the app goes to the background", async () => {
    await openEditMode()
    await pressButton("Done")

    await simulateBackgroundTime(1000)

    expect(queryButton("Create first category")).toBeNull()
  })
})

describe("leaving Edit mode", () => {
  beforeEach(async () => {
    await renderApp(buildFoodRecords())
    await openEditMode()
    await pressButton("Food")
  })

  test("a back press after Done does not re-enter it", async () => {
    await pressButton("Done")

    await pressAndroidBack()

    expect(getHeading("Showsay")).toBeOnTheScreen()
  })

  test("a back press goes from the cards to the categories", async () => {
    await pressAndroidBack()

    expect(getHeading("Categories")).toBeOnTheScreen()
  })

  test.each([
    { minuteCount: 2, heading: "Food" },
    { minuteCount: 3, heading: "Showsay" },
  ])(
    "after $minuteCount minutes in the background the screen is $heading",
    async ({ minuteCount, heading }) => {
      await simulateBackgroundTime(minuteCount * MINUTE_MS)

      expect(getHeading(heading)).toBeOnTheScreen()
    },
  )

  test("an open form outlasts any time in the background", async () => {
    await pressButton("Add card")

    await simulateBackgroundTime(60 * MINUTE_MS)

    expect(getHeading("New card")).toBeOnTheScreen()
  })
})
