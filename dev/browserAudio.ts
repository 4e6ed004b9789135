import { createFakeSpeech } from "@/dev/fakeSpeech"
import type { Services } from "@/services/services"

export function createBrowserAudio(query: URLSearchParams): Pick<
  Services,
  "speech" | "recordingPlayer" | "recorder"
> & {
  spokenTexts: string[]
} {
  const speech = createFakeSpeech(
    query.get("speech") === "unavailable" ? { voices: [] } : {},
  )
  return {
    speech,
    spokenTexts: speech.spokenTexts,
    recordingPlayer: { play: async () => "failed", stop() {} },
    recorder: {
      startRecording: async () => "recordingFailed",
      stopRecording: async () => null,
    },
  }
}
