import type { SymbolEntry } from "@/domain/symbols/catalog"
import { parseIdList } from "@/domain/symbols/idList"
import {
  findByAnyText,
  findByKeyword,
  findByPartialName,
} from "@/domain/symbols/lookups"
import { matchPhrase, type PhraseMatch } from "@/domain/symbols/phrase"
import { getSearchKey, splitWords } from "@/domain/symbols/searchText"
import type { SymbolIndex } from "@/domain/symbols/symbolIndex"
import { isHeadFinal } from "@/domain/symbols/wordForms"
import { normalizeText } from "@/domain/text"

const MAX_QUERY_WORD_COUNT = 12

/** The roles of the words in a phrase, in the order in which their symbols are suggested. */
const WORD_ROLES = [
  "negation",
  "topic",
  "guess",
  "action",
  "modifier",
  "auxiliary",
  "pronoun",
] as const

type WordRole = (typeof WORD_ROLES)[number]

/** A named symbol that is not listed here is a topic. */
export const SYMBOL_IDS_BY_ROLE: Partial<Record<WordRole, string[]>> = {
  negation: parseIdList("not cross-mark thumbs-down"),
  action: parseIdList(`
    eat drink play sit eyes ear speaking-head open close turn-on turn-off soap
    face-with-head-bandage more finished again wait red-heart waving-hand thank-you
  `),
  modifier: parseIdList(`
    go give in out on off under up-arrow down-arrow big little same different hot-face cold-face
    red-circle orange-circle yellow-circle green-circle blue-circle purple-circle brown-circle
    black-circle white-circle pink-heart grey-heart alarm-clock red-question-mark
    keycap-1 keycap-2 keycap-3 keycap-4 keycap-5 keycap-6 keycap-7 keycap-8 keycap-9 keycap-10
  `),
  auxiliary: parseIdList("want thumbs-up folded-hands"),
  pronoun: parseIdList(
    "i you mine busts-in-silhouette backhand-index-pointing-down",
  ),
}

function getRoleIndex({ symbols, isName }: PhraseMatch): number {
  const listedRole = WORD_ROLES.find((role) =>
    SYMBOL_IDS_BY_ROLE[role]?.includes(symbols[0]?.id ?? ""),
  )
  return WORD_ROLES.indexOf(isName ? (listedRole ?? "topic") : "guess")
}

/** Accents are ignored in a match, but decide between two: Portuguese "avó" and "avô". */
function preferTypedAccents(
  { words, symbols }: PhraseMatch,
  query: string,
): SymbolEntry[] {
  const typedText = normalizeText(query).toLowerCase()
  const isTyped = (name: string): boolean =>
    typedText.includes(name.toLowerCase()) &&
    getSearchKey(name) === words.join(" ")
  return [...symbols.filter(({ names }) => names.some(isTyped)), ...symbols]
}

/** Returns keyword matches from the group of the best symbol: a pie for "apple", no facepalm for "again". */
function findAlternatives(
  index: SymbolIndex,
  { words, symbols }: PhraseMatch,
): SymbolEntry[] {
  const bestGroup = symbols[0]?.group
  const isInBestGroup = ({ group }: SymbolEntry): boolean => group === bestGroup
  // Faces share keywords across opposite moods: "pain" is on a smiling face.
  if (bestGroup === "feelings")
    return findByPartialName(index, words).filter(isInBestGroup)
  return findByKeyword(index, words.join(" ")).filter(isInBestGroup)
}

function splitQuery(query: string): string[] {
  return splitWords(query).slice(0, MAX_QUERY_WORD_COUNT)
}

/** Returns the symbols that fit a card's label, best first; none when nothing fits. */
export function suggestSymbols(
  index: SymbolIndex,
  query: string,
): SymbolEntry[] {
  const words = splitQuery(query)
  const matches = matchPhrase(index, words)
  if (isHeadFinal(index.language)) matches.reverse()
  matches.sort((a, b) => getRoleIndex(a) - getRoleIndex(b))

  const symbols = [
    ...(index.restrictedSymbolsByName.get(words.join(" ")) ?? []),
    ...matches.flatMap((match) => preferTypedAccents(match, query)),
    ...(matches[0] ? findAlternatives(index, matches[0]) : []),
  ]
  return [...new Set(symbols)]
}

/** Returns the library's results: every suggestion, then every looser match. */
export function findSymbols(index: SymbolIndex, query: string): SymbolEntry[] {
  return [
    ...new Set([
      ...suggestSymbols(index, query),
      ...findByAnyText(index, splitQuery(query)),
    ]),
  ]
}
