import { screen } from "@testing-library/react-native"

import { buildCard, buildFoodRecords } from "@/test/builders"
import { findCard, openForm, saveForm, typeText } from "@/test/forms"
import { advanceTime, pressButton } from "@/test/interactions"

const SYMBOL_LOAD_MS = 1000
const EDIT_APPLE = ["Food", "Edit Apple"]
const RECORDED_APPLE = buildFoodRecords({
  cards: [buildCard("Apple", { recordingUri: "apple.m4a" })],
})

async function selectSymbol(fieldName: string) {
  await advanceTime(SYMBOL_LOAD_MS)
  typeText(fieldName, "apple")
  await pressButton("red apple")
}

async function recordVoice(buttonName = "Record") {
  await pressButton(buttonName)
  await advanceTime(2000)
  await pressButton("Stop")
}

test("writes a suggested symbol to the card's own file", async () => {
  const services = await openForm(["Food", "Add card"])
  await selectSymbol("Label")

  await saveForm()

  const { id, imageUri } = findCard(services, "apple")
  expect(imageUri).toBe(`${id}.svg`)
  expect(services.boardStore.readSvgText(imageUri)).toContain("<svg")
})

test("replaces a stored photo with a symbol from the library", async () => {
  const { boardStore } = await openForm(
    ["Food", "Edit Juice", "Symbols"],
    buildFoodRecords({ cards: [buildCard("Juice")] }),
  )
  await selectSymbol("Search symbols")

  await saveForm()

  expect([...boardStore.files.keys()]).toEqual(["juice.svg"])
})

test("saves a symbol as a category's cover", async () => {
  const { boardStore } = await openForm(["Edit Food", "Symbols"])
  await selectSymbol("Search symbols")

  await saveForm()

  expect(boardStore.records.categories[0].coverImageUri).toBe("food.svg")
})

test("suggests no symbol in place of an unsaved photo", async () => {
  await openForm(["Food", "Add card", "Camera"])

  typeText("Label", "apple")
  await advanceTime(SYMBOL_LOAD_MS)

  expect(screen.queryByLabelText("red apple")).toBeNull()
})

test("stores a recording as <id>.m4a", async () => {
  const services = await openForm(EDIT_APPLE)
  await recordVoice()

  await saveForm()

  expect(findCard(services, "Apple").recordingUri).toBe("apple.m4a")
  expect(services.boardStore.files.has("apple.m4a")).toBe(true)
})

test("deletes a recording that is redone", async () => {
  const { temporaryFiles } = await openForm(EDIT_APPLE)
  const deleteFile = jest.spyOn(temporaryFiles, "deleteFile")
  await recordVoice()

  await recordVoice("Redo")

  expect(deleteFile.mock.calls).toEqual([["cache://recording-1.m4a"]])
})

test("plays the stored recording", async () => {
  const { recordingPlayer } = await openForm(
    [...EDIT_APPLE, "Play"],
    RECORDED_APPLE,
  )

  expect(recordingPlayer.playedUris).toEqual([
    expect.stringContaining("apple.m4a"),
  ])
})

test("keeps the stored recording when the label changes", async () => {
  const services = await openForm(EDIT_APPLE, RECORDED_APPLE)
  typeText("Label", "Pear")

  await saveForm()

  expect(findCard(services, "Pear").recordingUri).toBe("apple.m4a")
})

test("deletes a removed recording only on Save", async () => {
  const { boardStore } = await openForm(
    [...EDIT_APPLE, "Remove recording"],
    RECORDED_APPLE,
  )
  expect(boardStore.files.has("apple.m4a")).toBe(true)

  await saveForm()

  expect(boardStore.files.has("apple.m4a")).toBe(false)
})

test("refuses Save while a recording is running", async () => {
  const { recorder } = await openForm([...EDIT_APPLE, "Record"])

  await saveForm()

  expect(
    screen.getByText("Stop the recording before you save"),
  ).toBeOnTheScreen()
  expect(recorder.isRecording).toBe(true)
})

test("asks before discarding a running recording", async () => {
  await openForm([...EDIT_APPLE, "Record"])

  await pressButton("Cancel")

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
})
