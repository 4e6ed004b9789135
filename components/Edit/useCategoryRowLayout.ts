import { useContentSize } from "@/components/useContentSize"
import type { Size } from "@/domain/geometry"
import type { Category } from "@/domain/records"
import { estimateTextWidth, getLineHeight } from "@/domain/textMetrics"
import {
  fontSizes,
  MAX_FORM_WIDTH,
  minTargetSizes,
  spacing,
} from "@/utils/theme"
import { useFontScale } from "@/utils/typography"

export const MAX_ROW_FONT_SCALE = 1.4
export const ROW_NAME_FONT_SIZE = 20
export const ROW_THUMBNAIL_SIZE = 56

const MIN_ROW_HEIGHT = 76
const MIN_WIDTH_FOR_THUMBNAIL = 308
/** The handle, Edit and Delete, with the row's border and padding. */
const CONTROLS_WIDTH = 3 * minTargetSizes.editorControl + spacing.sm

export type CategoryRowLayout = {
  size: Size
  hasThumbnail: boolean
  nameLineCount: number
}

/** Returns the one layout of all rows. Names get two lines if any of `categories` needs them. */
export function useCategoryRowLayout(
  categories: readonly Category[],
): CategoryRowLayout {
  const width =
    Math.min(useContentSize().width, MAX_FORM_WIDTH) - 2 * spacing.lg
  const fontScale = useFontScale(MAX_ROW_FONT_SCALE)

  const hasThumbnail = width / fontScale >= MIN_WIDTH_FOR_THUMBNAIL
  const nameWidth =
    width -
    CONTROLS_WIDTH -
    (hasThumbnail ? ROW_THUMBNAIL_SIZE + spacing.md : 0)
  const nameFontSize = ROW_NAME_FONT_SIZE * fontScale
  const nameLineCount = categories.some(
    ({ name }) => estimateTextWidth(name, nameFontSize) > nameWidth,
  )
    ? 2
    : 1
  const textHeight =
    nameLineCount * getLineHeight(nameFontSize) +
    getLineHeight(fontSizes.caption * fontScale)

  return {
    size: { width, height: Math.max(MIN_ROW_HEIGHT, textHeight + spacing.lg) },
    hasThumbnail,
    nameLineCount,
  }
}
