import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Dropdown from "@/components/Dropdown"
import Row from "@/components/Row"
import Section from "@/components/Settings/Section"
import type { SectionProps } from "@/components/Settings/SettingsPage"
import { getLanguageName } from "@/domain/languageNames"
import { LANGUAGES } from "@/domain/languages"

export default function LanguageSection({
  settings,
  onChange,
}: SectionProps): ReactNode {
  const { t } = useTranslation()
  const options = [
    { value: null, label: t("settings.language.device") },
    ...LANGUAGES.map((value) => ({ value, label: getLanguageName(value) })),
  ]

  return (
    <Section title={t("settings.language.title")} icon="globe">
      <Row
        title={t("settings.language.title")}
        description={t("settings.language.description")}
      >
        <Dropdown
          label={t("settings.language.title")}
          options={options}
          value={settings.language}
          onChange={(language) => onChange({ language })}
        />
      </Row>
    </Section>
  )
}
