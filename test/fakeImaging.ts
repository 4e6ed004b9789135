export function createFakeImaging() {
  return {
    imagePicker: {},
    imageProcessor: {},
    temporaryFiles: { deleteFile() {}, deleteAllFiles() {} },
  }
}
