import type { Voice } from "@/domain/voices"
import type { PlaybackOutcome } from "@/services/playback"

export type SpeechOptions = {
  /** null, or the id of a removed voice, selects the default voice of `languageTag`. */
  voiceId: string | null
  rate: number
  languageTag: string
}

export interface Speech {
  /** Stops the current utterance and starts `text` in the same tick. Never rejects. */
  speak(text: string, options: SpeechOptions): Promise<PlaybackOutcome>
  stop(): void
  /**
   * Resolves with the offline voices, or with null when the engine did not answer in time.
   * Rejects on an engine error.
   */
  voices(): Promise<Voice[] | null>
  /** Reloads the app if nothing else can bring the engine back. Unsaved input is lost. */
  recoverEngine(): void
}
