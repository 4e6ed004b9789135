import { fireEvent, screen } from "@testing-library/react-native"

import { buildCategory, buildFoodRecords } from "@/test/builders"
import { openForm, saveForm, typeText } from "@/test/forms"
import { getButton, pressButton } from "@/test/interactions"

function getRadio(name: string) {
  return screen.getByRole("radio", { name })
}

function buildRecordsWithCover(cover: object) {
  return buildFoodRecords({ categories: [buildCategory("Food", cover)] })
}

test("shows a new category on Home", async () => {
  await openForm(["Add category"])
  typeText("Name", " Play ")

  await saveForm()
  await pressButton("Done")

  expect(getButton("Play")).toBeOnTheScreen()
})

test.each([
  ["  ", "Type a name"],
  ["a".repeat(41), "Shorten the name to 40 characters"],
  ["caf\u00e9 ", "A category with this name exists"],
  ["Cafe\u0301", "A category with this name exists"],
])("rejects the name %j", async (name, message) => {
  const { boardStore } = await openForm(
    ["Add category"],
    buildFoodRecords({ categories: [buildCategory("Caf\u00e9")], cards: [] }),
  )
  typeText("Name", name)

  await saveForm()

  expect(screen.getByRole("alert")).toHaveTextContent(message)
  expect(boardStore.records.categories).toHaveLength(1)
})

test("reports no duplicate while a longer name is being typed", async () => {
  await openForm(["Add category"])

  typeText("Name", "Food")

  expect(screen.queryByRole("alert")).toBeNull()
})

test("renames a category to another case of its own name", async () => {
  const { boardStore } = await openForm(["Edit Food"])
  typeText("Name", "FOOD")

  await saveForm()

  expect(boardStore.records.categories).toMatchObject([
    { id: "food", name: "FOOD" },
  ])
})

test("preselects the least used colour", async () => {
  await openForm(["Add category"])

  expect(getRadio("Yellow")).toBeChecked()
})

test("saves the chosen colour", async () => {
  const { boardStore } = await openForm(["Edit Food"])
  fireEvent.press(getRadio("Teal"))

  await saveForm()

  expect(boardStore.records.categories[0].colorId).toBe("teal")
})

test.each(["Camera", "Gallery"])(
  "replaces a cover card with a %s photo",
  async (source) => {
    const { boardStore } = await openForm(
      ["Edit Food", source],
      buildRecordsWithCover({ coverCardId: "juice" }),
    )

    await saveForm()

    expect(boardStore.records.categories).toMatchObject([
      { coverImageUri: "food.jpg", coverCardId: null },
    ])
  },
)

test("replaces a cover photo with a reference to a card", async () => {
  const { boardStore } = await openForm(
    ["Edit Food"],
    buildRecordsWithCover({ coverImageUri: "food.jpg" }),
  )
  fireEvent.press(getRadio("Juice"))

  await saveForm()

  expect(boardStore.records.categories).toMatchObject([
    { coverImageUri: null, coverCardId: "juice" },
  ])
})

test("deletes the file of a removed cover", async () => {
  const { boardStore } = await openForm(
    ["Edit Food", "Remove cover"],
    buildRecordsWithCover({ coverImageUri: "food.jpg" }),
  )

  await saveForm()

  expect(boardStore.files.has("food.jpg")).toBe(false)
})

test("offers no cover cards for an empty category", async () => {
  await openForm(["Edit Food"], buildFoodRecords({ cards: [] }))

  expect(screen.queryByText("From its cards")).toBeNull()
})

test("stays open with a message when storage is full", async () => {
  const { boardStore } = await openForm(["Add category", "Camera"])
  typeText("Name", "Play")
  boardStore.isFull = true

  await saveForm()

  expect(screen.getByText("Not enough space to save image")).toBeOnTheScreen()
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Play")
})
