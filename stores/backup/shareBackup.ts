import { getFileExtension } from "@/domain/files"
import { MAX_IMAGE_EDGE_PX } from "@/domain/imageGeometry"
import {
  generateBackupDocuments,
  type BackupInput,
  type MediaRecord,
} from "@/domain/openBoard/backupMapping"
import { exceedsRecordLimits } from "@/domain/openBoard/limits"
import {
  estimateSoundDurationS,
  getMimeType,
  readImageSize,
} from "@/domain/openBoard/media"
import { TransferError } from "@/domain/openBoard/transferError"
import { listFileNames } from "@/domain/records"
import type { BoardStore } from "@/services/boardStore"
import type { OutgoingFile } from "@/services/fileTransfer"
import type { Services } from "@/services/services"
import { createZipWriter } from "@/services/zip/zipWriter"
import type { Task } from "@/stores/backup/task"

/** The format requires a size, and a file with an unreadable header is still backed up. */
const FALLBACK_IMAGE_SIZE = {
  width: MAX_IMAGE_EDGE_PX,
  height: MAX_IMAGE_EDGE_PX,
}

/** Returns a name with the local date, such as "Showsay-2027-01-31.obz". */
function buildBackupFileName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
  return `Showsay-${dateParts.map((part) => String(part).padStart(2, "0")).join("-")}.obz`
}

async function writeArchive(
  boardStore: BoardStore,
  input: Omit<BackupInput, "media">,
  file: OutgoingFile,
  task: Task,
): Promise<number> {
  const { categories, cards } = input.records
  if (exceedsRecordLimits(categories.length, cards.length))
    throw new TransferError("boardTooLarge")

  const zipWriter = createZipWriter(file)
  const fileNames = [...listFileNames(input.records)]
  const recordingNames = new Set(cards.map((card) => card.recordingUri))
  const media = {
    images: new Map<string, MediaRecord>(),
    sounds: new Map<string, MediaRecord>(),
  }

  for (const [index, fileName] of fileNames.entries()) {
    await task.reportProgress(index / fileNames.length)
    const bytes = await boardStore.readImage(fileName)
    if (bytes === null) continue
    const kind = recordingNames.has(fileName) ? "sounds" : "images"
    const extension = getFileExtension(fileName)
    const path = `${kind}/${fileName}`
    zipWriter.addEntry(path, bytes, { isCompressible: extension === "svg" })
    media[kind].set(fileName, {
      id: fileName,
      path,
      content_type: getMimeType(extension),
      ...(kind === "images"
        ? (readImageSize(bytes) ?? FALLBACK_IMAGE_SIZE)
        : { duration: estimateSoundDurationS(bytes) }),
    })
  }

  for (const [path, content] of generateBackupDocuments({ ...input, media })) {
    await task.reportProgress(1)
    zipWriter.addEntry(
      path,
      new TextEncoder().encode(JSON.stringify(content)),
      { isCompressible: true },
    )
  }
  zipWriter.finish()
  return fileNames.length - media.images.size - media.sounds.size
}

/** Writes an .obz archive and shares it. Resolves with the number of referenced files that are missing. */
export async function shareBackup(
  { boardStore, fileTransfer }: Pick<Services, "boardStore" | "fileTransfer">,
  input: Omit<BackupInput, "media">,
  task: Task,
): Promise<number> {
  const file = fileTransfer.createFile(
    buildBackupFileName(new Date(input.createdAt)),
  )
  try {
    const missingFileCount = await writeArchive(boardStore, input, file, task)
    await file.share()
    return missingFileCount
  } catch (error) {
    file.discard()
    throw error
  }
}
