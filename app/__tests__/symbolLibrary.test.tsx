import { fireEvent, screen } from "@testing-library/react-native"

import { openForm, typeText } from "@/test/forms"
import {
  advanceTime,
  getButton,
  pressButton,
  queryButton,
} from "@/test/interactions"
import { getAnnouncements } from "@/test/platformEvents"
import {
  getIconBody,
  openLoadedCardForm,
  saveSymbolCard,
} from "@/test/symbolForms"

async function openLibrary(overrides) {
  const services = await openLoadedCardForm(undefined, overrides)
  typeText("Label", "Mum")
  await pressButton("Symbols")
  return services
}

async function searchLibrary(query) {
  typeText("Search symbols", query)
  await advanceTime(0)
}

async function pressRadio(name) {
  fireEvent.press(screen.getByRole("radio", { name }))
  await advanceTime(0)
}

async function selectSkinTone(name) {
  await pressButton("Skin tone")
  await pressRadio(name)
}

test("opens on the core words", async () => {
  await openLibrary()

  expect(screen.getByRole("radio", { name: "Core words" })).toBeChecked()
  expect(getButton("help")).toHaveTextContent("help")
})

test("says that the symbols are loading", async () => {
  await openForm(["Food", "Add card", "Symbols"])

  expect(screen.getByText("Loading symbols…")).toBeOnTheScreen()
})

test("saves a search result as the card's picture", async () => {
  const services = await openLibrary()

  await searchLibrary("pizz")
  await pressButton("pizza")

  expect(await saveSymbolCard(services)).toContain(getIconBody("pizza"))
})

test("a group replaces the search results", async () => {
  await openLibrary()
  await searchLibrary("giraffe")

  await pressRadio("Food")

  expect(getButton("grapes")).toBeOnTheScreen()
  expect(queryButton("giraffe")).toBeNull()
})

test("announces the number of results", async () => {
  await openLibrary()

  await searchLibrary("giraffe")

  expect(getAnnouncements()).toContain("1 symbol found")
})

test("keeps the group while a single letter matches nothing", async () => {
  await openLibrary()

  await searchLibrary("q")

  expect(getButton("help")).toBeOnTheScreen()
})

test("names a query that has no results", async () => {
  await openLibrary()

  await searchLibrary("xqzzy")

  expect(screen.getByText("No symbol for “xqzzy”")).toBeOnTheScreen()
})

test.each(["Browse symbols", "Clear search"])(
  "%s returns to the group",
  async (buttonName) => {
    await openLibrary()
    await searchLibrary("xqzzy")

    await pressButton(buttonName)

    expect(getButton("help")).toBeOnTheScreen()
  },
)

test("the system's close request returns to the form", async () => {
  await openLibrary()

  fireEvent(screen.getByLabelText("Search symbols"), "requestClose")

  expect(screen.queryByLabelText("Search symbols")).toBeNull()
  expect(screen.getByLabelText("Label")).toHaveDisplayValue("Mum")
})

test("the skin tone applies to the form's suggestions", async () => {
  const services = await openLibrary()

  await selectSkinTone("Dark")
  await pressButton("Back")
  await pressButton("woman")

  expect(await saveSymbolCard(services)).toContain(getIconBody("woman-dark"))
})

test("the skin tone survives a restart", async () => {
  const { keyValueStore } = await openLibrary()
  await selectSkinTone("Medium")
  screen.unmount()

  const services = await openLibrary({ keyValueStore })
  await searchLibrary("like")
  await pressButton("like")

  expect(await saveSymbolCard(services)).toContain(
    getIconBody("thumbs-up-medium"),
  )
})
