import { screen } from "@testing-library/react-native"

import { renderFoodBoard } from "@/test/boardQueries"
import { getButton, pressButton, tapControl } from "@/test/interactions"

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {})
  const { boardStore } = await renderFoodBoard()
  // Home shows only the first card's picture, so it still renders.
  boardStore.resolveImageUri = (fileName) => {
    if (fileName === "juice.jpg") throw new Error("Injected render error")
    return `memory://${fileName}`
  }
  await tapControl("Juice")
})

afterEach(() => console.error.mockRestore())

test("shows the recovery screen after a render error", () => {
  expect(
    screen.getByRole("heading", { name: "Something went wrong" }),
  ).toBeOnTheScreen()
})

test("returns to Home from the recovery screen", async () => {
  await pressButton("Back to Home")

  expect(getButton("Food")).toBeOnTheScreen()
})
