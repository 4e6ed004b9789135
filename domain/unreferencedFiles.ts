import { listFileNames, type BoardRecords } from "@/domain/records"

/** Returns the files of `previousRecords` and `stagedFileNames` that `records` do not reference. */
export function listUnreferencedFileNames(
  records: BoardRecords,
  previousRecords: BoardRecords,
  stagedFileNames: readonly string[],
): string[] {
  const isSettingsChange =
    records.cards === previousRecords.cards &&
    records.categories === previousRecords.categories &&
    stagedFileNames.length === 0
  if (isSettingsChange) return []

  const fileNames = listFileNames(previousRecords)
  for (const fileName of stagedFileNames) fileNames.add(fileName)
  for (const fileName of listFileNames(records)) fileNames.delete(fileName)
  return [...fileNames]
}
