import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import type { EditScreenProps } from "@/app/routes"
import EditorScreen from "@/components/EditorScreen"
import Logo from "@/components/Logo"
import ScrollBody from "@/components/ScrollBody"
import CreditsSection from "@/components/Settings/CreditsSection"
import Text from "@/components/Text"
import { useServices } from "@/stores/appContext"
import { spacing } from "@/utils/theme"

export default function AboutScreen({
  navigation,
}: EditScreenProps<"About">): ReactNode {
  const { t } = useTranslation()
  const { system } = useServices()

  return (
    <EditorScreen title={t("settings.about.title")} onBack={navigation.goBack}>
      <ScrollBody>
        <View style={styles.summary}>
          <Logo size={88} />
          <Text size="title" isBold isCentered style={styles.name}>
            {t("common.appName")}
          </Text>
          <Text isCentered>{t("settings.about.tagline")}</Text>
          <Text size="caption" color="onSurfaceVariant" isCentered>
            {t("settings.about.version", { version: system.appVersion })}
          </Text>
        </View>
        <CreditsSection />
      </ScrollBody>
    </EditorScreen>
  )
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.xs, paddingTop: spacing.sm },
  name: { marginTop: spacing.xs },
})
