type OrderedRecord = { id: string; sortOrder: number }

export function sortByOrder<T extends OrderedRecord>(
  records: readonly T[],
): T[] {
  return [...records].sort(
    (first, second) => first.sortOrder - second.sortOrder,
  )
}

/** Returns the `sortOrder` that puts a record after all of `siblings`. */
export function getNextSortOrder(siblings: readonly OrderedRecord[]): number {
  return siblings.reduce(
    (next, { sortOrder }) => Math.max(next, sortOrder + 1),
    0,
  )
}

export function moveId(
  ids: readonly string[],
  id: string,
  targetIndex: number,
): string[] {
  return ids.filter((otherId) => otherId !== id).toSpliced(targetIndex, 0, id)
}

/**
 * Moves the record with `id` to `targetIndex` among `siblings` and renumbers them.
 * Returns `records` with the new `sortOrder` values; unchanged records keep their identity.
 */
export function moveToIndex<T extends OrderedRecord>(
  records: readonly T[],
  siblings: readonly T[],
  id: string,
  targetIndex: number,
): T[] {
  const siblingIds = sortByOrder(siblings).map((sibling) => sibling.id)
  const orderedIds = moveId(siblingIds, id, targetIndex)
  const sortOrderById = new Map(
    orderedIds.map((siblingId, index) => [siblingId, index]),
  )

  return records.map((record) => {
    const sortOrder = sortOrderById.get(record.id) ?? record.sortOrder
    return sortOrder === record.sortOrder ? record : { ...record, sortOrder }
  })
}
