import { EMPTY_RECORDS } from "@/domain/records"
import { createDeviceBoardStore } from "@/services/device/boardStore"
import { openMmkv } from "@/services/device/mmkv"
import { buildFoodRecords } from "@/test/builders"
import { buildSource } from "@/test/deviceStores"
import { installFakeDisk } from "@/test/fakeDisk"
import { createMemoryBoardStore } from "@/test/memoryBoardStore"

// MMKV substitutes its own mock under Jest, but still imports its native bridge.
jest.mock("react-native-nitro-modules", () => ({}))

function createDeviceFixture() {
  const disk = installFakeDisk()
  async function runOnFullDisk(action) {
    disk.availableBytes = 0
    await disk.faults.runWithFault({ kind: "outage", stepIndex: 0 }, action)
  }
  return { store: createDeviceBoardStore(openMmkv("board")), runOnFullDisk }
}

function createMemoryFixture() {
  const store = createMemoryBoardStore()
  async function runOnFullDisk(action) {
    store.isFull = true
    await action()
    store.isFull = false
  }
  return { store, runOnFullDisk }
}

describe.each([
  ["the device adapter", createDeviceFixture],
  ["the in-memory fake", createMemoryFixture],
])("%s", (_, createFixture) => {
  const RECORDS = buildFoodRecords()
  let store, runOnFullDisk

  async function readContent(fileName) {
    const bytes = await store.readImage(fileName)
    return bytes && new TextDecoder().decode(bytes)
  }

  async function commitTrash(fileName) {
    store.trashImage(fileName)
    await store.save(RECORDS)
  }

  beforeEach(async () => {
    ;({ store, runOnFullDisk } = createFixture())
    store.load()
    await store.saveImage("apple.jpg", buildSource("old"))
    await store.save(RECORDS)
  })

  test("starts empty", () => {
    expect(createFixture().store.load()).toEqual({
      records: EMPTY_RECORDS,
      status: "ok",
    })
  })

  test("loads the saved records", () => {
    expect(store.load()).toEqual({ records: RECORDS, status: "ok" })
  })

  test("keeps the old file while its replacement is only staged", async () => {
    await store.saveImage("apple.jpg", buildSource("new"))

    expect(await readContent("apple.jpg")).toBe("old")
  })

  test("replaces a file on save", async () => {
    await store.saveImage("apple.jpg", buildSource("new"))
    await store.save(RECORDS)

    expect(await readContent("apple.jpg")).toBe("new")
  })

  test("gives a replaced file another URI", async () => {
    const previousUri = store.resolveImageUri("apple.jpg", 1)
    await store.saveImage("apple.jpg", buildSource("new"))
    await store.save(RECORDS)

    expect(store.resolveImageUri("apple.jpg", 2)).not.toBe(previousUri)
  })

  test.each(["saveImage", "deleteImage", "trashImage"])(
    "ignores a discarded %s",
    async (methodName) => {
      await store[methodName]("apple.jpg", buildSource("new"))
      store.discardStagedImages()
      await store.save(RECORDS)

      expect(await readContent("apple.jpg")).toBe("old")
    },
  )

  test.each(["deleteImage", "trashImage"])(
    "removes the file on the save after %s",
    async (methodName) => {
      store[methodName]("apple.jpg")
      await store.save(RECORDS)

      expect(await readContent("apple.jpg")).toBeNull()
    },
  )

  test("restores a trashed file", async () => {
    await commitTrash("apple.jpg")
    await store.restoreImage("apple.jpg")
    await store.save(RECORDS)

    expect(await readContent("apple.jpg")).toBe("old")
  })

  test("restores a trashed file after a discarded attempt", async () => {
    await commitTrash("apple.jpg")
    await store.restoreImage("apple.jpg")
    store.discardStagedImages()
    await store.restoreImage("apple.jpg")
    await store.save(RECORDS)

    expect(await readContent("apple.jpg")).toBe("old")
  })

  test("accepts the restore of a file that was already missing", async () => {
    await commitTrash("juice.jpg")

    await expect(store.restoreImage("juice.jpg")).resolves.toBeUndefined()
  })

  test("rejects a restore after the trash was emptied", async () => {
    await commitTrash("apple.jpg")
    store.emptyTrash()

    await expect(store.restoreImage("apple.jpg")).rejects.toMatchObject({
      code: "writeFailed",
    })
  })

  test("rejects the restore of a deleted file", async () => {
    store.deleteImage("apple.jpg")
    await store.save(RECORDS)

    await expect(store.restoreImage("apple.jpg")).rejects.toMatchObject({
      code: "writeFailed",
    })
  })

  test("reads the text of a vector picture", async () => {
    const text = "<svg><title>苹果</title></svg>"
    await store.saveImage("juice.svg", { extension: "svg", text })
    await store.save(RECORDS)

    expect(store.readSvgText("juice.svg")).toBe(text)
  })

  test("returns null for a missing vector picture", () => {
    expect(store.readSvgText("juice.svg")).toBeNull()
  })

  test.each([
    ["saveImage", ["juice.jpg", buildSource("new")]],
    ["save", [EMPTY_RECORDS]],
  ])("rejects %s on a full disk", async (methodName, parameters) => {
    await runOnFullDisk(() =>
      expect(store[methodName](...parameters)).rejects.toMatchObject({
        code: "storageFull",
      }),
    )
  })
})
