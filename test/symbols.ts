import iconIdsByHexcode from "@iconify-json/fluent-emoji-flat/chars.json"

import type { Language } from "@/domain/languages"
import { buildCatalog } from "@/domain/symbols/catalog"
import type { SymbolSet } from "@/domain/symbols/symbolSet"
import { DRAWING_IDS } from "@/domain/symbols/symbolSvg"
import { loadSymbolSet } from "@/utils/loadSymbolSet"

const symbolSets: Partial<Record<Language, Promise<SymbolSet>>> = {}

/** Loads each language once per test file. Needs real timers. */
export function getSymbolSet(language: Language = "en"): Promise<SymbolSet> {
  return (symbolSets[language] ??= loadSymbolSet(language))
}

export async function getSuggestedIds(
  query: string,
  language?: Language,
): Promise<string[]> {
  const symbolSet = await getSymbolSet(language)
  return symbolSet.suggestSymbols(query).map(({ id }) => id)
}

export function readAliasTable(language: Language) {
  return jest.requireActual(`@/locales/${language}/symbolAliases.json`)
}

/** Returns every symbol, the restricted ones included. */
export function buildTestCatalog(language: Language) {
  return buildCatalog({
    emojis: jest.requireActual(`emojibase-data/${language}/compact.json`),
    iconIdsByHexcode,
    drawingIds: DRAWING_IDS,
    aliasTable: readAliasTable(language),
  })
}
