import { TransferError } from "@/domain/openBoard/transferError"
import type {
  FileTransfer,
  OutgoingFile,
  PickedFile,
} from "@/services/fileTransfer"

/** Each Blob read or write is a round trip to the browser process, so both are buffered. */
const BLOB_CHUNK_BYTES = 1024 * 1024
const DOWNLOAD_TIMEOUT_MS = 60_000

function createPickedFile(file: File): PickedFile {
  let buffer = new Uint8Array()
  let bufferOffset = 0
  return {
    name: file.name,
    size: file.size,
    async readBytes(offset, length) {
      if (
        offset < bufferOffset ||
        offset + length > bufferOffset + buffer.length
      ) {
        const slice = file.slice(
          offset,
          offset + Math.max(length, BLOB_CHUNK_BYTES),
        )
        try {
          buffer = new Uint8Array(await slice.arrayBuffer())
        } catch (cause) {
          throw new TransferError("unreadableFile", { cause })
        }
        bufferOffset = offset
      }
      return buffer.subarray(
        offset - bufferOffset,
        offset - bufferOffset + length,
      )
    },
    discard() {},
  }
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input")
    input.type = "file"
    input.hidden = true
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0]
      input.remove()
      resolve(file ? createPickedFile(file) : null)
    }
    document.body.append(input)
    input.click()
  })
}

function createFile(fileName: string): OutgoingFile {
  const blobs: Blob[] = []
  const chunks: BlobPart[] = []
  let bufferedLength = 0
  return {
    appendBytes(bytes) {
      chunks.push(bytes as BlobPart)
      bufferedLength += bytes.length
      if (bufferedLength < BLOB_CHUNK_BYTES) return
      blobs.push(new Blob(chunks.splice(0)))
      bufferedLength = 0
    },
    async share() {
      const link = document.createElement("a")
      link.href = URL.createObjectURL(
        new Blob([...blobs, ...chunks], { type: "application/octet-stream" }),
      )
      link.download = fileName
      link.click()
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_TIMEOUT_MS)
    },
    discard() {},
  }
}

/** A file input stands in for the document picker, and a download for the share sheet. */
export function createBrowserFileTransfer(): FileTransfer {
  return { pickFile, createFile }
}
