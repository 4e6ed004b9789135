import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { EditScreenProps } from "@/app/routes"
import PagesSection from "@/components/Settings/PagesSection"
import ScanningSection from "@/components/Settings/ScanningSection"
import SensorySection from "@/components/Settings/SensorySection"
import SettingsPage from "@/components/Settings/SettingsPage"

export default function AccessSettingsScreen({
  navigation,
}: EditScreenProps<"AccessSettings">): ReactNode {
  const { t } = useTranslation()

  return (
    <SettingsPage title={t("settings.access.title")} onBack={navigation.goBack}>
      {(sectionProps) => (
        <>
          <PagesSection {...sectionProps} />
          <ScanningSection {...sectionProps} />
          <SensorySection {...sectionProps} />
        </>
      )}
    </SettingsPage>
  )
}
