/** The app's temporary copy of a file that the user picked. */
export interface PickedFile {
  name: string
  size: number
  /** Resolves with fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>
  /** Deletes the copy. Never throws. */
  discard(): void
}

/** A temporary file that is written once, from start to end. */
export interface OutgoingFile {
  appendBytes(bytes: Uint8Array): void
  /** Opens the share sheet. Resolves when it closes, whether or not the user saved the file. */
  share(): Promise<void>
  /** Deletes a file that was not shared. Never throws. */
  discard(): void
}

/**
 * Files that enter through the document picker or leave through the share sheet.
 * Every failure is a TransferError.
 */
export interface FileTransfer {
  /** Resolves with null when the user cancelled. */
  pickFile(): Promise<PickedFile | null>
  createFile(fileName: string): OutgoingFile
}
