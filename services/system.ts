import type { HostInstance } from "react-native"

import type { Settings } from "@/domain/settings"

export type DeviceLocale = {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[]
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null
}

/** Operating system facilities that need no more than one call each. */
export interface System {
  appVersion: string
  /** Returns a random id of digits and lower-case ASCII letters. */
  createId(): string
  getLocale(): DeviceLocale
  openAppSettings(): void
  hideSplashScreen(): void
  /** Applies the theme to the root view and to native dialogs. */
  applyAppearance(theme: Settings["theme"], backgroundColor: string): void
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void
  /** Consumes Android back presses, calling `listener` for each, until the returned function is called. */
  interceptBackPress(listener: () => void): () => void
  /** Moves the screen reader's and the keyboard's focus to `view`. */
  moveFocus(view: HostInstance): void
}
