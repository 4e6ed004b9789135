export type PlaybackOutcome = "finished" | "stopped" | "failed"

/**
 * Starts a sound and returns the function that silences and releases it. It reports the end of the
 * sound through `finish`, after it has returned.
 */
type StartPlayback = (finish: (outcome: PlaybackOutcome) => void) => () => void

type PlaybackChannel = {
  /** Stops the current sound first. Resolves with "failed" when `startPlayback` throws. */
  play(startPlayback: StartPlayback): Promise<PlaybackOutcome>
  stop(): void
}

/** Creates a channel that plays one sound at a time and ignores the late events of earlier ones. */
export function createPlaybackChannel(): PlaybackChannel {
  let finishCurrent: ((outcome: PlaybackOutcome) => void) | null = null

  function stop(): void {
    finishCurrent?.("stopped")
  }

  function play(startPlayback: StartPlayback): Promise<PlaybackOutcome> {
    stop()
    return new Promise((resolve) => {
      let releasePlayback: () => void

      function finish(outcome: PlaybackOutcome): void {
        if (finishCurrent !== finish) return
        finishCurrent = null
        resolve(outcome)
        releasePlayback()
      }

      try {
        releasePlayback = startPlayback(finish)
        finishCurrent = finish
      } catch {
        resolve("failed")
      }
    })
  }

  return { play, stop }
}
