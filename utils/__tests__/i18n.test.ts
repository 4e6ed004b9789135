import { LANGUAGES } from "@/domain/languages"
import { activateLocale, createI18n } from "@/utils/i18n"

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/

function flattenEntries(group, prefix = "") {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenEntries(value, `${prefix}${key}.`),
  )
}

function loadEntries(language) {
  return flattenEntries(
    jest.requireActual(`@/locales/${language}/translation.json`),
  )
}

/** A singular may leave out the count, so plural keys are compared without it. */
function getPlaceholdersByKey(language) {
  const lines = loadEntries(language).map(([key, text]) => {
    const placeholders = (text.match(/{{.*?}}/g) ?? []).filter(
      (placeholder) => placeholder !== "{{count, number}}",
    )
    return [key.replace(PLURAL_SUFFIX, ""), ...placeholders.sort()].join(" ")
  })
  return new Set(lines)
}

async function createTranslate(language, languageTag = language) {
  const i18n = createI18n()
  await activateLocale(i18n, language, languageTag)
  return i18n.t
}

test.each(LANGUAGES.filter((language) => language !== "en"))(
  "%s has the keys and placeholders of English",
  (language) => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey("en"))
  },
)

test.each(LANGUAGES)("%s has every plural form of its grammar", (language) => {
  const keys = loadEntries(language).map(([key]) => key)
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()

  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) =>
      pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    )

  expect(keys).toEqual(expect.arrayContaining(expectedKeys))
})

test.each([
  { language: "en", count: 1, expected: "1 card" },
  { language: "de", count: 5000, expected: "5.000 Karten" },
  { language: "fr", count: 0, expected: "0 carte" },
  { language: "pl", count: 3, expected: "3 karty" },
  { language: "pl", count: 12, expected: "12 kart" },
  { language: "pl", count: 22, expected: "22 karty" },
])(
  "formats '$expected' without a built-in Intl.PluralRules",
  async ({ language, count, expected }) => {
    const translate = await createTranslate(language)

    expect(translate("common.cardCount", { count })).toBe(expected)
  },
)

test.each(["<b>&", "{{name}}", "$t(common.save)", "$&"])(
  "a name such as %s stays text",
  async (name) => {
    const translate = await createTranslate("en")

    expect(translate("edit.editItem", { name })).toBe(`Edit ${name}`)
  },
)
