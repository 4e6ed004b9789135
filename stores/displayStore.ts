import { createStore, type StoreApi } from "zustand"

type DisplayState = {
  /** The card on Card display, or null while it is closed. */
  cardId: string | null
  showCard(cardId: string): void
  closeDisplay(): void
}

export type DisplayStore = StoreApi<DisplayState>

export function createDisplayStore(): DisplayStore {
  return createStore<DisplayState>((set) => ({
    cardId: null,
    showCard: (cardId) => set({ cardId }),
    closeDisplay: () => set({ cardId: null }),
  }))
}
