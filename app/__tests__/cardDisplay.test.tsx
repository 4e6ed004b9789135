import { screen } from "@testing-library/react-native"

import {
  getHeading,
  isCardDisplayOpen,
  renderFoodBoard,
} from "@/test/boardQueries"
import { buildCard } from "@/test/builders"
import {
  advanceTime,
  getButton,
  tapControl,
  touchElement,
} from "@/test/interactions"
import { setAppState } from "@/test/platformEvents"

async function showApple(options) {
  const services = await renderFoodBoard(options)
  await touchElement(getButton("Apple"))
  return services
}

test("shows the phrase under the label when it differs", async () => {
  await showApple({
    cards: [buildCard("Apple", { phrase: "I want an apple" })],
  })

  expect(screen.getByText("I want an apple")).toBeOnTheScreen()
})

test("does not repeat a phrase that equals the label", async () => {
  await showApple({ cards: [buildCard("Apple", { phrase: "Apple" })] })

  expect(screen.getAllByText("Apple")).toHaveLength(1)
})

test("tapping the picture repeats the speech", async () => {
  const { speech } = await showApple()
  await advanceTime(800)

  await tapControl("Say Apple again")

  expect(speech.spokenTexts).toEqual(["Apple", "Apple"])
})

test("closing does not stop the speech", async () => {
  const { speech } = await showApple()
  await advanceTime(800)
  const stopSpy = jest.spyOn(speech, "stop").mockClear()

  await tapControl("Close")

  expect(stopSpy).not.toHaveBeenCalled()
})

test("keeps the screen awake while open", async () => {
  const { system } = await showApple()

  expect(system.wakeLockCount).toBe(1)
})

test("lets the screen sleep after closing", async () => {
  const { system } = await showApple({ settings: { lockoutMs: 0 } })

  await tapControl("Close")

  expect(system.wakeLockCount).toBe(0)
})

test("stays open with the timeout off", async () => {
  await showApple()

  await advanceTime(60_000)

  expect(isCardDisplayOpen()).toBe(true)
})

describe("with a 3 s timeout", () => {
  beforeEach(() => showApple({ settings: { displayTimeoutS: 3 } }))

  test("shows the timeout bar", () => {
    expect(screen.getByTestId("timeout-bar")).toBeOnTheScreen()
  })

  test("is still open just before the timeout", async () => {
    await advanceTime(2999)

    expect(isCardDisplayOpen()).toBe(true)
  })

  test("returns to the board at the timeout", async () => {
    await advanceTime(3000)

    expect(getHeading("Food")).toBeOnTheScreen()
  })

  test("repeating restarts the timeout", async () => {
    await advanceTime(2000)
    await touchElement(getButton("Say Apple again"))

    await advanceTime(2999)

    expect(isCardDisplayOpen()).toBe(true)
  })

  test("the timeout does not run in the background", async () => {
    await setAppState("background")

    await advanceTime(5000)

    expect(isCardDisplayOpen()).toBe(true)
  })
})
