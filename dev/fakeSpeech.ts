import type { Speech, Voice } from "@/services/speech"

const DEFAULT_VOICES: Voice[] = [
  { id: "fake-en-us", name: "Preview voice", languageTag: "en-US" },
]

export type FakeSpeech = Speech & { spokenTexts: string[] }

export function createFakeSpeech({
  voices = DEFAULT_VOICES,
}: { voices?: Voice[] } = {}): FakeSpeech {
  const spokenTexts: string[] = []
  return {
    spokenTexts,
    async speak(text) {
      spokenTexts.push(text)
      return "finished"
    },
    stop() {},
    voices: async () => voices,
  }
}
