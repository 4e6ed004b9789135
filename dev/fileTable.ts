import { StorageError, type BoardStore } from "@/services/boardStore"

type FileTable<T> = {
  trashedFiles: Map<string, T | undefined>
  /** The next content of each changed file. undefined is a deletion. */
  stagedFiles: Map<string, T | undefined>
  /** Applies `stagedFiles`. */
  commitFiles(): void
  storeMethods: Pick<
    BoardStore,
    | "deleteImage"
    | "trashImage"
    | "restoreImage"
    | "discardStagedImages"
    | "emptyTrash"
  >
}

/** The staging and the trash of an in-memory BoardStore. Commits mutate `files`. */
export function createFileTable<T>(files: Map<string, T>): FileTable<T> {
  const trashedFiles = new Map<string, T | undefined>()
  const stagedFiles = new Map<string, T | undefined>()
  const fileNamesToTrash = new Set<string>()

  function discardStagedImages(): void {
    stagedFiles.clear()
    fileNamesToTrash.clear()
  }

  return {
    trashedFiles,
    stagedFiles,
    commitFiles() {
      for (const fileName of fileNamesToTrash)
        trashedFiles.set(fileName, files.get(fileName))
      for (const [fileName, file] of stagedFiles) {
        if (file === undefined) files.delete(fileName)
        else files.set(fileName, file)
      }
      discardStagedImages()
    },
    storeMethods: {
      deleteImage: (fileName) => void stagedFiles.set(fileName, undefined),
      trashImage(fileName) {
        stagedFiles.set(fileName, undefined)
        fileNamesToTrash.add(fileName)
      },
      async restoreImage(fileName) {
        if (!trashedFiles.has(fileName)) throw new StorageError("writeFailed")
        stagedFiles.set(fileName, trashedFiles.get(fileName))
      },
      discardStagedImages,
      emptyTrash: () => trashedFiles.clear(),
    },
  }
}
