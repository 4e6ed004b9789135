import type { SymbolEntry } from "@/domain/symbols/catalog"
import {
  findByCompoundHead,
  findByKeyword,
  findByMisspelling,
  findByName,
  findByPartialName,
  findByPrefix,
} from "@/domain/symbols/lookups"
import type { SymbolIndex } from "@/domain/symbols/symbolIndex"

/** Consecutive words of a query, and the symbols that they can mean, best first. */
export type PhraseMatch = {
  words: string[]
  symbols: SymbolEntry[]
  /** False for a guess from a keyword, a prefix or a misspelling. */
  isName: boolean
}

/** Splits `words` from left to right into the longest runs that name a symbol. Unmatched words are dropped. */
export function matchPhrase(
  index: SymbolIndex,
  words: string[],
): PhraseMatch[] {
  const matches: PhraseMatch[] = []
  let remainingWords = words
  while (remainingWords.length > 0) {
    const match =
      matchSeveralWords(index, remainingWords) ??
      matchFirstWord(index, remainingWords)
    remainingWords = remainingWords.slice(match.words.length)
    const isStopWord =
      words.length > 1 && index.stopWords.has(match.words.join(" "))
    if (match.symbols.length > 0 && !isStopWord) matches.push(match)
  }
  return matches
}

function matchSeveralWords(
  index: SymbolIndex,
  remainingWords: string[],
): PhraseMatch | null {
  for (let wordCount = remainingWords.length; wordCount > 1; wordCount--) {
    const words = remainingWords.slice(0, wordCount)
    const symbols = findBySeveralWords(
      index,
      words,
      wordCount === remainingWords.length,
    )
    if (symbols.length > 0) return { words, symbols, isName: true }
  }
  return null
}

function findBySeveralWords(
  index: SymbolIndex,
  words: string[],
  isQueryEnd: boolean,
): SymbolEntry[] {
  const symbols = findByName(index, words)
  if (symbols.length > 0) return symbols
  const isHalfTyped =
    isQueryEnd && findByName(index, words.slice(-1)).length === 0
  return [
    ...(isHalfTyped ? findByPrefix(index, words.join(" ")) : []),
    ...findByPartialName(index, words),
  ]
}

function matchFirstWord(
  index: SymbolIndex,
  [word = "", ...laterWords]: string[],
): PhraseMatch {
  const words = [word]
  const symbols = findByName(index, words)
  if (symbols.length > 0) return { words, symbols, isName: true }
  return {
    words,
    symbols: guessSymbols(index, word, laterWords.length === 0),
    isName: false,
  }
}

function guessSymbols(
  index: SymbolIndex,
  word: string,
  isLastWord: boolean,
): SymbolEntry[] {
  const symbols = [
    ...findByKeyword(index, word),
    ...(isLastWord ? findByPrefix(index, word) : []),
  ]
  if (symbols.length > 0) return symbols
  return [...findByMisspelling(index, word), ...findByCompoundHead(index, word)]
}
