import { openBrowserDatabase, type DatabaseValue } from "@/dev/browserDatabase"
import { createFileTable } from "@/dev/fileTable"
import type { SeedBoard } from "@/dev/seedBoard"
import type { FileSource } from "@/domain/files"
import { EMPTY_RECORDS } from "@/domain/records"
import { parseBoard, serializeBoard } from "@/domain/storedBoard"
import {
  LOAD_STATUSES,
  StorageError,
  type BoardStore,
  type LoadResult,
} from "@/services/boardStore"

/** A bitmap or a recording is a URL; a vector picture is its text. A seeded file has no `blob`. */
export type BrowserFile = { url: string; blob?: Blob } | { svgText: string }

/** Every other key is a file name, which has an extension. */
const RECORDS_KEY = "records"
/** IndexedDB commits atomically, so there is one copy and nothing to order. */
const SEQUENCE = 1
/** Fails to decode without a request, which the browser would log as an error. */
const MISSING_FILE_URL = "data:,"

async function readSource(source: FileSource): Promise<DatabaseValue> {
  if ("text" in source) return source.text
  const blob =
    "bytes" in source
      ? new Blob([source.bytes as BlobPart])
      : await (await fetch(source.uri)).blob()
  return source.extension === "svg" ? blob.text() : blob
}

function createFile(value: DatabaseValue): BrowserFile {
  return typeof value === "string"
    ? { svgText: value }
    : { url: URL.createObjectURL(value), blob: value }
}

function getDatabaseValue(file?: BrowserFile): DatabaseValue | undefined {
  return file && ("url" in file ? file.blob : file.svgText)
}

function loadRecords(text: DatabaseValue | undefined): LoadResult {
  if (typeof text !== "string") return { records: EMPTY_RECORDS, status: "ok" }
  const parsed = parseBoard(text)
  if (parsed === null) return { records: EMPTY_RECORDS, status: "unreadable" }
  const status = parsed.isDamaged ? "recordsSkipped" : "ok"
  return { records: parsed.records, status }
}

function throwStorageError(cause: Error | null): never {
  const isFull = cause?.name === "QuotaExceededError"
  throw new StorageError(isFull ? "storageFull" : "writeFailed", { cause })
}

/**
 * Stores the board in IndexedDB, or in memory when there is a `seedBoard`. The `storage`
 * parameter is "full", which fails every file write, or a LoadStatus to report.
 */
export async function createBrowserBoardStore(
  query: URLSearchParams,
  seedBoard: SeedBoard | null,
): Promise<BoardStore & { listImages(): string[] }> {
  const storageState = query.get("storage")
  const forcedStatus = LOAD_STATUSES.find((status) => status === storageState)
  const database = seedBoard ? null : openBrowserDatabase()
  const files = seedBoard?.files ?? new Map<string, BrowserFile>()
  const fileTable = createFileTable(files)

  let recordsText: DatabaseValue | undefined
  if (seedBoard) recordsText = serializeBoard(seedBoard.records, SEQUENCE)
  for (const [key, value] of (await database?.readEntries()) ?? []) {
    if (key === RECORDS_KEY) recordsText = value
    else files.set(key, createFile(value))
  }

  return {
    ...fileTable.storeMethods,
    listImages: () => [...files.keys()],
    load() {
      const { records, status } = loadRecords(recordsText)
      return { records, status: forcedStatus ?? status }
    },
    async save(records) {
      if (forcedStatus === "newerVersion") throw new StorageError("readOnly")
      const text = serializeBoard(records, SEQUENCE)
      const changes = new Map<string, DatabaseValue | undefined>()
      changes.set(RECORDS_KEY, text)
      for (const [fileName, file] of fileTable.stagedFiles)
        changes.set(fileName, getDatabaseValue(file))
      await database?.writeEntries(changes).catch(throwStorageError)
      recordsText = text
      fileTable.commitFiles()
    },
    async saveImage(fileName, source) {
      if (storageState === "full") throw new StorageError("storageFull")
      const value = await readSource(source).catch(throwStorageError)
      fileTable.stagedFiles.set(fileName, createFile(value))
    },
    resolveImageUri(fileName) {
      const file = files.get(fileName)
      return file && "url" in file ? file.url : MISSING_FILE_URL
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
