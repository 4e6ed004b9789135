import { estimateTextWidth } from "@/domain/textMetrics"

const SOFT_HYPHEN = "\u00AD"
const MIN_PREFIX_LENGTH = 2
/** Covers the error of the width estimate. A soft hyphen in a word that fits is invisible. */
const WIDTH_TOLERANCE = 0.95

const LATIN_WORD_PATTERN = /[a-zÀ-ž]+/gi
const VOWELS = "aeiouyàáâãäąèéêëęìíîïòóôõöùúûü"
const CONSONANT = `[^${VOWELS}]`
/** The consonants that can start a syllable in the app's languages. */
const ONSET = `sch|[cpst]h|[cdrs]z|[bcdfgpt]r|[bcfgp]l|${CONSONANT}`
/** Often silent, so never a syllable of its own. */
const SILENT_SUFFIX = "e[sd]?$"
const END_BEFORE_ING = `[${VOWELS}]{2}${CONSONANT}+(?=ings?$)`
const END_BEFORE_ONSET = `[${VOWELS}]+${CONSONANT}*?(?=(?:${ONSET})(?!${SILENT_SUFFIX})[${VOWELS}])`
const SYLLABLE_END_PATTERN = new RegExp(
  `${END_BEFORE_ING}|${END_BEFORE_ONSET}`,
  "gi",
)

function hyphenateWord(word: string): string {
  return word.replace(SYLLABLE_END_PATTERN, (match, matchIndex: number) =>
    matchIndex + match.length < MIN_PREFIX_LENGTH ? match : match + SOFT_HYPHEN,
  )
}

/**
 * Inserts soft hyphens into each word of `text` that is wider than `lineWidth`, which would otherwise
 * break after the last letter that fits. Syllable boundaries are approximated without a dictionary.
 */
export function hyphenateWideWords(
  text: string,
  fontSize: number,
  lineWidth: number,
): string {
  return text.replace(LATIN_WORD_PATTERN, (word) =>
    estimateTextWidth(word, fontSize) > lineWidth * WIDTH_TOLERANCE
      ? hyphenateWord(word)
      : word,
  )
}
