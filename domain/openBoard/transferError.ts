export type TransferErrorCode =
  | "cancelled"
  | "unreadableFile"
  | "emptyFile"
  | "pictureFile"
  | "notBoardFile"
  | "notUtf8"
  | "damagedFile"
  | "damagedMedia"
  | "unsupportedArchive"
  | "noBoards"
  | "noCards"
  | "fileTooLarge"
  | "entryTooLarge"
  | "tooManyRecords"
  | "boardTooLarge"
  | "storageFull"
  | "writeFailed"
  | "readOnly"
  | "shareFailed"
  | "unexpected"

/** An expected failure of a backup, a restore or an import. */
export class TransferError extends Error {
  constructor(
    readonly code: TransferErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Transfer failed with code "${code}"`, options)
  }
}

/** Resolves with null when `operation` rejects because its input is damaged. */
export async function catchDamage<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation
  } catch (error) {
    if (error instanceof TransferError && error.code === "damagedFile")
      return null
    throw error
  }
}
