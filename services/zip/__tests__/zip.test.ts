import { randomBytes } from "node:crypto"

import { MAX_ENTRY_BYTES } from "@/domain/openBoard/limits"
import { readZipDirectory } from "@/services/zip/zipDirectory"
import { readZipEntry } from "@/services/zip/zipEntry"
import { createZipWriter } from "@/services/zip/zipWriter"
import { buildObz, corruptContent, patchDirectory } from "@/test/openBoardFiles"

/** An entry "a" with the text "content", whose sizes and directory location are in Zip64 records. */
const ZIP64_ARCHIVE = Buffer.from(
  "UEsDBC0AAAAAAAAAIQCpMMX+//////////8BABQAYQEAEAAHAAAAAAAAAAcAAAAAAAAAY29udGVudFBLAQItAy0AAAAAAAAAIQCpMMX+//////////8BABQAAAAAAAAAAACAAQAAAABhAQAQAAcAAAAAAAAABwAAAAAAAABQSwYGLAAAAAAAAAAtAC0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAQwAAAAAAAAA6AAAAAAAAAFBLBgcAAAAAfQAAAAAAAAABAAAAUEsFBgAAAAABAAEAQwAAADoAAAAAAA==",
  "base64",
)

function createFile(bytes: Uint8Array) {
  return {
    size: bytes.length,
    readBytes: jest.fn(async (offset, length) =>
      bytes.slice(offset, offset + length),
    ),
  }
}

async function readFirstEntry(bytes: Uint8Array, onChunk = async () => {}) {
  const file = createFile(bytes)
  const [entry] = await readZipDirectory(file)
  return Buffer.from(await readZipEntry(file, entry, onChunk))
}

test.each([true, false])(
  "reads back a large entry with a data descriptor when isCompressible is %s",
  async (isCompressible) => {
    const content = randomBytes(300_000)
    const chunks = []
    const zipWriter = createZipWriter({
      appendBytes: (chunk) => chunks.push(chunk),
    })
    zipWriter.addEntry("a", content, { isCompressible })
    zipWriter.finish()

    expect((await readFirstEntry(Buffer.concat(chunks))).equals(content)).toBe(
      true,
    )
  },
)

test("writes each entry before the next is added", () => {
  let writtenByteCount = 0
  const zipWriter = createZipWriter({
    appendBytes: (chunk) => (writtenByteCount += chunk.length),
  })

  for (const name of ["a", "b"])
    zipWriter.addEntry(name, new Uint8Array(1000), { isCompressible: false })

  expect(writtenByteCount).toBeGreaterThan(2000)
})

test("refuses to write an entry that could not be restored", () => {
  const zipWriter = createZipWriter({ appendBytes() {} })

  expect(() =>
    zipWriter.addEntry("a", new Uint8Array(MAX_ENTRY_BYTES + 1), {
      isCompressible: false,
    }),
  ).toThrow("boardTooLarge")
})

test("lists entries without reading their content", async () => {
  const file = createFile(buildObz({ a: new Uint8Array(1_000_000) }, 0).bytes)

  await readZipDirectory(file)

  expect(
    Math.min(...file.readBytes.mock.calls.map(([offset]) => offset)),
  ).toBeGreaterThan(900_000)
})

test("reads an archive with a comment", async () => {
  const comment = Buffer.from("Exported boards")
  const archive = Buffer.from(buildObz({ a: "content" }).bytes)
  archive.writeUInt16LE(comment.length, archive.length - 2)

  expect(String(await readFirstEntry(Buffer.concat([archive, comment])))).toBe(
    "content",
  )
})

test("reads a Zip64 archive", async () => {
  expect(String(await readFirstEntry(ZIP64_ARCHIVE))).toBe("content")
})

test.each([
  [
    "fails its checksum",
    corruptContent(buildObz({ a: "content" }, 0), "content"),
  ],
  [
    "is shorter than declared",
    patchDirectory(buildObz({ a: "content" }), "size", 8),
  ],
])("rejects an entry that %s", async (_, { bytes }) => {
  await expect(readFirstEntry(bytes)).rejects.toMatchObject({
    code: "damagedFile",
  })
})

test("stops at the first chunk that outgrows the declared size", async () => {
  const { bytes } = patchDirectory(
    buildObz({ a: randomBytes(200_000) }),
    "size",
    10,
  )
  const onChunk = jest.fn()

  await expect(readFirstEntry(bytes, onChunk)).rejects.toMatchObject({
    code: "damagedFile",
  })

  // A stored deflate block of 64 kB gives no output until it is complete.
  expect(onChunk.mock.calls.length).toBeLessThanOrEqual(2)
})
