import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Row from "@/components/Row"
import { truncateText } from "@/domain/openBoard/names"
import { sortByOrder } from "@/domain/ordering"
import type { BoardRecords } from "@/domain/records"

const MAX_NAME_LIST_LENGTH = 110

export default function RecordsSummaryRow({
  records: { categories, cards },
}: {
  records: BoardRecords
}): ReactNode {
  const { t } = useTranslation()
  const nameList = sortByOrder(categories)
    .map(({ name }) => name)
    .join(", ")

  return (
    <Row
      title={t("backup.restore.counts", {
        categoryCount: t("common.categoryCount", { count: categories.length }),
        cardCount: t("common.cardCount", { count: cards.length }),
      })}
      description={truncateText(nameList, MAX_NAME_LIST_LENGTH) || undefined}
    />
  )
}
