import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { EditScreenProps } from "@/app/routes"
import LinkRow from "@/components/LinkRow"
import Notice from "@/components/Notice"
import Panel from "@/components/Panel"
import DisplaySection from "@/components/Settings/DisplaySection"
import LanguageSection from "@/components/Settings/LanguageSection"
import SettingsPage from "@/components/Settings/SettingsPage"
import SpeechSection from "@/components/Settings/SpeechSection"
import TapGuardSection from "@/components/Settings/TapGuardSection"

export default function SettingsScreen({
  navigation,
}: EditScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation()

  return (
    <SettingsPage title={t("settings.title")} onBack={navigation.goBack}>
      {(sectionProps) => (
        <>
          <DisplaySection {...sectionProps} />
          <SpeechSection {...sectionProps} />
          <LanguageSection {...sectionProps} />
          <TapGuardSection {...sectionProps} />
          <Panel>
            <LinkRow
              title={t("settings.access.title")}
              description={t("settings.access.summary")}
              onPress={() => navigation.navigate("AccessSettings")}
            />
            <LinkRow
              title={t("settings.backup.title")}
              description={t("settings.backup.summary")}
              onPress={() => navigation.navigate("Backup")}
            />
            <LinkRow
              title={t("settings.about.title")}
              description={t("settings.about.summary")}
              onPress={() => navigation.navigate("About")}
            />
          </Panel>
          <Notice
            variant="info"
            icon="lock"
            title={t("settings.privacy.title")}
            message={t("settings.privacy.message")}
          />
        </>
      )}
    </SettingsPage>
  )
}
