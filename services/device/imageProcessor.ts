import { File } from "expo-file-system"
import type { ImageRef, ImageResult } from "expo-image-manipulator"

import {
  getCenterSquare,
  getReducedSize,
  MAX_IMAGE_EDGE_PX,
} from "@/domain/imageGeometry"
import type { PickedImage } from "@/services/imagePicker"
import {
  getOutputExtension,
  type ImageProcessor,
  type ProcessingError,
  type ProcessingResult,
} from "@/services/imageProcessor"
import type { TemporaryFiles } from "@/services/temporaryFiles"

type EncodingOptions = {
  maxEdgePx: number
  isSquare?: boolean
  includesBase64?: boolean
}

const JPEG_QUALITY = 0.8

/** `trailer` is the last bytes of a complete file. */
const OUTPUT_FORMATS = {
  jpg: { name: "JPEG", mimeType: "image/jpeg", trailer: [0xff, 0xd9] },
  png: {
    name: "PNG",
    mimeType: "image/png",
    trailer: [0xae, 0x42, 0x60, 0x82],
  },
} as const

async function isTruncated(
  uri: string,
  trailer: readonly number[],
): Promise<boolean> {
  const bytes = await new File(uri).bytes()
  return trailer.some(
    (byte, index) => bytes[bytes.length - trailer.length + index] !== byte,
  )
}

/** Rejects when `uri` cannot be decoded. The caller releases the result. */
async function renderBitmap(
  uri: string,
  { maxEdgePx, isSquare }: EncodingOptions,
): Promise<ImageRef> {
  const { ImageManipulator } = await import("expo-image-manipulator")
  const context = ImageManipulator.manipulate(uri)
  let original: ImageRef | undefined
  try {
    // Only the decoded bitmap has reliable dimensions, with the EXIF orientation applied.
    original = await context.renderAsync()
    const { x, y, ...squareSize } = getCenterSquare(original)
    if (isSquare) context.crop({ originX: x, originY: y, ...squareSize })
    const size = getReducedSize(isSquare ? squareSize : original, maxEdgePx)
    if (size) context.resize(size)
    return await context.renderAsync()
  } finally {
    original?.release()
    context.release()
  }
}

export function createDeviceImageProcessor(
  temporaryFiles: TemporaryFiles,
  isDiskSpaceLow: () => boolean,
): ImageProcessor {
  async function encodeImage(
    image: PickedImage,
    options: EncodingOptions,
  ): Promise<ImageResult | { error: ProcessingError }> {
    // The platforms' bitmap decoders have no SVG support.
    if (image.mimeType === "image/svg+xml") return { error: "imageUnreadable" }
    const format = OUTPUT_FORMATS[getOutputExtension(image)]
    let bitmap: ImageRef | undefined
    try {
      const { SaveFormat } = await import("expo-image-manipulator")
      bitmap = await renderBitmap(image.uri, options)
      const result = await bitmap.saveAsync({
        format: SaveFormat[format.name],
        compress: JPEG_QUALITY,
        base64: options.includesBase64 ?? false,
      })
      // Android reports success when the disk fills up during the write.
      if (isDiskSpaceLow() && (await isTruncated(result.uri, format.trailer))) {
        temporaryFiles.deleteFile(result.uri)
        return { error: "storageFull" }
      }
      return result
    } catch {
      const isStorageFull = bitmap !== undefined && isDiskSpaceLow()
      return { error: isStorageFull ? "storageFull" : "imageUnreadable" }
    } finally {
      bitmap?.release()
    }
  }

  async function createFile(
    image: PickedImage,
    options: EncodingOptions,
  ): Promise<ProcessingResult> {
    const result = await encodeImage(image, options)
    if ("error" in result) return result
    return { file: { extension: getOutputExtension(image), uri: result.uri } }
  }

  return {
    cropToSquare: (image) =>
      createFile(image, { maxEdgePx: MAX_IMAGE_EDGE_PX, isSquare: true }),
    resizeToFit: (image) => createFile(image, { maxEdgePx: MAX_IMAGE_EDGE_PX }),
    async createDataUri(image, maxEdgePx) {
      const result = await encodeImage(image, {
        maxEdgePx,
        includesBase64: true,
      })
      if ("error" in result) return null
      temporaryFiles.deleteFile(result.uri)
      const { mimeType } = OUTPUT_FORMATS[getOutputExtension(image)]
      return `data:${mimeType};base64,${result.base64}`
    },
  }
}
