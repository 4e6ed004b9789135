import { screen } from "@testing-library/react-native"

import { openBackupScreen } from "@/test/backupScreen"
import {
  buildCard,
  buildCategory,
  buildFoodRecords,
  buildRecords,
} from "@/test/builders"
import { getButton, pressButton, queryButton } from "@/test/interactions"
import {
  buildBoard,
  buildObf,
  buildObz,
  corruptContent,
  readObz,
} from "@/test/openBoardFiles"
import { getAnnouncements, pressAndroidBack } from "@/test/platformEvents"
import { createTestDevice } from "@/test/transfers"

const DEVICE_RECORDS = buildFoodRecords()
const BACKUP_RECORDS = buildRecords({
  categories: [buildCategory("Play"), buildCategory("School")],
  cards: [buildCard("Ball", { categoryId: "play" })],
  settings: { gridColumns: 3 },
})

function createBackup() {
  return createTestDevice(BACKUP_RECORDS, {
    "ball.jpg": "ball pixels",
  }).createBackup()
}

async function openRestore(pickedFile, records = DEVICE_RECORDS) {
  const services = await openBackupScreen(records, { pickedFile })
  await pressButton("Restore backup")
  return services
}

test("shows what the backup holds and what it replaces", async () => {
  await openRestore(await createBackup())

  for (const text of [
    "2 categories, 1 card",
    "Play, School",
    /^Made on Mar 1[56], 2027/,
    "1 category, 3 cards",
    /cannot be undone/,
  ])
    expect(screen.getByText(text)).toBeVisible()
})

test("says that an empty device has nothing to lose", async () => {
  await openRestore(await createBackup(), buildRecords())

  expect(screen.getByText(/no cards here to lose/)).toBeVisible()
})

test("replaces the board after confirmation", async () => {
  const { boardStore } = await openRestore(await createBackup())

  await pressButton("Replace board")

  expect(boardStore.records).toEqual(BACKUP_RECORDS)
  expect(getAnnouncements()).toContain("Backup restored")
})

test("counts the restored file as the last backup", async () => {
  await openRestore(await createBackup())

  await pressButton("Replace board")

  expect(screen.getByText("No changes since the last backup")).toBeVisible()
})

test.each([
  ["Cancel", () => pressButton("Cancel")],
  ["Android's back button", pressAndroidBack],
])("returns to the unchanged board after %s", async (_, leaveReview) => {
  const { boardStore } = await openRestore(await createBackup())

  await leaveReview()

  expect(getButton("Save backup")).toBeVisible()
  expect(boardStore.records).toBe(DEVICE_RECORDS)
})

test.each([
  ["a restore", () => pressButton("Replace board")],
  ["Cancel", () => pressButton("Cancel")],
  ["an unmount", () => screen.unmount()],
])("deletes the picked copy after %s", async (_, endReview) => {
  const { fileTransfer } = await openRestore(await createBackup())

  await endReview()

  expect(fileTransfer.temporaryFiles.size).toBe(0)
})

test("shows no error when the picker is cancelled", async () => {
  await openRestore(undefined)

  expect(screen.queryByText("Nothing was changed")).toBeNull()
})

test.each([
  [{ isFull: true }, /not enough space/],
  [{ loadStatus: "newerVersion" }, /saved by a newer Showsay/],
])("reports a store with %j", async (storeState, expectedMessage) => {
  const { boardStore } = await openRestore(await createBackup())
  Object.assign(boardStore, storeState)

  await pressButton("Replace board")

  expect(screen.getByText(expectedMessage)).toBeVisible()
})

test("allows another attempt after space was freed", async () => {
  const { boardStore } = await openRestore(await createBackup())
  boardStore.isFull = true
  await pressButton("Replace board")
  boardStore.isFull = false

  await pressButton("Replace board")

  expect(boardStore.records).toEqual(BACKUP_RECORDS)
})

test("offers to restore the rest of a backup with a damaged picture", async () => {
  const { boardStore } = await openRestore(
    corruptContent(await createBackup(), "ball pixels"),
  )
  await pressButton("Replace board")

  await pressButton("Restore the rest")

  expect(screen.getByText(/^1 damaged picture or recording/)).toBeVisible()
  expect([...boardStore.files.keys()]).toEqual([])
})

test("offers to import a file from another app", async () => {
  await openRestore(buildObf(buildBoard("Drinks", ["Tea"])))

  expect(screen.getByText(/not a Showsay backup/)).toBeVisible()
  expect(getButton("Import 1 board")).toBeVisible()
})

test.each([
  [{ "manifest.json": { ext_showsay_version: 2 } }, /made by a newer Showsay/],
  [{ "boards/school.obf": "{" }, /Part of this file is damaged/],
])(
  "explains why a backup with %j cannot be restored",
  async (entries, expectedMessage) => {
    await openRestore(
      buildObz({ ...readObz(await createBackup()), ...entries }),
    )

    expect(screen.getByText(expectedMessage)).toBeVisible()
    expect(queryButton("Replace board")).toBeNull()
  },
)
