import { useEffect, useState } from "react"
import { createStore, useStore, type StoreApi } from "zustand"

import type { Language } from "@/domain/languages"
import type { BackupInput } from "@/domain/openBoard/backupMapping"
import type { BoardSummary } from "@/domain/openBoard/boardList"
import type { Backup } from "@/domain/openBoard/restoreMapping"
import {
  TransferError,
  type TransferErrorCode,
} from "@/domain/openBoard/transferError"
import type { PickedFile } from "@/services/fileTransfer"
import { useAppContext, type AppContextValue } from "@/stores/appContext"
import {
  loadBackupStatus,
  saveBackupStatus,
  type BackupStatus,
} from "@/stores/backup/backupStatus"
import {
  importCategories,
  type ImportSummary,
} from "@/stores/backup/importCategories"
import {
  getEmptyFileError,
  inspectFile,
  type FileContents,
  type RestoreRefusal,
} from "@/stores/backup/inspectFile"
import { restoreBackup } from "@/stores/backup/restoreBackup"
import { createTask, type Task } from "@/stores/backup/task"
import { buildBackupFileName, writeBackup } from "@/stores/backup/writeBackup"

type Operation = "backup" | "open" | "restore" | "import"
type FilePurpose = "restore" | "import"

export type TransferStep =
  | { name: "start" }
  | { name: "shared"; missingFileCount: number }
  | { name: "confirmRestore"; contents: FileContents; backup: Backup }
  | { name: "restored"; skippedFileCount: number }
  | { name: "selectBoards"; contents: FileContents; refusal?: RestoreRefusal }
  | { name: "imported"; summary: ImportSummary }

export type TransferState = {
  step: TransferStep
  /** The running operation. It is also set while the picker or the share sheet is open. */
  operation: Operation | null
  /** From 0 to 1. null until the operation has run long enough to show it. */
  progress: number | null
  error: Exclude<TransferErrorCode, "cancelled"> | null
  backupStatus: BackupStatus | null
  refreshBackupStatus(): void
  shareBackup(options: Pick<BackupInput, "locale" | "categoryColors">): void
  openFile(purpose: FilePurpose, language: Language): void
  switchToRestore(): void
  startRestore(skipsDamagedMedia: boolean): void
  startImport(boards: readonly BoardSummary[]): void
  cancelOperation(): void
  /** Cancels the operation, deletes the copy of the picked file and returns to the first step. */
  closeFile(): void
}

/** A file that cannot be restored is offered for import, so that nothing usable is refused. */
function getReviewStep(
  contents: FileContents,
  purpose: FilePurpose,
): TransferStep {
  const { backup, boards } = contents
  if (purpose === "restore" && typeof backup !== "string")
    return { name: "confirmRestore", contents, backup }
  if (boards.length === 0) throw new TransferError(getEmptyFileError(contents))
  const refusal =
    purpose === "restore" && typeof backup === "string" ? backup : undefined
  return { name: "selectBoards", contents, refusal }
}

function createTransferStore(
  context: AppContextValue,
): StoreApi<TransferState> {
  const { recordsStore, services } = context
  const { boardStore, fileTransfer, keyValueStore, system } = services
  let abortController: AbortController | undefined
  let pickedFile: PickedFile | null = null

  function discardPickedFile(): void {
    pickedFile?.discard()
    pickedFile = null
  }

  return createStore<TransferState>((set, get) => {
    /** After a failure the step stays, so that the user can try again. */
    async function runOperation(
      operation: Operation,
      getNextStep: (task: Task) => Promise<TransferStep>,
    ): Promise<void> {
      if (get().operation !== null) return
      abortController = new AbortController()
      const { signal } = abortController
      set({ operation, error: null })
      try {
        set({
          step: await getNextStep(
            createTask(signal, (progress) => set({ progress })),
          ),
        })
      } catch (error) {
        const code = error instanceof TransferError ? error.code : "unexpected"
        if (code !== "cancelled" && !signal.aborted) set({ error: code })
      }
      if (!("contents" in get().step)) discardPickedFile()
      set({ operation: null, progress: null })
      get().refreshBackupStatus()
    }

    return {
      step: { name: "start" },
      operation: null,
      progress: null,
      error: null,
      backupStatus: loadBackupStatus(keyValueStore),
      refreshBackupStatus: () =>
        set({ backupStatus: loadBackupStatus(keyValueStore) }),
      shareBackup(options) {
        void runOperation("backup", async (task) => {
          const { records } = recordsStore.getState()
          const date = new Date()
          const createdAt = date.toISOString()
          const file = fileTransfer.createFile(buildBackupFileName(date))
          try {
            const missingFileCount = await writeBackup(
              boardStore,
              { ...options, records, createdAt },
              file,
              task,
            )
            // The progress dialog stays open: iOS closes a share sheet with the modal that presents it.
            await file.share()
            saveBackupStatus(keyValueStore, createdAt, records)
            return { name: "shared", missingFileCount }
          } catch (error) {
            file.discard()
            throw error
          }
        })
      },
      openFile(purpose, language) {
        void runOperation("open", async (task) => {
          pickedFile = await fileTransfer.pickFile()
          if (pickedFile === null) return { name: "start" }
          const contents = await inspectFile(
            pickedFile,
            { language, createId: system.createId },
            task,
          )
          await task.reportProgress(1)
          return getReviewStep(contents, purpose)
        })
      },
      switchToRestore() {
        const { step } = get()
        if (step.name === "selectBoards")
          set({ step: getReviewStep(step.contents, "restore"), error: null })
      },
      startRestore(skipsDamagedMedia) {
        const { step } = get()
        if (step.name !== "confirmRestore") return
        const { contents, backup } = step
        void runOperation("restore", async (task) => {
          const request = {
            archive: contents.archive,
            backup,
            skipsDamagedMedia,
          }
          const skippedFileCount = await restoreBackup(
            recordsStore,
            request,
            task,
          )
          if (skippedFileCount === 0)
            saveBackupStatus(
              keyValueStore,
              backup.createdAt,
              recordsStore.getState().records,
            )
          return { name: "restored", skippedFileCount }
        })
      },
      startImport(boards) {
        const { step } = get()
        if (step.name !== "selectBoards") return
        void runOperation("import", async (task) => ({
          name: "imported",
          summary: await importCategories(context, step.contents, boards, task),
        }))
      },
      cancelOperation: () => abortController?.abort(),
      closeFile() {
        abortController?.abort()
        discardPickedFile()
        set({ step: { name: "start" }, error: null })
      },
    }
  })
}

/** Returns the state of the calling screen's backup, restore or import, which ends when it unmounts. */
export function useTransfer(): TransferState {
  const context = useAppContext()
  const [store] = useState(() => createTransferStore(context))
  useEffect(() => store.getState().closeFile, [store])
  return useStore(store)
}
