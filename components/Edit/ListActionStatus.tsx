import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import UndoBar from "@/components/Edit/UndoBar"
import Notice from "@/components/Notice"
import { useEditState } from "@/stores/editStore"

/** Shows the outcome of the last list action: its error, and Undo after a delete. */
export default function ListActionStatus(): ReactNode {
  const { t } = useTranslation()
  const deletion = useEditState((state) => state.deletion)
  const writeError = useEditState((state) => state.writeError)
  const dismissWriteError = useEditState((state) => state.dismissWriteError)

  return (
    <>
      {writeError && (
        <Notice
          variant="error"
          message={t(`common.writeErrors.${writeError}`)}
          action={{ label: t("common.ok"), onPress: dismissWriteError }}
        />
      )}
      {deletion && <UndoBar name={deletion.name} />}
    </>
  )
}
