import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import Button from "@/components/Button"
import EmptyState from "@/components/EmptyState"
import GateHint from "@/components/Home/GateHint"
import { useAppContext } from "@/stores/appContext"

export default function EmptyHome({
  onCreateCategory,
}: {
  onCreateCategory(): void
}): ReactNode {
  const { t } = useTranslation()
  const hasPassedGate = useStore(
    useAppContext().inputStore,
    (state) => state.hasPassedGate,
  )

  if (hasPassedGate) {
    return (
      <EmptyState title={t("board.noCategories")}>
        <Button
          isLarge
          icon="plus"
          label={t("board.createFirstCategory")}
          onPress={onCreateCategory}
        />
      </EmptyState>
    )
  }
  return (
    <>
      <GateHint />
      <EmptyState
        title={t("board.noCategories")}
        message={t("board.askGrownUp")}
      />
    </>
  )
}
