import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import BoardSelection from "@/components/Backup/BoardSelection"
import ImportReport from "@/components/Backup/ImportReport"
import RestoreReview from "@/components/Backup/RestoreReview"
import ProgressDialog from "@/components/ProgressDialog"
import type { TransferState } from "@/stores/backup/transferStore"

type Props = {
  transfer: TransferState
  /** The screen's own page, shown while no file is open. */
  children: ReactNode
  onShowCategories(): void
}

/** Shows the page of the current step, under the progress of the running operation. */
export default function TransferFlow(props: Props): ReactNode {
  const { t } = useTranslation()
  const { operation, progress, cancelOperation } = props.transfer

  return (
    <>
      <StepPage {...props} />
      {operation !== null && progress !== null && (
        <ProgressDialog
          title={t(`backup.progress.${operation}`)}
          message={t("backup.progress.hint")}
          fraction={progress}
          onCancel={cancelOperation}
        />
      )}
    </>
  )
}

function StepPage({ transfer, children, onShowCategories }: Props): ReactNode {
  const { step } = transfer

  switch (step.name) {
    case "confirmRestore":
      return (
        <RestoreReview
          fileName={step.contents.fileName}
          backup={step.backup}
          transfer={transfer}
        />
      )
    case "selectBoards":
      return (
        <BoardSelection
          contents={step.contents}
          refusal={step.refusal}
          transfer={transfer}
        />
      )
    case "imported":
      return <ImportReport summary={step.summary} onClose={onShowCategories} />
    default:
      return children
  }
}
