import { createStore, type StoreApi } from "zustand"

import { resolveSpeechLanguageTag } from "@/domain/languages"
import type { Card } from "@/domain/records"
import type { Settings } from "@/domain/settings"
import { buildSoundSegments, type SoundSegment } from "@/domain/sound"
import type { Voice } from "@/domain/voices"
import type { PlaybackOutcome } from "@/services/playback"
import type { Services } from "@/services/services"
import type { RecordsStore } from "@/stores/recordsStore"

export type SoundState = {
  voices: readonly Voice[]
  /** True when the engine has no voice or its last utterance failed. */
  isSpeechUnavailable: boolean
  isNoticeVisible: boolean
  /** Stops any sound, then says `cards` in order. Does nothing while speech is off. */
  playCards(cards: readonly Card[]): void
  /** Speaks `text` for the caregiver, also while speech is off. */
  speakPreview(text: string): void
  /** Plays the recording at `uri` for the caregiver, also while speech is off. */
  playRecordingPreview(uri: string): Promise<PlaybackOutcome>
  /** Speaks a scanning cue, unless a card is being said or speech is off. */
  speakCue(text: string): void
  stopSound(): void
  /** Reads the voice list again. Called at launch and on every return to the foreground. */
  refreshVoices(): Promise<void>
  dismissNotice(): void
}

export type SoundStore = StoreApi<SoundState>

/** Creates the store that owns all sound output. */
export function createSoundStore(
  { speech, recordingPlayer, boardStore, system }: Services,
  recordsStore: RecordsStore,
): SoundStore {
  // Cached, because reading it is a native call that would delay every selection.
  let deviceLanguageTags = system.getLocale().languageTags
  let hasNoVoices = false
  let hasShownNotice = false
  /** Each request for sound takes the next id, which cancels the rest of the request before it. */
  let latestRequestId = 0
  let isSayingCards = false

  function getSettings(): Settings {
    return recordsStore.getState().records.settings
  }

  function startRequest(): number {
    isSayingCards = false
    return ++latestRequestId
  }

  function playRecording(uri: string): Promise<PlaybackOutcome> {
    speech.stop()
    return recordingPlayer.play(uri)
  }

  return createStore<SoundState>((set, get) => {
    async function speakText(
      text: string,
      requestId: number,
    ): Promise<PlaybackOutcome> {
      recordingPlayer.stop()
      if (hasNoVoices) {
        // The engine may have come back since the last query.
        await get().refreshVoices()
        if (requestId !== latestRequestId) return "stopped"
        if (hasNoVoices) return "failed"
      }

      const { voiceId, speechRate: rate, language } = getSettings()
      const languageTag = resolveSpeechLanguageTag(language, deviceLanguageTags)
      const outcome = await speech.speak(text, { voiceId, rate, languageTag })
      if (outcome !== "stopped")
        set({ isSpeechUnavailable: outcome === "failed" })
      return outcome
    }

    async function playSegment(
      { text, recordingFileName }: SoundSegment,
      requestId: number,
    ): Promise<PlaybackOutcome> {
      if (recordingFileName === null) return speakText(text, requestId)
      const uri = boardStore.resolveImageUri(recordingFileName)
      const outcome = await playRecording(uri)
      if (requestId !== latestRequestId) return "stopped"
      return outcome === "failed" ? speakText(text, requestId) : outcome
    }

    function showNoticeOnce(): void {
      if (!hasShownNotice) set({ isNoticeVisible: true })
      hasShownNotice = true
    }

    async function playSegments(segments: SoundSegment[]): Promise<void> {
      const requestId = startRequest()
      isSayingCards = true
      for (const segment of segments) {
        const outcome = await playSegment(segment, requestId)
        if (requestId !== latestRequestId) return
        if (outcome === "stopped") break
        if (outcome === "failed") showNoticeOnce()
      }
      isSayingCards = false
    }

    return {
      voices: [],
      isSpeechUnavailable: false,
      isNoticeVisible: false,
      playCards(cards) {
        if (getSettings().speechOn) void playSegments(buildSoundSegments(cards))
      },
      speakPreview: (text) => void speakText(text, startRequest()),
      playRecordingPreview(uri) {
        startRequest()
        return playRecording(uri)
      },
      speakCue(text) {
        if (getSettings().speechOn && !isSayingCards)
          void speakText(text, startRequest())
      },
      stopSound() {
        startRequest()
        speech.stop()
        recordingPlayer.stop()
      },
      async refreshVoices() {
        deviceLanguageTags = system.getLocale().languageTags
        const voices = await speech.voices().catch(() => [])
        // A query that timed out proves nothing, so the next selection is spoken.
        hasNoVoices = voices?.length === 0
        if (voices !== null) set({ voices, isSpeechUnavailable: hasNoVoices })
      },
      dismissNotice: () => set({ isNoticeVisible: false }),
    }
  })
}
