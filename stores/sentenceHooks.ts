import { useDeferredValue } from "react"
import { useStore } from "zustand"

import { getCardsByIds } from "@/domain/cardIndex"
import type { Card } from "@/domain/records"
import { useAppContext } from "@/stores/appContext"
import { useRecordsState } from "@/stores/recordsHooks"

/** The value is deferred, so that Card display is painted before the strip beneath it. */
export function useSentenceCards(): readonly Card[] {
  const cardIds = useStore(
    useAppContext().sentenceStore,
    (state) => state.cardIds,
  )
  const cards = useRecordsState(({ records }) => records.cards)
  return getCardsByIds(cards, useDeferredValue(cardIds))
}
