import { screen } from "@testing-library/react-native"

import { buildFoodRecords } from "@/test/builders"
import { openEditMode, pressButton, tapControl } from "@/test/interactions"
import { renderApp } from "@/test/renderApp"

test("speaks a tapped card", async () => {
  const { speech } = await renderApp(buildFoodRecords())
  await tapControl("Food")
  await tapControl("Apple")
  expect(speech.spokenTexts).toEqual(["Apple"])
})

test("lists the cards of a category in Edit mode", async () => {
  await renderApp(buildFoodRecords())
  await openEditMode()
  await pressButton("Food")
  expect(screen.getByRole("button", { name: "Edit Apple" })).toBeOnTheScreen()
})
