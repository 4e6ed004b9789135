import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Text from "@/components/Text"
import {
  listGroupCards,
  MAX_PAGE_COUNT,
  type CardGroup,
} from "@/domain/printLayout"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

export default function PrintSummary({
  pages,
}: {
  pages: readonly CardGroup[]
}): ReactNode {
  const { t } = useTranslation()
  const isOverLimit = pages.length > MAX_PAGE_COUNT

  function formatSummary(): string {
    if (pages.length === 0) return t("print.summaryEmpty")
    const pageCount = t("print.pageCount", { count: pages.length })
    if (isOverLimit)
      return t("print.summaryOverLimit", { pageCount, limit: MAX_PAGE_COUNT })
    const cardCount = t("common.cardCount", {
      count: listGroupCards(pages).length,
    })
    return t("print.summary", { cardCount, pageCount })
  }

  return (
    <Text
      isBold
      isCentered
      size="caption"
      color={isOverLimit ? "error" : "onSurfaceVariant"}
      maxFontScale={MAX_FIXED_FONT_SCALE}
    >
      {formatSummary()}
    </Text>
  )
}
