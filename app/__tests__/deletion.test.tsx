import { screen, within } from "@testing-library/react-native"

import { getButtonNames, getPictureUris } from "@/test/boardQueries"
import { buildCard, buildCategory, buildFoodRecords } from "@/test/builders"
import {
  advanceTime,
  getButton,
  openEditMode,
  pressButton,
  queryButton,
  runAccessibilityAction,
} from "@/test/interactions"
import { getAnnouncements } from "@/test/platformEvents"
import { renderApp } from "@/test/renderApp"

const records = buildFoodRecords({
  categories: [
    buildCategory("Food", { coverCardId: "juice" }),
    buildCategory("Play"),
  ],
})

async function renderEditMode(initialRecords = records) {
  const { boardStore } = await renderApp(initialRecords)
  await openEditMode()
  return boardStore
}

async function deleteFood() {
  await pressButton("Delete Food")
  await pressButton("Delete")
}

async function deleteJuice() {
  await pressButton("Food")
  await pressButton("Delete Juice")
}

test.each([
  { labels: ["Apple"], expected: "Delete category and its 1 card?" },
  { labels: ["Apple", "Juice"], expected: "Delete category and its 2 cards?" },
])("deleting a category asks '$expected'", async ({ labels, expected }) => {
  await renderEditMode(
    buildFoodRecords({ cards: labels.map((label) => buildCard(label)) }),
  )

  await pressButton("Delete Food")

  expect(screen.getByText(expected)).toBeOnTheScreen()
})

test("Cancel keeps the category", async () => {
  const boardStore = await renderEditMode()
  await pressButton("Delete Food")

  await pressButton("Cancel")

  expect(boardStore.records).toEqual(records)
})

test("deleting a category removes its cover, pictures and recordings", async () => {
  const boardStore = await renderEditMode(
    buildFoodRecords({
      categories: [buildCategory("Food", { coverImageUri: "food.jpg" })],
      cards: [buildCard("Apple", { recordingUri: "apple.m4a" })],
    }),
  )

  await deleteFood()

  expect([...boardStore.files.keys()]).toEqual([])
})

test("deleting a card removes its picture", async () => {
  const boardStore = await renderEditMode()

  await deleteJuice()

  expect([...boardStore.files.keys()]).toEqual(["apple.jpg", "cookie.jpg"])
})

test("deleting the cover card makes the first card the cover", async () => {
  await renderEditMode()
  await deleteJuice()

  await pressButton("Done")

  expect(getPictureUris(within(getButton("Food")))).toEqual([
    expect.stringContaining("apple.jpg"),
  ])
})

test("deleting the only card makes the cover a letter", async () => {
  await renderEditMode({ ...records, cards: [buildCard("Juice")] })
  await deleteJuice()

  await pressButton("Done")

  expect(
    within(getButton("Food")).getByText("F", { includeHiddenElements: true }),
  ).toBeOnTheScreen()
})

test("a double tap deletes one card", async () => {
  await renderEditMode()
  await deleteJuice()
  await advanceTime(150)

  await pressButton("Delete Cookie")

  expect(getButtonNames(/^Edit /)).toEqual(["Edit Apple", "Edit Cookie"])
})

test("a deletion that cannot be saved keeps the card on screen", async () => {
  const boardStore = await renderEditMode()
  boardStore.isFull = true

  await deleteJuice()

  expect(getButton("Edit Juice")).toBeOnTheScreen()
})

describe.each([
  { subject: "category", deleteSubject: deleteFood },
  { subject: "card", deleteSubject: deleteJuice },
])("after deleting a $subject", ({ deleteSubject }) => {
  test("Undo restores the records exactly", async () => {
    const boardStore = await renderEditMode()
    await deleteSubject()

    await pressButton("Undo")

    expect(boardStore.records).toEqual(records)
  })

  test("Undo restores the files exactly", async () => {
    const boardStore = await renderEditMode()
    const expectedFiles = new Map(boardStore.files)
    await deleteSubject()

    await pressButton("Undo")

    expect(boardStore.files).toEqual(expectedFiles)
  })

  test("Undo is announced", async () => {
    await renderEditMode()

    await deleteSubject()

    expect(getAnnouncements()).toEqual([
      expect.stringContaining("Undo is available"),
    ])
  })
})

test.each([
  { event: "Undo expires", endUndo: () => advanceTime(20_000) },
  { event: "Edit mode ends", endUndo: () => pressButton("Done") },
])("deleted files are gone for good when $event", async ({ endUndo }) => {
  const boardStore = await renderEditMode()
  await deleteJuice()

  await endUndo()

  expect(boardStore.trashedFiles.size).toBe(0)
})

test("Undo after two deletions restores the second card only", async () => {
  const boardStore = await renderEditMode()
  await deleteJuice()
  await advanceTime(1000)
  await pressButton("Delete Cookie")

  await pressButton("Undo")

  expect([...boardStore.files.keys()]).toEqual(["apple.jpg", "cookie.jpg"])
})

test("another change ends Undo, which would otherwise revert it", async () => {
  await renderEditMode()
  await deleteJuice()

  await runAccessibilityAction(getButton("Reorder Apple"), "Move later")

  expect(queryButton("Undo")).toBeNull()
})
