import { useEffect, useState, type ReactNode } from "react"
import { I18nextProvider } from "react-i18next"

import { resolveLocale } from "@/domain/languages"
import { useServices } from "@/stores/appContext"
import { useSetting } from "@/stores/recordsHooks"
import { activateLocale, createI18n } from "@/utils/i18n"
import { useAppStateListener } from "@/utils/useAppStateListener"

/** Renders `children` once the text of the app language has loaded. */
export default function LanguageProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const { system } = useServices()
  const [i18n] = useState(createI18n)
  const [isLoaded, setIsLoaded] = useState(false)
  const [deviceLocale, setDeviceLocale] = useState(() => system.getLocale())
  const { language, languageTag } = resolveLocale(
    useSetting("language"),
    deviceLocale.languageTags,
  )

  // Android changes the device language without restarting the app.
  useAppStateListener("active", () => setDeviceLocale(system.getLocale()))

  useEffect(() => {
    void activateLocale(i18n, language, languageTag).then(() =>
      setIsLoaded(true),
    )
  }, [i18n, language, languageTag])

  return isLoaded && <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
}
