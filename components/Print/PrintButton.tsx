import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Button from "@/components/Button"
import PrintJobDialog from "@/components/Print/PrintJobDialog"
import { usePrintJob } from "@/components/Print/usePrintJob"
import type { PrintRequest } from "@/domain/printLayout"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

/** Owns the print job, so that its progress does not render the rest of the screen again. */
export default function PrintButton({
  request,
}: {
  request: PrintRequest
}): ReactNode {
  const { t } = useTranslation()
  const { job, startJob, resetJob } = usePrintJob()

  return (
    <>
      <Button
        isLarge
        icon="printer"
        maxFontScale={MAX_FIXED_FONT_SCALE}
        label={t("print.action")}
        isDisabled={request.pages.length === 0}
        isBusy={job.status === "loading" || job.status === "printing"}
        onPress={() => void startJob(request)}
      />
      <PrintJobDialog job={job} onDismiss={resetJob} />
    </>
  )
}
