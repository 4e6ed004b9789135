import type { PlaybackOutcome } from "@/services/playback"

export interface RecordingPlayer {
  /** Stops the current recording and plays the one at `uri`. Never rejects. */
  play(uri: string): Promise<PlaybackOutcome>
  stop(): void
}
