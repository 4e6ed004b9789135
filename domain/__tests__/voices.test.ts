import { getLanguageName } from "@/domain/languageNames"
import { numberVoices, sortVoices } from "@/domain/voices"

function buildVoices(languageTags) {
  return languageTags.map((languageTag, index) => ({
    id: `voice${index}`,
    name: null,
    languageTag,
  }))
}

test("sorts by preferred language, then preferred region, then tag", () => {
  const voices = buildVoices(["fr-FR", "en-AU", "ar-001", "en-GB", "pl-PL"])

  const sortedVoices = sortVoices(voices, ["pl", "en-GB"])

  expect(sortedVoices.map((voice) => voice.languageTag)).toEqual([
    "pl-PL",
    "en-GB",
    "en-AU",
    "ar-001",
    "fr-FR",
  ])
})

test("numbers the voices of each language tag separately", () => {
  const voices = numberVoices(buildVoices(["en-GB", "en-GB", "en-US"]))

  expect(voices.map((voice) => voice.ordinal)).toEqual([1, 2, 1])
})

test.each([
  ["de", "Deutsch"],
  ["pt_BR", "Português (BR)"],
  ["zh-Hant-TW", "中文 (TW)"],
  ["es-419", "Español"],
  ["xx-YY", "xx-YY"],
])("names the language tag %s as %s", (languageTag, expectedName) => {
  expect(getLanguageName(languageTag)).toBe(expectedName)
})
