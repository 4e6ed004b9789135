import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import UnlessDisplayOpen from "@/components/Display/UnlessDisplayOpen"
import PageButtons, { PAGE_BUTTONS_HEIGHT } from "@/components/Grid/PageButtons"
import PagedGrid from "@/components/Grid/PagedGrid"
import QuickBar, { QUICK_BAR_HEIGHT } from "@/components/Grid/QuickBar"
import ScrollingGrid from "@/components/Grid/ScrollingGrid"
import Scanner from "@/components/Scan/Scanner"
import Screen from "@/components/Screen"
import { useContentSize } from "@/components/useContentSize"
import { chunkArray } from "@/domain/arrays"
import { computeGridLayout, type GridLayout } from "@/domain/gridLayout"
import type { Card } from "@/domain/records"
import { useAppContext } from "@/stores/appContext"
import { useQuickCards, useRecordsState } from "@/stores/recordsHooks"
import { selectCard, type BoardControl } from "@/stores/selection"
import { spacing } from "@/utils/theme"
import { useFontScale } from "@/utils/typography"

type Props<Item> = {
  header: ReactNode
  headerHeight: number
  /** The header's controls, as rows for scanning. */
  headerControlRows?: readonly (readonly BoardControl[])[]
  items: readonly Item[]
  getLabel(item: Item): string
  /** Returns null for an item that leaves its cell empty. */
  getControl(item: Item): BoardControl | null
  renderTile(item: Item, control: BoardControl, layout: GridLayout): ReactNode
  emptyState: ReactNode
  /** False while another route covers this one. */
  isFocused: boolean
}

const FOOTER_GAP = spacing.sm
/** From this width the page buttons and the quick bar share one row. */
const MIN_WIDTH_FOR_FOOTER_ROW = 560

/** The frame of Home and the Category board: header, tile grid, page buttons, quick bar and scanning. */
export default function GridScreen<Item extends { id: string }>({
  header,
  headerHeight,
  headerControlRows = [],
  items,
  getLabel,
  getControl,
  renderTile,
  emptyState,
  isFocused,
}: Props<Item>): ReactNode {
  const { t } = useTranslation()
  const context = useAppContext()
  const { gridColumns, pagesOn, picturesOnlyOn, scanningOn } = useRecordsState(
    ({ records }) => records.settings,
  )
  const quickCards = useQuickCards()
  const { width, height } = useContentSize()
  const fontScale = useFontScale()
  const [requestedPageIndex, setPageIndex] = useState(0)

  const hasPageButtons = pagesOn && items.length > 0
  const hasQuickBar = quickCards.length > 0
  const isFooterOneRow = width >= MIN_WIDTH_FOR_FOOTER_ROW
  const footerHeight = computeFooterHeight(
    hasPageButtons,
    hasQuickBar,
    isFooterOneRow,
  )
  const layout = computeGridLayout({
    viewport: { width, height: height - headerHeight - footerHeight },
    columnCount: gridColumns,
    fontScale,
    labels: picturesOnlyOn ? null : items.map(getLabel),
    isPaged: pagesOn,
  })

  const pages = pagesOn
    ? chunkArray(items, layout.rowCount * layout.columnCount)
    : [items]
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1)
  const pageItems = pages[pageIndex] ?? items

  function createPageControl(label: string, targetIndex: number): BoardControl {
    return {
      id: `page:${label}`,
      label,
      startsLockout: true,
      isDisabled: pages[targetIndex] === undefined,
      onActivate: () => setPageIndex(targetIndex),
    }
  }
  const previousControl = createPageControl(
    t("board.previousPage"),
    pageIndex - 1,
  )
  const nextControl = createPageControl(t("board.nextPage"), pageIndex + 1)

  // A quick card is urgent, so it is shown and spoken in quiet mode too.
  function createQuickControl(card: Card): BoardControl {
    return {
      id: `quick:${card.id}`,
      label: card.label,
      startsLockout: true,
      onActivate: () => selectCard(context, card, { isQuiet: false }),
    }
  }

  function renderCell(item: Item): ReactNode {
    const control = getControl(item)
    return control && renderTile(item, control, layout)
  }

  const Grid = pagesOn ? PagedGrid : ScrollingGrid

  return (
    <Screen>
      {header}
      <View style={styles.body}>
        {items.length === 0 ? (
          emptyState
        ) : (
          <Grid items={pageItems} layout={layout} renderCell={renderCell} />
        )}
      </View>
      {footerHeight > 0 && (
        <View style={[styles.footer, isFooterOneRow && styles.footerRow]}>
          {hasPageButtons && (
            <PageButtons
              pageIndex={pageIndex}
              pageCount={pages.length}
              previousControl={previousControl}
              nextControl={nextControl}
            />
          )}
          {hasQuickBar && (
            <QuickBar
              cards={quickCards}
              width={
                (width - 2 * spacing.lg) *
                (isFooterOneRow && hasPageButtons ? 0.56 : 1)
              }
              getControl={createQuickControl}
            />
          )}
        </View>
      )}
      {scanningOn && isFocused && (
        <UnlessDisplayOpen>
          <Scanner
            controlRows={[
              ...headerControlRows,
              ...chunkArray(pageItems, gridColumns).map((row) =>
                row.map(getControl).filter((control) => control !== null),
              ),
              [previousControl, nextControl],
              quickCards.map(createQuickControl),
            ]}
          />
        </UnlessDisplayOpen>
      )}
    </Screen>
  )
}

function computeFooterHeight(
  hasPageButtons: boolean,
  hasQuickBar: boolean,
  isOneRow: boolean,
): number {
  const pageButtonsSpace = hasPageButtons ? PAGE_BUTTONS_HEIGHT + FOOTER_GAP : 0
  const quickBarSpace = hasQuickBar ? QUICK_BAR_HEIGHT + FOOTER_GAP : 0
  const contentSpace = isOneRow
    ? Math.max(pageButtonsSpace, quickBarSpace)
    : pageButtonsSpace + quickBarSpace
  return contentSpace === 0 ? 0 : contentSpace + FOOTER_GAP
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: {
    gap: FOOTER_GAP,
    paddingHorizontal: spacing.lg,
    paddingVertical: FOOTER_GAP,
  },
  footerRow: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.lg,
  },
})
