import { File } from "expo-file-system"

import type { FileSource } from "@/domain/files"
import { isFileName } from "@/domain/recordParsing"
import type { BoardRecords } from "@/domain/records"
import { serializeBoard } from "@/domain/storedBoard"
import { StorageError, type BoardStore } from "@/services/boardStore"
import { createCommitTasks } from "@/services/device/board/commitTasks"
import { getOtherSlotKey } from "@/services/device/board/copies"
import {
  deleteIfExists,
  ensureDirectory,
  listEntryNames,
  readText,
  writeSource,
} from "@/services/device/board/fileOperations"
import {
  getBoardDirectories,
  getStagingArea,
  type StagingArea,
} from "@/services/device/board/layout"
import {
  planRecovery,
  UNLOADED_WRITE_STATE,
} from "@/services/device/board/recovery"
import { createTaskQueue } from "@/services/device/board/taskQueue"
import { createTrash } from "@/services/device/board/trash"
import { isDiskSpaceLow } from "@/services/device/diskSpace"
import type { MmkvStorage } from "@/services/device/mmkv"

type Transaction = {
  /** null until the first write. */
  stagingArea: StagingArea | null
  stagedFileNames: Set<string>
  deletedFileNames: Set<string>
  /** The subset of `deletedFileNames` that goes to the trash. */
  trashedFileNames: Set<string>
}

function createTransaction(): Transaction {
  return {
    stagingArea: null,
    stagedFileNames: new Set(),
    deletedFileNames: new Set(),
    trashedFileNames: new Set(),
  }
}

/** docs/storage.md describes the layout, the write order and the recovery. */
export function createDeviceBoardStore(mmkv: MmkvStorage): BoardStore {
  const directories = getBoardDirectories()
  const trash = createTrash(directories.trash)
  /** The sequence of the last save of each file that this process has written. */
  const fileSequences = new Map<string, number>()
  let taskQueue = createTaskQueue()
  let writeState = UNLOADED_WRITE_STATE
  let transaction = createTransaction()

  /** Finishes all earlier work, then runs `write`. Rejects with StorageError only. */
  async function runWrite(
    write: (stagingArea: StagingArea) => void | Promise<void>,
  ): Promise<void> {
    if (writeState.writeError) throw new StorageError(writeState.writeError)
    try {
      await taskQueue.runTasks()
      transaction.stagingArea ??= getStagingArea(
        directories,
        writeState.sequence + 1,
      )
      ensureDirectory(transaction.stagingArea.files)
      await write(transaction.stagingArea)
    } catch (cause) {
      const code = isDiskSpaceLow() ? "storageFull" : "writeFailed"
      throw new StorageError(code, { cause })
    }
  }

  async function stageFile(
    { files }: StagingArea,
    fileName: string,
    source: FileSource,
  ): Promise<void> {
    if (!isFileName(fileName))
      throw new Error(`Invalid fileName ${JSON.stringify(fileName)}`)
    const { stagedFileNames } = transaction
    stagedFileNames.delete(fileName)
    await writeSource(new File(files, fileName), source)
    stagedFileNames.add(fileName)
  }

  function commitRecords(
    stagingArea: StagingArea,
    records: BoardRecords,
  ): void {
    const { trashedFileNames } = transaction
    const stagedFileNames = [...transaction.stagedFileNames]
    const deletedFileNames = [...transaction.deletedFileNames]
    const fileCount = listEntryNames(stagingArea.files).length
    // A surplus file is the partial result of a failed write.
    if (fileCount !== stagedFileNames.length)
      throw new Error(
        `Expected ${stagedFileNames.length} staged files, found ${fileCount}`,
      )

    const sequence = writeState.sequence + 1
    const commitTasks = createCommitTasks(directories, {
      sequence,
      stagedFileNames,
      deletedFileNames,
      removeFile: (file) =>
        trashedFileNames.has(file.name)
          ? trash.addFile(file)
          : deleteIfExists(file),
    })
    const text = serializeBoard(records, sequence)
    stagingArea.deletionList.write(deletedFileNames.join("\n"))
    stagingArea.snapshot.write(text)
    // The commit point: nothing below it throws.
    mmkv.set(writeState.nextSlotKey, text)

    const nextSlotKey = getOtherSlotKey(writeState.nextSlotKey)
    writeState = { ...writeState, sequence, nextSlotKey }
    transaction = createTransaction()
    for (const fileName of stagedFileNames)
      fileSequences.set(fileName, sequence)
    taskQueue.addTasks(commitTasks)
  }

  /** A committed file is read from its staging area until its move has succeeded. */
  function locateFile(fileName: string): File {
    if (taskQueue.hasTasks()) {
      const { files } = getStagingArea(directories, writeState.sequence)
      const stagedFile = new File(files, fileName)
      if (stagedFile.exists) return stagedFile
    }
    return new File(directories.images, fileName)
  }

  return {
    load() {
      const plan = planRecovery(mmkv, directories)
      writeState = plan.writeState
      taskQueue = createTaskQueue()
      taskQueue.addTasks(plan.tasks)
      // Damaged data stays as it is until a caregiver's write, so each launch reports it.
      if (plan.status === "ok") taskQueue.tryRunTasksSync()
      trash.deleteAllFiles()
      return { records: plan.records, status: plan.status }
    },
    async save(records) {
      await runWrite((stagingArea) => commitRecords(stagingArea, records))
      // The save is committed. The next write or launch retries a task that fails here.
      await taskQueue.runTasks().catch(() => {})
    },
    saveImage: (fileName, source) =>
      runWrite((stagingArea) => stageFile(stagingArea, fileName, source)),
    deleteImage(fileName) {
      transaction.deletedFileNames.add(fileName)
    },
    trashImage(fileName) {
      transaction.deletedFileNames.add(fileName)
      transaction.trashedFileNames.add(fileName)
    },
    restoreImage: (fileName) =>
      runWrite(async (stagingArea) => {
        const source = trash.getSource(fileName)
        if (source) await stageFile(stagingArea, fileName, source)
      }),
    discardStagedImages() {
      if (transaction.stagingArea) {
        taskQueue.addTasks([() => deleteIfExists(directories.staging)])
        taskQueue.tryRunTasksSync()
      }
      transaction = createTransaction()
    },
    emptyTrash: trash.deleteAllFiles,
    resolveImageUri(fileName) {
      const { uri } = locateFile(fileName)
      const sequence = fileSequences.get(fileName)
      // Image caches are keyed by URI. They outlive the React tree when Android recreates the
      // activity, so the query comes from the sequence and not from the caller's version.
      return sequence === undefined ? uri : `${uri}?v=${sequence}`
    },
    async readImage(fileName) {
      const file = locateFile(fileName)
      return file.exists ? file.bytes() : null
    },
    readSvgText: (fileName) => readText(locateFile(fileName)),
  }
}
