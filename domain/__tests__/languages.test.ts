import { resolveLocale } from "@/domain/languages"

test.each([
  {
    override: null,
    deviceTags: ["pt-BR"],
    expected: { language: "pt", languageTag: "pt-BR" },
  },
  {
    override: null,
    deviceTags: ["nl-NL", "de-DE"],
    expected: { language: "de", languageTag: "de-DE" },
  },
  {
    override: null,
    deviceTags: ["nl-NL"],
    expected: { language: "en", languageTag: "en" },
  },
  {
    override: "fr",
    deviceTags: ["en-GB"],
    expected: { language: "fr", languageTag: "fr" },
  },
  {
    override: "fr",
    deviceTags: ["en-CA", "fr-CA"],
    expected: { language: "fr", languageTag: "fr-CA" },
  },
])(
  "override $override on a $deviceTags device gives $expected.languageTag",
  ({ override, deviceTags, expected }) => {
    expect(resolveLocale(override, deviceTags)).toEqual(expected)
  },
)
