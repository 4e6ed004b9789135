import { createFileTable } from "@/dev/fileTable"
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

type MemoryBoardStore = BoardStore & {
  records: BoardRecords
  files: Map<string, FileSource>
  trashedFiles: Map<string, FileSource | undefined>
  /** "newerVersion" makes every write reject with "readOnly". */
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
  for (const fileName of listFileNames(records)) {
    files.set(fileName, {
      extension: getFileExtension(fileName),
      bytes: new TextEncoder().encode(fileName),
    })
  }
  const fileTable = createFileTable(files)

  function assertWritable() {
    if (store.loadStatus === "newerVersion") throw new StorageError("readOnly")
    if (store.isFull) throw new StorageError("storageFull")
  }

  const store: MemoryBoardStore = {
    ...fileTable.storeMethods,
    records,
    files,
    trashedFiles: fileTable.trashedFiles,
    loadStatus: "ok",
    isFull: false,
    load: () => ({ records: store.records, status: store.loadStatus }),
    async save(nextRecords) {
      assertWritable()
      store.records = nextRecords
      store.loadStatus = "ok"
      fileTable.commitFiles()
    },
    async saveImage(fileName, source) {
      assertWritable()
      fileTable.stagedFiles.set(fileName, source)
    },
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
