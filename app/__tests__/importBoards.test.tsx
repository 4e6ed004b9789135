import { fireEvent, screen } from "@testing-library/react-native"

import { openBackupScreen } from "@/test/backupScreen"
import { buildFoodRecords } from "@/test/builders"
import { advanceTime, getButton, pressButton } from "@/test/interactions"
import {
  buildBoard,
  buildObf,
  buildObz,
  buildPng,
  JPEG_BYTES,
} from "@/test/openBoardFiles"
import { getAnnouncements } from "@/test/platformEvents"
import { createTestDevice } from "@/test/transfers"

const RECORDS = buildFoodRecords()
const READ_DURATION_MS = 100
const ARCHIVE = buildObz({
  "a.obf": buildBoard(
    "Drinks",
    [
      { label: "Tea", image_id: 1 },
      { label: "Milk", image_id: 2 },
      { label: "Cola", hidden: true },
      { label: "Clear", action: ":clear" },
    ],
    {
      images: [
        { id: 1, path: "a.png" },
        { id: 2, url: "https://symbols.invalid/milk.png" },
      ],
    },
  ),
  "b.obf": buildBoard("Food", ["Bread"]),
  "a.png": buildPng(),
})

async function openImport(pickedFile, errors = {}) {
  const services = await openBackupScreen(RECORDS, { pickedFile })
  services.fileTransfer.errors = errors
  await pressButton("Import boards")
  await pressButton("Choose file")
  return services
}

/** Stops after the first board, which has three of the four cards. */
async function startSlowImport() {
  const services = await openImport(ARCHIVE)
  services.fileTransfer.readDurationMs = READ_DURATION_MS
  await pressButton("Import 2 boards")
  await advanceTime(5 * READ_DURATION_MS)
  return services
}

function toggleCheckbox(name: string) {
  fireEvent.press(screen.getByRole("checkbox", { name }))
}

test.each([
  ["Drinks", /2 cards, 1 hidden card/],
  ["Food", /1 card/],
])("lists %s ticked, with its card count", async (name, expectedText) => {
  await openImport(ARCHIVE)

  expect(
    screen.getByRole("checkbox", { name, checked: true }),
  ).toHaveTextContent(expectedText)
})

test("imports only the ticked boards", async () => {
  const { boardStore } = await openImport(ARCHIVE)

  toggleCheckbox("Drinks")
  await pressButton("Import 1 board")

  expect(boardStore.records.categories.map(({ name }) => name)).toEqual([
    "Food",
    "Food (2)",
  ])
})

test("disables the import when All boards is unticked", async () => {
  await openImport(ARCHIVE)

  toggleCheckbox("All boards")

  expect(getButton("Tick a board to import")).toBeDisabled()
})

test("ticks every board with All boards", async () => {
  await openImport(ARCHIVE)
  toggleCheckbox("Drinks")

  toggleCheckbox("All boards")

  expect(screen.getByText("2 of 2 ticked")).toBeVisible()
})

test("renders only part of a list of 100 boards", async () => {
  const entries = Array.from({ length: 100 }, (_, index) => [
    `${index}.obf`,
    buildBoard(`Board ${index}`, ["a"]),
  ])

  await openImport(buildObz(Object.fromEntries(entries)))

  expect(getButton("Import 100 boards")).toBeVisible()
  expect(screen.getAllByRole("checkbox").length).toBeLessThan(50)
})

test("summarizes what was added, changed and left out", async () => {
  await openImport(ARCHIVE)

  await pressButton("Import 2 boards")

  for (const text of [
    "2 categories, 3 cards, 1 hidden card",
    "1 picture",
    "1 board renamed",
    "1 picture that is not in the file",
    /never goes online/,
    "1 action button",
  ])
    expect(screen.getByText(text)).toBeVisible()
})

test("leads from the summary to the new categories", async () => {
  await openImport(ARCHIVE)
  await pressButton("Import 2 boards")

  await pressButton("Show categories")

  expect(getButton("Edit Drinks")).toBeOnTheScreen()
})

test("shows progress during a long import", async () => {
  await startSlowImport()

  expect(
    screen.getByRole("progressbar", { name: "Importing boards" }),
  ).toBeVisible()
})

test("changes nothing when a long import is cancelled", async () => {
  const { boardStore } = await startSlowImport()

  fireEvent.press(screen.getAllByRole("button", { name: "Cancel" }).at(-1))
  await advanceTime(10 * READ_DURATION_MS)

  expect(boardStore.records).toBe(RECORDS)
  expect(getButton("Import 2 boards")).not.toBeBusy()
})

test("offers to restore a Showsay backup instead", async () => {
  await openImport(await createTestDevice(RECORDS).createBackup())

  await pressButton("Restore it instead")
  await pressButton("Replace board")
  await pressButton("Back")

  expect(screen.getByText("No changes since the last backup")).toBeVisible()
})

test("deletes the copy of a rejected file", async () => {
  const { fileTransfer } = await openImport(buildObf(JPEG_BYTES))

  expect(fileTransfer.temporaryFiles.size).toBe(0)
})

test.each([
  ["unreadableFile", "could not be opened"],
  ["emptyFile", "file is empty"],
  ["pictureFile", "is a picture, not a board"],
  ["notBoardFile", "not a board file"],
  ["notUtf8", "not saved as UTF-8"],
  ["damagedFile", "incomplete or damaged"],
  ["unsupportedArchive", "has a password"],
  ["noBoards", "no boards in this file"],
  ["noCards", "no cards to import"],
  ["fileTooLarge", "up to 2 GB"],
  ["entryTooLarge", "larger than 50 MB"],
  ["tooManyRecords", "20,000 cards on 2,000 boards"],
])("announces the cause of %s", async (code, expectedText) => {
  await openImport(ARCHIVE, { pick: code })

  expect(getAnnouncements()).toContainEqual(
    expect.stringContaining(expectedText),
  )
})
