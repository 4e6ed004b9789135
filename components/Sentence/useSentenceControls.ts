import { useDeferredValue } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { getCardsByIds } from "@/domain/cardIndex"
import { useAppContext } from "@/stores/appContext"
import { useSetting } from "@/stores/recordsHooks"
import type { BoardControl } from "@/stores/selection"

export type SentenceControls = Record<
  "speakAll" | "removeLast" | "clear",
  BoardControl
>

export function useSentenceControls(): SentenceControls {
  const { t } = useTranslation()
  const { recordsStore, sentenceStore, soundStore } = useAppContext()
  const speechOn = useSetting("speechOn")
  const isEmpty = useDeferredValue(
    useStore(sentenceStore, ({ cardIds }) => cardIds.length === 0),
  )

  function speakSentence(): void {
    const cards = getCardsByIds(
      recordsStore.getState().records.cards,
      sentenceStore.getState().cardIds,
    )
    soundStore.getState().playCards(cards)
  }

  return {
    speakAll: {
      id: "speakAll",
      label: t("board.speakAll"),
      startsLockout: true,
      isDisabled: isEmpty || !speechOn,
      onActivate: speakSentence,
    },
    removeLast: {
      id: "removeLast",
      label: t("board.removeLastCard"),
      startsLockout: true,
      isDisabled: isEmpty,
      onActivate: () => sentenceStore.getState().removeLastCard(),
    },
    clear: {
      id: "clear",
      label: t("board.clear"),
      startsLockout: false,
      isDisabled: isEmpty,
      onActivate: () => sentenceStore.getState().clearSentence(),
    },
  }
}
