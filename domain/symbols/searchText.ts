const COMBINING_MARKS = /[\u0300-\u036f]/g
const WORDS = /[a-z0-9]+/g

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  ł: "l",
  œ: "oe",
  æ: "ae",
}

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .replace(/[ßłœæ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
  return foldedText.match(WORDS) ?? []
}

/** Returns the form in which names are compared: "Ice-Cream!" becomes "ice cream". */
export function getSearchKey(text: string): string {
  return splitWords(text).join(" ")
}
