import type { TemporaryFile } from "@/domain/files"
import type { PickedImage } from "@/services/imagePicker"

export type ProcessingError = "imageUnreadable" | "storageFull"

export type ProcessingResult =
  { file: TemporaryFile } | { error: ProcessingError }

/**
 * Re-encodes bitmaps upright, without metadata and never enlarged: as PNG when the source type
 * can be transparent, else as JPEG. `image.uri` may be a `data:` URI. No method rejects.
 */
export interface ImageProcessor {
  /** Returns the centre square, at most 1024 px. */
  cropToSquare(image: PickedImage): Promise<ProcessingResult>
  /** Returns the whole image with a longest edge of at most 1024 px. */
  resizeToFit(image: PickedImage): Promise<ProcessingResult>
  /** Returns the whole image as a `data:` URI, or null when it is unreadable. */
  createDataUri(image: PickedImage, maxEdgePx: number): Promise<string | null>
}

const TRANSPARENT_MIME_TYPE = /^image\/(png|webp|gif|avif)$/i

/** JPEG has no alpha channel, and Android encodes transparent pixels as black. */
export function getOutputExtension({ mimeType }: PickedImage): "png" | "jpg" {
  return TRANSPARENT_MIME_TYPE.test(mimeType ?? "") ? "png" : "jpg"
}
