import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Section from "@/components/Settings/Section"
import type { SectionProps } from "@/components/Settings/SettingsPage"
import SwitchRow from "@/components/SwitchRow"
import { isSlideAllowed } from "@/domain/settings"

export default function PagesSection({
  settings,
  onChange,
}: SectionProps): ReactNode {
  const { t } = useTranslation()

  return (
    <Section title={t("settings.access.touch")} icon="target">
      <SwitchRow
        title={t("settings.access.pages.title")}
        description={t("settings.access.pages.description")}
        isOn={settings.pagesOn}
        onChange={(pagesOn) => onChange({ pagesOn })}
      />
      <SwitchRow
        title={t("settings.access.slide.title")}
        description={t("settings.access.slide.description")}
        isOn={isSlideAllowed(settings)}
        isDisabled={!settings.pagesOn}
        onChange={(slideToleranceOn) => onChange({ slideToleranceOn })}
      />
    </Section>
  )
}
