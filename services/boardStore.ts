import type { FileSource } from "@/domain/files"
import type { BoardRecords } from "@/domain/records"

export type LoadStatus =
  | "ok"
  | "restoredFromSnapshot"
  | "recordsSkipped"
  | "unreadable"
  | "newerVersion"

export type LoadResult = { records: BoardRecords; status: LoadStatus }

/** "readOnly" means that the stored data has a newer schemaVersion and must not be overwritten. */
export type WriteError = "storageFull" | "writeFailed" | "readOnly"

export class StorageError extends Error {
  constructor(
    readonly code: WriteError,
    options?: ErrorOptions,
  ) {
    super(`BoardStore write failed with code "${code}"`, options)
  }
}

/**
 * Persistent storage of the records and their files. Recordings are stored exactly like images,
 * so each image method also takes the file name of a recording. Writes reject with StorageError.
 */
export interface BoardStore {
  /** Never throws: `status` reports damaged data. */
  load(): LoadResult
  /** Commits `records` together with all staged files, or nothing. */
  save(records: BoardRecords): Promise<void>
  /** Stages a copy of `source`, which becomes `fileName` on the next `save`. */
  saveImage(fileName: string, source: FileSource): Promise<void>
  /** Stages a file that `deleteImage` moved to the trash. */
  restoreImage(fileName: string): Promise<void>
  /** Drops all staged files. Never throws. */
  discardStagedImages(): void
  /** Moves the file out of the document directory, into the trash. Never rejects. */
  deleteImage(fileName: string): Promise<void>
  /** Deletes the trashed files permanently. Never throws. */
  emptyTrash(): void
  /** Returns a displayable or playable URI, which differs for each `version` of the file. */
  resolveImageUri(fileName: string, version?: number): string
  /** Resolves with null when the file is missing. */
  readImage(fileName: string): Promise<Uint8Array | null>
  /** Returns null when the file is missing. Synchronous, so that a recycled tile is never blank. */
  readSvgText(fileName: string): string | null
}
