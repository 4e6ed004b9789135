import { upsertCard } from "@/domain/cards"
import { upsertCategory } from "@/domain/categories"
import type { CardDraft, CategoryDraft, DraftFile } from "@/domain/drafts"
import type { BoardChange, StageFile } from "@/stores/recordsStore"

/** Resolves with the file name for the record. A file that is already stored is not read. */
async function stageDraftFile(
  stageFile: StageFile,
  ownerId: string,
  file: DraftFile | null,
): Promise<string | null> {
  if (file === null) return null
  return "fileName" in file ? file.fileName : stageFile(ownerId, file)
}

/** Returns the change that stores all of `drafts` in order, or none of them. */
export function buildCardsChange(
  drafts: readonly CardDraft[],
  onProgress?: (completedCount: number) => void,
): BoardChange {
  return async (previousRecords, stageFile) => {
    let records = previousRecords
    for (const [index, draft] of drafts.entries()) {
      const { picture, recording, ...fields } = draft
      const imageUri = await stageDraftFile(stageFile, draft.id, picture)
      const recordingUri = await stageDraftFile(stageFile, draft.id, recording)
      records = upsertCard(
        records,
        { ...fields, imageUri, recordingUri },
        new Date().toISOString(),
      )
      onProgress?.(index + 1)
    }
    return records
  }
}

export function buildCategoryChange({
  picture,
  ...fields
}: CategoryDraft): BoardChange {
  return async (records, stageFile) => {
    const coverImageUri = await stageDraftFile(stageFile, fields.id, picture)
    return upsertCategory(
      records,
      { ...fields, coverImageUri },
      new Date().toISOString(),
    )
  }
}
