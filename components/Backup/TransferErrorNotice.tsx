import type { ComponentProps, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Notice from "@/components/Notice"
import {
  BYTES_PER_GB,
  BYTES_PER_MB,
  MAX_BOARD_COUNT,
  MAX_CARD_COUNT,
  MAX_ENTRY_BYTES,
  MAX_FILE_BYTES,
} from "@/domain/openBoard/limits"
import type { TransferState } from "@/stores/backup/transferStore"

const LIMIT_VALUES = {
  maxFileGb: MAX_FILE_BYTES / BYTES_PER_GB,
  maxEntryMb: MAX_ENTRY_BYTES / BYTES_PER_MB,
  maxCardCount: MAX_CARD_COUNT,
  maxBoardCount: MAX_BOARD_COUNT,
}

type Props = Pick<TransferState, "error"> &
  Pick<ComponentProps<typeof Notice>, "action">

export default function TransferErrorNotice({
  error,
  action,
}: Props): ReactNode {
  const { t } = useTranslation()

  if (error === null) return null
  return (
    <Notice
      variant="error"
      action={action}
      title={t("backup.errorTitle")}
      message={
        error === "readOnly"
          ? t("common.writeErrors.readOnly")
          : t(`backup.errors.${error}`, LIMIT_VALUES)
      }
    />
  )
}
