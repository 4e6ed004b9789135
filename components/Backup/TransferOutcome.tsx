import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import AnnouncedNotice from "@/components/Backup/AnnouncedNotice"
import TransferErrorNotice from "@/components/Backup/TransferErrorNotice"
import Notice from "@/components/Notice"
import type { TransferState } from "@/stores/backup/transferStore"

/** The error or the result of the last operation. */
export default function TransferOutcome({
  transfer: { step, error, revertBackupStatus },
}: {
  transfer: TransferState
}): ReactNode {
  const { t } = useTranslation()

  if (error) return <TransferErrorNotice error={error} />
  if (step.name === "shared") {
    return (
      <>
        <AnnouncedNotice
          title={t("backup.shared.title")}
          message={t("backup.shared.message")}
          action={{
            label: t("backup.shared.notSaved"),
            onPress: revertBackupStatus,
          }}
        />
        {step.missingFileCount > 0 && (
          <Notice
            variant="error"
            message={t("backup.shared.missingFiles", {
              count: step.missingFileCount,
            })}
          />
        )}
      </>
    )
  }
  if (step.name === "restored") {
    return (
      <>
        <AnnouncedNotice
          icon="check-circle"
          title={t("backup.restore.doneTitle")}
          message={t("backup.restore.doneMessage")}
        />
        {step.skippedFileCount > 0 && (
          <Notice
            variant="error"
            message={t("backup.restore.skippedFiles", {
              count: step.skippedFileCount,
            })}
          />
        )}
      </>
    )
  }
  return null
}
