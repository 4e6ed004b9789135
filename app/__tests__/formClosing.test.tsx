import { screen } from "@testing-library/react-native"

import { openForm, saveForm, typeText } from "@/test/forms"
import {
  advanceTime,
  getButton,
  pressButton,
  queryButton,
} from "@/test/interactions"
import { pressAndroidBack } from "@/test/platformEvents"

const EXITS = [
  ["Cancel", () => pressButton("Cancel")],
  ["Android's back button", pressAndroidBack],
] as const

describe.each([
  ["the category form", ["Add category"], "Name"],
  ["the card form", ["Food", "Add card", "Camera"], "Label"],
  ["Add several", ["Food", "Add several"], "Label for photo 1"],
])("%s", (_, buttonNames, fieldName) => {
  async function fillForm() {
    const services = await openForm(buttonNames)
    typeText(fieldName, "Pear")
    return services
  }

  test.each(EXITS)("asks before %s discards input", async (_, exitForm) => {
    await fillForm()

    await exitForm()

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
  })

  test("keeps the input after Keep editing", async () => {
    await fillForm()
    await pressButton("Cancel")

    await pressButton("Keep editing")

    expect(screen.getByLabelText(fieldName)).toHaveDisplayValue("Pear")
  })

  test("closes without saving after Discard", async () => {
    await fillForm()
    await pressButton("Cancel")

    await pressButton("Discard")

    expect(getButton("Done")).toBeOnTheScreen()
    expect(queryButton("Edit Pear")).toBeNull()
  })

  test("makes one record for a double tap on Save", async () => {
    await fillForm()

    await pressButton("Save")
    await saveForm()

    expect(screen.getAllByRole("button", { name: "Edit Pear" })).toHaveLength(1)
  })

  test("keeps Done covered for the duration of a double tap", async () => {
    await fillForm()

    await pressButton("Save")
    await advanceTime(300)

    expect(queryButton("Done")).toBeNull()
  })
})

test.each(EXITS)("%s closes an unchanged form at once", async (_, exitForm) => {
  await openForm(["Food", "Edit Apple"])

  await exitForm()

  expect(getButton("Edit Apple")).toBeOnTheScreen()
})

test("asks before discarding a photo that is still being processed", async () => {
  const { imageProcessor } = await openForm(["Food", "Add card"])
  imageProcessor.durationMs = 1000
  await pressButton("Camera")

  await pressButton("Cancel")

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
})
