import { buildFoodRecords } from "@/test/builders"
import { createFakeImaging } from "@/test/fakeImaging"
import { openForm, saveForm, typeText } from "@/test/forms"
import { advanceTime, pressButton } from "@/test/interactions"
import { renderApp } from "@/test/renderApp"

const NEW_PHOTO_CARD = ["Food", "Add card", "Camera"]

async function discardForm() {
  await pressButton("Cancel")
  await pressButton("Discard")
}

test("deletes the picker's copy as soon as it is processed", async () => {
  const { temporaryFiles } = await openForm(NEW_PHOTO_CARD)

  expect([...temporaryFiles.uris]).toEqual([
    expect.stringContaining("processed"),
  ])
})

test("deletes a photo that another replaces", async () => {
  const { temporaryFiles } = await openForm(NEW_PHOTO_CARD)
  const [firstUri] = temporaryFiles.uris

  await pressButton("Gallery")

  expect([...temporaryFiles.uris]).toEqual([
    expect.not.stringContaining(firstUri),
  ])
})

test("keeps only the previous photo after an unreadable one", async () => {
  const { imageProcessor, temporaryFiles } = await openForm(NEW_PHOTO_CARD)
  const [firstUri] = temporaryFiles.uris
  imageProcessor.nextErrors = ["imageUnreadable"]

  await pressButton("Gallery")

  expect([...temporaryFiles.uris]).toEqual([firstUri])
})

test("keeps the previous photo when the picker is cancelled", async () => {
  const { imagePicker, temporaryFiles } = await openForm(NEW_PHOTO_CARD)
  const [firstUri] = temporaryFiles.uris
  imagePicker.selectionCount = 0

  await pressButton("Gallery")

  expect([...temporaryFiles.uris]).toEqual([firstUri])
})

test.each(["Save", "Save and add another"])(
  "leaves no temporary file after %s",
  async (buttonName) => {
    const { temporaryFiles } = await openForm(NEW_PHOTO_CARD)
    temporaryFiles.createFile("intermediateCrop", "jpg")
    typeText("Label", "Pear")

    await saveForm(buttonName)

    expect(temporaryFiles.uris.size).toBe(0)
  },
)

test("leaves no temporary file after Cancel", async () => {
  const { temporaryFiles } = await openForm(NEW_PHOTO_CARD)

  await discardForm()

  expect(temporaryFiles.uris.size).toBe(0)
})

test("keeps the stored photo when its replacement is discarded", async () => {
  const { boardStore } = await openForm(["Food", "Edit Apple"])
  const previousFiles = new Map(boardStore.files)
  await pressButton("Camera")

  await discardForm()

  expect(boardStore.files).toEqual(previousFiles)
})

test("leaves no temporary file when a failed save is abandoned", async () => {
  const { boardStore, temporaryFiles } = await openForm(NEW_PHOTO_CARD)
  typeText("Label", "Pear")
  boardStore.isFull = true
  await saveForm()

  await discardForm()

  expect(temporaryFiles.uris.size).toBe(0)
})

test("deletes a photo whose processing ends after the form has closed", async () => {
  const { imageProcessor, temporaryFiles } = await openForm(NEW_PHOTO_CARD)
  imageProcessor.durationMs = 1000
  await pressButton("Gallery")
  await discardForm()

  await advanceTime(1000)

  expect(temporaryFiles.uris.size).toBe(0)
})

test("deletes the files of an earlier launch", async () => {
  const imaging = createFakeImaging()
  imaging.temporaryFiles.createFile("picked", "jpg")

  await renderApp(buildFoodRecords(), imaging)

  expect(imaging.temporaryFiles.uris.size).toBe(0)
})
