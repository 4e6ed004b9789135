import type { FileTransfer } from "@/services/fileTransfer"

export function createBrowserFileTransfer(): FileTransfer {
  return { async shareFile() {} }
}
