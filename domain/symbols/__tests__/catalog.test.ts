import { icons } from "@iconify-json/fluent-emoji-flat/icons.json"

import { LANGUAGES } from "@/domain/languages"
import { CORE_SYMBOL_IDS } from "@/domain/symbols/groups"
import { SYMBOL_IDS_BY_ROLE } from "@/domain/symbols/ranking"
import { RESTRICTED_SYMBOL_IDS } from "@/domain/symbols/restrictedSymbols"
import { DRAWING_IDS } from "@/domain/symbols/symbolSvg"
import { buildTestCatalog, readAliasTable } from "@/test/symbols"

const SKIN_TONE_SUFFIX = /-(light|medium|dark)$/

function listUnknownIds(ids, language = "en") {
  const catalogIds = new Set(buildTestCatalog(language).map(({ id }) => id))
  return ids.filter((id) => !catalogIds.has(id))
}

describe.each(LANGUAGES)("%s", (language) => {
  const { aliases } = readAliasTable(language)

  test("every Fluent icon is joined to its emoji", () => {
    const iconIds = Object.keys(icons).filter(
      (id) => !SKIN_TONE_SUFFIX.test(id),
    )

    expect(listUnknownIds(iconIds, language)).toEqual([])
  })

  test("the alias table names only existing symbols", () => {
    expect(listUnknownIds(Object.keys(aliases), language)).toEqual([])
  })

  test("every symbol that is labelled by an alias has one", () => {
    expect(
      [...DRAWING_IDS, ...CORE_SYMBOL_IDS].filter((id) => !aliases[id]),
    ).toEqual([])
  })
})

test.each([
  ["CORE_SYMBOL_IDS", CORE_SYMBOL_IDS],
  ["RESTRICTED_SYMBOL_IDS", [...RESTRICTED_SYMBOL_IDS]],
  ["SYMBOL_IDS_BY_ROLE", Object.values(SYMBOL_IDS_BY_ROLE).flat()],
])("%s names only existing symbols", (_, ids) => {
  expect(listUnknownIds(ids)).toEqual([])
})

test("no drawing has the id of a Fluent icon", () => {
  expect(DRAWING_IDS.filter((id) => id in icons)).toEqual([])
})
