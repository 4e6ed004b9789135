import { useTranslation } from "react-i18next"

import { resolveLocale, type Language } from "@/domain/languages"

/** Returns the language that the app is displayed in. */
export function useAppLanguage(): Language {
  const { i18n } = useTranslation()
  return resolveLocale(null, [i18n.language]).language
}
