import { File, type Directory } from "expo-file-system"

import { getFileExtension, type TemporaryFile } from "@/domain/files"
import {
  deleteIfExists,
  moveIfExists,
} from "@/services/device/board/fileOperations"

type Trash = {
  addFile(file: File): void
  /** Returns null for a file that was already missing when it was added. */
  getSource(fileName: string): TemporaryFile | null
  /** Never throws. */
  deleteAllFiles(): void
}

export function createTrash(directory: Directory): Trash {
  const missingFileNames = new Set<string>()

  return {
    addFile(file) {
      if (file.exists) moveIfExists(file, directory)
      else missingFileNames.add(file.name)
    },
    getSource(fileName) {
      const file = new File(directory, fileName)
      if (file.exists)
        return { extension: getFileExtension(fileName), uri: file.uri }
      if (missingFileNames.has(fileName)) return null
      throw new Error(`The trash no longer holds "${fileName}"`)
    },
    deleteAllFiles() {
      missingFileNames.clear()
      try {
        deleteIfExists(directory)
      } catch {
        // The next launch empties the trash again.
      }
    },
  }
}
