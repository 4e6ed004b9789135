import { buildCard, buildCategory, buildRecords } from "@/test/builders"
import {
  buildPng,
  JPEG_BYTES,
  MP3_BYTES,
  readObz,
  SVG_TEXT,
} from "@/test/openBoardFiles"
import { createTestDevice } from "@/test/transfers"

const RECORDS = buildRecords({
  categories: [buildCategory("Food"), buildCategory("Empty")],
  cards: [
    buildCard("Apple", { phrase: "An apple", recordingUri: "apple.mp3" }),
    buildCard("Juice", { imageUri: "juice.png", isHidden: true }),
    buildCard("Cookie", { imageUri: "cookie.svg" }),
  ],
})
const FILES = {
  "apple.jpg": JPEG_BYTES,
  "apple.mp3": MP3_BYTES,
  "juice.png": buildPng({ width: 5, height: 4 }),
  "cookie.svg": SVG_TEXT,
}

async function readBackupEntries(files = {}) {
  return readObz(
    await createTestDevice(RECORDS, { ...FILES, ...files }).createBackup(),
  )
}

test("names the file after its date", async () => {
  expect((await createTestDevice(RECORDS).createBackup()).name).toMatch(
    /^Showsay-2027-03-1[56]\.obz$/,
  )
})

test("lists every entry in the manifest", async () => {
  const { "manifest.json": manifest, ...entries } = await readBackupEntries()

  expect(Object.values(manifest.paths).flatMap(Object.values).sort()).toEqual(
    Object.keys(entries).sort(),
  )
})

test("links the root board to a board per category", async () => {
  const entries = await readBackupEntries()

  expect(entries[entries["manifest.json"].root].buttons).toMatchObject([
    {
      label: "Food",
      image_id: "apple.jpg",
      load_board: { id: "food", path: "boards/food.obf" },
    },
    { label: "Empty", load_board: { id: "empty", path: "boards/empty.obf" } },
  ])
})

test("writes cards in the format's own fields", async () => {
  expect((await readBackupEntries())["boards/food.obf"].buttons).toMatchObject([
    {
      label: "Apple",
      vocalization: "An apple",
      image_id: "apple.jpg",
      sound_id: "apple.mp3",
    },
    { label: "Juice", hidden: true },
    {
      label: "Cookie",
      background_color: expect.stringMatching(/^rgb\(\d+, \d+, \d+\)$/),
    },
  ])
})

test("pads the grid to a rectangle", async () => {
  expect((await readBackupEntries())["boards/food.obf"].grid).toEqual({
    rows: 2,
    columns: 2,
    order: [
      ["apple", "juice"],
      ["cookie", null],
    ],
  })
})

test("describes each picture and sound", async () => {
  expect((await readBackupEntries())["boards/food.obf"]).toMatchObject({
    images: [
      {
        path: "images/apple.jpg",
        width: 3,
        height: 2,
        content_type: "image/jpeg",
      },
      {
        path: "images/juice.png",
        width: 5,
        height: 4,
        content_type: "image/png",
      },
      {
        path: "images/cookie.svg",
        width: 8,
        height: 8,
        content_type: "image/svg+xml",
      },
    ],
    sounds: [
      { path: "sounds/apple.mp3", duration: 1, content_type: "audio/mpeg" },
    ],
  })
})

test("gives an empty category every required field", async () => {
  expect((await readBackupEntries())["boards/empty.obf"]).toMatchObject({
    format: "open-board-0.1",
    id: "empty",
    locale: "en",
    buttons: [],
    images: [],
    sounds: [],
    grid: { rows: 1, columns: 1, order: [[null]] },
  })
})

test("writes no image id for a missing file", async () => {
  const entries = await readBackupEntries({ "apple.jpg": null })

  expect(entries["boards/food.obf"].buttons[0]).not.toHaveProperty("image_id")
})

test("deletes the partial file when cancelled", async () => {
  const device = createTestDevice(RECORDS)
  device.abortController.abort()

  await expect(device.createBackup()).rejects.toMatchObject({
    code: "cancelled",
  })

  expect(device.fileTransfer).toMatchObject({
    sharedFiles: [],
    temporaryFiles: new Set(),
  })
})
