const WHITESPACE_RUN = /[\s\p{Cc}]+/gu
const INVISIBLE_TEXT = /^[\s\p{Cf}]*$/u

/** Returns `text` in NFC, on one line, trimmed. Text with no visible character becomes "". */
export function normalizeText(text: string): string {
  const singleLine = text.normalize("NFC").replace(WHITESPACE_RUN, " ").trim()
  return INVISIBLE_TEXT.test(singleLine) ? "" : singleLine
}

/** Returns the length that `text` is stored with, in code points. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length
}

/** Returns the first code point of `text` in upper case, or "" for blank text. */
export function getInitial(text: string): string {
  return (Array.from(normalizeText(text))[0] ?? "").toUpperCase()
}
