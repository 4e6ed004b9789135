import { createStore, type StoreApi } from "zustand"

import { buildFileName, type FileSource } from "@/domain/files"
import type { BoardRecords } from "@/domain/records"
import type { Settings } from "@/domain/settings"
import { listUnreferencedFileNames } from "@/domain/unreferencedFiles"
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
  /** Called after the state has changed. Unlike the returned promise, it precedes the next transaction. */
  onCommit?(): void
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
  /** Saves the board as loaded, so that later launches no longer report the damage. */
  dismissLoadStatus(): Promise<void>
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
      { isUndoable = false, onCommit }: CommitOptions,
    ): Promise<WriteError | null> {
      const previousRecords = get().records
      const stagedFileNames: string[] = []
      const stageFile: StageFile = async (ownerId, source) => {
        const fileName = buildFileName(ownerId, source)
        await boardStore.saveImage(fileName, source)
        stagedFileNames.push(fileName)
        return fileName
      }

      let records: BoardRecords
      try {
        records = await change(previousRecords, stageFile)
        const unreferencedFileNames = listUnreferencedFileNames(
          records,
          previousRecords,
          stagedFileNames,
        )
        for (const fileName of unreferencedFileNames) {
          if (isUndoable) boardStore.trashImage(fileName)
          else boardStore.deleteImage(fileName)
        }
        await boardStore.save(records)
      } catch (error) {
        boardStore.discardStagedImages()
        if (error instanceof StorageError) return error.code
        throw error
      }

      const fileVersions = new Map(get().fileVersions)
      for (const fileName of stagedFileNames)
        fileVersions.set(fileName, (fileVersions.get(fileName) ?? 0) + 1)
      set({ records, fileVersions })
      onCommit?.()
      return null
    }

    function commitChange(
      change: BoardChange,
      options: CommitOptions = {},
    ): Promise<WriteError | null> {
      const transaction = writeQueue.then(() => runTransaction(change, options))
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
      async dismissLoadStatus() {
        set({ loadStatus: "ok" })
        await commitChange((records) => records)
      },
    }
  })
}
