import {
  Directory,
  File,
  FileMode,
  Paths,
  type FileHandle,
} from "expo-file-system"
import { Platform } from "react-native"

import {
  TransferError,
  type TransferErrorCode,
} from "@/domain/openBoard/transferError"
import { isDiskSpaceLow } from "@/services/device/diskSpace"
import type {
  FileTransfer,
  OutgoingFile,
  PickedFile,
} from "@/services/fileTransfer"

const OUTGOING_DIRECTORY_NAME = "Backup"
/** expo-document-picker's directory in the cache. */
const PICKER_DIRECTORY_NAME = "DocumentPicker"
const PICKED_FILE_NAME = "picked"

function deleteEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete()
  } catch {
    // The next launch tries again.
  }
}

function classifyWriteError(
  cause: unknown,
  fallbackCode: TransferErrorCode,
): TransferError {
  return new TransferError(isDiskSpaceLow() ? "storageFull" : fallbackCode, {
    cause,
  })
}

function runWithHandle<T>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => T,
): T {
  const handle = file.open(mode)
  try {
    return operation(handle)
  } finally {
    handle.close()
  }
}

function createPickedFile(name: string, file: File): PickedFile {
  return {
    name,
    size: file.size,
    async readBytes(offset, length) {
      try {
        return runWithHandle(file, FileMode.ReadOnly, (handle) => {
          handle.offset = offset
          return handle.readBytes(length)
        })
      } catch (cause) {
        throw new TransferError("unreadableFile", { cause })
      }
    },
    discard: () => deleteEntry(file),
  }
}

async function pickFile(): Promise<PickedFile | null> {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME)
  // The iOS picker returns a copy in a temporary directory. Copying it again would leave it behind.
  const isCopiedBySystem = Platform.OS === "ios"
  try {
    const { getDocumentAsync } = await import("expo-document-picker")
    const { assets } = await getDocumentAsync({
      // File providers report no reliable MIME type for .obf and .obz.
      type: "*/*",
      copyToCacheDirectory: !isCopiedBySystem,
    })
    const asset = assets?.[0]
    if (!asset) return null
    const file = new File(asset.uri)
    if (isCopiedBySystem) {
      directory.create({ idempotent: true })
      await file.move(new File(directory, PICKED_FILE_NAME), {
        overwrite: true,
      })
    }
    return createPickedFile(asset.name, file)
  } catch (cause) {
    // Classified first, because deleting a partial copy frees the space.
    const error = classifyWriteError(cause, "unreadableFile")
    deleteEntry(directory)
    throw error
  }
}

function createFile(fileName: string): OutgoingFile {
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME)
  const file = new File(directory, fileName)
  deleteEntry(directory)
  try {
    directory.create({ idempotent: true })
    file.create({ overwrite: true })
  } catch (cause) {
    throw classifyWriteError(cause, "writeFailed")
  }

  return {
    appendBytes(bytes) {
      try {
        runWithHandle(file, FileMode.Append, (handle) =>
          handle.writeBytes(bytes),
        )
      } catch (cause) {
        throw classifyWriteError(cause, "writeFailed")
      }
    },
    async share() {
      try {
        const { shareAsync } = await import("expo-sharing")
        // With a zip type, some receiving apps append ".zip" to the name.
        await shareAsync(file.uri, {
          mimeType: "application/octet-stream",
          UTI: "public.data",
        })
      } catch (cause) {
        throw new TransferError("shareFailed", { cause })
      }
    },
    discard: () => deleteEntry(file),
  }
}

/**
 * Deletes the files of the previous launch. A shared file cannot be deleted when the share sheet
 * closes, because the receiving app can still be reading it.
 */
export function createDeviceFileTransfer(): FileTransfer {
  for (const name of [OUTGOING_DIRECTORY_NAME, PICKER_DIRECTORY_NAME])
    deleteEntry(new Directory(Paths.cache, name))
  return { pickFile, createFile }
}
