import { createStore, type StoreApi } from "zustand"

import { getCardIndex } from "@/domain/cardIndex"
import { addToSentence } from "@/domain/sentence"
import type { RecordsStore } from "@/stores/recordsStore"

type SentenceState = {
  cardIds: readonly string[]
  addCard(cardId: string): void
  removeLastCard(): void
  clearSentence(): void
}

export type SentenceStore = StoreApi<SentenceState>

export function createSentenceStore(recordsStore: RecordsStore): SentenceStore {
  const store = createStore<SentenceState>((set) => ({
    cardIds: [],
    addCard: (cardId) =>
      set(({ cardIds }) => ({ cardIds: addToSentence(cardIds, cardId) })),
    removeLastCard: () =>
      set(({ cardIds }) => ({ cardIds: cardIds.slice(0, -1) })),
    clearSentence: () => set({ cardIds: [] }),
  }))

  recordsStore.subscribe(({ records }, previous) => {
    if (records.cards === previous.records.cards) return
    const { cardsById } = getCardIndex(records.cards)
    store.setState(({ cardIds }) => ({
      cardIds: cardIds.filter((cardId) => cardsById.has(cardId)),
    }))
  })

  return store
}
