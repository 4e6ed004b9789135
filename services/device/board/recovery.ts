import { selectCopy, type SelectedCopy } from "@/domain/copySelection"
import { isFileName } from "@/domain/recordParsing"
import { EMPTY_RECORDS } from "@/domain/records"
import { hasNewerSchemaVersion, parseBoard } from "@/domain/storedBoard"
import type { LoadResult, LoadStatus, WriteError } from "@/services/boardStore"
import { createCommitTasks } from "@/services/device/board/commitTasks"
import {
  getOtherSlotKey,
  readSlots,
  readSnapshots,
  type SlotKey,
  type StoredCopy,
} from "@/services/device/board/copies"
import {
  deleteIfExists,
  ensureDirectory,
  listEntryNames,
  readText,
} from "@/services/device/board/fileOperations"
import {
  getStagingArea,
  type BoardDirectories,
} from "@/services/device/board/layout"
import {
  quarantineCopy,
  quarantineOtherStagingAreas,
} from "@/services/device/board/quarantine"
import type { Task } from "@/services/device/board/taskQueue"
import type { MmkvStorage } from "@/services/device/mmkv"

type WriteState = {
  /** The sequence of the last commit, or 0. */
  sequence: number
  nextSlotKey: SlotKey
  /** The error of every write, when the stored data must stay untouched. */
  writeError: WriteError | null
}

type RecoveryPlan = LoadResult & {
  writeState: WriteState
  /** Must complete before the next write. */
  tasks: Task[]
}

export const UNLOADED_WRITE_STATE: WriteState = {
  sequence: 0,
  nextSlotKey: "slotA",
  writeError: "writeFailed",
}

/** Reads the stored board and changes nothing. Never throws. */
export function planRecovery(
  mmkv: MmkvStorage,
  directories: BoardDirectories,
): RecoveryPlan {
  try {
    const snapshots = readSnapshots(directories.snapshots)
    const slots = readSlots(mmkv)
    const newerCopy = [...snapshots, ...slots].find(({ text }) =>
      hasNewerSchemaVersion(text),
    )
    if (!newerCopy) return planWritableRecovery(directories, snapshots, slots)
    return {
      // The fields that this version knows keep the board usable.
      records: parseBoard(newerCopy.text)?.records ?? EMPTY_RECORDS,
      status: "newerVersion",
      writeState: { ...UNLOADED_WRITE_STATE, writeError: "readOnly" },
      tasks: [],
    }
  } catch {
    return {
      records: EMPTY_RECORDS,
      status: "unreadable",
      writeState: UNLOADED_WRITE_STATE,
      tasks: [],
    }
  }
}

function planWritableRecovery(
  directories: BoardDirectories,
  snapshots: readonly StoredCopy[],
  slots: readonly StoredCopy[],
): RecoveryPlan {
  // Snapshots go first: after a checksum error MMKV can return altered text that still parses.
  const { selected, unreadableCopies, damagedCopies } = selectCopy([
    ...snapshots,
    ...slots,
  ])
  const isSelected = ({ text }: StoredCopy): boolean => text === selected?.text
  const currentSlot = slots.find(isSelected)

  function getStatus(): LoadStatus {
    if (selected === null) {
      const hadBoard =
        unreadableCopies.length > 0 ||
        listEntryNames(directories.images).length > 0
      return hadBoard ? "unreadable" : "ok"
    }
    const isLastSaveLost = snapshots.some(
      ({ name }) => parseInt(name, 10) > selected.sequence,
    )
    if (selected.isDamaged || isLastSaveLost) return "recordsSkipped"
    return currentSlot ? "ok" : "restoredFromSnapshot"
  }

  const status = getStatus()
  const sequence = selected?.sequence ?? 0
  const tasks: Task[] = []
  for (const copy of [...unreadableCopies, ...damagedCopies])
    tasks.push(() => quarantineCopy(directories, copy))
  for (const copy of unreadableCopies) tasks.push(copy.remove)
  if (status === "unreadable" || status === "recordsSkipped")
    tasks.push(() => quarantineOtherStagingAreas(directories, sequence))
  if (selected && !snapshots.some(isSelected))
    tasks.push(() => stageSnapshot(directories, selected))

  return {
    records: selected?.records ?? EMPTY_RECORDS,
    status,
    writeState: {
      sequence,
      nextSlotKey: getOtherSlotKey(currentSlot?.name),
      writeError: null,
    },
    tasks: [...tasks, ...readCommitTasks(directories, sequence)],
  }
}

/** Returns the tasks that finish the save with `sequence`, and drop any uncommitted one. */
function readCommitTasks(
  directories: BoardDirectories,
  sequence: number,
): Task[] {
  const { files, deletionList } = getStagingArea(directories, sequence)
  const deletionLines = readText(deletionList)?.split("\n") ?? []
  return createCommitTasks(directories, {
    sequence,
    stagedFileNames: listEntryNames(files),
    deletedFileNames: deletionLines.filter(isFileName),
    removeFile: deleteIfExists,
  })
}

function stageSnapshot(
  directories: BoardDirectories,
  { sequence, text }: SelectedCopy,
): void {
  const { snapshot } = getStagingArea(directories, sequence)
  ensureDirectory(snapshot.parentDirectory)
  snapshot.write(text)
}
