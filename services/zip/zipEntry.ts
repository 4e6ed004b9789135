import { buf as computeCrc } from "crc-32"
import { Inflate } from "fflate"

import { TransferError } from "@/domain/openBoard/transferError"
import type { PickedFile } from "@/services/fileTransfer"
import {
  readInteger,
  readRange,
  type ZipEntry,
} from "@/services/zip/zipDirectory"

const LOCAL_HEADER_LENGTH = 30
/** Deflate expands about 1,000 times at most, so one chunk cannot unpack to more than 34 MB. */
const CHUNK_LENGTH = 32 * 1024

/**
 * Unpacks one entry, awaiting `onChunk` after each chunk. Rejects with "damagedFile" as soon as
 * the entry outgrows its declared size, and when it fails its checksum.
 */
export async function readZipEntry(
  file: PickedFile,
  entry: ZipEntry,
  onChunk: () => Promise<void>,
): Promise<Uint8Array> {
  const header = await readRange(file, entry.headerOffset, LOCAL_HEADER_LENGTH)
  const nameLength = readInteger(header, 26, 2)
  const extraLength = readInteger(header, 28, 2)
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER_LENGTH + nameLength + extraLength

  const output = new Uint8Array(entry.size)
  let outputLength = 0
  let crc = 0
  function appendOutput(chunk: Uint8Array): void {
    // Throws RangeError beyond the declared size.
    output.set(chunk, outputLength)
    outputLength += chunk.length
    crc = computeCrc(chunk, crc)
  }
  const inflater = entry.isDeflated ? new Inflate(appendOutput) : null

  for (
    let offset = 0;
    offset < entry.compressedSize && outputLength < entry.size;
    offset += CHUNK_LENGTH
  ) {
    const length = Math.min(CHUNK_LENGTH, entry.compressedSize - offset)
    const chunk = await readRange(file, dataOffset + offset, length)
    try {
      if (inflater)
        inflater.push(chunk, offset + length === entry.compressedSize)
      else appendOutput(chunk)
    } catch (cause) {
      throw new TransferError("damagedFile", { cause })
    }
    await onChunk()
  }
  if (outputLength !== entry.size || crc >>> 0 !== entry.crc)
    throw new TransferError("damagedFile")
  return output
}
