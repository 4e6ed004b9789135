export function createFakeFileTransfer() {
  return {}
}
