// Hermes has no Intl.PluralRules, which i18next needs to choose plural forms.
import "intl-pluralrules"

import { createInstance, type i18n } from "i18next"

import type { Language } from "@/domain/languages"
import type englishTranslation from "@/locales/en/translation.json"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTranslation }
  }
}

// Metro resolves only literal import paths.
const translationLoaders: Record<Language, () => Promise<{ default: object }>> =
  {
    en: () => import("@/locales/en/translation.json"),
    de: () => import("@/locales/de/translation.json"),
    es: () => import("@/locales/es/translation.json"),
    fr: () => import("@/locales/fr/translation.json"),
    it: () => import("@/locales/it/translation.json"),
    pl: () => import("@/locales/pl/translation.json"),
    pt: () => import("@/locales/pt/translation.json"),
  }

export function createI18n(): i18n {
  const instance = createInstance()
  void instance.init({
    resources: {},
    // Every language has every key.
    fallbackLng: false,
    initAsync: false,
    // React escapes text, so i18next must not escape it again.
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  })
  return instance
}

/** Loads the text of `language` alone. Numbers and dates follow `languageTag`. */
export async function activateLocale(
  instance: i18n,
  language: Language,
  languageTag: string,
): Promise<void> {
  const translation = await translationLoaders[language]()
  instance.addResourceBundle(language, "translation", translation.default)
  await instance.changeLanguage(languageTag)
}
