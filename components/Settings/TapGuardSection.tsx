import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Row from "@/components/Row"
import Section from "@/components/Settings/Section"
import type { SectionProps } from "@/components/Settings/SettingsPage"
import StepperRow from "@/components/Settings/StepperRow"
import TapTestRow from "@/components/Settings/TapTestRow"
import Text from "@/components/Text"
import { HOLD_MS_RANGE, LOCKOUT_MS_RANGE } from "@/domain/settings"

export default function TapGuardSection({
  settings,
  onChange,
}: SectionProps): ReactNode {
  const { t } = useTranslation()

  function formatMilliseconds(value: number): string {
    return t("settings.milliseconds", { value })
  }

  return (
    <Section title={t("settings.tapGuard.title")} icon="shield">
      <StepperRow
        title={t("settings.tapGuard.hold")}
        value={settings.holdMs}
        range={HOLD_MS_RANGE}
        formatValue={formatMilliseconds}
        onChange={(holdMs) => onChange({ holdMs })}
      />
      <StepperRow
        title={t("settings.tapGuard.lockout")}
        value={settings.lockoutMs}
        range={LOCKOUT_MS_RANGE}
        formatValue={formatMilliseconds}
        onChange={(lockoutMs) => onChange({ lockoutMs })}
      />
      <TapTestRow
        // A result is valid only for the values that it was measured with.
        key={`${settings.holdMs}-${settings.lockoutMs}`}
        holdMs={settings.holdMs}
        lockoutMs={settings.lockoutMs}
      />
      <Row title={t("settings.tapGuard.editHold")}>
        <Text isBold color="onSurfaceVariant">
          {t("settings.seconds", { value: settings.editHoldMs / 1000 })}
        </Text>
      </Row>
    </Section>
  )
}
