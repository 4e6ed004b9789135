import { getFileExtension, type FileSource } from "@/domain/files"
import {
  EMPTY_RECORDS,
  listFileNames,
  type BoardRecords,
} from "@/domain/records"
import {
  StorageError,
  type BoardStore,
  type LoadStatus,
} from "@/services/boardStore"

export type MemoryBoardStore = BoardStore & {
  records: BoardRecords
  files: Map<string, FileSource>
  trashedFiles: Map<string, FileSource>
  loadStatus: LoadStatus
  /** Makes every write reject with "storageFull". */
  isFull: boolean
}

function encodeSource(source: FileSource): Uint8Array {
  if ("bytes" in source) return source.bytes
  return new TextEncoder().encode("text" in source ? source.text : source.uri)
}

/** Creates a store that holds `records` and a file for each name that they reference. */
export function createMemoryBoardStore(
  records: BoardRecords = EMPTY_RECORDS,
): MemoryBoardStore {
  const files = new Map<string, FileSource>()
  const stagedFiles = new Map<string, FileSource>()
  const trashedFiles = new Map<string, FileSource>()
  for (const fileName of listFileNames(records)) {
    files.set(fileName, {
      extension: getFileExtension(fileName),
      bytes: new TextEncoder().encode(fileName),
    })
  }

  const store: MemoryBoardStore = {
    records,
    files,
    trashedFiles,
    loadStatus: "ok",
    isFull: false,
    load: () => ({ records: store.records, status: store.loadStatus }),
    async save(nextRecords) {
      if (store.isFull) throw new StorageError("storageFull")
      store.records = nextRecords
      stagedFiles.forEach((source, fileName) => files.set(fileName, source))
      stagedFiles.clear()
    },
    async saveImage(fileName, source) {
      if (store.isFull) throw new StorageError("storageFull")
      stagedFiles.set(fileName, source)
    },
    async restoreImage(fileName) {
      const source = trashedFiles.get(fileName)
      if (source) stagedFiles.set(fileName, source)
    },
    discardStagedImages: () => stagedFiles.clear(),
    async deleteImage(fileName) {
      const source = files.get(fileName)
      if (source) trashedFiles.set(fileName, source)
      files.delete(fileName)
    },
    emptyTrash: () => trashedFiles.clear(),
    resolveImageUri: (fileName, version = 0) =>
      `memory://${fileName}?v=${version}`,
    async readImage(fileName) {
      const source = files.get(fileName)
      return source ? encodeSource(source) : null
    },
    readSvgText(fileName) {
      const source = files.get(fileName)
      return source ? new TextDecoder().decode(encodeSource(source)) : null
    },
  }
  return store
}
