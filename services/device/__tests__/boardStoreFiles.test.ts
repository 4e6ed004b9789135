import { File, Paths } from "expo-file-system"

import { buildCard, buildFoodRecords } from "@/test/builders"
import {
  buildSource,
  installDiskWithBoard,
  launchStores,
} from "@/test/deviceStores"
import { FAULT_KINDS } from "@/test/faultInjector"
import { EDIT_NAMES } from "@/test/storageModel/edits"
import { readModel } from "@/test/storageModel/model"
import { createSimulation } from "@/test/storageModel/simulation"

let disk, stores

beforeEach(async () => {
  disk = await installDiskWithBoard()
  stores = launchStores(disk)
})

function replaceApple(source) {
  return stores.getRecordsState().commitChange(async (records, stageFile) => {
    await stageFile("apple", source)
    return records
  })
}

function readAppleAfterRestart() {
  return readModel(launchStores(disk)).categories[0].cards[0].image
}

function createPickedFile(directory) {
  const file = new File(directory, "IMG_0001.jpg")
  file.write("picked")
  return file
}

test("finds a picture after the document directory has moved", () => {
  disk.moveContainer()

  expect(readAppleAfterRestart()).toBe("original apple.jpg")
})

test("keeps a picture when the cache directory is cleared", async () => {
  await replaceApple({
    extension: "jpg",
    uri: createPickedFile(Paths.cache).uri,
  })

  disk.clearCache()

  expect(readAppleAfterRestart()).toBe("picked")
})

test("keeps a picture when its gallery original is deleted", async () => {
  const galleryFile = createPickedFile(Paths.document.parentDirectory)
  await replaceApple({ extension: "jpg", uri: galleryFile.uri })

  galleryFile.delete()

  expect(readAppleAfterRestart()).toBe("picked")
})

test("keeps the old picture when the source has disappeared", async () => {
  await replaceApple({ extension: "jpg", uri: `${Paths.cache.uri}/gone.jpg` })

  expect(readAppleAfterRestart()).toBe("original apple.jpg")
})

test("keeps the new URI of a replaced file when the same process loads again", async () => {
  const originalUri = stores.boardStore.resolveImageUri("apple.jpg", 0)
  await replaceApple(buildSource("new"))

  stores.boardStore.load()

  expect(stores.boardStore.resolveImageUri("apple.jpg", 0)).not.toBe(
    originalUri,
  )
})

test("rejects a file name that is a path", async () => {
  await expect(
    stores.boardStore.saveImage(
      "../../../images/apple.jpg",
      buildSource("new"),
    ),
  ).rejects.toMatchObject({ code: "writeFailed" })
})

test("rejects a save whose staged file has disappeared", async () => {
  await stores.boardStore.saveImage("apple.jpg", buildSource("new"))
  stores.boardStore.load()

  await expect(
    stores.boardStore.save(buildFoodRecords()),
  ).rejects.toMatchObject({ code: "writeFailed" })
})

test.each([
  [0, "storageFull"],
  [100e6, "storageFull"],
  [1e9, "writeFailed"],
  [null, "writeFailed"],
])(
  "reports a failed write with %p free bytes as %s",
  async (availableBytes, expectedError) => {
    disk.availableBytes = availableBytes

    const { result } = await disk.faults.runWithFault(
      { kind: "failure", stepIndex: 1 },
      () => replaceApple(buildSource("new")),
    )

    expect(result).toBe(expectedError)
  },
)

describe.each(FAULT_KINDS)("after a %s at each step", (kind) => {
  const target = { categoryIndex: 0, cardIndex: 1, extension: "jpg" }

  test.each(EDIT_NAMES)(
    "%s leaves the state that it reported",
    async (name) => {
      let isTriggered = true
      for (let stepIndex = 0; isTriggered; stepIndex++) {
        const simulation = await createSimulation()
        await simulation.runEdit({ ...target, name: "deleteCard" }, null)

        isTriggered = await simulation.runEdit(
          { ...target, name },
          { kind, stepIndex },
        )

        await simulation.restartApp({ damage: null }, null)
      }
    },
  )
})

describe("a replacement of the board with 2,000 files", () => {
  const FILE_COUNT = 2000
  const cards = Array.from({ length: FILE_COUNT }, (_, index) =>
    buildCard(index === 0 ? "Apple" : `Card ${index}`),
  )

  function replaceBoard() {
    return stores.getRecordsState().commitChange(async (_, stageFile) => {
      for (const { id } of cards) await stageFile(id, buildSource("new"))
      return buildFoodRecords({ cards })
    })
  }

  async function killAtStep(stepIndex) {
    await disk.faults.runWithFault({ kind: "kill", stepIndex }, replaceBoard)
    launchStores(disk)
  }

  test("leaves the old board when killed while staging", async () => {
    const expectedFiles = disk.readDocuments()

    await killAtStep(FILE_COUNT * 0.5)

    expect(disk.readDocuments()).toEqual(expectedFiles)
  })

  test("completes the new board when killed while moving the files", async () => {
    await killAtStep(FILE_COUNT * 1.5)

    expect(disk.readDocuments("images")).toEqual(
      Object.fromEntries(cards.map((card) => [card.imageUri, "new"])),
    )
  })
})
