import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { EditScreenProps } from "@/app/routes"
import Button from "@/components/Button"
import EditorScreen from "@/components/EditorScreen"
import EmptyState from "@/components/EmptyState"
import Notice from "@/components/Notice"
import CardSizeSection from "@/components/Print/CardSizeSection"
import CategoriesSection from "@/components/Print/CategoriesSection"
import PrintJobDialog from "@/components/Print/PrintJobDialog"
import PrintSummary from "@/components/Print/PrintSummary"
import { usePrintJob } from "@/components/Print/usePrintJob"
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
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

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
  const { job, startJob, resetJob } = usePrintJob()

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
          <Button
            isLarge
            icon="printer"
            maxFontScale={MAX_FIXED_FONT_SCALE}
            label={t("print.action")}
            isDisabled={pages.length === 0}
            isBusy={job.status === "loading" || job.status === "printing"}
            onPress={() => void startJob(request)}
          />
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
      <PrintJobDialog job={job} onDismiss={resetJob} />
    </EditorScreen>
  )
}
