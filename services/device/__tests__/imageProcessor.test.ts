import { File, Paths } from "expo-file-system"
import { ImageManipulator } from "expo-image-manipulator"

import { createDeviceImageProcessor } from "@/services/device/imageProcessor"
import { createDeviceTemporaryFiles } from "@/services/device/temporaryFiles"

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))

const PHOTO = { uri: "file:///picked.jpeg", mimeType: "image/jpeg" }
const COMPLETE_JPEG = [0xff, 0xd8, 0x00, 0xff, 0xd9]

function createFixture({
  width = 4000,
  height = 3000,
  isDiskSpaceLow = false,
  outputBytes = COMPLETE_JPEG,
} = {}) {
  const outputFile = new File(Paths.cache, "output")
  const original = { width, height, release: jest.fn() }
  const output = {
    release: jest.fn(),
    saveAsync: jest.fn(async ({ base64 }) => {
      outputFile.write(new Uint8Array(outputBytes))
      return { uri: outputFile.uri, base64: base64 ? "AAAA" : undefined }
    }),
  }
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest
      .fn()
      .mockResolvedValueOnce(original)
      .mockResolvedValueOnce(output),
  }
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context)
  const processor = createDeviceImageProcessor(
    createDeviceTemporaryFiles(),
    () => isDiskSpaceLow,
  )
  return { processor, context, original, output, outputFile }
}

test.each([
  [4000, 3000, { originX: 500, originY: 0, width: 3000, height: 3000 }],
  [300, 601, { originX: 0, originY: 150, width: 300, height: 300 }],
])("crops %ix%i to its centre square", async (width, height, expected) => {
  const { processor, context } = createFixture({ width, height })

  await processor.cropToSquare(PHOTO)

  expect(context.crop).toHaveBeenCalledWith(expected)
})

test("reduces a large square to 1024 px", async () => {
  const { processor, context } = createFixture()

  await processor.cropToSquare(PHOTO)

  expect(context.resize).toHaveBeenCalledWith({ width: 1024, height: 1024 })
})

test("does not enlarge the small centre square of a panorama", async () => {
  const { processor, context } = createFixture({ width: 6000, height: 500 })

  await processor.cropToSquare(PHOTO)

  expect(context.resize).not.toHaveBeenCalled()
})

test.each([
  [4000, 3000, { width: 1024, height: 768 }],
  [1, 5000, { width: 1, height: 1024 }],
])("fits %ix%i without cropping", async (width, height, expected) => {
  const { processor, context } = createFixture({ width, height })

  await processor.resizeToFit(PHOTO)

  expect(context.crop).not.toHaveBeenCalled()
  expect(context.resize).toHaveBeenCalledWith(expected)
})

test.each([
  ["image/jpeg", "jpeg", "jpg"],
  ["image/heic", "jpeg", "jpg"],
  [null, "jpeg", "jpg"],
  ["image/png", "png", "png"],
  ["image/webp", "png", "png"],
  ["image/gif", "png", "png"],
])("encodes %s as %s", async (mimeType, format, extension) => {
  const { processor, output, outputFile } = createFixture()

  const result = await processor.cropToSquare({ ...PHOTO, mimeType })

  expect(output.saveAsync).toHaveBeenCalledWith(
    expect.objectContaining({ format }),
  )
  expect(result).toEqual({ file: { extension, uri: outputFile.uri } })
})

test("releases every native object after a failed write", async () => {
  const { processor, context, original, output } = createFixture()
  output.saveAsync.mockRejectedValue(new Error("write failed"))

  await processor.cropToSquare(PHOTO)

  for (const { release } of [context, original, output])
    expect(release).toHaveBeenCalledTimes(1)
})

test("reports a decoding failure as unreadable, also on a full disk", async () => {
  const { processor, context } = createFixture({ isDiskSpaceLow: true })
  context.renderAsync.mockReset().mockRejectedValue(new Error("bad data"))

  expect(await processor.cropToSquare(PHOTO)).toEqual({
    error: "imageUnreadable",
  })
})

test("reports an SVG as unreadable", async () => {
  const { processor } = createFixture()

  const result = await processor.cropToSquare({
    ...PHOTO,
    mimeType: "image/svg+xml",
  })

  expect(result).toEqual({ error: "imageUnreadable" })
})

describe("with little disk space", () => {
  test("reports a failed write as storageFull", async () => {
    const { processor, output } = createFixture({ isDiskSpaceLow: true })
    output.saveAsync.mockRejectedValue(new Error("write failed"))

    expect(await processor.cropToSquare(PHOTO)).toEqual({
      error: "storageFull",
    })
  })

  test.each([0, 3])(
    "discards an output truncated to %i bytes",
    async (length) => {
      const { processor, outputFile } = createFixture({
        isDiskSpaceLow: true,
        outputBytes: COMPLETE_JPEG.slice(0, length),
      })

      expect(await processor.cropToSquare(PHOTO)).toEqual({
        error: "storageFull",
      })
      expect(outputFile.exists).toBe(false)
    },
  )

  test("accepts a complete output", async () => {
    const { processor } = createFixture({ isDiskSpaceLow: true })

    expect(await processor.cropToSquare(PHOTO)).toHaveProperty("file")
  })
})

test("creates a data URI at the requested size", async () => {
  const { processor, context } = createFixture()

  expect(await processor.createDataUri(PHOTO, 400)).toBe(
    "data:image/jpeg;base64,AAAA",
  )
  expect(context.resize).toHaveBeenCalledWith({ width: 400, height: 300 })
})

test("leaves no file after creating a data URI", async () => {
  const { processor, outputFile } = createFixture()

  await processor.createDataUri(PHOTO, 400)

  expect(outputFile.exists).toBe(false)
})
