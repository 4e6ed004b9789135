import { estimateSoundDurationS } from "@/domain/openBoard/media"

function buildBox(type: string, content: Buffer): Buffer {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), content])
  box.writeUInt32BE(box.length)
  return box
}

test("reads the duration of an MP4 recording from its movie header", () => {
  const header = Buffer.alloc(100)
  header.writeUInt32BE(44_100, 12)
  header.writeUInt32BE(7 * 44_100, 16)
  const boxes = [
    buildBox("ftyp", Buffer.from("M4A ")),
    buildBox("mdat", Buffer.alloc(500)),
    buildBox("moov", buildBox("mvhd", header)),
  ]

  expect(estimateSoundDurationS(Buffer.concat(boxes))).toBe(7)
})

test("estimates the duration of another format at 128 kbit/s", () => {
  expect(estimateSoundDurationS(new Uint8Array(48_000))).toBe(3)
})
