/** The copies that the picker, the image processor and the recorder leave in the cache directory. */
export interface TemporaryFiles {
  /** Never throws, also when the file is missing. */
  deleteFile(uri: string): void
  /** Also deletes the intermediate copies whose URIs the libraries do not report. Never throws. */
  deleteAllFiles(): void
}
