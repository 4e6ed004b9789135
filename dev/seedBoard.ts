import type { BrowserFile } from "@/dev/browserBoardStore"
import { createLargeBoard } from "@/dev/largeBoard"
import type { BoardRecords } from "@/domain/records"

export type SeedBoard = {
  records: BoardRecords
  files: Map<string, BrowserFile>
}

const seedLoaders: Record<
  string,
  (query: URLSearchParams) => Promise<SeedBoard>
> = {
  sample: async () => (await import("@/dev/sampleBoard")).createSampleBoard(),
  edgeCases: async () =>
    (await import("@/dev/sampleBoard")).createEdgeCaseBoard(),
  symbols: async () => (await import("@/dev/sampleBoard")).createSymbolBoard(),
  large: async (query) =>
    createLargeBoard(Number(query.get("cardCount") ?? Infinity)),
}

/** Returns the board that the `board` parameter names, with the JSON of `settings` applied. */
export async function loadSeedBoard(
  query: URLSearchParams,
): Promise<SeedBoard | null> {
  const board = await seedLoaders[query.get("board") ?? ""]?.(query)
  if (!board) return null
  const settings = {
    ...board.records.settings,
    ...JSON.parse(query.get("settings") ?? "{}"),
  }
  return { ...board, records: { ...board.records, settings } }
}
