import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import AnnouncedNotice from "@/components/Backup/AnnouncedNotice"
import RecordsSummaryRow from "@/components/Backup/RecordsSummaryRow"
import TransferErrorNotice from "@/components/Backup/TransferErrorNotice"
import Button from "@/components/Button"
import EditorScreen from "@/components/EditorScreen"
import Row from "@/components/Row"
import ScrollBody from "@/components/ScrollBody"
import Section from "@/components/Settings/Section"
import type { Backup } from "@/domain/openBoard/restoreMapping"
import type { TransferState } from "@/stores/backup/transferStore"
import { useRecordsState } from "@/stores/recordsHooks"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

type Props = { fileName: string; backup: Backup; transfer: TransferState }

/** Shows what a backup holds and what it replaces, and asks. */
export default function RestoreReview({
  fileName,
  backup,
  transfer,
}: Props): ReactNode {
  const { t } = useTranslation()
  const records = useRecordsState((state) => state.records)
  const isDestructive = records.categories.length > 0
  const hasDamagedMedia = transfer.error === "damagedMedia"
  const partialRestoreAction = {
    label: t("backup.restore.confirmPartial"),
    onPress: () => transfer.startRestore({ skipsDamagedMedia: true }),
  }

  return (
    <EditorScreen
      title={t("backup.restoreBackup")}
      onCancel={transfer.closeFile}
      footer={
        <Button
          isLarge
          variant={isDestructive ? "danger" : "primary"}
          icon="rotate-ccw"
          maxFontScale={MAX_FIXED_FONT_SCALE}
          label={t("backup.restore.confirm")}
          isDisabled={hasDamagedMedia}
          isBusy={transfer.operation === "restore"}
          onPress={() => transfer.startRestore({ skipsDamagedMedia: false })}
        />
      }
    >
      {/* The key scrolls a new error into view. */}
      <ScrollBody key={transfer.error}>
        <TransferErrorNotice
          error={transfer.error}
          action={hasDamagedMedia ? partialRestoreAction : undefined}
        />
        <AnnouncedNotice
          icon={isDestructive ? "alert-triangle" : "info"}
          title={t("backup.restore.question")}
          message={t(
            isDestructive
              ? "backup.restore.warning"
              : "backup.restore.emptyWarning",
          )}
        />
        <Section icon="archive" title={t("backup.restore.inBackup")}>
          <RecordsSummaryRow records={backup.records} />
          <Row
            title={fileName}
            description={t("backup.status.madeOn", {
              date: new Date(backup.createdAt),
            })}
          />
        </Section>
        <Section icon="smartphone" title={t("backup.restore.onDevice")}>
          <RecordsSummaryRow records={records} />
        </Section>
      </ScrollBody>
    </EditorScreen>
  )
}
