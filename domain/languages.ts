export const LANGUAGES = ["en", "de", "es", "fr", "it", "pl", "pt"] as const

export type Language = (typeof LANGUAGES)[number]

/** Returns the primary subtag of `languageTag` in lower case: "pt" for "pt-BR" or "pt_BR". */
export function getLanguageSubtag(languageTag: string): string {
  return languageTag.replace(/[-_].*/, "").toLowerCase()
}

/**
 * Returns the app language: `override` when set, else the first translated entry of
 * `deviceLanguageTags`, else English. `languageTag` keeps the device's region when it has one
 * for that language.
 */
export function resolveLocale(
  override: Language | null,
  deviceLanguageTags: readonly string[],
): { language: Language; languageTag: string } {
  const language =
    override ??
    deviceLanguageTags.map(getLanguageSubtag).find(isLanguage) ??
    "en"
  const languageTag =
    deviceLanguageTags.find((tag) => getLanguageSubtag(tag) === language) ??
    language
  return { language, languageTag }
}

/** Labels are written in the device's language even where the menus fall back to another one. */
export function resolveSpeechLanguageTag(
  override: Language | null,
  deviceLanguageTags: readonly string[],
): string {
  const deviceLanguageTag =
    override === null ? deviceLanguageTags[0] : undefined
  return (
    deviceLanguageTag ?? resolveLocale(override, deviceLanguageTags).languageTag
  )
}

function isLanguage(subtag: string): subtag is Language {
  return LANGUAGES.some((language) => language === subtag)
}
