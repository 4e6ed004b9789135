import * as v from "valibot"

import { parseFields } from "@/domain/fieldParsing"
import { LANGUAGES } from "@/domain/languages"
import {
  DEFAULT_SETTINGS,
  DISPLAY_TIMEOUTS_S,
  GRID_COLUMN_COUNTS,
  HOLD_MS_RANGE,
  LOCKOUT_MS_RANGE,
  SCAN_INTERVAL_MS_RANGE,
  SPEECH_RATE_RANGE,
  THEME_PREFERENCES,
  type NumberRange,
  type Settings,
} from "@/domain/settings"

function createRangeSchema({ min, max }: NumberRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max))
}

const settingsSchema: v.GenericSchema<unknown, Settings> = v.object({
  theme: v.picklist(THEME_PREFERENCES),
  language: v.nullable(v.picklist(LANGUAGES)),
  speechOn: v.boolean(),
  voiceId: v.nullable(v.string()),
  speechRate: createRangeSchema(SPEECH_RATE_RANGE),
  gridColumns: v.picklist(GRID_COLUMN_COUNTS),
  holdMs: createRangeSchema(HOLD_MS_RANGE),
  lockoutMs: createRangeSchema(LOCKOUT_MS_RANGE),
  displayTimeoutS: v.picklist(DISPLAY_TIMEOUTS_S),
  stripOn: v.boolean(),
  // No screen can change it, and another value would disable the gate or lock Edit mode.
  editHoldMs: v.literal(DEFAULT_SETTINGS.editHoldMs),
  pagesOn: v.boolean(),
  slideToleranceOn: v.boolean(),
  scanningOn: v.boolean(),
  scanIntervalMs: createRangeSchema(SCAN_INTERVAL_MS_RANGE),
  scanCuesOn: v.boolean(),
  quietSentencesOn: v.boolean(),
  picturesOnlyOn: v.boolean(),
})

/** Each missing or invalid field of `value` gets its default. Unknown fields are dropped. */
export function parseSettings(value: unknown): Settings {
  return (
    parseFields(settingsSchema, value, DEFAULT_SETTINGS).output ??
    DEFAULT_SETTINGS
  )
}

export function areSettingsValid(value: unknown): boolean {
  return v.is(settingsSchema, value)
}
