import { filetypemime } from "magic-bytes.js"

import { MAX_ENTRY_BYTES, MAX_FILE_BYTES } from "@/domain/openBoard/limits"
import { TransferError } from "@/domain/openBoard/transferError"
import type { PickedFile } from "@/services/fileTransfer"
import { readZipDirectory } from "@/services/zip/zipDirectory"
import { readZipEntry } from "@/services/zip/zipEntry"

const SNIFF_LENGTH = 1024
const MACOS_METADATA_ENTRY = /(?:^|\/)(?:__MACOSX\/|\._)/

/** The entries of an .obz file, or a plain .obf file as one entry. A key is never used as a file path. */
export type BoardArchive = {
  isZip: boolean
  entryKeys: ReadonlySet<string>
  /** The directory that holds every entry when someone has zipped an unpacked archive again, or "". */
  baseDirectory: string
  /** Awaits `onChunk` between the chunks of a large entry. Rejects with "damagedFile" for a null key. */
  readEntry(
    entryKey: string | null,
    onChunk: () => Promise<void>,
  ): Promise<Uint8Array>
}

function getEntryKey(name: string): string {
  return name
    .normalize("NFC")
    .replaceAll("\\", "/")
    .replace(/^(?:\.?\/)+/, "")
}

/** Returns the key of the entry that `path` names. Either of them can start with "../". */
export function findEntryKey(
  { entryKeys, baseDirectory }: BoardArchive,
  path: string,
): string | null {
  const pathKey = getEntryKey(path)
  const innerKey = pathKey.replace(/^(?:\.\.\/)+/, "")
  if (innerKey === "") return null
  return (
    [pathKey, baseDirectory + innerKey, `../${innerKey}`].find((key) =>
      entryKeys.has(key),
    ) ?? null
  )
}

function findBaseDirectory(entryKeys: readonly string[]): string {
  const directory = entryKeys[0]?.match(/^[^/]+\//)?.[0] ?? ""
  return entryKeys.every((key) => key.startsWith(directory)) ? directory : ""
}

async function openZipFile(file: PickedFile): Promise<BoardArchive> {
  const entries = new Map(
    (await readZipDirectory(file))
      .map((entry) => [getEntryKey(entry.name), entry] as const)
      .filter(([key]) => !MACOS_METADATA_ENTRY.test(key)),
  )
  return {
    isZip: true,
    entryKeys: new Set(entries.keys()),
    baseDirectory: findBaseDirectory([...entries.keys()]),
    async readEntry(entryKey, onChunk) {
      const entry = entryKey === null ? undefined : entries.get(entryKey)
      if (!entry) throw new TransferError("damagedFile")
      return readZipEntry(file, entry, onChunk)
    },
  }
}

function openJsonFile(file: PickedFile): BoardArchive {
  if (file.size > MAX_ENTRY_BYTES) throw new TransferError("entryTooLarge")
  return {
    isZip: false,
    baseDirectory: "",
    entryKeys: new Set([`${file.name.replace(/\.\w+$/, "")}.obf`]),
    readEntry: () => file.readBytes(0, file.size),
  }
}

/** Identifies `file` by its content, never by its name. */
export async function openBoardArchive(
  file: PickedFile,
): Promise<BoardArchive> {
  if (file.size === 0) throw new TransferError("emptyFile")
  if (file.size > MAX_FILE_BYTES) throw new TransferError("fileTooLarge")
  const head = await file.readBytes(0, SNIFF_LENGTH)
  if (new TextDecoder().decode(head).trimStart().startsWith("{"))
    return openJsonFile(file)

  const mimeTypes = filetypemime(head)
  if (mimeTypes.includes("application/zip")) return openZipFile(file)
  throw new TransferError(
    mimeTypes.some((type) => type.startsWith("image/"))
      ? "pictureFile"
      : "notBoardFile",
  )
}
