import { getNextSortOrder, moveToIndex } from "@/domain/ordering"
import type { BoardRecords, Card, Category } from "@/domain/records"
import { countCharacters, normalizeText } from "@/domain/text"

export const MAX_LABEL_LENGTH = 40
export const MAX_PHRASE_LENGTH = 200
export const MAX_QUICK_CARD_COUNT = 4

export type LabelError = "labelBlank" | "labelTooLong"

type CardFields = Omit<Card, "sortOrder" | "createdAt" | "updatedAt">

export function validateLabel(label: string): LabelError | null {
  const length = countCharacters(label)
  if (length === 0) return "labelBlank"
  return length > MAX_LABEL_LENGTH ? "labelTooLong" : null
}

export function validatePhrase(phrase: string): "phraseTooLong" | null {
  return countCharacters(phrase) > MAX_PHRASE_LENGTH ? "phraseTooLong" : null
}

/** Returns whether the quick bar has a free slot for the card with `ownId`. */
export function canBeQuickCard(
  cards: readonly Card[],
  ownId?: string,
): boolean {
  return (
    cards.filter((card) => card.isQuick && card.id !== ownId).length <
    MAX_QUICK_CARD_COUNT
  )
}

export function getSpokenText({
  label,
  phrase,
}: Pick<Card, "label" | "phrase">): string {
  return phrase || label
}

/**
 * Updates the card with `fields.id`, or adds it when there is none. A new or moved card goes
 * last in its category, and a moved card stops being the cover of the previous one.
 */
export function upsertCard(
  records: BoardRecords,
  fields: CardFields,
  timestamp: string,
): BoardRecords {
  const existing = records.cards.find(({ id }) => id === fields.id)
  const others = records.cards.filter((card) => card !== existing)
  const keepsCategory = existing?.categoryId === fields.categoryId
  const card: Card = {
    ...fields,
    label: normalizeText(fields.label),
    phrase: normalizeText(fields.phrase),
    sortOrder: keepsCategory
      ? existing.sortOrder
      : getNextSortOrder(filterByCategory(others, fields.categoryId)),
    createdAt: existing?.createdAt ?? timestamp,
    updatedAt: timestamp,
  }
  return {
    ...records,
    categories: keepsCategory
      ? records.categories
      : clearCoverCard(records.categories, card.id),
    cards: [...others, card],
  }
}

export function removeCard(
  records: BoardRecords,
  cardId: string,
): BoardRecords {
  return {
    ...records,
    categories: clearCoverCard(records.categories, cardId),
    cards: records.cards.filter(({ id }) => id !== cardId),
  }
}

export function reorderCard(
  records: BoardRecords,
  card: Pick<Card, "id" | "categoryId">,
  targetIndex: number,
): BoardRecords {
  const siblings = filterByCategory(records.cards, card.categoryId)
  return {
    ...records,
    cards: moveToIndex(records.cards, siblings, card.id, targetIndex),
  }
}

function filterByCategory(cards: readonly Card[], categoryId: string): Card[] {
  return cards.filter((card) => card.categoryId === categoryId)
}

function clearCoverCard(
  categories: readonly Category[],
  cardId: string,
): readonly Category[] {
  if (!categories.some((category) => category.coverCardId === cardId))
    return categories
  return categories.map((category) =>
    category.coverCardId === cardId
      ? { ...category, coverCardId: null }
      : category,
  )
}
