import { fromByteArray } from "base64-js"

import type { FileSource } from "@/domain/files"
import { MAX_IMAGE_EDGE_PX } from "@/domain/imageGeometry"
import {
  BITMAP_MIME_TYPES,
  detectExtension,
  getMimeType,
  isCleanPng,
  readImageSize,
  SOUND_MIME_TYPES,
} from "@/domain/openBoard/media"
import { TransferError } from "@/domain/openBoard/transferError"
import { sanitizeSvg } from "@/domain/svg/sanitizeSvg"
import type { ImageProcessor } from "@/services/imageProcessor"

/** The platforms decode a bitmap at full size, at four bytes a pixel. */
const MAX_PIXEL_COUNT = 52_000_000

/** Returns what to store for an imported picture, or null when it is unusable. */
export async function convertImage(
  imageProcessor: ImageProcessor,
  bytes: Uint8Array,
): Promise<FileSource | null> {
  const extension = detectExtension(bytes, BITMAP_MIME_TYPES)
  if (extension === null) {
    const text = sanitizeSvg(bytes)
    return text === null ? null : { extension: "svg", text }
  }

  const size = readImageSize(bytes)
  if (size === null || size.width * size.height > MAX_PIXEL_COUNT) return null
  if (
    extension === "png" &&
    Math.max(size.width, size.height) <= MAX_IMAGE_EDGE_PX &&
    isCleanPng(bytes)
  )
    return { extension, bytes }

  const mimeType = getMimeType(extension)
  const result = await imageProcessor.resizeToFit({
    uri: `data:${mimeType};base64,${fromByteArray(bytes)}`,
    mimeType,
  })
  if ("file" in result) return result.file
  if (result.error === "storageFull") throw new TransferError("storageFull")
  return null
}

/** Returns what to store for an imported sound, or null when it is not audio. */
export function convertSound(bytes: Uint8Array): FileSource | null {
  const extension = detectExtension(bytes, SOUND_MIME_TYPES)
  return extension === null ? null : { extension, bytes }
}
