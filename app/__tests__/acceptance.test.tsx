import { fireEvent, screen, within } from "@testing-library/react-native"
import { StyleSheet } from "react-native"

import {
  getButtonNames,
  getHeading,
  getPictureUris,
  renderFoodBoard,
  selectCards,
} from "@/test/boardQueries"
import { buildFoodRecords, buildRecords } from "@/test/builders"
import { getContrastRatio } from "@/test/contrast"
import { findCard, openForm, saveForm, typeText } from "@/test/forms"
import {
  advanceTime,
  getButton,
  holdGear,
  pressButton,
  queryButton,
  tapControl,
  touchElement,
} from "@/test/interactions"
import { renderApp } from "@/test/renderApp"
import { DARK_THEME } from "@/utils/theme"

async function addApple(sourceButtonName) {
  await pressButton(sourceButtonName)
  typeText("Label", "Apple")
  await saveForm()
}

function getBackgroundColor(element) {
  return (
    StyleSheet.flatten(element.props.style)?.backgroundColor ??
    getBackgroundColor(element.parent)
  )
}

function expectDarkReadableScreen() {
  expect(getBackgroundColor(screen.getAllByRole("heading")[0])).toBe(
    DARK_THEME.colors.background,
  )
  for (const text of screen.getAllByText(/\w/)) {
    expect(
      getContrastRatio(
        StyleSheet.flatten(text.props.style).color,
        getBackgroundColor(text),
      ),
    ).toBeGreaterThanOrEqual(7)
  }
}

test("1. Empty start", async () => {
  await renderApp()

  expect(screen.getByText("No categories yet")).toBeOnTheScreen()
  expect(getButtonNames(/./)).toEqual(["Edit mode"])
})

test("2. Add a category", async () => {
  await openForm(["Add category"], buildRecords())

  typeText("Name", "Food")
  await saveForm()
  await pressButton("Done")

  expect(getButton("Food")).toBeOnTheScreen()
})

test("3. Add a card by camera", async () => {
  const services = await openForm(
    ["Food", "Add card"],
    buildFoodRecords({ cards: [] }),
  )
  const cropSpy = jest.spyOn(services.imageProcessor, "cropToSquare")

  await addApple("Camera")
  await pressButton("Done")
  await tapControl("Food")

  const { file: croppedPhoto } = await cropSpy.mock.results[0].value
  const fileName = `${findCard(services, "Apple").id}.jpg`
  expect(services.boardStore.files.get(fileName)).toEqual(croppedPhoto)
  expect(getPictureUris(within(getButton("Apple")))).toEqual([
    expect.stringContaining(fileName),
  ])
})

test("4. Speak a card", async () => {
  const { speech } = await renderFoodBoard()

  await tapControl("Apple")

  expect(getPictureUris()).toEqual([expect.stringContaining("apple.jpg")])
  expect(speech.spokenTexts).toEqual(["Apple"])
})

test("5. Custom phrase", async () => {
  const { speech } = await openForm(["Food", "Edit Apple"])
  typeText("Spoken phrase", "I want an apple")
  await saveForm()
  await pressButton("Done")

  await tapControl("Food")
  await tapControl("Apple")

  expect(speech.spokenTexts).toEqual(["I want an apple"])
  expect(getHeading("Apple")).toBeOnTheScreen()
})

test("6. Repeat-tap lockout", async () => {
  const { speech } = await renderFoodBoard({ settings: { lockoutMs: 800 } })
  const secondCard = getButton("Juice")

  await touchElement(getButton("Apple"))
  await advanceTime(300)
  await touchElement(secondCard)

  expect(getHeading("Apple")).toBeOnTheScreen()
  expect(speech.spokenTexts).toEqual(["Apple"])
})

test("7. Edit gate", async () => {
  await renderApp()

  await holdGear(100)
  expect(queryButton("Done")).toBeNull()

  await holdGear(2000)
  expect(
    await screen.findByRole("heading", { name: "Categories" }),
  ).toBeOnTheScreen()
})

test("8. Delete a category", async () => {
  const { boardStore } = await openForm(["Delete Food"])
  expect(screen.getByText("Delete category and its 3 cards?")).toBeOnTheScreen()

  await pressButton("Delete")

  expect(boardStore.records).toMatchObject({ categories: [], cards: [] })
  expect(boardStore.files.size).toBe(0)
})

test("9. Offline use", async () => {
  const failRequest = jest.fn(() => {
    throw new Error("Network request failed")
  })
  for (const name of ["fetch", "XMLHttpRequest", "WebSocket"])
    Object.defineProperty(globalThis, name, { value: failRequest })
  const services = await openForm(
    ["Food", "Add card"],
    buildFoodRecords({ cards: [] }),
  )
  await addApple("Gallery")

  screen.unmount()
  await renderApp(undefined, services)
  await tapControl("Food")
  await selectCards("Apple")
  await tapControl("Speak all")

  expect(services.speech.spokenTexts).toEqual(["Apple", "Apple"])
  expect(failRequest).not.toHaveBeenCalled()
})

test("10. Dark mode", async () => {
  await openForm(["Settings"])

  fireEvent.press(screen.getByRole("radio", { name: "Dark" }))
  await advanceTime(0)

  const settingsPath = [
    "Ways to choose",
    "Back",
    "Backup and print",
    "Print cards",
    "Back",
    "Back",
    "About",
    "Back",
    "Back",
  ]
  for (const name of [
    ...settingsPath,
    "Add category",
    "Cancel",
    "Food",
    "Add card",
    "Cancel",
    "Done",
  ]) {
    await pressButton(name)
    expectDarkReadableScreen()
  }
  for (const name of ["Food", "Apple"]) {
    await tapControl(name)
    expectDarkReadableScreen()
  }
})

test("11. Camera denied", async () => {
  const { imagePicker } = await openForm(
    ["Food", "Add card"],
    buildFoodRecords({ cards: [] }),
  )
  imagePicker.errors.camera = "cameraDenied"

  await pressButton("Camera")
  expect(
    screen.getByText(
      "Camera access is off; use gallery or enable it in system settings",
    ),
  ).toBeOnTheScreen()

  await addApple("Gallery")
  expect(getButton("Edit Apple")).toBeOnTheScreen()
})

test("12. Duplicate name", async () => {
  const { boardStore } = await openForm(["Add category"])

  typeText("Name", "food ")
  await saveForm()

  expect(screen.getByText("A category with this name exists")).toBeOnTheScreen()
  expect(boardStore.records.categories).toHaveLength(1)
})
