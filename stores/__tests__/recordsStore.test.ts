import { removeCard } from "@/domain/cards"
import { EMPTY_RECORDS } from "@/domain/records"
import { createRecordsStore } from "@/stores/recordsStore"
import { buildCard, buildFoodRecords } from "@/test/builders"
import { createMemoryBoardStore } from "@/test/memoryBoardStore"

const RECORDS = buildFoodRecords({ cards: [buildCard("Apple")] })
const PHOTO = { extension: "jpg", uri: "file:///cache/photo.jpg" }
const SYMBOL = { extension: "svg", text: "<svg/>" }

let boardStore, getState

beforeEach(() => {
  boardStore = createMemoryBoardStore(RECORDS)
  getState = createRecordsStore({ boardStore }).getState
})

function replaceImage(source) {
  return getState().commitChange(async (records, stageFile) => ({
    ...records,
    cards: [buildCard("Apple", { imageUri: await stageFile("apple", source) })],
  }))
}

test("keeps the state when a save fails", async () => {
  boardStore.isFull = true

  expect(await getState().updateSettings({ theme: "dark" })).toBe("storageFull")
  expect(getState().records).toBe(RECORDS)
})

test("applies concurrent changes one after the other", async () => {
  await Promise.all([
    replaceImage(SYMBOL),
    getState().updateSettings({ theme: "dark" }),
  ])

  expect(boardStore.records).toMatchObject({
    cards: [{ imageUri: "apple.svg" }],
    settings: { theme: "dark" },
  })
})

test("keeps the files of a change that throws out of the next save", async () => {
  const expectedFiles = new Map(boardStore.files)
  const transaction = getState().commitChange(async (_, stageFile) => {
    await stageFile("apple", PHOTO)
    throw new Error("Cancelled")
  })
  await expect(transaction).rejects.toThrow("Cancelled")

  await getState().updateSettings({ theme: "dark" })

  expect(boardStore.files).toEqual(expectedFiles)
})

test("counts each replacement of a file in its version", async () => {
  await replaceImage(PHOTO)
  await replaceImage(PHOTO)

  expect(getState().fileVersions.get("apple.jpg")).toBe(2)
})

test("deletes a file that one of another extension replaces", async () => {
  await replaceImage(SYMBOL)

  expect([...boardStore.files.keys()]).toEqual(["apple.svg"])
})

test("deletes a staged file that no record references", async () => {
  await getState().commitChange(async (records, stageFile) => {
    await stageFile("pear", PHOTO)
    return records
  })

  expect([...boardStore.files.keys()]).toEqual(["apple.jpg"])
})

test("keeps the dropped files of an ordinary change out of the trash", async () => {
  await getState().commitChange(() => EMPTY_RECORDS)

  expect(boardStore.trashedFiles.size).toBe(0)
})

test("moves the dropped files of an undoable change to the trash", async () => {
  await getState().commitChange((records) => removeCard(records, "apple"), {
    isUndoable: true,
  })

  expect([...boardStore.trashedFiles.keys()]).toEqual(["apple.jpg"])
})
