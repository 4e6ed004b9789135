import type { Language } from "@/domain/languages"

/** A pattern, and the replacements for it that can give a dictionary form. */
type InflectionRule = [pattern: RegExp, ...replacements: string[]]

const MIN_FORM_LENGTH = 3

// The patterns apply to folded text (see splitWords), so they contain no accents.
const INFLECTION_RULES: Record<Language, InflectionRule[]> = {
  en: [
    [/([^s])s$/, "$1"],
    [/(s|x|ch|sh|o)es$/, "$1"],
    [/(ies|ied|ier|iest)$/, "y"],
    [/ves$/, "f", "fe"],
    [/(.)\1(ing|ed|est)$/, "$1"],
    [/(ing|ed)$/, "e", ""],
    [/([^s])$/, "$1s"],
    [/y$/, "ies"],
    [/(...)e?$/, "$1ing"],
    [/(..)our/, "$1or"],
    [/tre(s?)$/, "ter$1"],
  ],
  de: [
    [/([aou])e/g, "$1"],
    [/[ens]$/, ""],
    [/(en|er|es|em|ern|in|innen)$/, ""],
    [/(chen|lein)$/, "", "e"],
    [/(e|st|t)$/, "en"],
    [/^ge(.+)(t|en)$/, "$1en"],
    [/$/, "n", "e"],
  ],
  es: [
    [/s$/, ""],
    [/es$/, ""],
    [/ces$/, "z"],
    [/c?it([oa])s?$/, "$1", "e", ""],
    [/r(me|te|se|nos|lo|la)$/, "r"],
    [/([ai]d|os)as?$/, "$1o"],
    [/(ando|amos)$/, "ar"],
    [/(iendo|emos|imos)$/, "er", "ir"],
    [/$/, "s", "es"],
  ],
  fr: [
    [/[sx]$/, ""],
    [/aux$/, "al"],
    [/ees?$/, "e"],
    [/euses?$/, "eux", "eur"],
    [/(e|ez|ons)$/, "er"],
    [/$/, "s"],
  ],
  it: [
    [/([cg])h[ie]$/, "$1o", "$1a"],
    [/i$/, "o", "e", "io"],
    [/e$/, "a", "ia"],
    [/(at|it|os)a$/, "$1o"],
    [/r(mi|ti|si|ci)$/, "re"],
    [/(ando|endo|iamo)$/, "are", "ere", "ire"],
    [/[oe]$/, "i"],
    [/a$/, "e"],
  ],
  pl: [
    [/k(i|a|u|iem|ow|ami)$/, "ek"],
    [/(ami|ach|ow|om|i?em)$/, "", "a", "o", "y", "i"],
    [/[aeiuy]$/, "a", "", "o", "y", "i", "e"],
    [/(am|amy|asz)$/, "ac"],
    [/(uje|ujemy|ujesz|owanie)$/, "owac"],
    [/anie$/, "ac"],
    [/$/, "y", "i"],
  ],
  pt: [
    [/s$/, ""],
    [/es$/, ""],
    [/(oes|aes)$/, "ao"],
    [/is$/, "l"],
    [/ns$/, "m"],
    [/z?inh([oa])s?$/, "$1", "e", ""],
    [/([ai]d|os)as?$/, "$1o"],
    [/(ndo|mos)$/, "r"],
    [/$/, "s"],
  ],
}

/**
 * Returns `word`, then its candidate dictionary forms, likeliest first. Most candidates are not
 * words and match nothing. Unlike stemming, this never merges two words that are both indexed.
 */
export function listWordForms(word: string, language: Language): string[] {
  if (word.length < MIN_FORM_LENGTH) return [word]
  const forms = INFLECTION_RULES[language]
    .flatMap(([pattern, ...replacements]) =>
      replacements.map((replacement) => word.replace(pattern, replacement)),
    )
    .filter((form) => form.length >= MIN_FORM_LENGTH)
  return [...new Set([word, ...forms])]
}

/** Returns every combination of the forms of `words` as a search key, the typed phrase first. */
export function listPhraseForms(words: string[], language: Language): string[] {
  return words
    .map((word) => listWordForms(word, language))
    .reduce((phrases, forms) =>
      phrases.flatMap((phrase) => forms.map((form) => `${phrase} ${form}`)),
    )
}

/** Returns whether the main noun follows its qualifiers: "apple juice", but "zumo de manzana". */
export function isHeadFinal(language: Language): boolean {
  return language === "en" || language === "de"
}
