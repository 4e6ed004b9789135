import { createStore, type StoreApi } from "zustand"

import { buildFileName, type FileSource } from "@/domain/files"
import { listFileNames, type BoardRecords } from "@/domain/records"
import type { Settings } from "@/domain/settings"
import {
  StorageError,
  type LoadStatus,
  type WriteError,
} from "@/services/boardStore"
import type { Services } from "@/services/services"

/** Stages `source` as a file of the card or category with `ownerId`, and resolves with its name. */
export type StageFile = (ownerId: string, source: FileSource) => Promise<string>

export type BoardChange = (
  records: BoardRecords,
  stageFile: StageFile,
) => BoardRecords | Promise<BoardRecords>

export type CommitOptions = {
  /** Keeps the files that the change drops in the trash, for Undo. */
  isUndoable?: boolean
}

export type RecordsState = {
  records: BoardRecords
  loadStatus: LoadStatus
  /** Number of writes to each file since launch. Image caches are keyed by it. */
  fileVersions: ReadonlyMap<string, number>
  /**
   * Runs `change` as one transaction, after all earlier ones. The state changes only when the
   * records and the staged files are stored. Resolves with null on success. An exception of
   * `change` other than StorageError rolls the transaction back and is rethrown.
   */
  commitChange(
    change: BoardChange,
    options?: CommitOptions,
  ): Promise<WriteError | null>
  updateSettings(changes: Partial<Settings>): Promise<WriteError | null>
}

export type RecordsStore = StoreApi<RecordsState>

export function createRecordsStore({
  boardStore,
}: Pick<Services, "boardStore">): RecordsStore {
  const loaded = boardStore.load()
  let writeQueue: Promise<unknown> = Promise.resolve()

  return createStore<RecordsState>((set, get) => {
    async function runTransaction(
      change: BoardChange,
    ): Promise<WriteError | null> {
      const previousRecords = get().records
      const fileVersions = new Map(get().fileVersions)
      const stageFile: StageFile = async (ownerId, source) => {
        const fileName = buildFileName(ownerId, source)
        await boardStore.saveImage(fileName, source)
        fileVersions.set(fileName, (fileVersions.get(fileName) ?? 0) + 1)
        return fileName
      }

      let records: BoardRecords
      try {
        records = await change(previousRecords, stageFile)
        await boardStore.save(records)
      } catch (error) {
        boardStore.discardStagedImages()
        if (error instanceof StorageError) return error.code
        throw error
      }

      set({ records, fileVersions })
      const referencedFileNames = listFileNames(records)
      for (const fileName of listFileNames(previousRecords)) {
        if (!referencedFileNames.has(fileName))
          await boardStore.deleteImage(fileName)
      }
      return null
    }

    function commitChange(change: BoardChange): Promise<WriteError | null> {
      const transaction = writeQueue.then(() => runTransaction(change))
      writeQueue = transaction.catch(() => {})
      return transaction
    }

    return {
      records: loaded.records,
      loadStatus: loaded.status,
      fileVersions: new Map(),
      commitChange,
      updateSettings: (changes) =>
        commitChange((records) => ({
          ...records,
          settings: { ...records.settings, ...changes },
        })),
    }
  })
}
