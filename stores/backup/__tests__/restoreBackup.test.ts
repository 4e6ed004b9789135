import {
  buildCard,
  buildCategory,
  buildFoodRecords,
  buildRecords,
} from "@/test/builders"
import {
  buildObz,
  corruptContent,
  readObz,
  SVG_TEXT,
} from "@/test/openBoardFiles"
import { createTestDevice } from "@/test/transfers"

const RECORDS = buildRecords({
  categories: [buildCategory("Food", { coverCardId: "pear" })],
  cards: [
    buildCard("Apple"),
    buildCard("Pear"),
    buildCard("Star", { imageUri: "star.svg" }),
  ],
})

function createSourceDevice() {
  return createTestDevice(RECORDS, {
    "apple.jpg": "apple pixels",
    "pear.jpg": "pear pixels",
    "star.svg": SVG_TEXT,
  })
}

async function createEditedBackup(editEntries) {
  const entries = readObz(await createSourceDevice().createBackup())
  editEntries(entries)
  return buildObz(entries)
}

test("replaces an existing board and its files", async () => {
  const sourceDevice = createSourceDevice()
  const device = createTestDevice(
    buildFoodRecords({ settings: { theme: "dark" } }),
  )

  await device.restoreFile(await sourceDevice.createBackup())

  expect(await device.readSnapshot()).toEqual(await sourceDevice.readSnapshot())
})

test.each([
  ["storageFull", (device) => (device.boardStore.isFull = true)],
  ["cancelled", (device) => device.abortController.abort()],
])("keeps the old board after %s half way", async (code, interruptRestore) => {
  const device = createTestDevice(buildFoodRecords())
  const snapshot = await device.readSnapshot()
  const { saveImage } = device.boardStore
  device.boardStore.saveImage = (...parameters) =>
    saveImage(...parameters).then(() => interruptRestore(device))

  await expect(
    device.restoreFile(await createSourceDevice().createBackup()),
  ).rejects.toMatchObject({ code })

  expect(await device.readSnapshot()).toEqual(snapshot)
})

test.each([
  [
    "fails its checksum",
    async () =>
      corruptContent(await createSourceDevice().createBackup(), "pear pixels"),
  ],
  [
    "is absent",
    () => createEditedBackup((entries) => delete entries["images/pear.jpg"]),
  ],
  [
    "is a malformed SVG",
    () =>
      createEditedBackup((entries) => (entries["images/star.svg"] = "<svg")),
  ],
])("keeps the old board when a picture %s", async (_, createFile) => {
  const device = createTestDevice(buildFoodRecords())
  const snapshot = await device.readSnapshot()

  await expect(device.restoreFile(await createFile())).rejects.toMatchObject({
    code: "damagedMedia",
  })

  expect(await device.readSnapshot()).toEqual(snapshot)
})

test("keeps the device's own copy of a damaged picture that is skipped", async () => {
  const sourceDevice = createSourceDevice()
  const device = createTestDevice(buildFoodRecords(), {
    "apple.jpg": "apple pixels",
  })

  await device.restoreFile(
    corruptContent(await sourceDevice.createBackup(), "apple pixels"),
    true,
  )

  expect(await device.readSnapshot()).toEqual(await sourceDevice.readSnapshot())
})

test("sanitizes an SVG of an edited backup", async () => {
  const device = createTestDevice()
  const svgText = SVG_TEXT.replace(
    "<path",
    '<image href="https://symbols.invalid/a.png"/><path',
  )

  await device.restoreFile(
    await createEditedBackup(
      (entries) => (entries["images/star.svg"] = svgText),
    ),
  )

  expect(device.boardStore.readSvgText("star.svg")).toBe(SVG_TEXT)
})

test.each(["../../pear", "Apple", "apple"])(
  "replaces the card id %s everywhere",
  async (unsafeId) => {
    const device = createTestDevice()
    const file = await createEditedBackup(
      ({ "boards/food.obf": board }) => (board.buttons[1].id = unsafeId),
    )

    await device.restoreFile(file)

    const { id, imageUri } = device.boardStore.records.cards[1]
    expect(id).toMatch(/^[0-9a-z]{21}$/)
    expect(imageUri).toBe(`${id}.jpg`)
  },
)

test("keeps the cover of a card whose id is replaced", async () => {
  const file = await createEditedBackup(({ "boards/food.obf": board }) => {
    board.buttons[1].id = board.ext_showsay_cover_button_id = "../pear"
  })

  const { categories, cards } = (await createTestDevice().pickArchive(file))
    .backup.records

  expect(categories[0].coverCardId).toBe(cards[1].id)
})

test("replaces an invalid setting with its default", async () => {
  const file = await createEditedBackup(
    (entries) =>
      (entries["manifest.json"].ext_showsay_settings = {
        theme: "dark",
        holdMs: 1e9,
      }),
  )

  const { backup } = await createTestDevice().pickArchive(file)

  expect(backup.records.settings).toMatchObject({ theme: "dark", holdMs: 0 })
})

test.each([
  [
    "a later version",
    "newerBackup",
    (entries) => (entries["manifest.json"].ext_showsay_version = 2),
  ],
  [
    "no version",
    "notBackup",
    (entries) => delete entries["manifest.json"].ext_showsay_version,
  ],
  [
    "a malformed manifest",
    "damagedBackup",
    (entries) => (entries["manifest.json"] = "{"),
  ],
  [
    "an invalid date",
    "damagedBackup",
    (entries) => (entries["manifest.json"].ext_showsay_created_at = "never"),
  ],
  [
    "an absent board",
    "damagedBackup",
    (entries) => delete entries["boards/food.obf"],
  ],
  [
    "a card without a label",
    "damagedBackup",
    (entries) => delete entries["boards/food.obf"].buttons[0].label,
  ],
  [
    "a path as a file name",
    "damagedBackup",
    (entries) =>
      (entries["boards/food.obf"].ext_showsay_cover_file = "a./../b"),
  ],
  [
    "an upper-case extension",
    "damagedBackup",
    (entries) =>
      (entries["boards/food.obf"].ext_showsay_cover_file = "food.SVG"),
  ],
])(
  "refuses a backup with %s as %s",
  async (_, expectedRefusal, editEntries) => {
    const { backup } = await createTestDevice().pickArchive(
      await createEditedBackup(editEntries),
    )

    expect(backup).toBe(expectedRefusal)
  },
)
