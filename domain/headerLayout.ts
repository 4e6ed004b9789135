import type { Size } from "@/domain/geometry"
import { MAX_SENTENCE_LENGTH } from "@/domain/sentence"

/** The height of Back, Close and the gear. All screens put them in the same top row. */
export const HEADER_CONTROL_SIZE = 64
export const HEADER_MARGIN = 16
export const HEADER_PADDING_TOP = 8
export const HEADER_PADDING_BOTTOM = 6
export const PLAIN_HEADER_HEIGHT =
  HEADER_PADDING_TOP + HEADER_CONTROL_SIZE + HEADER_PADDING_BOTTOM
export const HEADER_GAP = 12
export const BACK_BUTTON_WIDTH = 84

export const STRIP_GAP = 6
/** Border plus padding. */
export const STRIP_INSET = 8
export const STRIP_TEXT_HEIGHT = 36
export const STRIP_BUTTON_SIZE = 56

const MAX_SLOT_SIZE = 80
const MIN_HEIGHT_FOR_LARGE_SLOTS = 600

export type StripLayout = {
  /** In landscape the strip shares the row of the Back button and has no text line. */
  isInline: boolean
  /** The width inside STRIP_INSET. */
  contentWidth: number
  slotSize: number
}

type BoardHeaderLayout = { height: number; strip: StripLayout | null }

/** The result does not depend on the sentence, so the cards below never move as it grows. */
export function computeBoardHeaderLayout(
  screen: Size,
  hasStrip: boolean,
): BoardHeaderLayout {
  if (!hasStrip) return { height: PLAIN_HEADER_HEIGHT, strip: null }
  const fullWidth = screen.width - 2 * (HEADER_MARGIN + STRIP_INSET)

  if (screen.width > screen.height) {
    const contentWidth =
      fullWidth - BACK_BUTTON_WIDTH - HEADER_CONTROL_SIZE - 2 * HEADER_GAP
    const maxSlotSize =
      screen.height < MIN_HEIGHT_FOR_LARGE_SLOTS
        ? STRIP_BUTTON_SIZE
        : MAX_SLOT_SIZE
    const slotSize = computeSlotSize(
      contentWidth - 3 * (STRIP_BUTTON_SIZE + STRIP_GAP),
      maxSlotSize,
    )
    const stripHeight = Math.max(slotSize, STRIP_BUTTON_SIZE) + 2 * STRIP_INSET
    return {
      height: HEADER_PADDING_TOP + stripHeight + HEADER_PADDING_BOTTOM,
      strip: { isInline: true, contentWidth, slotSize },
    }
  }

  const slotSize = computeSlotSize(fullWidth, MAX_SLOT_SIZE)
  const stripHeight =
    slotSize + STRIP_TEXT_HEIGHT + STRIP_BUTTON_SIZE + 2 * STRIP_INSET
  return {
    height: PLAIN_HEADER_HEIGHT + HEADER_GAP + stripHeight,
    strip: { isInline: false, contentWidth: fullWidth, slotSize },
  }
}

function computeSlotSize(availableWidth: number, maxSize: number): number {
  return Math.min(
    maxSize,
    Math.floor((availableWidth + STRIP_GAP) / MAX_SENTENCE_LENGTH - STRIP_GAP),
  )
}
