import type { SeedBoard } from "@/dev/seedBoard"
import type { FileSource } from "@/domain/files"
import { EMPTY_RECORDS } from "@/domain/records"
import { StorageError, type BoardStore } from "@/services/boardStore"

/** A bitmap or a recording is a URL; a vector picture is its text. */
export type BrowserFile = { url: string } | { svgText: string }

async function copySource(source: FileSource): Promise<BrowserFile> {
  if ("text" in source) return { svgText: source.text }
  const blob =
    "bytes" in source
      ? new Blob([source.bytes as BlobPart])
      : await (await fetch(source.uri)).blob()
  return source.extension === "svg"
    ? { svgText: await blob.text() }
    : { url: URL.createObjectURL(blob) }
}

export async function createBrowserBoardStore(
  query: URLSearchParams,
  seedBoard: SeedBoard | null,
): Promise<BoardStore & { listImages(): string[] }> {
  const files = seedBoard?.files ?? new Map<string, BrowserFile>()
  const stagedFiles = new Map<string, BrowserFile>()
  const trashedFiles = new Map<string, BrowserFile>()

  return {
    listImages: () => [...files.keys()],
    load: () => ({
      records: seedBoard?.records ?? EMPTY_RECORDS,
      status: "ok",
    }),
    async save() {
      stagedFiles.forEach((file, fileName) => files.set(fileName, file))
      stagedFiles.clear()
    },
    async saveImage(fileName, source) {
      if (query.get("storage") === "full") throw new StorageError("storageFull")
      stagedFiles.set(fileName, await copySource(source))
    },
    async restoreImage(fileName) {
      const file = trashedFiles.get(fileName)
      if (file) stagedFiles.set(fileName, file)
    },
    discardStagedImages: () => stagedFiles.clear(),
    async deleteImage(fileName) {
      const file = files.get(fileName)
      if (file) trashedFiles.set(fileName, file)
      files.delete(fileName)
    },
    emptyTrash: () => trashedFiles.clear(),
    resolveImageUri(fileName) {
      const file = files.get(fileName)
      return file && "url" in file ? file.url : "data:,"
    },
    async readImage(fileName) {
      const file = files.get(fileName)
      if (!file) return null
      return "url" in file
        ? (await fetch(file.url)).bytes()
        : new TextEncoder().encode(file.svgText)
    },
    readSvgText(fileName) {
      const file = files.get(fileName)
      return file && "svgText" in file ? file.svgText : null
    },
  }
}
