import { sortByOrder } from "@/domain/ordering"
import type { Card } from "@/domain/records"

type CardIndex = {
  cardsById: ReadonlyMap<string, Card>
  /** Each list is in display order. */
  cardsByCategoryId: ReadonlyMap<string, readonly Card[]>
  /** Visible quick cards, oldest first, so that reordering a category does not move them. */
  quickCards: readonly Card[]
}

const indexCache = new WeakMap<readonly Card[], CardIndex>()

/** Returns lookup tables for `cards`, built once per array. */
export function getCardIndex(cards: readonly Card[]): CardIndex {
  const index = indexCache.get(cards) ?? buildCardIndex(cards)
  indexCache.set(cards, index)
  return index
}

function buildCardIndex(cards: readonly Card[]): CardIndex {
  const cardsById = new Map<string, Card>()
  const cardsByCategoryId = new Map<string, Card[]>()
  const sortedCards = sortByOrder(cards)
  for (const card of sortedCards) {
    cardsById.set(card.id, card)
    const siblings = cardsByCategoryId.get(card.categoryId) ?? []
    siblings.push(card)
    cardsByCategoryId.set(card.categoryId, siblings)
  }
  const quickCards = sortedCards
    .filter((card) => card.isQuick && !card.isHidden)
    .sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    )
  return { cardsById, cardsByCategoryId, quickCards }
}

/** Returns the card for each of `cardIds`, leaving out unknown ids. */
export function getCardsByIds(
  cards: readonly Card[],
  cardIds: readonly string[],
): Card[] {
  const { cardsById } = getCardIndex(cards)
  return cardIds.flatMap((cardId) => cardsById.get(cardId) ?? [])
}
