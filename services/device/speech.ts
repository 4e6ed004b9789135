import * as ExpoSpeech from "expo-speech"
import { Platform } from "react-native"

import { createEngineMonitor } from "@/services/device/speechEngine"
import {
  buildEngineOptions,
  getEngineText,
} from "@/services/device/speechOptions"
import type { PlaybackOutcome } from "@/services/playback"
import type { Speech, SpeechOptions } from "@/services/speech"

/** Both platforms can drop an utterance without any event. */
const START_TIMEOUT_MS = 3000

type SpeechRequest = {
  text: string
  options: SpeechOptions
  isRetry: boolean
  resolve(outcome: PlaybackOutcome): void
}

export function createDeviceSpeech(): Speech {
  const { engineInfo, voices, recoverEngine } =
    createEngineMonitor(dropStaleUtterances)
  let activeRequest: SpeechRequest | null = null
  let startTimer: ReturnType<typeof setTimeout> | undefined
  let utteranceCount = 0

  function stopEngine(): void {
    // A broken engine is reported by the next utterance.
    ExpoSpeech.stop().catch(() => {})
  }

  function finishRequest(outcome: PlaybackOutcome): void {
    clearTimeout(startTimer)
    activeRequest?.resolve(outcome)
    activeRequest = null
  }

  function abortRequest(outcome: PlaybackOutcome): void {
    finishRequest(outcome)
    stopEngine()
  }

  function handleFailure(request: SpeechRequest): void {
    if (request.isRetry) {
      abortRequest("failed")
      // The query tells `recoverEngine` whether the engine has been shut down.
      voices().catch(() => {})
      return
    }
    const options = { ...request.options, voiceId: null }
    startUtterance({ ...request, options, isRetry: true })
  }

  function startUtterance(request: SpeechRequest): void {
    // A stopped utterance still sends events, on iOS even `onDone`.
    const createListener = (handleEvent: () => void) => () => {
      if (request === activeRequest) handleEvent()
    }

    activeRequest = request
    utteranceCount += 1
    clearTimeout(startTimer)
    startTimer = setTimeout(() => handleFailure(request), START_TIMEOUT_MS)
    stopEngine()
    try {
      ExpoSpeech.speak(getEngineText(request.text), {
        ...buildEngineOptions(request.options, engineInfo),
        onStart: createListener(() => clearTimeout(startTimer)),
        onDone: createListener(() => finishRequest("finished")),
        onStopped: createListener(() => finishRequest("stopped")),
        onError: createListener(() => handleFailure(request)),
      })
    } catch {
      handleFailure(request)
    }
  }

  /** While Android's engine initializes it ignores `stop`, and then plays every queued utterance. */
  function dropStaleUtterances(): void {
    const staleCount = utteranceCount - (activeRequest ? 1 : 0)
    if (Platform.OS !== "android" || staleCount === 0) return
    // The copy makes the events of the queued utterance stale.
    if (activeRequest) startUtterance({ ...activeRequest })
    else stopEngine()
  }

  return {
    speak(text, options) {
      finishRequest("stopped")
      return new Promise((resolve) =>
        startUtterance({ text, options, isRetry: false, resolve }),
      )
    },
    stop: () => abortRequest("stopped"),
    voices,
    recoverEngine,
  }
}
