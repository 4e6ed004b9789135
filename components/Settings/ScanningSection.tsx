import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Section from "@/components/Settings/Section"
import type { SectionProps } from "@/components/Settings/SettingsPage"
import StepperRow from "@/components/Settings/StepperRow"
import SwitchRow from "@/components/SwitchRow"
import { SCAN_INTERVAL_MS_RANGE } from "@/domain/settings"
import { useSoundState } from "@/stores/soundHooks"

export default function ScanningSection({
  settings,
  onChange,
}: SectionProps): ReactNode {
  const { t } = useTranslation()
  const isUnavailable = useSoundState((state) => state.isSpeechUnavailable)
  const canSpeakCues =
    settings.scanningOn && settings.speechOn && !isUnavailable

  return (
    <Section title={t("settings.access.oneMovement")} icon="maximize">
      <SwitchRow
        title={t("settings.access.scanning.title")}
        description={t("settings.access.scanning.description")}
        isOn={settings.scanningOn}
        onChange={(scanningOn) => onChange({ scanningOn })}
      />
      <StepperRow
        title={t("settings.access.pace.title")}
        description={t("settings.access.pace.description")}
        value={settings.scanIntervalMs}
        range={SCAN_INTERVAL_MS_RANGE}
        formatValue={(intervalMs) =>
          t("settings.seconds", { value: intervalMs / 1000 })
        }
        isDisabled={!settings.scanningOn}
        onChange={(scanIntervalMs) => onChange({ scanIntervalMs })}
      />
      <SwitchRow
        title={t("settings.access.cues.title")}
        description={t("settings.access.cues.description")}
        isOn={canSpeakCues && settings.scanCuesOn}
        isDisabled={!canSpeakCues}
        onChange={(scanCuesOn) => onChange({ scanCuesOn })}
      />
    </Section>
  )
}
