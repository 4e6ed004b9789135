import {
  TransferError,
  type TransferErrorCode,
} from "@/domain/openBoard/transferError"
import type { FileTransfer } from "@/services/fileTransfer"

/** `size` overrides the length of `bytes`. */
export type FakeFile = { name: string; bytes: Uint8Array; size?: number }

type FakeFileTransfer = FileTransfer & {
  /** The file that the picker returns. null cancels it. */
  nextFile: FakeFile | null
  sharedFiles: FakeFile[]
  /** The picked copies and unshared outgoing files that have not been discarded. */
  temporaryFiles: Set<object>
  /** Makes a step fail. */
  errors: Partial<Record<"pick" | "append" | "share", TransferErrorCode>>
  /** The time that each read takes. */
  readDurationMs: number
}

export function createFakeFileTransfer(): FakeFileTransfer {
  function throwInjectedError(step: keyof FakeFileTransfer["errors"]) {
    const code = fake.errors[step]
    if (code) throw new TransferError(code)
  }

  const fake: FakeFileTransfer = {
    nextFile: null,
    sharedFiles: [],
    temporaryFiles: new Set(),
    errors: {},
    readDurationMs: 0,
    async pickFile() {
      throwInjectedError("pick")
      const file = fake.nextFile
      if (file === null) return null
      fake.temporaryFiles.add(file)
      return {
        name: file.name,
        size: file.size ?? file.bytes.length,
        async readBytes(offset, length) {
          if (fake.readDurationMs > 0)
            await new Promise((resolve) =>
              setTimeout(resolve, fake.readDurationMs),
            )
          if (!fake.temporaryFiles.has(file))
            throw new TransferError("unreadableFile")
          return file.bytes.slice(offset, offset + length)
        },
        discard: () => void fake.temporaryFiles.delete(file),
      }
    },
    createFile(name) {
      const chunks: Uint8Array[] = []
      fake.temporaryFiles.add(chunks)
      return {
        appendBytes(bytes) {
          throwInjectedError("append")
          chunks.push(bytes)
        },
        async share() {
          throwInjectedError("share")
          fake.temporaryFiles.delete(chunks)
          fake.sharedFiles.push({
            name,
            bytes: new Uint8Array(Buffer.concat(chunks)),
          })
        },
        discard: () => void fake.temporaryFiles.delete(chunks),
      }
    },
  }
  return fake
}
