import { LANGUAGES } from "@/domain/languages"
import { SYMBOL_GROUPS } from "@/domain/symbols/groups"
import { RESTRICTED_SYMBOL_IDS } from "@/domain/symbols/restrictedSymbols"
import { buildTestCatalog, getSuggestedIds, getSymbolSet } from "@/test/symbols"

function isRestricted({ id }) {
  return RESTRICTED_SYMBOL_IDS.has(id)
}

test.each([
  "finger",
  "middle",
  "middle fing",
  "gun",
  "water",
  "knife",
  "weapon",
  "bom",
  "bombs",
  "bath bomb",
  "dead",
  "skul",
  "angry",
  "swearing",
  "smoking",
  "cigarete",
  "drink",
  "poo",
])("%j finds no restricted symbol", async (query) => {
  const symbolSet = await getSymbolSet()

  expect(symbolSet.findSymbols(query).filter(isRestricted)).toEqual([])
})

test.each(LANGUAGES)(
  "%s: no keyword of the middle finger or the bomb finds it",
  async (language) => {
    const symbolSet = await getSymbolSet(language)
    const keywords = buildTestCatalog(language)
      .filter(({ id }) => id === "middle-finger" || id === "bomb")
      .flatMap(({ keywords, label }) =>
        keywords.filter(
          (keyword) => keyword.toLowerCase() !== label.toLowerCase(),
        ),
      )

    expect(keywords).not.toEqual([])
    expect(
      keywords.flatMap(symbolSet.findSymbols).filter(isRestricted),
    ).toEqual([])
  },
)

test("no group lists a restricted symbol", async () => {
  const symbolSet = await getSymbolSet()

  expect(
    SYMBOL_GROUPS.flatMap(symbolSet.listGroupSymbols).filter(isRestricted),
  ).toEqual([])
})

test.each([
  ["en", "Middle finger", "middle-finger"],
  ["en", "beer", "beer-mug"],
  ["de", "Zigarette", "cigarette"],
])("%s: the exact name %j finds %s", async (language, query, expectedId) => {
  expect(await getSuggestedIds(query, language)).toContain(expectedId)
})
