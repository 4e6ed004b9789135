import {
  loadPrintPictures,
  MAX_TOTAL_DATA_URI_LENGTH,
} from "@/components/Print/printPictures"
import { buildCard, buildFoodRecords } from "@/test/builders"
import { createMemoryBoardStore } from "@/test/memoryBoardStore"
import { buildPrintRequest } from "@/test/printRequest"

function createLoader(cards) {
  const records = buildFoodRecords({ cards })
  const boardStore = createMemoryBoardStore(records)
  const createDataUri = jest.fn(async () => "data:image/jpeg;base64,AAAA")
  const abortController = new AbortController()
  const onProgress = jest.fn()
  const loadPictures = () =>
    loadPrintPictures(
      { boardStore, imageProcessor: { createDataUri } },
      buildPrintRequest(records),
      {
        signal: abortController.signal,
        onProgress,
      },
    )
  return {
    boardStore,
    createDataUri,
    abortController,
    onProgress,
    loadPictures,
  }
}

const TWO_PHOTO_CARDS = [buildCard("Apple"), buildCard("Juice")]

test.each([
  ["apple.jpg", "image/jpeg"],
  ["apple.png", "image/png"],
])("reduces %s to 150 px per inch as %s", async (imageUri, mimeType) => {
  const { boardStore, createDataUri, loadPictures } = createLoader([
    buildCard("Apple", { imageUri }),
  ])

  await loadPictures()

  expect(createDataUri).toHaveBeenCalledWith(
    { uri: boardStore.resolveImageUri(imageUri), mimeType },
    354,
  )
})

test("inlines an SVG unchanged", async () => {
  const svgText = "<svg><text>Café 苹果</text></svg>"
  const { boardStore, loadPictures } = createLoader([
    buildCard("Apple", { imageUri: "apple.svg" }),
  ])
  boardStore.files.set("apple.svg", { extension: "svg", text: svgText })

  const { dataUrisByCardId } = await loadPictures()

  expect(dataUrisByCardId.get("apple")).toBe(
    `data:image/svg+xml;base64,${Buffer.from(svgText).toString("base64")}`,
  )
})

test("counts a missing file as unreadable", async () => {
  const { boardStore, loadPictures } = createLoader([
    buildCard("Apple", { imageUri: "apple.svg" }),
  ])
  boardStore.files.clear()

  expect(await loadPictures()).toEqual({
    dataUrisByCardId: new Map(),
    unreadableCount: 1,
  })
})

test("counts a failed read as unreadable", async () => {
  const { boardStore, loadPictures } = createLoader([
    buildCard("Apple", { imageUri: "apple.svg" }),
  ])
  jest.spyOn(boardStore, "readImage").mockRejectedValue(new Error("EIO"))

  expect(await loadPictures()).toMatchObject({ unreadableCount: 1 })
})

test("does not count a card that never had a picture as unreadable", async () => {
  const { loadPictures } = createLoader([
    buildCard("Apple", { imageUri: null }),
  ])

  expect(await loadPictures()).toMatchObject({ unreadableCount: 0 })
})

test("reports progress after each picture", async () => {
  const { onProgress, loadPictures } = createLoader(TWO_PHOTO_CARDS)

  await loadPictures()

  expect(onProgress.mock.calls).toEqual([[0.5], [1]])
})

test("reads no further picture after an abort", async () => {
  const { createDataUri, abortController, loadPictures } =
    createLoader(TWO_PHOTO_CARDS)

  const resultPromise = loadPictures()
  abortController.abort()
  await resultPromise

  expect(createDataUri).toHaveBeenCalledTimes(1)
})

test("fails when the pictures together exceed the length limit", async () => {
  const { createDataUri, loadPictures } = createLoader(TWO_PHOTO_CARDS)
  createDataUri.mockResolvedValue("A".repeat(MAX_TOTAL_DATA_URI_LENGTH / 2 + 1))

  expect((await loadPictures()).error).toBe("picturesTooLarge")
})
