import {
  MAX_ENTRY_BYTES,
  MAX_ENTRY_COUNT,
  MAX_FILE_BYTES,
} from "@/domain/openBoard/limits"
import { TransferError } from "@/domain/openBoard/transferError"
import type { PickedFile } from "@/services/fileTransfer"

// fflate reads a central directory only from an archive that is wholly in memory.
// The field offsets in this file are those of PKWARE's APPNOTE.TXT.
const END_SIGNATURE = 0x06054b50
const END_LENGTH = 22
const MAX_COMMENT_LENGTH = 0xffff
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50
const ZIP64_LOCATOR_LENGTH = 20
const ZIP64_END_LENGTH = 56
const ZIP64_EXTRA_ID = 1
const ZIP64_MARKER = 0xffffffff
const ENTRY_SIGNATURE = 0x02014b50
const ENTRY_HEADER_LENGTH = 46
const ENCRYPTION_FLAG = 1
const STORE_METHOD = 0
export const DEFLATE_METHOD = 8

export type ZipEntry = {
  name: string
  isDeflated: boolean
  crc: number
  size: number
  compressedSize: number
  headerOffset: number
}

type DirectoryLocation = { entryCount: number; length: number; offset: number }

/** Reads an unsigned little-endian integer. */
export function readInteger(
  bytes: Uint8Array,
  offset: number,
  byteCount: 2 | 4 | 8,
): number {
  if (offset + byteCount > bytes.length) throw new TransferError("damagedFile")
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0)
}

export async function readRange(
  file: PickedFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > file.size) throw new TransferError("damagedFile")
  return file.readBytes(offset, length)
}

async function locateDirectory(file: PickedFile): Promise<DirectoryLocation> {
  const tailLength = Math.min(
    file.size,
    ZIP64_LOCATOR_LENGTH + END_LENGTH + MAX_COMMENT_LENGTH,
  )
  const tail = await readRange(file, file.size - tailLength, tailLength)
  let endOffset = tail.length - END_LENGTH
  while (endOffset >= 0 && readInteger(tail, endOffset, 4) !== END_SIGNATURE)
    endOffset -= 1
  if (endOffset < 0) throw new TransferError("damagedFile")

  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH
  if (
    locatorOffset >= 0 &&
    readInteger(tail, locatorOffset, 4) === ZIP64_LOCATOR_SIGNATURE
  ) {
    const end = await readRange(
      file,
      readInteger(tail, locatorOffset + 8, 8),
      ZIP64_END_LENGTH,
    )
    return {
      entryCount: readInteger(end, 32, 8),
      length: readInteger(end, 40, 8),
      offset: readInteger(end, 48, 8),
    }
  }
  return {
    entryCount: readInteger(tail, endOffset + 10, 2),
    length: readInteger(tail, endOffset + 12, 4),
    offset: readInteger(tail, endOffset + 16, 4),
  }
}

function findZip64Offset(extraFields: Uint8Array): number {
  let offset = 0
  while (readInteger(extraFields, offset, 2) !== ZIP64_EXTRA_ID)
    offset += 4 + readInteger(extraFields, offset + 2, 2)
  return offset + 4
}

function parseEntry(record: Uint8Array): {
  entry: ZipEntry
  recordLength: number
} {
  if (readInteger(record, 0, 4) !== ENTRY_SIGNATURE)
    throw new TransferError("damagedFile")
  const method = readInteger(record, 10, 2)
  if (
    readInteger(record, 8, 2) & ENCRYPTION_FLAG ||
    ![STORE_METHOD, DEFLATE_METHOD].includes(method)
  )
    throw new TransferError("unsupportedArchive")

  const extraOffset = ENTRY_HEADER_LENGTH + readInteger(record, 28, 2)
  const commentOffset = extraOffset + readInteger(record, 30, 2)
  const extraFields = record.subarray(extraOffset, commentOffset)
  // The Zip64 field holds only the marked values, in the order in which they are read below.
  let zip64ValueCount = 0
  function readExtensibleField(offset: number): number {
    const value = readInteger(record, offset, 4)
    if (value !== ZIP64_MARKER) return value
    return readInteger(
      extraFields,
      findZip64Offset(extraFields) + 8 * zip64ValueCount++,
      8,
    )
  }

  return {
    entry: {
      // Real archives have UTF-8 names also without the flag that says so.
      name: new TextDecoder().decode(
        record.subarray(ENTRY_HEADER_LENGTH, extraOffset),
      ),
      isDeflated: method === DEFLATE_METHOD,
      crc: readInteger(record, 16, 4),
      size: readExtensibleField(24),
      compressedSize: readExtensibleField(20),
      headerOffset: readExtensibleField(42),
    },
    recordLength: commentOffset + readInteger(record, 32, 2),
  }
}

/** Lists the entries of a zip file, and rejects one whose declared sizes exceed the limits. */
export async function readZipDirectory(file: PickedFile): Promise<ZipEntry[]> {
  const { entryCount, offset, length } = await locateDirectory(file)
  if (offset + length > file.size) throw new TransferError("damagedFile")
  if (entryCount > MAX_ENTRY_COUNT || length > MAX_ENTRY_BYTES)
    throw new TransferError("tooManyRecords")

  let records = await readRange(file, offset, length)
  const entries: ZipEntry[] = []
  while (entries.length < entryCount) {
    const { entry, recordLength } = parseEntry(records)
    entries.push(entry)
    records = records.subarray(recordLength)
  }

  if (entries.some(({ size }) => size > MAX_ENTRY_BYTES))
    throw new TransferError("entryTooLarge")
  if (entries.reduce((sum, { size }) => sum + size, 0) > MAX_FILE_BYTES)
    throw new TransferError("fileTooLarge")
  return entries
}
