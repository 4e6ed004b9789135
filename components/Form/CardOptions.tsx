import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Panel from "@/components/Panel"
import SwitchRow from "@/components/SwitchRow"
import { canBeQuickCard, MAX_QUICK_CARD_COUNT } from "@/domain/cards"
import type { CardDraft } from "@/domain/drafts"
import { useRecordsState } from "@/stores/recordsHooks"

type Props = { draft: CardDraft; onChange(changes: Partial<CardDraft>): void }

export default function CardOptions({
  draft: { id, isHidden, isQuick },
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const hasQuickSlot = useRecordsState(({ records }) =>
    canBeQuickCard(records.cards, id),
  )
  const isQuickDisabled = !hasQuickSlot && !isQuick

  return (
    <Panel>
      <SwitchRow
        title={t("forms.card.quick")}
        description={t(
          isQuickDisabled
            ? "forms.card.quickLimit"
            : "forms.card.quickDescription",
          {
            max: MAX_QUICK_CARD_COUNT,
          },
        )}
        isOn={isQuick}
        isDisabled={isQuickDisabled}
        onChange={(isOn) => onChange({ isQuick: isOn })}
      />
      <SwitchRow
        title={t("forms.card.hide")}
        description={t("forms.card.hideDescription")}
        isOn={isHidden}
        onChange={(isOn) => onChange({ isHidden: isOn })}
      />
    </Panel>
  )
}
