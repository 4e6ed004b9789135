/** The copies that the picker, the image processor and the recorder leave in the cache directory. */
export interface TemporaryFiles {
  /** Never throws, also when the file is missing. */
  deleteFile(uri: string): void
  /** Deletes every temporary file except `retainedUris`. Never throws. */
  deleteAllFiles(retainedUris: readonly string[]): void
}
