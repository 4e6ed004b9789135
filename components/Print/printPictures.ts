import { fromByteArray } from "base64-js"

import { getFileExtension } from "@/domain/files"
import {
  listGroupCards,
  MM_PER_INCH,
  type PrintRequest,
} from "@/domain/printLayout"
import type { Services } from "@/services/services"

const PIXELS_PER_INCH = 150

/** Android's WebView drops a document whose base64 form exceeds 20 MiB, which is 15 MiB of HTML. */
export const MAX_TOTAL_DATA_URI_LENGTH = 14 * 1024 * 1024

type PictureServices = Pick<Services, "boardStore" | "imageProcessor">

type LoadOptions = {
  signal: AbortSignal
  /** Receives the fraction of the cards that is done, from 0 to 1. */
  onProgress(fraction: number): void
}

type LoadResult =
  | { dataUrisByCardId: Map<string, string>; unreadableCount: number }
  | { error: "picturesTooLarge" | "cancelled" }

async function readDataUri(
  { boardStore, imageProcessor }: PictureServices,
  fileName: string,
  maxEdgePx: number,
): Promise<string | null> {
  const extension = getFileExtension(fileName)
  if (extension === "svg") {
    const bytes = await boardStore.readImage(fileName).catch(() => null)
    return bytes && `data:image/svg+xml;base64,${fromByteArray(bytes)}`
  }
  const uri = boardStore.resolveImageUri(fileName)
  const mimeType = extension === "jpg" ? "image/jpeg" : "image/png"
  return imageProcessor.createDataUri({ uri, mimeType }, maxEdgePx)
}

/** Reads the pictures at print resolution, one at a time so that only one bitmap is in memory. */
export async function loadPrintPictures(
  services: PictureServices,
  { pages, layout }: PrintRequest,
  { signal, onProgress }: LoadOptions,
): Promise<LoadResult> {
  const maxEdgePx = Math.round((layout.widthMm / MM_PER_INCH) * PIXELS_PER_INCH)
  const cards = listGroupCards(pages)
  const dataUrisByCardId = new Map<string, string>()
  let unreadableCount = 0
  let totalLength = 0

  for (const [cardIndex, card] of cards.entries()) {
    if (card.imageUri === null) continue
    const dataUri = await readDataUri(services, card.imageUri, maxEdgePx)
    if (signal.aborted) return { error: "cancelled" }
    onProgress((cardIndex + 1) / cards.length)
    if (dataUri === null) {
      unreadableCount += 1
      continue
    }
    totalLength += dataUri.length
    if (totalLength > MAX_TOTAL_DATA_URI_LENGTH)
      return { error: "picturesTooLarge" }
    dataUrisByCardId.set(card.id, dataUri)
  }
  return { dataUrisByCardId, unreadableCount }
}
