import packageJson from "@/package.json"
import { createId } from "@/services/device/createId"
import type { System } from "@/services/system"

export function createBrowserSystem(): System {
  return {
    appVersion: packageJson.version,
    createId,
    getLocale: () => ({
      languageTags: [...navigator.languages],
      regionCode: /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null,
    }),
    openAppSettings() {},
    hideSplashScreen() {},
    applyAppearance(theme, backgroundColor) {
      Object.assign(document.documentElement.style, {
        backgroundColor,
        colorScheme: theme === "system" ? "light dark" : theme,
      })
    },
    acquireWakeLock: () => () => {},
    interceptBackPress: () => () => {},
    moveFocus: (view) => view.focus(),
  }
}
