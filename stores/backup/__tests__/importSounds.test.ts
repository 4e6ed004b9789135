import {
  buildBoard,
  buildDataUri,
  buildObz,
  MP3_BYTES,
} from "@/test/openBoardFiles"
import { importFile } from "@/test/transfers"

test.each([
  [
    "sound",
    { data: buildDataUri(MP3_BYTES, "audio/mp3") },
    expect.stringMatching(/\.mp3$/),
  ],
  ["externalSound", { url: "https://sounds.invalid/a.mp3" }, null],
  [
    "unreadableSound",
    { data: buildDataUri("<html></html>", "audio/mp3") },
    null,
  ],
])("maps a sound that counts as %s", async (event, sound, recordingUri) => {
  const board = buildBoard("Drinks", [{ label: "Tea", sound_id: 1 }], {
    sounds: [{ id: 1, ...sound }],
  })

  expect(await importFile(buildObz({ "a.obf": board }))).toMatchObject({
    cards: [{ recordingUri }],
    summary: { [event]: 1 },
  })
})
