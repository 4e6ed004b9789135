type ScanState = {
  rowIndex: number
  /** null while whole rows are highlighted. */
  itemIndex: number | null
  /** Completed passes over the items of the entered row. */
  passCount: number
}

type ScanSelection = {
  state: ScanState
  /** null when the selection entered a row. */
  selected: { rowIndex: number; itemIndex: number } | null
}

/** A missed item gets a second pass; after that the row is taken to be the wrong one. */
const ITEM_PASS_LIMIT = 2

export const INITIAL_SCAN_STATE: ScanState = createRowState(0)

function createRowState(rowIndex: number): ScanState {
  return { rowIndex, itemIndex: null, passCount: 0 }
}

/** Returns the state after one scan interval. `rowLengths` holds the item count of each row. */
export function advanceScan(
  state: ScanState,
  rowLengths: readonly number[],
): ScanState {
  const { rowIndex, itemIndex, passCount } = state
  const rowLength = rowLengths[rowIndex]
  if (rowLength === undefined) return INITIAL_SCAN_STATE
  if (itemIndex === null)
    return createRowState((rowIndex + 1) % rowLengths.length)
  if (itemIndex + 1 < rowLength) return { ...state, itemIndex: itemIndex + 1 }
  if (passCount + 1 < ITEM_PASS_LIMIT)
    return { rowIndex, itemIndex: 0, passCount: passCount + 1 }
  return createRowState(rowIndex)
}

/** Enters the highlighted row, or selects the highlighted item. A row of one item selects it directly. */
export function selectHighlighted(
  state: ScanState,
  rowLengths: readonly number[],
): ScanSelection {
  const { rowIndex, itemIndex } = state
  if (itemIndex === null && rowLengths[rowIndex] !== 1) {
    return { state: { rowIndex, itemIndex: 0, passCount: 0 }, selected: null }
  }
  return {
    state: createRowState(0),
    selected: { rowIndex, itemIndex: itemIndex ?? 0 },
  }
}

export function getHighlightedItems<T>(
  { rowIndex, itemIndex }: ScanState,
  rows: readonly (readonly T[])[],
): readonly T[] {
  const row = rows[rowIndex] ?? []
  return itemIndex === null ? row : row.slice(itemIndex, itemIndex + 1)
}
