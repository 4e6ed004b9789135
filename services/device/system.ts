import Constants from "expo-constants"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { getLocales } from "expo-localization"
import * as SplashScreen from "expo-splash-screen"
import { setBackgroundColorAsync } from "expo-system-ui"
import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  Linking,
} from "react-native"

import { createId } from "@/services/device/createId"
import type { System } from "@/services/system"

/** Android rejects window operations while it has no current activity; none of them is essential. */
function ignoreRejection(operation: Promise<unknown>): void {
  operation.catch(() => {})
}

export function createDeviceSystem(): System {
  ignoreRejection(SplashScreen.preventAutoHideAsync())

  return {
    appVersion: Constants.expoConfig?.version ?? "",
    createId,
    getLocale() {
      const locales = getLocales()
      return {
        languageTags: locales.map((locale) => locale.languageTag),
        regionCode: locales[0].regionCode,
      }
    },
    openAppSettings: () => ignoreRejection(Linking.openSettings()),
    hideSplashScreen: SplashScreen.hide,
    applyAppearance(theme, backgroundColor) {
      Appearance.setColorScheme(theme === "system" ? "unspecified" : theme)
      ignoreRejection(setBackgroundColorAsync(backgroundColor))
    },
    acquireWakeLock() {
      const tag = createId()
      const activation = activateKeepAwakeAsync(tag)
      ignoreRejection(activation)
      return () =>
        ignoreRejection(activation.then(() => deactivateKeepAwake(tag)))
    },
    interceptBackPress(listener) {
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          listener()
          return true
        },
      )
      return () => subscription.remove()
    },
    moveFocus(view) {
      view.focus()
      AccessibilityInfo.sendAccessibilityEvent(view, "focus")
    },
  }
}
