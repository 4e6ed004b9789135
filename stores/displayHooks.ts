import { useStore } from "zustand"

import type { Card } from "@/domain/records"
import { useAppContext } from "@/stores/appContext"
import { useCard } from "@/stores/recordsHooks"

export function useDisplayedCard(): Card | undefined {
  const cardId = useStore(useAppContext().displayStore, (state) => state.cardId)
  return useCard(cardId ?? undefined)
}

export function useIsDisplayOpen(): boolean {
  return useStore(useAppContext().displayStore, ({ cardId }) => cardId !== null)
}
