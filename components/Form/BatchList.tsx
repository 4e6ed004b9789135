import { useRef, type ReactNode } from "react"
import type { TextInput } from "react-native"

import BatchRow from "@/components/Form/BatchRow"
import type { Form } from "@/components/Form/useForm"
import { validateLabel } from "@/domain/cards"
import { getVisibleError, type CardBatchDraft } from "@/domain/drafts"

/** One row for each photo of Add several. The keyboard's return key moves to the next label. */
export default function BatchList({
  form: { draft, hasSubmitted, updateDraft },
}: {
  form: Form<CardBatchDraft>
}): ReactNode {
  const inputsRef = useRef(new Map<string, TextInput | null>())

  function setLabel(cardId: string, label: string): void {
    updateDraft(({ cards }) => ({
      cards: cards.map((card) =>
        card.id === cardId ? { ...card, label } : card,
      ),
    }))
  }

  function removeRow(cardId: string): void {
    updateDraft(({ cards }) => ({
      cards: cards.filter(({ id }) => id !== cardId),
    }))
  }

  return draft.cards.map((card, index) => {
    const nextCardId = draft.cards[index + 1]?.id
    return (
      <BatchRow
        key={card.id}
        card={card}
        position={index + 1}
        isLast={nextCardId === undefined}
        error={getVisibleError(validateLabel(card.label), hasSubmitted)}
        inputRef={(input) => void inputsRef.current.set(card.id, input)}
        onChangeLabel={(label) => setLabel(card.id, label)}
        onSubmit={() =>
          nextCardId && inputsRef.current.get(nextCardId)?.focus()
        }
        onRemove={() => removeRow(card.id)}
      />
    )
  })
}
