import {
  fireEvent,
  isHiddenFromAccessibility,
} from "@testing-library/react-native"

import {
  getHeading,
  isCardDisplayOpen,
  renderFoodBoard,
} from "@/test/boardQueries"
import { buildFoodRecords } from "@/test/builders"
import {
  activateAssistively,
  advanceTime,
  getButton,
  tapControl,
} from "@/test/interactions"
import { renderApp } from "@/test/renderApp"

function getFocusedName(system) {
  return system.moveFocus.mock.lastCall[0].props["aria-label"]
}

test("activation skips the hold time", async () => {
  await renderApp(buildFoodRecords({ settings: { holdMs: 1000 } }))

  await activateAssistively(getButton("Food"))

  expect(getHeading("Food")).toBeOnTheScreen()
})

test("activation obeys the lockout", async () => {
  await renderApp(buildFoodRecords())
  await activateAssistively(getButton("Food"))

  await activateAssistively(getButton("Apple"))

  expect(isCardDisplayOpen()).toBe(false)
})

test("a click that echoes a touch does not bypass the tap guard", async () => {
  await renderFoodBoard()

  fireEvent(getButton("Apple"), "click", {
    nativeEvent: { pointerType: "touch" },
  })

  expect(isCardDisplayOpen()).toBe(false)
})

test("focus moves into Card display", async () => {
  const { system } = await renderFoodBoard()

  await activateAssistively(getButton("Juice"))
  await advanceTime(1000)

  expect(getFocusedName(system)).toBe("Close")
})

test("focus returns to the card after Card display closes", async () => {
  const { system } = await renderFoodBoard({ settings: { lockoutMs: 0 } })
  await activateAssistively(getButton("Juice"))

  await activateAssistively(getButton("Close"))
  await advanceTime(1000)

  expect(getFocusedName(system)).toBe("Juice")
})

test("a touch does not move the focus", async () => {
  const { system } = await renderFoodBoard()

  await tapControl("Juice")

  expect(system.moveFocus).not.toHaveBeenCalled()
})

describe("under Card display", () => {
  let coveredTile

  beforeEach(async () => {
    await renderFoodBoard()
    coveredTile = getButton("Cookie")
    await tapControl("Juice")
  })

  test("a screen reader cannot reach a tile", () => {
    expect(isHiddenFromAccessibility(coveredTile)).toBe(true)
  })

  test("a keyboard cannot reach a tile", () => {
    expect(coveredTile).toHaveProp("focusable", false)
  })

  test("a tile becomes focusable again after Close", async () => {
    await tapControl("Close")

    expect(coveredTile).toHaveProp("focusable", true)
  })
})
