import { fireEvent, screen } from "@testing-library/react-native"

import { openBackupScreen } from "@/test/backupScreen"
import { buildFoodRecords } from "@/test/builders"
import { getButton, pressButton } from "@/test/interactions"
import { readObz } from "@/test/openBoardFiles"
import { getAnnouncements } from "@/test/platformEvents"

test("disables Save backup while the board is empty", async () => {
  await openBackupScreen()

  expect(getButton("Save backup")).toBeDisabled()
})

test("shares the board as an archive", async () => {
  const { fileTransfer } = await openBackupScreen(buildFoodRecords())

  await pressButton("Save backup")

  expect(
    readObz(fileTransfer.sharedFiles[0])["boards/food.obf"].buttons,
  ).toHaveLength(3)
})

test("shares one file for a double tap", async () => {
  const { fileTransfer } = await openBackupScreen(buildFoodRecords())

  fireEvent.press(getButton("Save backup"))
  await pressButton("Save backup")

  expect(fileTransfer.sharedFiles).toHaveLength(1)
})

test("asks the user to check that the file was saved", async () => {
  await openBackupScreen(buildFoodRecords())

  await pressButton("Save backup")

  expect(getAnnouncements()).toContain("Check that the file was saved")
})

test("reverts the status when the file was not saved", async () => {
  await openBackupScreen(buildFoodRecords())
  await pressButton("Save backup")

  await pressButton("It was not saved")
  await pressButton("Back")
  await pressButton("Backup and print")

  expect(screen.getByText("No backup yet")).toBeVisible()
})

test("shows the last backup after a restart", async () => {
  const services = await openBackupScreen(buildFoodRecords())
  jest.setSystemTime(new Date(2027, 4, 6, 9, 30))
  await pressButton("Save backup")
  screen.unmount()

  await openBackupScreen(undefined, { overrides: services })

  expect(screen.getByText("No changes since the last backup")).toBeVisible()
  expect(screen.getByText(/^Made on May 6, 2027.*9:30/)).toBeVisible()
})

test("says when the board has changed since the last backup", async () => {
  const services = await openBackupScreen(buildFoodRecords())
  await pressButton("Save backup")
  screen.unmount()

  await openBackupScreen(buildFoodRecords({ cards: [] }), {
    overrides: { keyValueStore: services.keyValueStore },
  })

  expect(
    screen.getByText("The board has changed since the last backup"),
  ).toBeVisible()
})

test("warns about a file that is missing from the backup", async () => {
  const { boardStore } = await openBackupScreen(buildFoodRecords())
  boardStore.files.delete("apple.jpg")

  await pressButton("Save backup")

  expect(screen.getByText(/^1 picture or recording is missing/)).toBeVisible()
})

test.each([
  [{ append: "storageFull" }, /not enough space/],
  [{ append: "writeFailed" }, /could not write/],
  [{ append: "boardTooLarge" }, /20,000 cards, 2,000 categories or 2 GB/],
  [{ share: "shareFailed" }, /could not be handed/],
])("reports %j without recording a backup", async (errors, expectedMessage) => {
  const { fileTransfer } = await openBackupScreen(buildFoodRecords())
  fileTransfer.errors = errors

  await pressButton("Save backup")

  expect(screen.getByText(expectedMessage)).toBeVisible()
  expect(screen.getByText("No backup yet")).toBeVisible()
})

test("reports an unexpected failure", async () => {
  const { boardStore } = await openBackupScreen(buildFoodRecords())
  boardStore.readImage = () => Promise.reject(new Error("Read failed"))

  await pressButton("Save backup")

  expect(
    screen.getByText("Something went wrong. Please try again."),
  ).toBeVisible()
})
