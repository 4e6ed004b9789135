/** A file outside the board's storage, such as a processed photo or a new recording. */
export type TemporaryFile = { extension: string; uri: string }

/** Content that can be written to the board's storage. `extension` has no dot. */
export type FileSource =
  | TemporaryFile
  | { extension: string; bytes: Uint8Array }
  | { extension: "svg"; text: string }

/** Returns the name under which the card or category with `ownerId` stores `source`. */
export function buildFileName(ownerId: string, source: FileSource): string {
  return `${ownerId}.${source.extension}`
}

export function getFileExtension(fileName: string): string {
  return fileName.slice(fileName.lastIndexOf(".") + 1)
}
