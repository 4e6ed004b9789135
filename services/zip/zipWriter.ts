import { buf as computeCrc } from "crc-32"
import { deflateSync, Zip, type ZipInputFile } from "fflate"

import { MAX_ENTRY_BYTES, MAX_FILE_BYTES } from "@/domain/openBoard/limits"
import { TransferError } from "@/domain/openBoard/transferError"
import type { OutgoingFile } from "@/services/fileTransfer"
import { DEFLATE_METHOD } from "@/services/zip/zipDirectory"

type ZipWriter = {
  addEntry(
    name: string,
    bytes: Uint8Array,
    options: { isCompressible: boolean },
  ): void
  finish(): void
}

/** Writes each entry to `file` at once. Throws "boardTooLarge" for an archive that could not be read back. */
export function createZipWriter(
  file: Pick<OutgoingFile, "appendBytes">,
): ZipWriter {
  let packedSize = 0
  let unpackedSize = 0
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    packedSize += chunk.length
    if (Math.max(packedSize, unpackedSize) > MAX_FILE_BYTES)
      throw new TransferError("boardTooLarge")
    file.appendBytes(chunk)
  })

  return {
    addEntry(name, bytes, { isCompressible }) {
      if (bytes.length > MAX_ENTRY_BYTES)
        throw new TransferError("boardTooLarge")
      unpackedSize += bytes.length
      // Not ZipDeflate: Zip retains each entry until the end, with the buffers of its compressor.
      const entry: ZipInputFile = {
        filename: name,
        size: bytes.length,
        crc: computeCrc(bytes),
        // Streaming readers reject a stored entry with a data descriptor, which Zip always writes.
        compression: DEFLATE_METHOD,
      }
      zip.add(entry)
      entry.ondata?.(
        null,
        deflateSync(bytes, { level: isCompressible ? 1 : 0 }),
        true,
      )
    },
    finish: () => zip.end(),
  }
}
