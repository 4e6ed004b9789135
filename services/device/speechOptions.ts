import type { SpeechOptions as EngineOptions } from "expo-speech"
import { Platform } from "react-native"

import { getLanguageSubtag } from "@/domain/languages"
import type { Voice } from "@/domain/voices"
import type { SpeechOptions } from "@/services/speech"

export type EngineInfo = {
  /** null until the engine has answered a voice query. */
  voices: readonly Voice[] | null
  deviceLanguageTag: string
}

/** Above 1, the iOS rate scale rises much faster than a multiplier of the normal speed. */
const IOS_FAST_RATE_FACTOR = 0.3

function getEngineRate(rate: number): number {
  return Platform.OS === "ios" && rate > 1
    ? 1 + (rate - 1) * IOS_FAST_RATE_FACTOR
    : rate
}

function getEngineLanguage(
  languageTag: string,
  { voices, deviceLanguageTag }: EngineInfo,
): string | undefined {
  const subtag = getLanguageSubtag(languageTag)
  // Android cannot parse a region. Without a language it uses the device's, region included.
  if (Platform.OS === "android")
    return languageTag === deviceLanguageTag ? undefined : subtag
  // iOS reports tags that no voice has, such as "de-GB".
  const hasVoice = voices?.some((voice) => voice.languageTag === languageTag)
  return hasVoice ? languageTag : subtag
}

export function buildEngineOptions(
  { voiceId, rate, languageTag }: SpeechOptions,
  engineInfo: EngineInfo,
): EngineOptions {
  // iOS answers an unknown voice id with silence and no event.
  const isVoiceMissing = engineInfo.voices?.every(({ id }) => id !== voiceId)
  return {
    voice: voiceId === null || isVoiceMissing ? undefined : voiceId,
    rate: getEngineRate(rate),
    language: getEngineLanguage(languageTag, engineInfo),
  }
}

/** Apple's voices read a lone "I" as "capital I". */
export function getEngineText(text: string): string {
  return text.length === 1 ? text.toLowerCase() : text
}
