import { buf as computeCrc } from "crc-32"
import { strFromU8, strToU8, unzipSync, zipSync, zlibSync } from "fflate"

import type { FakeFile } from "@/test/fakeFileTransfer"

export const SVG_TEXT =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8"><path d="M0 0h8v8z"/></svg>'
export const MP3_BYTES = Uint8Array.of(0xff, 0xfb, 0x90, 0x64, 0, 0, 0, 0)
/** The headers of a JPEG of 3 by 2 pixels. */
export const JPEG_BYTES = new Uint8Array(
  Buffer.from(
    "ffd8ffe000104a46494600010100000100010000ffc0000b080002000301011100ffd9",
    "hex",
  ),
)

function buildPngChunk(type: string, data: Uint8Array): Buffer {
  const chunk = Buffer.concat([
    Buffer.alloc(4),
    Buffer.from(type),
    data,
    Buffer.alloc(4),
  ])
  chunk.writeUInt32BE(data.length)
  chunk.writeInt32BE(computeCrc(chunk.subarray(4, -4)), chunk.length - 4)
  return chunk
}

/** The header has the given size; the pixel data is that of one pixel. */
export function buildPng({
  width = 1,
  height = 1,
  hasExif = false,
} = {}): Uint8Array {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 6, 0, 0, 0])
  header.writeUInt32BE(width, 0)
  header.writeUInt32BE(height, 4)
  return new Uint8Array(
    Buffer.concat([
      Buffer.from("89504e470d0a1a0a", "hex"),
      buildPngChunk("IHDR", header),
      ...(hasExif ? [buildPngChunk("eXIf", strToU8("MM"))] : []),
      buildPngChunk("IDAT", zlibSync(new Uint8Array(5))),
      buildPngChunk("IEND", new Uint8Array()),
    ]),
  )
}

/** Bytes stay as they are, a string becomes UTF-8 and anything else becomes JSON. */
export function encodeContent(content: unknown): Uint8Array {
  if (ArrayBuffer.isView(content)) return new Uint8Array(content as Uint8Array)
  return new Uint8Array(
    Buffer.from(
      typeof content === "string" ? content : JSON.stringify(content),
    ),
  )
}

export function buildDataUri(content: unknown, mimeType = "image/png"): string {
  return `data:${mimeType};base64,${Buffer.from(encodeContent(content)).toString("base64")}`
}

/** A string in `buttons` is a label. A button's id defaults to its index. */
export function buildBoard(
  name: string | undefined,
  buttons: (string | object)[],
  fields = {},
) {
  return {
    name,
    buttons: buttons.map((button, index) => ({
      id: String(index),
      ...(typeof button === "string" ? { label: button } : button),
    })),
    ...fields,
  }
}

export function buildObf(content: unknown, name = "board.obf"): FakeFile {
  return { name, bytes: encodeContent(content) }
}

export function buildObz(
  entries: Record<string, unknown>,
  level: 0 | 6 = 6,
): FakeFile {
  const encodedEntries = Object.entries(entries).map(([name, content]) => [
    name,
    encodeContent(content),
  ])
  return {
    name: "boards.obz",
    bytes: zipSync(Object.fromEntries(encodedEntries), { level }),
  }
}

/** Returns the entries of an archive, with its boards and its manifest parsed. */
export function readObz({ bytes }: FakeFile) {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [
      name,
      /\.(obf|json)$/.test(name) ? JSON.parse(strFromU8(content)) : content,
    ]),
  )
}

/** Returns a copy of `file` after `editBytes` has changed it. */
export function patchFile(
  file: FakeFile,
  editBytes: (bytes: Buffer) => unknown,
): FakeFile {
  const bytes = Buffer.from(file.bytes)
  editBytes(bytes)
  return { ...file, bytes: new Uint8Array(bytes) }
}

/** Changes one byte of an uncompressed entry, so that it fails its checksum. */
export function corruptContent(file: FakeFile, content: unknown): FakeFile {
  return patchFile(
    file,
    (bytes) => (bytes[bytes.indexOf(encodeContent(content))] ^= 1),
  )
}

const DIRECTORY_FIELDS = { flags: [8, 2], method: [10, 2], size: [24, 4] }

/** Overwrites a field of every record in the central directory. */
export function patchDirectory(
  file: FakeFile,
  field: keyof typeof DIRECTORY_FIELDS,
  value: number,
): FakeFile {
  const [offset, byteCount] = DIRECTORY_FIELDS[field]
  return patchFile(file, (bytes) => {
    for (const { index } of bytes.toString("latin1").matchAll(/PK\x01\x02/g))
      bytes.writeUIntLE(value, index + offset, byteCount)
  })
}
