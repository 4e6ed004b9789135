/** Splits whitespace-separated symbol ids, a form that keeps a long list compact. */
export function parseIdList(text: string): string[] {
  return text.trim().split(/\s+/)
}
