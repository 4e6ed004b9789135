import type { ParsedRecords } from "@/domain/recordParsing"
import { parseBoard, parseSequence } from "@/domain/storedBoard"

export type SelectedCopy = ParsedRecords & { text: string; sequence: number }

type CopySelection<T> = {
  selected: SelectedCopy | null
  unreadableCopies: T[]
  /** Readable, but with a skipped record or a replaced field. */
  damagedCopies: T[]
}

/**
 * Selects the readable copy with the highest sequence; among equals, the first that is intact.
 * Older copies and duplicates are not parsed, so an ordinary load parses the records once.
 */
export function selectCopy<T extends { text: string }>(
  copies: readonly T[],
): CopySelection<T> {
  const unreadableCopies: T[] = []
  const damagedCopies: T[] = []
  const candidates: { copy: T; sequence: number }[] = []
  for (const copy of copies) {
    const sequence = parseSequence(copy.text)
    if (sequence === null) unreadableCopies.push(copy)
    else candidates.push({ copy, sequence })
  }
  candidates.sort((first, second) => second.sequence - first.sequence)

  let selected: SelectedCopy | null = null
  for (const { copy, sequence } of candidates) {
    if (selected !== null && sequence < selected.sequence) break
    if (selected !== null && copy.text === selected.text) continue
    const parsed = parseBoard(copy.text)
    if (parsed === null) {
      unreadableCopies.push(copy)
      continue
    }
    if (parsed.isDamaged) damagedCopies.push(copy)
    if (selected === null || (selected.isDamaged && !parsed.isDamaged))
      selected = { ...parsed, text: copy.text, sequence }
  }
  return { selected, unreadableCopies, damagedCopies }
}
