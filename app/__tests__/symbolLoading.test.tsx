import { screen } from "@testing-library/react-native"

import { openForm, typeText } from "@/test/forms"
import { getButton, pressButton } from "@/test/interactions"
import { getAnnouncements } from "@/test/platformEvents"
import { openLoadedCardForm, waitForSymbols } from "@/test/symbolForms"
import { loadSymbolSet } from "@/utils/loadSymbolSet"

jest.mock("@/utils/loadSymbolSet", () => ({
  loadSymbolSet: jest.fn(
    jest.requireActual("@/utils/loadSymbolSet").loadSymbolSet,
  ),
}))

const FAILURE_MESSAGE = "The symbols could not be loaded"

beforeEach(() => loadSymbolSet.mockClear())

test("a second form reuses the loaded symbols", async () => {
  await openLoadedCardForm()

  await pressButton("Cancel")
  await pressButton("Add card")

  expect(loadSymbolSet).toHaveBeenCalledTimes(1)
})

test("announces a failed load", async () => {
  loadSymbolSet.mockRejectedValueOnce(new Error("import failed"))

  await openLoadedCardForm()

  expect(getAnnouncements()).toContain(FAILURE_MESSAGE)
})

test("Try again recovers from a failed load", async () => {
  loadSymbolSet.mockRejectedValueOnce(new Error("import failed"))
  await openLoadedCardForm()
  typeText("Label", "apple")

  await pressButton("Try again")
  await waitForSymbols()

  expect(getButton("red apple")).toBeOnTheScreen()
})

test("the library shows a failed load", async () => {
  // The form and the library each make one attempt.
  loadSymbolSet
    .mockRejectedValueOnce(new Error("import failed"))
    .mockRejectedValueOnce(new Error("import failed"))

  await openForm(["Food", "Add card", "Symbols"])

  expect(
    screen.getByRole("heading", { name: FAILURE_MESSAGE }),
  ).toBeOnTheScreen()
})
