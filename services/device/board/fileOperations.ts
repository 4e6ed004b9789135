import { File, type Directory } from "expo-file-system"

import type { FileSource } from "@/domain/files"

export function ensureDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true })
}

export function listEntryNames(directory: Directory): string[] {
  return directory.exists ? directory.list().map((entry) => entry.name) : []
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

/** Moves `file` into `directory`, replacing a file of the same name. */
export function moveIfExists(file: File, directory: Directory): void {
  // `overwrite` deletes the destination first, even when the source is missing.
  if (!file.exists) return
  ensureDirectory(directory)
  // A move points its File object to the destination, so the caller's object is not used.
  new File(file.uri).moveSync(directory, { overwrite: true })
}

/** Returns null when `file` is missing or cannot be decoded. */
export function readText(file: File): string | null {
  try {
    return file.textSync()
  } catch {
    return null
  }
}

export async function writeSource(
  file: File,
  source: FileSource,
): Promise<void> {
  if ("text" in source) {
    file.write(source.text)
  } else if ("bytes" in source) {
    file.write(source.bytes)
    // Android ignores the count that its channel write returns, which can be short on a full disk.
    if (file.size !== source.bytes.length)
      throw new Error(`Wrote ${file.size} of ${source.bytes.length} bytes`)
  } else {
    await new File(source.uri).copy(file, { overwrite: true })
  }
}
