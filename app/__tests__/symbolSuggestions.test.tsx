import { screen, within } from "@testing-library/react-native"

import { openForm, typeText } from "@/test/forms"
import { getButton, pressButton } from "@/test/interactions"
import {
  getIconBody,
  openLoadedCardForm,
  saveSymbolCard,
  waitForSymbols,
} from "@/test/symbolForms"

test("saves the tapped suggestion as the card's picture", async () => {
  const services = await openLoadedCardForm()

  typeText("Label", "apple")
  await pressButton("green apple")

  expect(await saveSymbolCard(services)).toContain(getIconBody("green-apple"))
})

test("marks only the tapped suggestion as selected", async () => {
  await openLoadedCardForm()

  typeText("Label", "apple")
  await pressButton("green apple")

  expect(getButton("green apple")).toBeSelected()
  expect(getButton("red apple")).not.toBeSelected()
})

test("shows at most five suggestions", async () => {
  await openLoadedCardForm()

  typeText("Label", "heart")

  const row = within(screen.getByLabelText("Suggested symbols"))
  expect(row.getAllByRole("button")).toHaveLength(5)
})

test.each([
  [" ", "Symbols appear as you type"],
  ["xqzzy", "No symbol matches yet"],
])("for the label %j the row says %j", async (label, expectedText) => {
  await openLoadedCardForm()

  typeText("Label", label)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test("suggests for a label that was typed during loading", async () => {
  await openForm(["Food", "Add card"])
  typeText("Label", "apple")
  expect(screen.getByText("Finding symbols…")).toBeOnTheScreen()

  await waitForSymbols()

  expect(getButton("red apple")).toBeOnTheScreen()
})
