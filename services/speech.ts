export type Voice = { id: string; name: string; languageTag: string }

export type SpeechOptions = {
  voiceId: string | null
  rate: number
  languageTag: string
}

export type PlaybackOutcome = "finished" | "stopped" | "failed"

export interface Speech {
  /** Stops the current utterance and starts `text` in the same tick. Never rejects. */
  speak(text: string, options: SpeechOptions): Promise<PlaybackOutcome>
  stop(): void
  /** Resolves with the offline voices, or with null when the engine did not answer in time. */
  voices(): Promise<Voice[] | null>
}
