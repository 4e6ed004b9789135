import { File } from "expo-file-system"

import {
  deleteIfExists,
  listEntryNames,
  moveIfExists,
} from "@/services/device/board/fileOperations"
import {
  getStagingArea,
  type BoardDirectories,
} from "@/services/device/board/layout"
import type { Task } from "@/services/device/board/taskQueue"

type Commit = {
  sequence: number
  stagedFileNames: readonly string[]
  deletedFileNames: readonly string[]
  /** Takes one of the deleted files out of the image directory. */
  removeFile(file: File): void
}

/**
 * Returns the work that follows a commit to MMKV. The snapshot is replaced before any image
 * changes, so no snapshot references an image that has been replaced or deleted.
 */
export function createCommitTasks(
  directories: BoardDirectories,
  { sequence, stagedFileNames, deletedFileNames, removeFile }: Commit,
): Task[] {
  const { images, snapshots, staging } = directories
  const { files, snapshot } = getStagingArea(directories, sequence)

  function deleteOtherSnapshots(): void {
    for (const name of listEntryNames(snapshots)) {
      if (name !== snapshot.name) deleteIfExists(new File(snapshots, name))
    }
  }

  return [
    () => moveIfExists(snapshot, snapshots),
    deleteOtherSnapshots,
    ...stagedFileNames.map(
      (fileName) => () => moveIfExists(new File(files, fileName), images),
    ),
    ...deletedFileNames.map(
      (fileName) => () => removeFile(new File(images, fileName)),
    ),
    () => deleteIfExists(staging),
  ]
}
