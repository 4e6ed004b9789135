import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Section from "@/components/Settings/Section"
import type { SectionProps } from "@/components/Settings/SettingsPage"
import SwitchRow from "@/components/SwitchRow"
import { isQuietModeActive } from "@/domain/settings"

export default function SensorySection({
  settings,
  onChange,
}: SectionProps): ReactNode {
  const { t } = useTranslation()

  return (
    <Section title={t("settings.access.sensory")} icon="eye">
      <SwitchRow
        title={t("settings.access.quiet.title")}
        description={t("settings.access.quiet.description")}
        isOn={isQuietModeActive(settings)}
        isDisabled={!settings.stripOn}
        onChange={(quietSentencesOn) => onChange({ quietSentencesOn })}
      />
      <SwitchRow
        title={t("settings.access.picturesOnly.title")}
        description={t("settings.access.picturesOnly.description")}
        isOn={settings.picturesOnlyOn}
        onChange={(picturesOnlyOn) => onChange({ picturesOnlyOn })}
      />
    </Section>
  )
}
