import { Directory, File } from "expo-file-system"

import type { StoredCopy } from "@/services/device/board/copies"
import {
  ensureDirectory,
  listEntryNames,
} from "@/services/device/board/fileOperations"
import type { BoardDirectories } from "@/services/device/board/layout"

/** The quarantine only grows, so its entry count is an unused name. */
function createEntry(quarantine: Directory): Directory {
  const entryCount = listEntryNames(quarantine).length
  const entry = new Directory(quarantine, String(entryCount))
  ensureDirectory(entry)
  return entry
}

export function quarantineCopy(
  { quarantine }: BoardDirectories,
  copy: StoredCopy,
): void {
  copy.copyTo(new File(createEntry(quarantine), copy.name))
}

/** Their files can belong to a committed save whose records were lost. */
export function quarantineOtherStagingAreas(
  { staging, quarantine }: BoardDirectories,
  loadedSequence: number,
): void {
  for (const name of listEntryNames(staging)) {
    if (Number(name) !== loadedSequence)
      new Directory(staging, name).moveSync(createEntry(quarantine))
  }
}
