import MiniSearch from "minisearch"

import { chunkArray } from "@/domain/arrays"
import type { Language } from "@/domain/languages"
import {
  buildCatalog,
  type CatalogSources,
  type SymbolEntry,
} from "@/domain/symbols/catalog"
import { RESTRICTED_SYMBOL_IDS } from "@/domain/symbols/restrictedSymbols"
import { getSearchKey, splitWords } from "@/domain/symbols/searchText"

/** `id` is an index into the catalog. Each text field holds its terms, joined by TERM_SEPARATOR. */
type SearchDocument = {
  id: number
  names: string
  nameWords: string
  keywords: string
}

export type SymbolIndex = {
  language: Language
  catalog: SymbolEntry[]
  stopWords: Set<string>
  symbolsByName: Map<string, SymbolEntry[]>
  /** Restricted symbols are in no other lookup, so no loose match can reach them. */
  restrictedSymbolsByName: Map<string, SymbolEntry[]>
  textIndex: MiniSearch<SearchDocument>
}

const TERM_SEPARATOR = "|"
/** One word of a longer name says little about the symbol: "face holding back tears". */
export const MAX_NAME_WORD_COUNT = 3
const SYMBOLS_PER_CHUNK = 60

/** Awaits `yieldControl` between chunks of work, so that the caller can let input events run. */
export async function buildSymbolIndex(
  language: Language,
  sources: CatalogSources,
  yieldControl: () => Promise<void>,
): Promise<SymbolIndex> {
  await yieldControl()
  const index: SymbolIndex = {
    language,
    catalog: buildCatalog(sources),
    stopWords: new Set(splitWords(sources.aliasTable.stopWords)),
    symbolsByName: new Map(),
    restrictedSymbolsByName: new Map(),
    textIndex: new MiniSearch({
      fields: ["names", "nameWords", "keywords"],
      tokenize: (text) => text.split(TERM_SEPARATOR),
    }),
  }
  for (const chunk of chunkArray(
    [...index.catalog.entries()],
    SYMBOLS_PER_CHUNK,
  )) {
    await yieldControl()
    for (const [catalogIndex, symbol] of chunk)
      addSymbol(index, symbol, catalogIndex)
  }
  return index
}

function addSymbol(
  index: SymbolIndex,
  symbol: SymbolEntry,
  catalogIndex: number,
): void {
  const nameKeys = [...new Set(symbol.names.map(getSearchKey))]
  const isRestricted = RESTRICTED_SYMBOL_IDS.has(symbol.id)
  const symbolsByName = isRestricted
    ? index.restrictedSymbolsByName
    : index.symbolsByName
  for (const key of nameKeys)
    symbolsByName.set(key, [...(symbolsByName.get(key) ?? []), symbol])
  if (isRestricted) return

  const nameWords = splitWords(symbol.unicodeName)
  index.textIndex.add({
    id: catalogIndex,
    names: nameKeys.join(TERM_SEPARATOR),
    nameWords:
      nameWords.length <= MAX_NAME_WORD_COUNT
        ? nameWords.join(TERM_SEPARATOR)
        : "",
    keywords: symbol.keywords.map(getSearchKey).join(TERM_SEPARATOR),
  })
}
