import { File, Paths } from "expo-file-system"

import { buildCard, buildCategory, buildRecords } from "@/test/builders"
import { installDiskWithBoard, launchStores } from "@/test/deviceStores"

const RECORDS = buildRecords({
  categories: [
    buildCategory("Food", { coverCardId: "juice" }),
    buildCategory("Play", { coverImageUri: "play.png" }),
  ],
  cards: [
    buildCard("Apple"),
    buildCard("Juice", { recordingUri: "juice.m4a" }),
    buildCard("Ball", { categoryId: "play", recordingUri: "ball.m4a" }),
  ],
})
const [APPLE, JUICE] = RECORDS.cards
const [, PLAY] = RECORDS.categories

let disk, getEditState, originalImages

beforeEach(async () => {
  disk = await installDiskWithBoard(RECORDS)
  getEditState = launchStores(disk).getEditState
  originalImages = disk.readDocuments("images")
})

afterEach(() => getEditState().expireUndo())

function readBoardAfterRestart() {
  const { records } = launchStores(disk).getRecordsState()
  return { records, images: disk.readDocuments("images") }
}

test.each([
  ["deleteCard", JUICE],
  ["deleteCategory", PLAY],
])("Undo reverts %s exactly", async (actionName, record) => {
  await getEditState()[actionName](record)

  await getEditState().undoDeletion()

  expect(readBoardAfterRestart()).toEqual({
    records: RECORDS,
    images: originalImages,
  })
})

test("Undo restores a card that a double tap deleted", async () => {
  await Promise.all([JUICE, JUICE].map(getEditState().deleteCard))

  await getEditState().undoDeletion()

  expect(readBoardAfterRestart()).toEqual({
    records: RECORDS,
    images: originalImages,
  })
})

test("Undo restores the files of the later of two concurrent deletions", async () => {
  await Promise.all([APPLE, JUICE].map(getEditState().deleteCard))

  await getEditState().undoDeletion()

  expect(readBoardAfterRestart().images).toEqual({
    ...originalImages,
    "apple.jpg": undefined,
  })
})

test("Undo changes nothing after the OS has purged the trash", async () => {
  await getEditState().deleteCard(JUICE)
  disk.clearCache()

  expect(await getEditState().undoDeletion()).toBe(false)
  expect(readBoardAfterRestart().records.cards).not.toContainEqual(JUICE)
})

test("Undo restores a card whose picture was already missing", async () => {
  new File(Paths.document, "images", "juice.jpg").delete()
  await getEditState().deleteCard(JUICE)

  await getEditState().undoDeletion()

  expect(readBoardAfterRestart().records).toEqual(RECORDS)
})

test.each([
  ["Undo expires", () => getEditState().expireUndo()],
  ["the app restarts", () => launchStores(disk)],
])("empties the trash when %s", async (_, endUndo) => {
  await getEditState().deleteCard(JUICE)

  endUndo()

  expect(disk.readCache()).toEqual({})
})
