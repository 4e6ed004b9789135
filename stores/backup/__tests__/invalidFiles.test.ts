import fc from "fast-check"

import { validateLabel, validatePhrase } from "@/domain/cards"
import { validateCategoryName } from "@/domain/categories"
import {
  MAX_BOARD_COUNT,
  MAX_CARD_COUNT,
  MAX_ENTRY_BYTES,
  MAX_FILE_BYTES,
} from "@/domain/openBoard/limits"
import { TransferError } from "@/domain/openBoard/transferError"
import { parseRecords } from "@/domain/recordParsing"
import { buildFoodRecords } from "@/test/builders"
import {
  buildBoard,
  buildDataUri,
  buildObf,
  buildObz,
  buildPng,
  JPEG_BYTES,
  patchDirectory,
  patchFile,
} from "@/test/openBoardFiles"
import { createTestDevice, importFile } from "@/test/transfers"

const BOARD = buildBoard("Café", [{ label: "Tea", image_id: 1 }], {
  images: [{ id: 1, path: "a.png" }],
})
const ARCHIVE = buildObz({ "a.obf": BOARD, "a.png": buildPng() })

function buildRepeatedBoards(count: number) {
  return buildObz(
    Object.fromEntries(
      Array.from({ length: count }, (_, index) => [`${index}.obf`, BOARD]),
    ),
    0,
  )
}

function buildLargeBoard(cardCount: number) {
  return buildObf(buildBoard("Large", Array(cardCount).fill("a")))
}

test.each([
  ["an empty file", "emptyFile", buildObf("")],
  ["a photo", "pictureFile", buildObf(JPEG_BYTES)],
  ["a PDF", "notBoardFile", buildObf("%PDF-1.7")],
  ["other JSON", "notBoardFile", buildObf({ name: "package" })],
  [
    "Latin-1 text",
    "notUtf8",
    buildObf(Buffer.from(JSON.stringify(BOARD), "latin1")),
  ],
  [
    "JSON that ends inside a character",
    "damagedFile",
    buildObf(Buffer.from('{"name":"é').subarray(0, -1)),
  ],
  ["a truncated archive", "damagedFile", buildObf(ARCHIVE.bytes.slice(0, -30))],
  [
    "an archive without boards",
    "noBoards",
    buildObz({ "word/document.xml": "<a/>" }),
  ],
  ["a board without cards", "noCards", buildObf(buildBoard("Empty", []))],
  [
    "an encrypted archive",
    "unsupportedArchive",
    patchDirectory(ARCHIVE, "flags", 1),
  ],
  [
    "an LZMA archive",
    "unsupportedArchive",
    patchDirectory(ARCHIVE, "method", 14),
  ],
  [
    "an oversized file",
    "fileTooLarge",
    { ...ARCHIVE, size: MAX_FILE_BYTES + 1 },
  ],
  [
    "an oversized .obf",
    "entryTooLarge",
    { ...buildObf(BOARD), size: MAX_ENTRY_BYTES + 1 },
  ],
  [
    "an oversized entry",
    "entryTooLarge",
    patchDirectory(ARCHIVE, "size", MAX_ENTRY_BYTES + 1),
  ],
  [
    "oversized entries in total",
    "fileTooLarge",
    patchDirectory(buildRepeatedBoards(41), "size", MAX_ENTRY_BYTES),
  ],
  ["too many cards", "tooManyRecords", buildLargeBoard(MAX_CARD_COUNT + 1)],
  [
    "too many boards",
    "tooManyRecords",
    buildRepeatedBoards(MAX_BOARD_COUNT + 1),
  ],
])("rejects %s with %s", async (_, code, file) => {
  await expect(importFile(file)).rejects.toMatchObject({ code })
})

test("rejects an import that would make the board too large to back up", async () => {
  const device = createTestDevice(buildFoodRecords())

  await expect(
    device.importFile(buildLargeBoard(MAX_CARD_COUNT)),
  ).rejects.toMatchObject({ code: "boardTooLarge" })
})

/** Asserts that `file` gives valid records, or a TransferError and no change. */
async function expectValidOutcome(file) {
  const device = createTestDevice(buildFoodRecords())
  const snapshot = await device.readSnapshot()

  const error = await device.importFile(file).then(
    () => null,
    (reason) => reason,
  )

  if (error) {
    expect(error).toBeInstanceOf(TransferError)
    expect(await device.readSnapshot()).toEqual(snapshot)
  }
  const { records } = device.boardStore
  expect(parseRecords(records).isDamaged).toBe(false)
  expect(
    [
      ...records.categories.map(({ id, name }) =>
        validateCategoryName(name, records.categories, id),
      ),
      ...records.cards.flatMap(({ label, phrase }) => [
        validateLabel(label),
        validatePhrase(phrase),
      ]),
    ].filter(Boolean),
  ).toEqual([])
}

test("handles any change to the bytes of an archive", async () => {
  const edits = fc.array(
    fc.tuple(fc.nat(ARCHIVE.bytes.length - 1), fc.nat(255)),
    { minLength: 1, maxLength: 4 },
  )

  await fc.assert(
    fc.asyncProperty(edits, (pairs) =>
      expectValidOutcome(
        patchFile(ARCHIVE, (bytes) =>
          pairs.forEach(([index, byte]) => (bytes[index] = byte)),
        ),
      ),
    ),
    { numRuns: 500 },
  )
})

test("handles any value in the fields of a board", async () => {
  const withJunk = (arbitrary) =>
    fc.oneof({ arbitrary, weight: 4 }, fc.jsonValue({ maxDepth: 1 }))
  const buildRecord = (fields) => fc.record(fields, { requiredKeys: [] })
  const id = withJunk(fc.constantFrom(1, "1", "2", "__proto__", "a.obf"))
  const text = withJunk(
    fc.string({ unit: "binary", maxLength: 250, size: "max" }),
  )
  const data = fc
    .tuple(
      fc.constantFrom(
        [],
        [...JPEG_BYTES.slice(0, 12)],
        [...buildPng().slice(0, 16)],
      ),
      fc.uint8Array(),
    )
    .map(([header, body]) =>
      buildDataUri(Uint8Array.from([...header, ...body])),
    )
  const media = withJunk(
    fc.array(
      withJunk(buildRecord({ id, data: withJunk(data), path: id, url: text })),
    ),
  )
  const button = buildRecord({
    id,
    label: text,
    vocalization: text,
    image_id: id,
    sound_id: id,
    hidden: withJunk(fc.boolean()),
    load_board: withJunk(fc.constant(null)),
  })
  const board = buildRecord({
    id,
    name: text,
    locale: text,
    buttons: withJunk(fc.array(withJunk(button))),
    grid: withJunk(
      buildRecord({ order: withJunk(fc.array(withJunk(fc.array(id)))) }),
    ),
    images: media,
    sounds: media,
    strings: fc.jsonValue({ maxDepth: 2 }),
  })
  const manifest = withJunk(
    buildRecord({ root: id, paths: fc.jsonValue({ maxDepth: 2 }) }),
  )

  await fc.assert(
    fc.asyncProperty(board, manifest, (content, manifestContent) =>
      expectValidOutcome(
        buildObz(
          {
            "a.obf": content,
            "b.obf": content,
            "manifest.json": manifestContent,
          },
          0,
        ),
      ),
    ),
    { numRuns: 200 },
  )
})
