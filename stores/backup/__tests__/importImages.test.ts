import { buildFoodRecords } from "@/test/builders"
import {
  buildBoard,
  buildDataUri,
  buildObz,
  buildPng,
  corruptContent,
  JPEG_BYTES,
  patchDirectory,
  SVG_TEXT,
} from "@/test/openBoardFiles"
import { createTestDevice, importFile } from "@/test/transfers"

const PNG_BYTES = buildPng()
const STORED_PNG = { extension: "png", bytes: PNG_BYTES }

function buildImageBoard(image: object) {
  return buildBoard("Drinks", [{ id: "../../x", label: "Tea", image_id: 1 }], {
    images: [{ id: "1", ...image }],
  })
}

function buildImageArchive(image: object, entries = {}) {
  return buildObz({ "a.obf": buildImageBoard(image), ...entries }, 0)
}

test.each([
  ["inline data", { data: buildDataUri(PNG_BYTES) }, {}],
  [
    "wrapped, unpadded base64",
    {
      data: buildDataUri(PNG_BYTES)
        .replaceAll("=", "")
        .replace(/.{40}/g, "$&\r\n"),
    },
    {},
  ],
  ["a data URI in url", { url: buildDataUri(PNG_BYTES) }, {}],
  [
    "a wrong content type",
    {
      data: buildDataUri(PNG_BYTES, "image/svg+xml"),
      content_type: "image/jpeg",
    },
    {},
  ],
  [
    "a path",
    { path: "images/a.png", url: "https://symbols.invalid/a.png" },
    { "images/a.png": PNG_BYTES },
  ],
  [
    "a path in the manifest only",
    {},
    {
      "manifest.json": { paths: { images: { 1: "a.png" } } },
      "a.png": PNG_BYTES,
    },
  ],
  [
    "an entry name that starts with ../",
    { path: "../a.png" },
    { "../a.png": PNG_BYTES },
  ],
  [
    "an entry name with backslashes",
    { path: "images/a.png" },
    { "images\\a.png": PNG_BYTES },
  ],
  [
    "a decomposed entry name",
    { path: "th\u00e9.png" },
    { "the\u0301.png": PNG_BYTES },
  ],
  [
    "a record in another board",
    { id: "other" },
    { "b.obf": buildImageBoard({ data: buildDataUri(PNG_BYTES) }) },
  ],
])("imports a picture with %s", async (_, image, entries) => {
  const { images } = await importFile(buildImageArchive(image, entries))

  expect(images[0]).toEqual(STORED_PNG)
})

test("reads a UTF-8 entry name without the UTF-8 flag", async () => {
  const file = patchDirectory(
    buildImageArchive({ path: "żółw.png" }, { "żółw.png": PNG_BYTES }),
    "flags",
    0,
  )

  expect((await importFile(file)).images).toEqual([STORED_PNG])
})

test("resolves paths inside a zipped directory", async () => {
  const file = buildObz({
    "set/a.obf": buildImageBoard({ path: "a.png" }),
    "set/a.png": PNG_BYTES,
  })

  expect((await importFile(file)).images).toEqual([STORED_PNG])
})

test("gives each board its own picture when image ids repeat", async () => {
  const otherPng = buildPng({ width: 2 })
  const file = buildImageArchive(
    { data: buildDataUri(PNG_BYTES) },
    { "b.obf": buildImageBoard({ data: buildDataUri(otherPng) }) },
  )

  expect((await importFile(file)).images.map(({ bytes }) => bytes)).toEqual([
    PNG_BYTES,
    otherPng,
  ])
})

test("names a stored file after a generated id", async () => {
  const { cards } = await importFile(
    buildImageArchive({ path: "../a.png" }, { "../a.png": PNG_BYTES }),
  )

  expect(cards[0].imageUri).toMatch(/^[0-9a-z]{21}\.png$/)
})

test.each([
  ["base64", (text: string) => buildDataUri(text)],
  [
    "percent-encoded",
    (text: string) => `data:image/svg+xml,${encodeURIComponent(text)}`,
  ],
])("sanitizes a %s SVG", async (_, encodeSvg) => {
  const data = encodeSvg(
    SVG_TEXT.replace(
      "<path",
      '<image href="https://symbols.invalid/a.png"/><path',
    ),
  )

  expect((await importFile(buildImageArchive({ data }))).images).toEqual([
    { extension: "svg", text: SVG_TEXT },
  ])
})

test.each([
  ["a JPEG", JPEG_BYTES, "image/jpeg"],
  ["a large PNG", buildPng({ width: 1025 }), "image/png"],
  ["a PNG with EXIF", buildPng({ hasExif: true }), "image/png"],
  ["a truncated PNG", PNG_BYTES.slice(0, -6), "image/png"],
])("resizes %s without cropping", async (_, bytes, mimeType) => {
  const device = createTestDevice()
  const resizeToFit = jest.spyOn(device.imageProcessor, "resizeToFit")

  await device.importFile(buildImageArchive({ path: "a" }, { a: bytes }))

  expect(resizeToFit).toHaveBeenCalledWith({
    uri: buildDataUri(bytes, mimeType),
    mimeType,
  })
})

test("deletes the image processor's output", async () => {
  const device = createTestDevice()

  const { images } = await device.importFile(
    buildImageArchive({ data: buildDataUri(JPEG_BYTES) }),
  )

  expect(images).toMatchObject([{ extension: "jpg" }])
  expect(device.temporaryFiles.uris.size).toBe(0)
})

test.each([
  ["only a URL", { url: "https://symbols.invalid/a.png" }, "externalImage"],
  [
    "a proprietary symbol",
    { symbol: { set: "other", filename: "a.png" } },
    "externalImage",
  ],
  ["an absent entry", { path: "absent.png" }, "unreadableImage"],
  [
    "a WMF",
    { data: buildDataUri(Uint8Array.of(0xd7, 0xcd, 0xc6, 0x9a, 0, 0)) },
    "unreadableImage",
  ],
  [
    "an XML error page",
    { data: buildDataUri('<?xml version="1.0"?><Error>Denied</Error>') },
    "unreadableImage",
  ],
  [
    "too large to decode",
    { data: buildDataUri(buildPng({ width: 30_000, height: 30_000 })) },
    "unreadableImage",
  ],
])("keeps the card when its picture is %s", async (_, image, event) => {
  expect(await importFile(buildImageArchive(image))).toMatchObject({
    cards: [{ label: "Tea", imageUri: null }],
    summary: { [event]: 1 },
  })
})

test("leaves out a picture that fails its checksum", async () => {
  const file = corruptContent(
    buildImageArchive({ path: "a.png" }, { "a.png": PNG_BYTES }),
    "IDAT",
  )

  expect(await importFile(file)).toMatchObject({
    cards: [{ imageUri: null }],
    summary: { unreadableImage: 1 },
  })
})

test("changes nothing when the disk fills up during a resize", async () => {
  const device = createTestDevice(buildFoodRecords())
  const snapshot = await device.readSnapshot()
  const image = { data: buildDataUri(JPEG_BYTES) }
  device.imageProcessor.nextErrors = [null, "storageFull"]

  await expect(
    device.importFile(
      buildImageArchive(image, { "b.obf": buildImageBoard(image) }),
    ),
  ).rejects.toMatchObject({ code: "storageFull" })

  expect(await device.readSnapshot()).toEqual(snapshot)
})
