import { createStore, type StoreApi } from "zustand"

import { getSpokenText } from "@/domain/cards"
import { resolveLocale } from "@/domain/languages"
import type { Card } from "@/domain/records"
import type { Services } from "@/services/services"
import type { Voice } from "@/services/speech"
import type { RecordsStore } from "@/stores/recordsStore"

export type SoundState = {
  voices: readonly Voice[]
  isSpeechUnavailable: boolean
  isNoticeVisible: boolean
  /** Stops any sound, then says `cards` in order. Does nothing while speech is off. */
  playCards(cards: readonly Card[]): void
  /** Speaks `text` for the caregiver, also while speech is off. */
  speakPreview(text: string): void
  /** Speaks a scanning cue. */
  speakCue(text: string): void
  /** Reads the voice list again. Called at launch and on every return to the foreground. */
  refreshVoices(): Promise<void>
  dismissNotice(): void
}

export type SoundStore = StoreApi<SoundState>

/** Creates the store that owns all sound output. */
export function createSoundStore(
  { speech, system }: Services,
  recordsStore: RecordsStore,
): SoundStore {
  let hasShownNotice = false

  return createStore<SoundState>((set, get) => {
    function speakText(text: string): void {
      const { speechOn, voiceId, speechRate, language } =
        recordsStore.getState().records.settings
      if (!speechOn) return
      if (get().isSpeechUnavailable) {
        if (!hasShownNotice) set({ isNoticeVisible: true })
        hasShownNotice = true
        return
      }
      const { languageTag } = resolveLocale(
        language,
        system.getLocale().languageTags,
      )
      void speech.speak(text, { voiceId, rate: speechRate, languageTag })
    }

    return {
      voices: [],
      isSpeechUnavailable: false,
      isNoticeVisible: false,
      playCards: (cards) => speakText(cards.map(getSpokenText).join(" ")),
      speakPreview: speakText,
      speakCue: speakText,
      async refreshVoices() {
        const voices = await speech.voices().catch(() => [])
        if (voices !== null)
          set({ voices, isSpeechUnavailable: voices.length === 0 })
      },
      dismissNotice: () => set({ isNoticeVisible: false }),
    }
  })
}
