import { getFileExtension, type FileSource } from "@/domain/files"
import type { Backup } from "@/domain/openBoard/restoreMapping"
import { catchDamage, TransferError } from "@/domain/openBoard/transferError"
import type { Card, Category } from "@/domain/records"
import { sanitizeSvg } from "@/domain/svg/sanitizeSvg"
import { findEntryKey, type BoardArchive } from "@/services/boardArchive"
import type { Task } from "@/stores/backup/task"
import type { RecordsStore } from "@/stores/recordsStore"

type RestoreRequest = {
  archive: BoardArchive
  backup: Backup
  /** When false, a damaged picture or recording rejects with "damagedMedia". */
  skipsDamagedMedia: boolean
}

/** Resolves with null when the entry is absent or damaged. */
async function readMedia(
  archive: BoardArchive,
  path: string,
  extension: string,
  task: Task,
): Promise<FileSource | null> {
  const bytes = await catchDamage(
    archive.readEntry(findEntryKey(archive, path), task.yieldToUi),
  )
  if (bytes === null) return null
  if (extension !== "svg") return { extension, bytes }
  const text = sanitizeSvg(bytes)
  return text === null ? null : { extension, text }
}

/** Replaces the whole board in one transaction. Resolves with the number of skipped files. */
export async function restoreBackup(
  recordsStore: RecordsStore,
  { archive, backup, skipsDamagedMedia }: RestoreRequest,
  task: Task,
): Promise<number> {
  const { records, mediaPaths } = backup
  const recordCount = records.categories.length + records.cards.length
  let skippedFileCount = 0

  const writeError = await recordsStore
    .getState()
    .commitChange(async (_, stageFile) => {
      async function restoreFile(
        ownerId: string,
        fileName: string | null,
      ): Promise<string | null> {
        if (fileName === null) return null
        const path = mediaPaths.get(fileName)
        const extension = getFileExtension(fileName)
        if (path !== undefined) {
          const source = await readMedia(archive, path, extension, task)
          if (source) return stageFile(ownerId, source)
          if (!skipsDamagedMedia) throw new TransferError("damagedMedia")
          skippedFileCount += 1
        }
        // The reference stays, so that a copy of the file that is still on this device is kept.
        return `${ownerId}.${extension}`
      }

      const categories: Category[] = []
      const cards: Card[] = []
      for (const category of records.categories) {
        categories.push({
          ...category,
          coverImageUri: await restoreFile(category.id, category.coverImageUri),
        })
        await task.reportProgress(categories.length / recordCount)
      }
      for (const card of records.cards) {
        cards.push({
          ...card,
          imageUri: await restoreFile(card.id, card.imageUri),
          recordingUri: await restoreFile(card.id, card.recordingUri),
        })
        await task.reportProgress(
          (categories.length + cards.length) / recordCount,
        )
      }
      return { categories, cards, settings: records.settings }
    })
  if (writeError) throw new TransferError(writeError)
  return skippedFileCount
}
