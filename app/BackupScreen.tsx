import { useFocusEffect } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { EditScreenProps } from "@/app/routes"
import { useBackPressInterceptor } from "@/app/useBackPressInterceptor"
import BackupStatusCard from "@/components/Backup/BackupStatusCard"
import TransferFlow from "@/components/Backup/TransferFlow"
import TransferOutcome from "@/components/Backup/TransferOutcome"
import EditorScreen from "@/components/EditorScreen"
import LinkRow from "@/components/LinkRow"
import ScrollBody from "@/components/ScrollBody"
import Section from "@/components/Settings/Section"
import { useTransfer } from "@/stores/backup/transferStore"
import { LIGHT_THEME } from "@/utils/theme"
import { useAppLanguage } from "@/utils/useAppLanguage"

export default function BackupScreen({
  navigation,
}: EditScreenProps<"Backup">): ReactNode {
  const { t } = useTranslation()
  const language = useAppLanguage()
  const transfer = useTransfer()
  const { step, error, operation } = transfer
  useBackPressInterceptor("contents" in step, transfer.closeFile)
  // The Import boards screen can also restore a backup.
  useFocusEffect(transfer.refreshBackupStatus)

  return (
    <TransferFlow
      transfer={transfer}
      onShowCategories={() => navigation.popTo("EditCategories")}
    >
      <EditorScreen title={t("backup.title")} onBack={navigation.goBack}>
        {/* The key scrolls a new notice into view. */}
        <ScrollBody key={error ?? step.name}>
          <TransferOutcome transfer={transfer} />
          <Section icon="archive" title={t("backup.backupSection")}>
            <BackupStatusCard
              status={transfer.backupStatus}
              isBusy={operation === "backup"}
              onSave={() =>
                transfer.startBackup({
                  locale: language,
                  categoryColors: LIGHT_THEME.categoryColors,
                })
              }
            />
            <LinkRow
              title={t("backup.restoreBackup")}
              description={t("backup.restoreHint")}
              onPress={() => transfer.pickArchive("restore", language)}
            />
          </Section>
          <Section icon="download" title={t("backup.importSection")}>
            <LinkRow
              title={t("backup.importBoards")}
              description={t("backup.importHint")}
              onPress={() => navigation.navigate("ImportBoards")}
            />
          </Section>
          <Section icon="printer" title={t("backup.printSection")}>
            <LinkRow
              title={t("backup.printCards")}
              description={t("backup.printHint")}
              onPress={() => navigation.navigate("Print")}
            />
          </Section>
        </ScrollBody>
      </EditorScreen>
    </TransferFlow>
  )
}
