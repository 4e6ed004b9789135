import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Button from "@/components/Button"
import EmptyState from "@/components/EmptyState"
import Screen from "@/components/Screen"
import { useAnnouncement } from "@/utils/useAnnouncement"

/** Replaces the navigator after a render error. */
export default function RecoveryScreen({
  onReturnHome,
}: {
  onReturnHome(): void
}): ReactNode {
  const { t } = useTranslation()
  useAnnouncement(t("common.recovery.title"))

  return (
    <Screen>
      <EmptyState
        icon="life-buoy"
        title={t("common.recovery.title")}
        message={t("common.recovery.message")}
      >
        <Button
          isLarge
          icon="home"
          label={t("common.recovery.action")}
          onPress={onReturnHome}
        />
      </EmptyState>
    </Screen>
  )
}
