import type { FakeSpeech } from "@/dev/fakeSpeech"
import { sortVoices, type Voice } from "@/domain/voices"
import { createPlaybackChannel } from "@/services/playback"
import type { Speech, SpeechOptions } from "@/services/speech"

/** A browser loads its voices after the first query, and sends no event when it has none. */
const VOICE_LOAD_TIMEOUT_MS = 500

type BrowserVoice = Voice & { source: SpeechSynthesisVoice }

function listBrowserVoices(): BrowserVoice[] {
  return speechSynthesis
    .getVoices()
    .filter((source) => source.localService)
    .map((source) => ({
      id: source.voiceURI,
      name: source.name,
      languageTag: source.lang,
      source,
    }))
}

function createUtterance(
  text: string,
  { voiceId, rate, languageTag }: SpeechOptions,
  voices: BrowserVoice[],
): SpeechSynthesisUtterance {
  // The browser's own default can be a network voice.
  const voice =
    voices.find(({ id }) => id === voiceId) ??
    sortVoices(voices, [languageTag])[0]
  return Object.assign(new SpeechSynthesisUtterance(text), {
    rate,
    voice: voice?.source,
  })
}

/** Speaks through the browser's offline voices, and through `fakeSpeech` when there are none. */
export function createBrowserSpeech(fakeSpeech: FakeSpeech): Speech {
  const channel = createPlaybackChannel()
  let voices = listBrowserVoices()
  const voicesLoaded = new Promise<void>((resolve) => {
    setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS)
    speechSynthesis.addEventListener("voiceschanged", () => {
      voices = listBrowserVoices()
      resolve()
    })
  })

  return {
    speak(text, options) {
      if (voices.length === 0) return fakeSpeech.speak(text, options)
      fakeSpeech.spokenTexts.push(text)
      return channel.play((finish) => {
        const utterance = createUtterance(text, options, voices)
        utterance.onend = () => finish("finished")
        utterance.onerror = () => finish("failed")
        speechSynthesis.speak(utterance)
        return () => speechSynthesis.cancel()
      })
    },
    stop: channel.stop,
    async voices() {
      await voicesLoaded
      return voices.length > 0 ? voices : fakeSpeech.voices()
    },
    recoverEngine() {},
  }
}
