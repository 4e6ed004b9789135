import type { FileSource } from "@/domain/files"
import type { BoardRecords } from "@/domain/records"

export const LOAD_STATUSES = [
  "ok",
  "restoredFromSnapshot",
  "recordsSkipped",
  "unreadable",
  "newerVersion",
] as const

export type LoadStatus = (typeof LOAD_STATUSES)[number]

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
  /** Never throws. Every load reports the same damage in `status` until the next write. */
  load(): LoadResult
  /** Commits `records` together with everything staged, or nothing. */
  save(records: BoardRecords): Promise<void>
  /** Stages a copy of `source`, which becomes `fileName` on the next `save`. */
  saveImage(fileName: string, source: FileSource): Promise<void>
  /** Stages the permanent deletion of the file. */
  deleteImage(fileName: string): void
  /** Stages a move of the file out of the document directory, into the trash. */
  trashImage(fileName: string): void
  /**
   * Stages a copy of a trashed file. Rejects when the trash has lost it; does nothing when it
   * was already missing before it was trashed.
   */
  restoreImage(fileName: string): Promise<void>
  /** Drops everything staged. Required after a rejected write. Never throws. */
  discardStagedImages(): void
  /** Deletes the trashed files permanently. Never throws. */
  emptyTrash(): void
  /**
   * Returns a displayable or playable URI, which changes when the file is replaced. Pass the
   * file's `version`, so that a memoized call is repeated then.
   */
  resolveImageUri(fileName: string, version?: number): string
  /** Resolves with null when the file is missing. */
  readImage(fileName: string): Promise<Uint8Array | null>
  /** Returns null when the file is missing. Synchronous, so that a recycled tile is never blank. */
  readSvgText(fileName: string): string | null
}
