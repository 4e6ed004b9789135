import { reloadAppAsync } from "expo"
import { getLocales } from "expo-localization"
import { getAvailableVoicesAsync } from "expo-speech"
import { Platform } from "react-native"

import type { Voice } from "@/domain/voices"
import { applyAudioMode } from "@/services/device/audioSession"
import type { EngineInfo } from "@/services/device/speechOptions"
import type { Speech } from "@/services/speech"

const VOICE_QUERY_TIMEOUT_MS = 5000
/** Android has no field for it, but Google's engine has ids such as "en-us-x-sfg-network". */
const NETWORK_VOICE_ID = /network/i
/** The family of Apple's sound effect voices, such as Bells and Bubbles. */
const NOVELTY_VOICE_ID = /^com\.apple\.speech\.synthesis\.voice\./

type EngineMonitor = Pick<Speech, "voices" | "recoverEngine"> & {
  engineInfo: EngineInfo
}

async function listOfflineVoices(): Promise<Voice[]> {
  const engineVoices = await getAvailableVoicesAsync()
  return engineVoices
    .map(({ identifier, name, language }) => ({
      id: identifier,
      // Android repeats the id as the name.
      name: name === identifier ? null : name,
      languageTag: language,
    }))
    .filter(
      ({ id }) => !NETWORK_VOICE_ID.test(id) && !NOVELTY_VOICE_ID.test(id),
    )
}

/** Tracks the engine's state through voice queries. `onInitialized` runs on its first answer. */
export function createEngineMonitor(onInitialized: () => void): EngineMonitor {
  const engineInfo: EngineInfo = { voices: null, deviceLanguageTag: "" }
  let isShutDown = false

  async function queryVoices(): Promise<Voice[]> {
    const voices = await listOfflineVoices().catch((error: unknown) => {
      // When Android destroys the activity, expo-speech shuts the engine down and never rebuilds it.
      // An earlier answer in this runtime is required, so that reloads cannot loop.
      isShutDown = Platform.OS === "android" && engineInfo.voices !== null
      throw error
    })
    const isFirstAnswer = engineInfo.voices === null
    engineInfo.voices = voices
    isShutDown = false
    if (isFirstAnswer) onInitialized()
    return voices
  }

  return {
    engineInfo,
    voices() {
      // This runs on every return to the foreground, when the audio mode and locale can have changed.
      // iOS can refuse the mode during a phone call.
      applyAudioMode().catch(() => {})
      engineInfo.deviceLanguageTag = getLocales()[0].languageTag
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => resolve(null), VOICE_QUERY_TIMEOUT_MS)
        queryVoices()
          .finally(() => clearTimeout(timer))
          .then(resolve, reject)
      })
    },
    recoverEngine() {
      if (!isShutDown) return
      isShutDown = false
      void reloadAppAsync("The text-to-speech engine was shut down")
    },
  }
}
