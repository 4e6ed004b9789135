import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Button from "@/components/Button"
import ButtonRow from "@/components/ButtonRow"
import Dialog from "@/components/Dialog"
import type { IconName } from "@/components/Icon"

type Props = {
  title: string
  message?: string
  header?: ReactNode
  /** Details between the message and the buttons. */
  children?: ReactNode
  confirmLabel: string
  confirmIcon?: IconName
  cancelLabel?: string
  isDestructive?: boolean
  onConfirm(): void
  onCancel(): void
}

export default function ConfirmationDialog({
  children,
  confirmLabel,
  confirmIcon,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: Props): ReactNode {
  const { t } = useTranslation()

  return (
    <Dialog {...dialogProps} onDismiss={onCancel}>
      {children}
      <ButtonRow>
        <Button
          isLarge
          variant="neutral"
          label={cancelLabel ?? t("common.cancel")}
          onPress={onCancel}
        />
        <Button
          isLarge
          variant={isDestructive ? "danger" : "primary"}
          icon={confirmIcon}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  )
}
