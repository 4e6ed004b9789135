import { createSilentOutput, type SilentOutput } from "@/dev/silentOutput"
import type { Voice } from "@/domain/voices"
import type { Speech, SpeechOptions } from "@/services/speech"

const DEFAULT_VOICES: Voice[] = [
  { id: "fake-en-us-a", name: null, languageTag: "en-US" },
  { id: "fake-en-us-b", name: null, languageTag: "en-US" },
  { id: "fake-en-gb", name: null, languageTag: "en-GB" },
  { id: "fake-de-de", name: null, languageTag: "de-DE" },
]

type FakeEngine = {
  voices: Voice[]
  /** Makes the voice query throw and every utterance fail. */
  isFailing: boolean
}

export type FakeSpeech = Speech & {
  engine: FakeEngine
  output: SilentOutput
  spokenTexts: string[]
  lastOptions: SpeechOptions | null
}

export function createFakeSpeech({
  voices = DEFAULT_VOICES,
  isFailing = false,
}: Partial<FakeEngine> = {}): FakeSpeech {
  const engine = { voices, isFailing }
  const output = createSilentOutput()

  const speech: FakeSpeech = {
    engine,
    output,
    spokenTexts: [],
    lastOptions: null,
    async speak(text, options) {
      if (engine.isFailing || engine.voices.length === 0) return "failed"
      speech.spokenTexts.push(text)
      speech.lastOptions = options
      return output.play()
    },
    stop: output.stop,
    async voices() {
      if (engine.isFailing) throw new Error("engine.isFailing is true")
      return engine.voices
    },
    recoverEngine() {},
  }
  return speech
}
