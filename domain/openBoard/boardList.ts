import type { BoardLink } from "@/domain/openBoard/importMapping"
import { PLACEHOLDER_NAME } from "@/domain/recordParsing"
import { normalizeText } from "@/domain/text"

export type BoardSummary = {
  /** The key of the board's entry in the archive. Unlike `id`, it is unique. */
  entryKey: string
  id: string
  name: string
  visibleCardCount: number
  hiddenCardCount: number
  /** Each `path` is an entry key, or empty. */
  links: BoardLink[]
}

export function countAllCards(boards: readonly BoardSummary[]): number {
  return boards.reduce(
    (sum, board) => sum + board.visibleCardCount + board.hiddenCardCount,
    0,
  )
}

function getFileStem(path: string): string {
  return normalizeText(
    path.slice(path.lastIndexOf("/") + 1).replace(/\.\w+$/, ""),
  )
}

/**
 * Orders `boards` breadth-first from the root, with unreachable ones last. A board without a name
 * takes the label of a button that links to it, else its file name.
 */
export function arrangeBoards(
  boards: readonly BoardSummary[],
  rootEntryKey: string | null,
): BoardSummary[] {
  const boardsByEntryKey = new Map(
    boards.map((board) => [board.entryKey, board]),
  )
  const boardsById = new Map(
    boards.filter(({ id }) => id !== "").map((board) => [board.id, board]),
  )
  const findTarget = (link: BoardLink): BoardSummary | undefined =>
    boardsByEntryKey.get(link.path) ?? boardsById.get(link.id)

  // Iterating a Set also visits the values that are added meanwhile, each once.
  const reachableBoards = new Set(
    boards.filter(({ entryKey }) => entryKey === rootEntryKey),
  )
  for (const board of reachableBoards) {
    for (const target of board.links.map(findTarget)) {
      if (target) reachableBoards.add(target)
    }
  }
  const orderedBoards = [...new Set([...reachableBoards, ...boards])]

  const linkLabels = new Map(
    orderedBoards
      .flatMap((board) => board.links)
      .filter((link) => link.label !== "")
      .map((link) => [findTarget(link), link.label] as const)
      .reverse(),
  )
  return orderedBoards.map((board) => ({
    ...board,
    name:
      board.name ||
      linkLabels.get(board) ||
      getFileStem(board.entryKey) ||
      PLACEHOLDER_NAME,
  }))
}
