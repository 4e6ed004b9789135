export const BYTES_PER_MB = 1000 ** 2
export const BYTES_PER_GB = 1000 ** 3

/** Applies to the file, and to the sum of its unpacked entries. */
export const MAX_FILE_BYTES = 2 * BYTES_PER_GB
/** Applies to one unpacked entry, and to a plain .obf file. */
export const MAX_ENTRY_BYTES = 50 * BYTES_PER_MB
export const MAX_ENTRY_COUNT = 65_000
export const MAX_CARD_COUNT = 20_000
export const MAX_BOARD_COUNT = 2_000

export function exceedsRecordLimits(
  boardCount: number,
  cardCount: number,
): boolean {
  return boardCount > MAX_BOARD_COUNT || cardCount > MAX_CARD_COUNT
}
