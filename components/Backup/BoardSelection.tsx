import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, StyleSheet, View } from "react-native"

import BoardRow from "@/components/Backup/BoardRow"
import TransferErrorNotice from "@/components/Backup/TransferErrorNotice"
import Button from "@/components/Button"
import CheckboxRow from "@/components/CheckboxRow"
import EditorScreen from "@/components/EditorScreen"
import Notice from "@/components/Notice"
import type { BoardSummary } from "@/domain/openBoard/boardList"
import type { FileContents, RestoreRefusal } from "@/stores/backup/inspectFile"
import type { TransferState } from "@/stores/backup/transferStore"
import { spacing } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"
import { useAnnouncement } from "@/utils/useAnnouncement"

type Props = {
  contents: FileContents
  /** Set when the file was picked for a restore. */
  refusal?: RestoreRefusal
  transfer: TransferState
}

export default function BoardSelection({
  contents: { fileName, boards, backup },
  refusal,
  transfer,
}: Props): ReactNode {
  const { t } = useTranslation()
  const [selectedBoards, setSelectedBoards] = useState(() => new Set(boards))
  const selectedCount = selectedBoards.size
  useAnnouncement(t("backup.import.found", { count: boards.length }))

  function setBoardSelected(board: BoardSummary, isSelected: boolean): void {
    setSelectedBoards((previousBoards) => {
      const nextBoards = new Set(previousBoards)
      if (isSelected) nextBoards.add(board)
      else nextBoards.delete(board)
      return nextBoards
    })
  }

  return (
    <EditorScreen
      overline={fileName}
      title={t("backup.importBoards")}
      onCancel={transfer.closeFile}
      footer={
        <Button
          isLarge
          icon="download"
          maxFontScale={MAX_FIXED_FONT_SCALE}
          label={
            selectedCount === 0
              ? t("backup.import.noneSelected")
              : t("backup.import.confirm", { count: selectedCount })
          }
          isDisabled={selectedCount === 0}
          isBusy={transfer.operation === "import"}
          onPress={() =>
            transfer.startImport(
              boards.filter((board) => selectedBoards.has(board)),
            )
          }
        />
      }
    >
      <FlatList
        // The key scrolls a new error into view.
        key={transfer.error}
        data={boards}
        keyExtractor={(board) => board.entryKey}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <TransferErrorNotice error={transfer.error} />
            {refusal && (
              <Notice
                variant={refusal === "notBackup" ? "info" : "error"}
                message={t(`backup.restore.refusals.${refusal}`)}
              />
            )}
            {typeof backup !== "string" && (
              <Notice
                variant="info"
                message={t("backup.import.backupNotice")}
                action={{
                  label: t("backup.import.restoreInstead"),
                  onPress: transfer.switchToRestore,
                }}
              />
            )}
            {boards.length > 1 && (
              <CheckboxRow
                title={t("backup.import.allBoards")}
                description={t("backup.import.selectedCount", {
                  selectedCount,
                  boardCount: boards.length,
                })}
                isChecked={selectedCount === boards.length}
                onChange={(isChecked) =>
                  setSelectedBoards(new Set(isChecked ? boards : []))
                }
              />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <BoardRow
            board={item}
            isChecked={selectedBoards.has(item)}
            onChange={setBoardSelected}
          />
        )}
      />
    </EditorScreen>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
})
