import type { Query, SearchOptions } from "minisearch"

import type { SymbolEntry } from "@/domain/symbols/catalog"
import { getSearchKey } from "@/domain/symbols/searchText"
import type { SymbolIndex } from "@/domain/symbols/symbolIndex"
import { listPhraseForms, listWordForms } from "@/domain/symbols/wordForms"

const MIN_PREFIX_LENGTH = 2
const MIN_TYPO_WORD_LENGTH = 6
const MIN_COMPOUND_PART_LENGTH = 4
const MAX_INFLECTED_WORD_COUNT = 3

function queryTextIndex(
  index: SymbolIndex,
  query: Query,
  options: SearchOptions,
): SymbolEntry[] {
  return index.textIndex
    .search(query, options)
    .flatMap(({ id }) => index.catalog[id] ?? [])
}

function sortByRank(symbols: SymbolEntry[]): SymbolEntry[] {
  return [...symbols].sort((a, b) => a.rank - b.rank)
}

/** Returns the symbols that have `words`, or failing that an inflection of them, as a whole name. */
export function findByName(index: SymbolIndex, words: string[]): SymbolEntry[] {
  const keys =
    words.length <= MAX_INFLECTED_WORD_COUNT
      ? listPhraseForms(words, index.language)
      : [words.join(" ")]
  // The last key finds a compound that was typed with a space: "tooth brush".
  const symbols = [...keys, words.join("")]
    .map((key) => index.symbolsByName.get(key))
    .find(Boolean)
  return sortByRank(symbols ?? [])
}

/** Returns the symbols with a name that starts with `prefix`. A symbol's first name counts for more than its others. */
export function findByPrefix(
  index: SymbolIndex,
  prefix: string,
): SymbolEntry[] {
  if (prefix.length < MIN_PREFIX_LENGTH) return []
  const symbols = sortByRank(
    queryTextIndex(index, prefix, { fields: ["names"], prefix: true }),
  )
  const firstNameMatches = symbols.filter(({ names }) =>
    getSearchKey(names[0] ?? "").startsWith(prefix),
  )
  return [...new Set([...firstNameMatches, ...symbols])]
}

/** Returns the symbols that have a form of `word` in their Unicode name or among their keywords. */
export function findByKeyword(index: SymbolIndex, word: string): SymbolEntry[] {
  const options = { fields: ["nameWords", "keywords"], boost: { nameWords: 3 } }
  return (
    listWordForms(word, index.language)
      .map((form) => queryTextIndex(index, form, options))
      .find((symbols) => symbols.length > 0) ?? []
  )
}

/** Returns the symbols with a name that is one edit from `word` and starts with the same letters. */
export function findByMisspelling(
  index: SymbolIndex,
  word: string,
): SymbolEntry[] {
  if (word.length < MIN_TYPO_WORD_LENGTH) return []
  const prefix = word.slice(0, MIN_PREFIX_LENGTH)
  return sortByRank(
    queryTextIndex(index, word, {
      fields: ["names"],
      fuzzy: 1,
      filter: ({ terms }) => terms.some((term) => term.startsWith(prefix)),
    }),
  )
}

/** Returns the symbols named by the last part of a German compound: "saft" in "kirschsaft". */
export function findByCompoundHead(
  index: SymbolIndex,
  word: string,
): SymbolEntry[] {
  if (index.language !== "de") return []
  for (
    let start = MIN_COMPOUND_PART_LENGTH;
    start <= word.length - MIN_COMPOUND_PART_LENGTH;
    start++
  ) {
    const symbols = findByName(index, [word.slice(start)])
    if (symbols.length > 0) return symbols
  }
  return []
}

/** Returns the symbols in which each of `words` starts a name, a word of the Unicode name or a keyword. */
export function findByAnyText(
  index: SymbolIndex,
  words: string[],
): SymbolEntry[] {
  return queryTextIndex(
    index,
    { combineWith: "AND", queries: words },
    { prefix: true },
  )
}
