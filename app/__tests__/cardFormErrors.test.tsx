import { screen } from "@testing-library/react-native"

import { findCard, openForm, saveForm, typeText } from "@/test/forms"
import { advanceTime, getButton, pressButton } from "@/test/interactions"
import { getAnnouncements } from "@/test/platformEvents"

const NEW_CARD = ["Food", "Add card"]
const EDIT_APPLE = ["Food", "Edit Apple"]

test.each([
  ["Type a label", "Label", "  "],
  ["Shorten the label to 40 characters", "Label", "a".repeat(41)],
  ["Shorten the phrase to 200 characters", "Spoken phrase", "a".repeat(201)],
])("blocks Save with %j", async (message, fieldName, text) => {
  const { boardStore } = await openForm(EDIT_APPLE)
  const previousRecords = boardStore.records
  typeText(fieldName, text)

  await saveForm()

  expect(screen.getByRole("alert")).toHaveTextContent(message)
  expect(boardStore.records).toBe(previousRecords)
})

test("requires a picture for a new card", async () => {
  const services = await openForm(NEW_CARD)
  typeText("Label", "Pear")

  await saveForm()

  expect(screen.getByRole("alert")).toHaveTextContent("Add a photo or a symbol")
  expect(findCard(services, "Pear")).toBeUndefined()
})

test("shows no error before Save", async () => {
  await openForm(NEW_CARD)

  expect(screen.queryAllByRole("alert")).toEqual([])
})

test("announces a label that is too long while it is typed", async () => {
  await openForm(NEW_CARD)

  typeText("Label", "a".repeat(41))

  expect(getAnnouncements()).toContain("Shorten the label to 40 characters")
})

test("removes an error once its field is corrected", async () => {
  await openForm([...NEW_CARD, "Camera", "Save"])

  typeText("Label", "P")

  expect(screen.queryByRole("alert")).toBeNull()
})

test("counts characters in code points", async () => {
  await openForm(NEW_CARD)

  typeText("Label", "🍎e\u0301")

  expect(screen.getByText("2/40")).toBeOnTheScreen()
})

describe.each([
  {
    errors: { camera: "cameraDenied" },
    source: "Camera",
    otherSource: "Gallery",
    message:
      "Camera access is off; use gallery or enable it in system settings",
  },
  {
    errors: { gallery: "galleryDenied" },
    source: "Gallery",
    otherSource: "Camera",
    message:
      "Gallery access is off; use camera or enable it in system settings",
  },
])("with $source access denied", ({ errors, source, otherSource, message }) => {
  async function openDeniedSource() {
    const services = await openForm(NEW_CARD)
    services.imagePicker.errors = errors
    typeText("Label", "Pear")
    await pressButton(source)
    return services
  }

  test("explains the denial", async () => {
    await openDeniedSource()

    expect(screen.getByText(message)).toBeOnTheScreen()
  })

  test("offers the system settings", async () => {
    const { system } = await openDeniedSource()

    await pressButton("Open settings")

    expect(system.openAppSettings).toHaveBeenCalledTimes(1)
  })

  test("saves a photo from the other source", async () => {
    await openDeniedSource()
    await pressButton(otherSource)

    await saveForm()

    expect(getButton("Edit Pear")).toBeOnTheScreen()
  })
})

test.each([
  ["cameraUnavailable", "This device has no camera; use gallery or symbols"],
  ["pickerFailed", /^The photo could not be opened/],
  ["storageFull", "Not enough space to save image"],
])("explains the picker error %s", async (error, message) => {
  const { imagePicker } = await openForm(NEW_CARD)
  imagePicker.errors.camera = error

  await pressButton("Camera")

  expect(screen.getByText(message)).toBeOnTheScreen()
})

test("explains an unreadable picture", async () => {
  const { imageProcessor } = await openForm(NEW_CARD)
  imageProcessor.nextErrors = ["imageUnreadable"]

  await pressButton("Gallery")

  expect(screen.getByText(/^That picture could not be read/)).toBeOnTheScreen()
})

test("disables Save until a new photo is processed", async () => {
  const { imageProcessor } = await openForm(EDIT_APPLE)
  imageProcessor.durationMs = 1000

  await pressButton("Camera")
  expect(getButton("Save")).toBeDisabled()

  await advanceTime(1000)
  expect(getButton("Save")).toBeEnabled()
})

describe("with full storage", () => {
  async function failSave() {
    const services = await openForm([...NEW_CARD, "Camera"])
    typeText("Label", "Pear")
    services.boardStore.isFull = true
    await saveForm()
    return services
  }

  test("says that there is not enough space", async () => {
    await failSave()

    expect(screen.getByText("Not enough space to save image")).toBeOnTheScreen()
  })

  test("keeps the input for another attempt", async () => {
    const { boardStore, temporaryFiles } = await failSave()
    const [uri] = temporaryFiles.uris
    boardStore.isFull = false

    await saveForm()

    expect(getButton("Edit Pear")).toBeOnTheScreen()
    expect([...boardStore.files.values()]).toContainEqual({
      extension: "jpg",
      uri,
    })
  })
})

test("reports an unexpected exception as a failed save", async () => {
  const { boardStore } = await openForm(EDIT_APPLE)
  jest.spyOn(boardStore, "save").mockRejectedValue(new TypeError("unexpected"))
  typeText("Label", "Pear")

  await saveForm()

  expect(screen.getByText(/^This change could not be saved/)).toBeOnTheScreen()
})
