import { createBrowserRecorder } from "@/dev/browserRecorder"
import { createBrowserSpeech } from "@/dev/browserSpeech"
import { createFakeSpeech } from "@/dev/fakeSpeech"
import { createPlaybackChannel } from "@/services/playback"
import type { RecordingPlayer } from "@/services/recordingPlayer"
import type { Services } from "@/services/services"

type BrowserAudio = Pick<
  Services,
  "speech" | "recordingPlayer" | "recorder"
> & {
  spokenTexts: string[]
}

function createBrowserRecordingPlayer(): RecordingPlayer {
  const channel = createPlaybackChannel()
  return {
    play: (uri) =>
      channel.play((finish) => {
        const audio = new Audio(uri)
        audio.onended = () => finish("finished")
        audio.onerror = () => finish("failed")
        audio.play().catch(() => finish("failed"))
        return () => audio.pause()
      }),
    stop: channel.stop,
  }
}

/** Reads the query parameters `speech=unavailable`, `speech=failing` and `microphone=denied`. */
export function createBrowserAudio(query: URLSearchParams): BrowserAudio {
  const speechState = query.get("speech")
  const fakeSpeech = createFakeSpeech({
    voices: speechState === "unavailable" ? [] : undefined,
    isFailing: speechState === "failing",
  })
  return {
    speech: speechState === null ? createBrowserSpeech(fakeSpeech) : fakeSpeech,
    spokenTexts: fakeSpeech.spokenTexts,
    recordingPlayer: createBrowserRecordingPlayer(),
    recorder: createBrowserRecorder(query.get("microphone") === "denied"),
  }
}
