import {
  createPlaybackChannel,
  type PlaybackOutcome,
} from "@/services/playback"

export type SilentOutput = {
  /** The length of each sound. With 0 a sound finishes at once, without a timer. */
  durationMs: number
  isPlaying: boolean
  play(): Promise<PlaybackOutcome>
  stop(): void
}

/** Simulates the timing of sounds for the fake speech engine and the fake player. */
export function createSilentOutput(): SilentOutput {
  const channel = createPlaybackChannel()

  const output: SilentOutput = {
    durationMs: 0,
    isPlaying: false,
    async play() {
      if (output.durationMs === 0) return "finished"
      return channel.play((finish) => {
        const timer = setTimeout(() => finish("finished"), output.durationMs)
        output.isPlaying = true
        return () => {
          clearTimeout(timer)
          output.isPlaying = false
        }
      })
    },
    stop: channel.stop,
  }
  return output
}
