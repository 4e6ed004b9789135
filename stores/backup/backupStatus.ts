import { str as computeCrc } from "crc-32"

import type { BoardRecords } from "@/domain/records"
import type { KeyValueStore } from "@/services/keyValueStore"

const STATUS_KEY = "lastBackup"

export type BackupStatus = { createdAt: string; checksum: number }

/** Ignores the order of records and of their fields. A replaced file changes its record's `updatedAt`. */
export function computeRecordsChecksum({
  categories,
  cards,
  settings,
}: BoardRecords): number {
  return [settings, ...categories, ...cards]
    .map((record) => JSON.stringify(record, Object.keys(record).sort()))
    .sort()
    .reduce((crc, text) => computeCrc(text, crc), 0)
}

export function loadBackupStatus(
  keyValueStore: KeyValueStore,
): BackupStatus | null {
  const [createdAt = "", checksum] =
    keyValueStore.getValue(STATUS_KEY)?.split("|") ?? []
  return Number.isNaN(Date.parse(createdAt))
    ? null
    : { createdAt, checksum: Number(checksum) }
}

export function saveBackupStatus(
  keyValueStore: KeyValueStore,
  status: BackupStatus | null,
): void {
  if (status === null) keyValueStore.removeValue(STATUS_KEY)
  else
    keyValueStore.setValue(STATUS_KEY, `${status.createdAt}|${status.checksum}`)
}
