import { useEffect, useState } from "react"
import { createStore, useStore, type StoreApi } from "zustand"

import type { Language } from "@/domain/languages"
import type { BackupInput } from "@/domain/openBoard/backupMapping"
import type { BoardSummary } from "@/domain/openBoard/boardList"
import {
  TransferError,
  type TransferErrorCode,
} from "@/domain/openBoard/transferError"
import type { PickedFile } from "@/services/fileTransfer"
import { useAppContext, type AppContextValue } from "@/stores/appContext"
import {
  computeRecordsChecksum,
  loadBackupStatus,
  saveBackupStatus,
  type BackupStatus,
} from "@/stores/backup/backupStatus"
import { importCategories } from "@/stores/backup/importCategories"
import { inspectFile } from "@/stores/backup/inspectFile"
import { restoreBackup } from "@/stores/backup/restoreBackup"
import { shareBackup } from "@/stores/backup/shareBackup"
import { createTask, type Task } from "@/stores/backup/task"
import {
  getReviewStep,
  type FilePurpose,
  type TransferStep,
} from "@/stores/backup/transferStep"

type Operation = "backup" | "open" | "restore" | "import"

export type TransferState = {
  step: TransferStep
  /** The running operation. It outlasts the share sheet, which iOS would close with the progress dialog. */
  operation: Operation | null
  /** From 0 to 1. null until the operation has run long enough to show it. */
  progress: number | null
  error: Exclude<TransferErrorCode, "cancelled"> | null
  backupStatus: BackupStatus | null
  refreshBackupStatus(): void
  startBackup(options: Pick<BackupInput, "locale" | "categoryColors">): void
  /** The share sheet does not report whether the file was saved, so the user can say that it was not. */
  revertBackupStatus(): void
  pickArchive(purpose: FilePurpose, language: Language): void
  switchToRestore(): void
  startRestore(options: { skipsDamagedMedia: boolean }): void
  startImport(boards: readonly BoardSummary[]): void
  cancelOperation(): void
  /** Cancels the operation, deletes the copy of the picked file and returns to the first step. */
  closeFile(): void
}

function createTransferStore(
  context: AppContextValue,
): StoreApi<TransferState> {
  const { recordsStore, services } = context
  const { fileTransfer, keyValueStore, system } = services
  let abortController: AbortController | undefined
  let pickedFile: PickedFile | null = null

  function discardPickedFile(): void {
    pickedFile?.discard()
    pickedFile = null
  }

  function markAsBackedUp(createdAt: string): void {
    const checksum = computeRecordsChecksum(recordsStore.getState().records)
    saveBackupStatus(keyValueStore, { createdAt, checksum })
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
      startBackup(options) {
        void runOperation("backup", async (task) => {
          const input = {
            ...options,
            records: recordsStore.getState().records,
            createdAt: new Date().toISOString(),
          }
          const missingFileCount = await shareBackup(services, input, task)
          const previousStatus = get().backupStatus
          markAsBackedUp(input.createdAt)
          return { name: "shared", missingFileCount, previousStatus }
        })
      },
      revertBackupStatus() {
        const { step } = get()
        if (step.name !== "shared") return
        saveBackupStatus(keyValueStore, step.previousStatus)
        set({ step: { name: "start" }, backupStatus: step.previousStatus })
      },
      pickArchive(purpose, language) {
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
      startRestore({ skipsDamagedMedia }) {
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
          if (skippedFileCount === 0) markAsBackedUp(backup.createdAt)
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
