import { createFakeSpeech } from "@/dev/fakeSpeech"

export function createFakeAudio() {
  return {
    speech: createFakeSpeech(),
    recordingPlayer: { play: async () => "finished", stop() {} },
    recorder: {},
  }
}
