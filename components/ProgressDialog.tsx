import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Button from "@/components/Button"
import Dialog from "@/components/Dialog"
import ProgressBar from "@/components/ProgressBar"
import { useWakeLock } from "@/components/useWakeLock"

type Props = {
  title: string
  message?: string
  /** From 0 to 1. */
  fraction: number
  onCancel(): void
}

/** Shows the progress of long work, and keeps the screen on so that the system does not suspend it. */
export default function ProgressDialog({
  title,
  message,
  fraction,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation()
  useWakeLock()

  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <ProgressBar label={title} fraction={fraction} />
      <Button
        isLarge
        variant="neutral"
        label={t("common.cancel")}
        onPress={onCancel}
      />
    </Dialog>
  )
}
