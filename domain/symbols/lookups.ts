import type { Query, SearchOptions } from "minisearch"

import { UNLISTED_RANK, type SymbolEntry } from "@/domain/symbols/catalog"
import { hasReliableKeywords } from "@/domain/symbols/keywordReliability"
import { getSearchKey } from "@/domain/symbols/searchText"
import {
  MAX_NAME_WORD_COUNT,
  type SymbolIndex,
} from "@/domain/symbols/symbolIndex"
import {
  isHeadFinal,
  listPhraseForms,
  listWordForms,
} from "@/domain/symbols/wordForms"

const MIN_PREFIX_LENGTH = 2
const MIN_UNLISTED_PREFIX_LENGTH = 4
const MAX_SYMBOLS_PER_SYNONYM = 6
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
  const candidates = [...keys, words.join("")]
    .map((key) => index.symbolsByName.get(key))
    .filter((symbols) => symbols !== undefined)
  const symbols =
    candidates.find((candidate) => !candidate.every(isUnlistedSign)) ??
    candidates[0]
  return sortByRank(symbols ?? [])
}

/** A sign can have the name of an everyday thing: French "Poissons" is also Pisces. */
function isUnlistedSign({ group, rank }: SymbolEntry): boolean {
  return group === "signs" && rank === UNLISTED_RANK
}

/**
 * Returns the symbols with a name that starts with `prefix`, those whose first name does first.
 * A short prefix completes only to the everyday symbols of the alias table.
 */
export function findByPrefix(
  index: SymbolIndex,
  prefix: string,
): SymbolEntry[] {
  if (prefix.length < MIN_PREFIX_LENGTH) return []
  const symbols = sortByRank(
    queryTextIndex(index, prefix, { fields: ["names"], prefix: true }),
  ).filter(
    ({ rank }) =>
      rank !== UNLISTED_RANK || prefix.length >= MIN_UNLISTED_PREFIX_LENGTH,
  )
  const firstNameMatches = symbols.filter(({ names }) =>
    getSearchKey(names[0] ?? "").startsWith(prefix),
  )
  return [...new Set([...firstNameMatches, ...symbols])]
}

/** Returns the symbols whose Unicode name contains a form of each of `words`: "traffic lights". */
export function findByPartialName(
  index: SymbolIndex,
  words: string[],
): SymbolEntry[] {
  if (words.length > MAX_NAME_WORD_COUNT) return []
  if (words.some((word) => index.stopWords.has(word))) return []
  const queries = words.map((word): Query => ({
    combineWith: "OR",
    queries: listWordForms(word, index.language),
  }))
  return queryTextIndex(
    index,
    { combineWith: "AND", queries },
    { fields: ["nameWords"] },
  ).filter(hasReliableKeywords)
}

function findByWordForm(
  index: SymbolIndex,
  word: string,
  field: "nameWords" | "keywords",
): SymbolEntry[] {
  return (
    listWordForms(word, index.language)
      .map((form) =>
        queryTextIndex(index, form, { fields: [field] }).filter(
          hasReliableKeywords,
        ),
      )
      .find((symbols) => symbols.length > 0) ?? []
  )
}

/**
 * Returns the symbols that have a form of `word` in their Unicode name, then those that have it
 * as a keyword. A keyword that many symbols share is a theme and not a synonym, so only faces
 * match it.
 */
export function findByKeyword(index: SymbolIndex, word: string): SymbolEntry[] {
  if (index.stopWords.has(word)) return []
  const keywordMatches = findByWordForm(index, word, "keywords")
  const isSynonym = keywordMatches.length <= MAX_SYMBOLS_PER_SYNONYM
  return [
    ...findByWordForm(index, word, "nameWords"),
    ...keywordMatches.filter(({ group }) => isSynonym && group !== "feelings"),
    ...keywordMatches.filter(({ group }) => group === "feelings"),
  ]
}

/**
 * Returns the symbols with a name from which `word` differs by one missing or extra letter.
 * A replaced letter does not count, because it usually gives another word: "pocket" and "rocket".
 */
export function findByMisspelling(
  index: SymbolIndex,
  word: string,
): SymbolEntry[] {
  if (word.length < MIN_TYPO_WORD_LENGTH) return []
  const isMisspelled = (name: string): boolean =>
    name.length !== word.length && name[0] === word[0]
  return sortByRank(
    queryTextIndex(index, word, {
      fields: ["names"],
      fuzzy: 1,
      filter: ({ terms }) => terms.some(isMisspelled),
    }),
  )
}

/** Returns the symbols named by the second of two known words that form `word`: "fish" in "goldfish". */
export function findByCompoundHead(
  index: SymbolIndex,
  word: string,
): SymbolEntry[] {
  if (!isHeadFinal(index.language)) return []
  const maxSplitIndex = word.length - MIN_COMPOUND_PART_LENGTH
  for (
    let splitIndex = MIN_COMPOUND_PART_LENGTH;
    splitIndex <= maxSplitIndex;
    splitIndex++
  ) {
    const symbols = findByName(index, [word.slice(splitIndex)])
    if (symbols.length > 0 && isKnownWord(index, word.slice(0, splitIndex)))
      return symbols
  }
  return []
}

function isKnownWord(index: SymbolIndex, word: string): boolean {
  return (
    index.textIndex.search({ queries: listWordForms(word, index.language) })
      .length > 0
  )
}

/** Returns the symbols in which each of `words` starts a name, a word of the Unicode name or a keyword. */
export function findByAnyText(
  index: SymbolIndex,
  words: string[],
): SymbolEntry[] {
  return queryTextIndex(
    index,
    { combineWith: "AND", queries: words },
    { prefix: (word) => word.length >= MIN_PREFIX_LENGTH },
  )
}
