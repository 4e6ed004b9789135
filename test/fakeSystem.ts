import { BackHandler } from "react-native"

import { createId } from "@/services/device/createId"
import type { DeviceLocale, System } from "@/services/system"

export function createFakeSystem(
  locale: DeviceLocale = { languageTags: ["en-US"], regionCode: "US" },
) {
  const system = {
    appVersion: "1.2.3",
    wakeLockCount: 0,
    createId,
    getLocale: () => locale,
    openAppSettings: jest.fn(),
    hideSplashScreen: jest.fn(),
    applyAppearance: jest.fn(),
    moveFocus: jest.fn(),
    acquireWakeLock() {
      system.wakeLockCount += 1
      return () => {
        system.wakeLockCount -= 1
      }
    },
    interceptBackPress(listener: () => void) {
      return BackHandler.addEventListener("hardwareBackPress", () => {
        listener()
        return true
      }).remove
    },
  }
  return system satisfies System
}
