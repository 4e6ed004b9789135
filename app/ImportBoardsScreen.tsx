import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { EditScreenProps } from "@/app/routes"
import { useBackPressInterceptor } from "@/app/useBackPressInterceptor"
import TransferFlow from "@/components/Backup/TransferFlow"
import TransferOutcome from "@/components/Backup/TransferOutcome"
import Button from "@/components/Button"
import EditorScreen from "@/components/EditorScreen"
import EmptyState from "@/components/EmptyState"
import ScrollBody from "@/components/ScrollBody"
import { useTransfer } from "@/stores/backup/transferStore"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"
import { useAppLanguage } from "@/utils/useAppLanguage"

export default function ImportBoardsScreen({
  navigation,
}: EditScreenProps<"ImportBoards">): ReactNode {
  const { t } = useTranslation()
  const language = useAppLanguage()
  const transfer = useTransfer()
  useBackPressInterceptor("contents" in transfer.step, transfer.closeFile)

  return (
    <TransferFlow
      transfer={transfer}
      onShowCategories={() => navigation.popTo("EditCategories")}
    >
      <EditorScreen
        title={t("backup.importBoards")}
        onBack={navigation.goBack}
        footer={
          <Button
            isLarge
            icon="folder"
            maxFontScale={MAX_FIXED_FONT_SCALE}
            label={t("backup.import.chooseFile")}
            isBusy={transfer.operation === "open"}
            onPress={() => transfer.pickArchive("import", language)}
          />
        }
      >
        {/* The key scrolls a new error into view. */}
        <ScrollBody key={transfer.error}>
          <TransferOutcome transfer={transfer} />
          <EmptyState
            icon="download"
            title={t("backup.import.introTitle")}
            message={t("backup.import.introMessage")}
          />
        </ScrollBody>
      </EditorScreen>
    </TransferFlow>
  )
}
