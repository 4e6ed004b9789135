import { createAudioPlayer } from "expo-audio"

import {
  createPlaybackChannel,
  type PlaybackOutcome,
} from "@/services/playback"
import type { RecordingPlayer } from "@/services/recordingPlayer"

/** A playing player reports its position every 500 ms. */
const PROGRESS_TIMEOUT_MS = 2500
/** The URI of a stored file can end in a query, which only image caches need. */
const URI_QUERY = /\?.*/

function startPlayer(
  uri: string,
  finish: (outcome: PlaybackOutcome) => void,
): () => void {
  // By default iOS deactivates the audio session after playback, which cuts off the speech that follows.
  const player = createAudioPlayer(
    { uri: uri.replace(URI_QUERY, "") },
    { keepAudioSessionActive: true },
  )
  try {
    player.play()
  } catch (error) {
    player.release()
    throw error
  }

  let progressTimer = setTimeout(() => finish("failed"), PROGRESS_TIMEOUT_MS)
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) return finish("failed")
    if (status.didJustFinish) return finish("finished")
    if (!status.playing || status.currentTime === 0) return
    // A phone call or unplugged headphones pause the player, and no final event follows.
    clearTimeout(progressTimer)
    progressTimer = setTimeout(() => finish("stopped"), PROGRESS_TIMEOUT_MS)
  })

  return () => {
    clearTimeout(progressTimer)
    subscription.remove()
    // Android keeps a released player in its registry unless it is removed first.
    player.remove()
    player.release()
  }
}

export function createDeviceRecordingPlayer(): RecordingPlayer {
  const channel = createPlaybackChannel()
  return {
    play: (uri) => channel.play((finish) => startPlayer(uri, finish)),
    stop: channel.stop,
  }
}
