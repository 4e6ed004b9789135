import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { EditScreenProps } from "@/app/routes"
import Button from "@/components/Button"
import EditorScreen from "@/components/EditorScreen"
import EmptyState from "@/components/EmptyState"
import Notice from "@/components/Notice"
import CardSizeSection from "@/components/Print/CardSizeSection"
import CategoriesSection from "@/components/Print/CategoriesSection"
import PrintButton from "@/components/Print/PrintButton"
import PrintSummary from "@/components/Print/PrintSummary"
import ScrollBody from "@/components/ScrollBody"
import {
  CARD_LAYOUTS,
  getRegionLengthUnit,
  getRegionPaper,
  listPrintableGroups,
  paginateGroups,
  type CardSize,
} from "@/domain/printLayout"
import { useServices } from "@/stores/appContext"
import { useRecordsState } from "@/stores/recordsHooks"

export default function PrintScreen({
  navigation,
}: EditScreenProps<"Print">): ReactNode {
  const { t } = useTranslation()
  const { regionCode } = useServices().system.getLocale()
  const groups = listPrintableGroups(useRecordsState((state) => state.records))
  const [selectedIds, setSelectedIds] = useState<readonly string[]>(() =>
    groups.map(({ category }) => category.id),
  )
  const [cardSize, setCardSize] = useState<CardSize>("medium")

  if (groups.length === 0) {
    return (
      <EditorScreen title={t("print.title")} onBack={navigation.goBack}>
        <EmptyState
          icon="printer"
          title={t("print.emptyTitle")}
          message={t("print.emptyMessage")}
        >
          <Button
            isLarge
            icon="folder"
            label={t("print.emptyAction")}
            onPress={() => navigation.popTo("EditCategories")}
          />
        </EmptyState>
      </EditorScreen>
    )
  }

  const layout = CARD_LAYOUTS[cardSize]
  const pages = paginateGroups(
    groups.filter(({ category }) => selectedIds.includes(category.id)),
    layout,
  )
  const request = { pages, layout, paper: getRegionPaper(regionCode) }

  return (
    <EditorScreen
      title={t("print.title")}
      onBack={navigation.goBack}
      footer={
        <>
          <PrintSummary pages={pages} />
          <PrintButton request={request} />
        </>
      }
    >
      <ScrollBody>
        <CardSizeSection
          cardSize={cardSize}
          request={request}
          lengthUnit={getRegionLengthUnit(regionCode)}
          onChange={setCardSize}
        />
        <CategoriesSection
          groups={groups}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
        <Notice
          variant="info"
          icon="file-text"
          title={t("print.pdfHintTitle")}
          message={t("print.pdfHint")}
        />
      </ScrollBody>
    </EditorScreen>
  )
}
