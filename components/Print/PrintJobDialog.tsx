import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Button from "@/components/Button"
import ConfirmationDialog from "@/components/ConfirmationDialog"
import Dialog from "@/components/Dialog"
import Notice from "@/components/Notice"
import type { PrintJob } from "@/components/Print/usePrintJob"
import ProgressDialog from "@/components/ProgressDialog"
import { MAX_PAGE_COUNT } from "@/domain/printLayout"

type Props = { job: PrintJob; onDismiss(): void }

/** Renders the dialog for the status of `job`, if that status has one. */
export default function PrintJobDialog({ job, onDismiss }: Props): ReactNode {
  const { t } = useTranslation()

  switch (job.status) {
    case "loading":
      return (
        <ProgressDialog
          title={t("print.preparing")}
          fraction={job.fraction}
          onCancel={onDismiss}
        />
      )
    case "confirming":
      return (
        <ConfirmationDialog
          title={t("print.unreadableTitle", { count: job.unreadableCount })}
          message={t("print.unreadableMessage")}
          confirmLabel={t("print.unreadableConfirm")}
          onConfirm={job.onConfirm}
          onCancel={onDismiss}
        />
      )
    case "failed":
      return (
        <Dialog
          title={t(`print.errors.${job.error}.title`)}
          onDismiss={onDismiss}
        >
          <Notice
            variant="error"
            message={t(`print.errors.${job.error}.message`, {
              limit: MAX_PAGE_COUNT,
            })}
          />
          <Button isLarge label={t("common.ok")} onPress={onDismiss} />
        </Dialog>
      )
    default:
      return null
  }
}
