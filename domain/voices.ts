import { getLanguageSubtag } from "@/domain/languages"

export type Voice = {
  id: string
  /** null when the engine has no readable name for the voice. */
  name: string | null
  languageTag: string
}

/** `ordinal` counts the voices of one language tag from 1. */
export type NumberedVoice = Voice & { ordinal: number }

function compareText(first: string, second: string): number {
  // localeCompare is slow on Hermes, and Android lists hundreds of voices.
  return Number(first > second) - Number(first < second)
}

/** Lists the languages of `preferredTags` first, in that order, each with its preferred region first. */
export function sortVoices<T extends Voice>(
  voices: readonly T[],
  preferredTags: readonly string[],
): T[] {
  const preferredSubtags = preferredTags.map(getLanguageSubtag)

  function getLanguageRank({ languageTag }: Voice): number {
    const index = preferredSubtags.indexOf(getLanguageSubtag(languageTag))
    return index === -1 ? preferredSubtags.length : index
  }

  function getRegionRank({ languageTag }: Voice): number {
    return preferredTags.includes(languageTag) ? 0 : 1
  }

  return [...voices].sort(
    (first, second) =>
      getLanguageRank(first) - getLanguageRank(second) ||
      getRegionRank(first) - getRegionRank(second) ||
      compareText(first.languageTag, second.languageTag) ||
      compareText(first.name ?? first.id, second.name ?? second.id),
  )
}

export function numberVoices(voices: readonly Voice[]): NumberedVoice[] {
  const countsByTag = new Map<string, number>()
  return voices.map((voice) => {
    const ordinal = (countsByTag.get(voice.languageTag) ?? 0) + 1
    countsByTag.set(voice.languageTag, ordinal)
    return { ...voice, ordinal }
  })
}
