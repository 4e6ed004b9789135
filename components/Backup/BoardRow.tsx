import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import CheckboxRow from "@/components/CheckboxRow"
import Panel from "@/components/Panel"
import type { BoardSummary } from "@/domain/openBoard/boardList"
import { spacing } from "@/utils/theme"

type Props = {
  board: BoardSummary
  isChecked: boolean
  onChange(board: BoardSummary, isChecked: boolean): void
}

export default function BoardRow({
  board,
  isChecked,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const cardCount = t("common.cardCount", { count: board.visibleCardCount })
  const hiddenCount = t("backup.import.counts.hiddenCard", {
    count: board.hiddenCardCount,
  })

  return (
    <View style={styles.row}>
      <Panel>
        <CheckboxRow
          title={board.name}
          description={
            board.hiddenCardCount === 0
              ? cardCount
              : t("backup.import.hiddenCounts", { cardCount, hiddenCount })
          }
          isChecked={isChecked}
          onChange={(isNowChecked) => onChange(board, isNowChecked)}
        />
      </Panel>
    </View>
  )
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.sm } })
