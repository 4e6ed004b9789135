import { DEFAULT_SETTINGS } from "@/domain/settings"
import { parseSettings } from "@/domain/settingsParsing"

const CUSTOM_SETTINGS = {
  theme: "dark",
  language: "pl",
  speechOn: false,
  voiceId: "pl-pl-x-oda-local",
  speechRate: 1.5,
  gridColumns: 4,
  holdMs: 1000,
  lockoutMs: 0,
  displayTimeoutS: 10,
  stripOn: false,
  editHoldMs: 2000,
  pagesOn: true,
  slideToleranceOn: true,
  scanningOn: true,
  scanIntervalMs: 500,
  scanCuesOn: true,
  quietSentencesOn: true,
  picturesOnlyOn: true,
}

test("keeps every valid field", () => {
  expect(parseSettings(CUSTOM_SETTINGS)).toEqual(CUSTOM_SETTINGS)
})

test.each([
  ["theme", "sepia"],
  ["language", "xx"],
  ["speechOn", "false"],
  ["voiceId", 7],
  ["speechRate", 1.6],
  ["speechRate", NaN],
  ["gridColumns", 5],
  ["holdMs", -1],
  ["lockoutMs", 2001],
  ["displayTimeoutS", 4],
  ["editHoldMs", 0],
  ["scanIntervalMs", 0],
  ["stripOn", undefined],
])("resets only %s when it is %p", (key, value) => {
  expect(parseSettings({ ...CUSTOM_SETTINGS, [key]: value })).toEqual({
    ...CUSTOM_SETTINGS,
    [key]: DEFAULT_SETTINGS[key],
  })
})

test.each([[undefined], [null], ["dark"], [3], [[]], [{}]])(
  "returns the defaults for %p",
  (value) => {
    expect(parseSettings(value)).toEqual(DEFAULT_SETTINGS)
  },
)

test("drops an unknown field", () => {
  expect(parseSettings({ volume: 3 })).toEqual(DEFAULT_SETTINGS)
})
