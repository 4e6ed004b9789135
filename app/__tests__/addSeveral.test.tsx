import { screen } from "@testing-library/react-native"

import { sortByOrder } from "@/domain/ordering"
import { buildFoodRecords } from "@/test/builders"
import { openForm, saveForm, typeText } from "@/test/forms"
import {
  advanceTime,
  getButton,
  pressButton,
  queryButton,
} from "@/test/interactions"

async function openAddSeveral(pickerState: object, processorState = {}) {
  const services = await openForm(["Food"], buildFoodRecords({ cards: [] }))
  Object.assign(services.imagePicker, pickerState)
  Object.assign(services.imageProcessor, processorState)
  await pressButton("Add several")
  return services
}

function typeLabels(labels: string[]) {
  labels.forEach((label, index) =>
    typeText(`Label for photo ${index + 1}`, label),
  )
}

function getLabels() {
  return screen
    .queryAllByLabelText(/^Label for photo/)
    .map((input) => input.props.value)
}

test("saves each label with its own photo, in the order of the list", async () => {
  const { boardStore, temporaryFiles } = await openAddSeveral({
    selectionCount: 3,
  })
  const uris = [...temporaryFiles.uris]
  typeLabels(["Pear", "Fig", "Plum"])

  await saveForm()

  const savedRows = sortByOrder(boardStore.records.cards).map((card) => [
    card.label,
    boardStore.files.get(card.imageUri).uri,
  ])
  expect(savedRows).toEqual([
    ["Pear", uris[0]],
    ["Fig", uris[1]],
    ["Plum", uris[2]],
  ])
})

describe("while photos are being processed", () => {
  const startSlowImport = () =>
    openAddSeveral({ selectionCount: 3 }, { durationMs: 1000 })

  test("processes one at a time", async () => {
    const { imageProcessor } = await startSlowImport()

    await advanceTime(1000)

    expect(imageProcessor.inputImages).toHaveLength(2)
  })

  test("shows the progress", async () => {
    await startSlowImport()

    await advanceTime(1000)

    expect(screen.getByRole("progressbar")).toHaveAccessibleName(
      "Preparing photo 2 of 3",
    )
  })

  test("keeps a label that is typed meanwhile", async () => {
    await startSlowImport()
    await advanceTime(1000)
    typeLabels(["Pear"])

    await advanceTime(2000)

    expect(getLabels()).toEqual(["Pear", "", ""])
  })

  test("stops when the form is discarded", async () => {
    const { imageProcessor } = await startSlowImport()
    await pressButton("Cancel")
    await pressButton("Discard")

    await advanceTime(3000)

    expect(imageProcessor.inputImages).toHaveLength(1)
  })
})

test("shows the progress of saving", async () => {
  const { boardStore } = await openAddSeveral({ selectionCount: 3 })
  typeLabels(["Pear", "Fig", "Plum"])
  jest
    .spyOn(boardStore, "saveImage")
    .mockResolvedValueOnce()
    .mockReturnValueOnce(new Promise(() => {}))

  await pressButton("Save")

  expect(screen.getByRole("progressbar")).toHaveAccessibleName(
    "Saving card 2 of 3",
  )
})

test("removes a photo together with its label", async () => {
  const { temporaryFiles } = await openAddSeveral({ selectionCount: 3 })
  const uris = [...temporaryFiles.uris]
  typeLabels(["Pear", "Fig", "Plum"])

  await pressButton("Remove photo 2")

  expect(getLabels()).toEqual(["Pear", "Plum"])
  expect([...temporaryFiles.uris]).toEqual([uris[0], uris[2]])
})

test("blocks Save with an error in each invalid row", async () => {
  const { boardStore } = await openAddSeveral({ selectionCount: 3 })
  typeLabels(["", "Fig", "a".repeat(41)])

  await saveForm()

  expect(
    screen.getAllByRole("alert").map(({ props }) => props.children),
  ).toEqual(["Type a label", "Shorten the label to 40 characters"])
  expect(boardStore.records.cards).toEqual([])
})

test("leaves out only the unreadable photo", async () => {
  await openAddSeveral(
    { selectionCount: 3 },
    { nextErrors: [null, "imageUnreadable"] },
  )

  expect(getLabels()).toHaveLength(2)
  expect(screen.getByText("1 photo was left out")).toBeOnTheScreen()
})

test("leaves out the photos beyond 30", async () => {
  await openAddSeveral({ selectionCount: 16 })

  await pressButton("Choose more photos")

  expect(getLabels()).toHaveLength(30)
  expect(screen.getByText("2 photos were left out")).toBeOnTheScreen()
  expect(queryButton("Choose more photos")).toBeNull()
})

test("keeps every label when storage is full", async () => {
  const { boardStore } = await openAddSeveral({ selectionCount: 2 })
  typeLabels(["Pear", "Fig"])
  boardStore.isFull = true

  await saveForm()

  expect(screen.getByText("Not enough space to save image")).toBeOnTheScreen()
  expect(getLabels()).toEqual(["Pear", "Fig"])
})

test("does not attribute a failed save to a photo that was left out", async () => {
  const { boardStore } = await openAddSeveral(
    { selectionCount: 2 },
    { nextErrors: ["imageUnreadable"] },
  )
  typeLabels(["Pear"])
  boardStore.isFull = true

  await saveForm()

  expect(screen.queryByText("1 photo was left out")).toBeNull()
})

test("offers the gallery again after a cancelled pick", async () => {
  await openAddSeveral({ selectionCount: 0 })

  expect(getButton("Choose photos")).toBeEnabled()
  expect(getButton("Save")).toBeDisabled()
})

test("explains denied gallery access", async () => {
  await openAddSeveral({ errors: { gallery: "galleryDenied" } })

  expect(screen.getByText(/^Gallery access is off/)).toBeOnTheScreen()
})
