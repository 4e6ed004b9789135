import { toByteArray } from "base64-js"
import { buf as computeCrc } from "crc-32"
import { imageMeta } from "image-meta"
import { filetypeextension } from "magic-bytes.js"

import type { Size } from "@/domain/geometry"

export const BITMAP_MIME_TYPES = new Map([
  ["png", "image/png"],
  ["jpg", "image/jpeg"],
  ["jpeg", "image/jpeg"],
  ["gif", "image/gif"],
  ["webp", "image/webp"],
  ["bmp", "image/bmp"],
])

export const SOUND_MIME_TYPES = new Map([
  ["m4a", "audio/mp4"],
  ["mp4", "audio/mp4"],
  ["mp3", "audio/mpeg"],
  ["aac", "audio/aac"],
  ["wav", "audio/wav"],
  ["flac", "audio/flac"],
  ["3gp", "audio/3gpp"],
  ["ogg", "audio/ogg"],
  ["ogx", "audio/ogg"],
  ["webm", "audio/webm"],
])

const PNG_SIGNATURE_LENGTH = 8
/** A chunk has four bytes each of length, type and CRC. */
const PNG_CHUNK_OVERHEAD = 12
const MP4_BOX_HEADER_LENGTH = 8
const MP4_MOVIE_HEADER_LENGTH = 40
const TYPICAL_SOUND_BYTES_PER_S = 128_000 / 8

export function getMimeType(extension: string): string {
  if (extension === "svg") return "image/svg+xml"
  return (
    BITMAP_MIME_TYPES.get(extension) ??
    SOUND_MIME_TYPES.get(extension) ??
    "application/octet-stream"
  )
}

/** Returns the key of `mimeTypes` that matches the content of `bytes`. */
export function detectExtension(
  bytes: Uint8Array,
  mimeTypes: ReadonlyMap<string, string>,
): string | null {
  return (
    filetypeextension(bytes).find((extension) => mimeTypes.has(extension)) ??
    null
  )
}

/** Returns the size in whole pixels, or null when the header is unreadable. */
export function readImageSize(bytes: Uint8Array): Size | null {
  try {
    const { width, height } = imageMeta(bytes)
    return width && height
      ? { width: Math.ceil(width), height: Math.ceil(height) }
      : null
  } catch {
    return null
  }
}

/** Returns the duration in the movie header of an MP4 file, or null when it has none. */
function readMp4DurationS(bytes: Uint8Array): number | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  let offset = 0
  while (offset + MP4_MOVIE_HEADER_LENGTH <= bytes.length) {
    const boxType = String.fromCharCode(
      ...bytes.subarray(offset + 4, offset + 8),
    )
    if (boxType === "mvhd") {
      // Version 1 has 64-bit times, of which the low half is enough.
      const [timescaleOffset, durationOffset] =
        bytes[offset + 8] === 1 ? [28, 36] : [20, 24]
      const timescale = view.getUint32(offset + timescaleOffset)
      return timescale === 0
        ? null
        : view.getUint32(offset + durationOffset) / timescale
    }
    // A length of 1 means that a 64-bit length follows the type.
    const boxLength = view.getUint32(
      view.getUint32(offset) === 1 ? offset + 12 : offset,
    )
    if (boxLength === 0) return null
    offset += boxType === "moov" ? MP4_BOX_HEADER_LENGTH : boxLength
  }
  return null
}

/** Returns whole seconds. The app records MP4; other formats are estimated from their size. */
export function estimateSoundDurationS(bytes: Uint8Array): number {
  return Math.max(
    1,
    Math.round(
      readMp4DurationS(bytes) ?? bytes.length / TYPICAL_SOUND_BYTES_PER_S,
    ),
  )
}

/** Returns whether a PNG is complete, passes its checksums and has no EXIF chunk. */
export function isCleanPng(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  let offset = PNG_SIGNATURE_LENGTH
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    const endOffset = offset + PNG_CHUNK_OVERHEAD + view.getUint32(offset)
    if (endOffset > bytes.length) return false
    const typeAndData = bytes.subarray(offset + 4, endOffset - 4)
    const type = String.fromCharCode(...typeAndData.subarray(0, 4))
    if (
      type === "eXIf" ||
      computeCrc(typeAndData) !== view.getInt32(endOffset - 4)
    )
      return false
    if (type === "IEND") return true
    offset = endOffset
  }
  return false
}

/** Returns null when `dataUri` is malformed. */
export function decodeDataUri(dataUri: string): Uint8Array | null {
  const payloadIndex = dataUri.indexOf(",") + 1
  try {
    const payload = dataUri
      .slice(payloadIndex)
      .replace(/(?:%[0-9a-f]{2})+/gi, decodeURIComponent)
    if (!/;base64,$/i.test(dataUri.slice(0, payloadIndex)))
      return new TextEncoder().encode(payload)
    const digits = payload.replace(/[\s=]/g, "")
    return toByteArray(digits.padEnd(Math.ceil(digits.length / 4) * 4, "="))
  } catch {
    return null
  }
}
