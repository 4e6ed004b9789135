/** Splits `items` into consecutive arrays of `chunkSize`; the last one can be shorter. */
export function chunkArray<T>(items: readonly T[], chunkSize: number): T[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, chunkIndex) =>
      items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  )
}
