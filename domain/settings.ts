import type { Language } from "@/domain/languages"

export type NumberRange = { min: number; max: number; step: number }

export const THEME_PREFERENCES = ["light", "dark", "system"] as const
export const GRID_COLUMN_COUNTS = [2, 3, 4] as const
export const DISPLAY_TIMEOUTS_S = [0, 3, 5, 10] as const
export const SPEECH_RATE_RANGE: NumberRange = { min: 0.5, max: 1.5, step: 0.1 }
export const HOLD_MS_RANGE: NumberRange = { min: 0, max: 1000, step: 100 }
export const LOCKOUT_MS_RANGE: NumberRange = { min: 0, max: 2000, step: 100 }
export const SCAN_INTERVAL_MS_RANGE: NumberRange = {
  min: 500,
  max: 5000,
  step: 500,
}

export type Settings = {
  theme: (typeof THEME_PREFERENCES)[number]
  /** null follows the device. */
  language: Language | null
  speechOn: boolean
  /** null is the default voice of the app language. */
  voiceId: string | null
  speechRate: number
  gridColumns: (typeof GRID_COLUMN_COUNTS)[number]
  holdMs: number
  lockoutMs: number
  /** 0 keeps Card display open. */
  displayTimeoutS: (typeof DISPLAY_TIMEOUTS_S)[number]
  stripOn: boolean
  editHoldMs: number
  pagesOn: boolean
  /** Has an effect only with `pagesOn`. */
  slideToleranceOn: boolean
  scanningOn: boolean
  scanIntervalMs: number
  /** Speaks the label of each highlighted item while scanning. */
  scanCuesOn: boolean
  /** Has an effect only with `stripOn`. */
  quietSentencesOn: boolean
  picturesOnlyOn: boolean
}

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  language: null,
  speechOn: true,
  voiceId: null,
  speechRate: 1,
  gridColumns: 2,
  holdMs: 0,
  lockoutMs: 800,
  displayTimeoutS: 0,
  stripOn: true,
  editHoldMs: 2000,
  pagesOn: false,
  slideToleranceOn: false,
  scanningOn: false,
  scanIntervalMs: 1500,
  scanCuesOn: false,
  quietSentencesOn: false,
  picturesOnlyOn: false,
}

/** In a scrolling grid a sliding touch is a scroll, so the tolerance requires pages. */
export function isSlideAllowed(settings: Settings): boolean {
  return settings.pagesOn && settings.slideToleranceOn
}

/** Without the strip a quiet selection would have no output, so the mode requires it. */
export function isQuietModeActive(settings: Settings): boolean {
  return settings.stripOn && settings.quietSentencesOn
}
