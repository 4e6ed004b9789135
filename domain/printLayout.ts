import { chunkArray } from "@/domain/arrays"
import { getCardIndex } from "@/domain/cardIndex"
import type { Size } from "@/domain/geometry"
import { sortByOrder } from "@/domain/ordering"
import type { BoardRecords, Card, Category } from "@/domain/records"
import { estimateTextWidth } from "@/domain/textMetrics"

export const MM_PER_INCH = 25.4

/** The limit of one print job, whose pictures are all in memory at once. */
export const MAX_PAGE_COUNT = 40

export type Paper = "a4" | "letter"

export const PAPER_SIZES_MM: Record<Paper, Size> = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
}

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(
  " ",
)

export type LengthUnit = "centimeter" | "inch"

const MM_PER_UNIT: Record<LengthUnit, number> = {
  centimeter: 10,
  inch: MM_PER_INCH,
}

export const PAGE_TOP_MARGIN_MM = 14
export const PAGE_HEADING_HEIGHT_MM = 14
export const CARD_GAP_MM = 3

export const CARD_SIZES = ["small", "medium", "large"] as const

export type CardSize = (typeof CARD_SIZES)[number]

/** The picture is a square of `widthMm`, and the label band takes the remaining height. */
export type CardLayout = {
  widthMm: number
  heightMm: number
  columnCount: number
  rowCount: number
}

/** Each grid fits both papers, because Android's print dialog can change the paper. */
export const CARD_LAYOUTS: Record<CardSize, CardLayout> = {
  small: { widthMm: 45, heightMm: 55, columnCount: 4, rowCount: 4 },
  medium: { widthMm: 60, heightMm: 75, columnCount: 3, rowCount: 3 },
  large: { widthMm: 90, heightMm: 110, columnCount: 2, rowCount: 2 },
}

/** Fractions of the card's width. */
const LABEL_LINE_WIDTH_RATIO = 0.85
const LABEL_FONT_RATIOS = { max: 0.125, wrapped: 0.085, min: 0.07 }

/** Cards of one category: all of its printable cards, or those of one page. */
export type CardGroup = { category: Category; cards: readonly Card[] }

export type PrintRequest = {
  pages: readonly CardGroup[]
  layout: CardLayout
  paper: Paper
}

export function getRegionPaper(regionCode: string | null): Paper {
  return LETTER_REGION_CODES.includes(regionCode ?? "") ? "letter" : "a4"
}

export function getRegionLengthUnit(regionCode: string | null): LengthUnit {
  return regionCode === "US" ? "inch" : "centimeter"
}

/** Returns the size of a card in `unit`, rounded to one decimal. */
export function getCardDimensions(
  { widthMm, heightMm }: CardLayout,
  unit: LengthUnit,
): Size {
  const convertLength = (lengthMm: number): number =>
    Number((lengthMm / MM_PER_UNIT[unit]).toFixed(1))
  return { width: convertLength(widthMm), height: convertLength(heightMm) }
}

/** Returns the visible cards of each category that has any, in display order. */
export function listPrintableGroups({
  categories,
  cards,
}: BoardRecords): CardGroup[] {
  const { cardsByCategoryId } = getCardIndex(cards)
  return sortByOrder(categories)
    .map((category) => ({
      category,
      cards: (cardsByCategoryId.get(category.id) ?? []).filter(
        (card) => !card.isHidden,
      ),
    }))
    .filter((group) => group.cards.length > 0)
}

export function listGroupCards(groups: readonly CardGroup[]): Card[] {
  return groups.flatMap((group) => group.cards)
}

export function getPageCapacity({ columnCount, rowCount }: CardLayout): number {
  return columnCount * rowCount
}

export function getGridWidthMm({ widthMm, columnCount }: CardLayout): number {
  return columnCount * (widthMm + CARD_GAP_MM) - CARD_GAP_MM
}

/** Each category starts a new page, so that uncut pages also work as a communication book. */
export function paginateGroups(
  groups: readonly CardGroup[],
  layout: CardLayout,
): CardGroup[] {
  return groups.flatMap(({ category, cards }) =>
    chunkArray(cards, getPageCapacity(layout)).map((pageCards) => ({
      category,
      cards: pageCards,
    })),
  )
}

/**
 * Returns a font size that keeps `label` on one line where it can, down to the wrapped size.
 * Only a word that would otherwise be broken reduces it further.
 */
export function computeLabelFontSizeMm(
  label: string,
  { widthMm }: CardLayout,
): number {
  const getSingleLineRatio = (text: string): number =>
    LABEL_LINE_WIDTH_RATIO / estimateTextWidth(text, 1)
  const fittingRatio = Math.min(
    LABEL_FONT_RATIOS.max,
    Math.max(getSingleLineRatio(label), LABEL_FONT_RATIOS.wrapped),
    ...label.split(" ").map(getSingleLineRatio),
  )
  return widthMm * Math.max(fittingRatio, LABEL_FONT_RATIOS.min)
}
