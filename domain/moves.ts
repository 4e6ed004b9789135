type MoveName = "moveEarlier" | "moveLater" | "moveFirst" | "moveLast"

type Move = { name: MoveName; targetIndex: number; isPossible: boolean }

/** Returns the reordering steps that need no drag, for the item at `index`. */
export function listMoves(index: number, itemCount: number): Move[] {
  const lastIndex = itemCount - 1
  return [
    { name: "moveEarlier", targetIndex: index - 1, isPossible: index > 0 },
    {
      name: "moveLater",
      targetIndex: index + 1,
      isPossible: index < lastIndex,
    },
    { name: "moveFirst", targetIndex: 0, isPossible: index > 0 },
    { name: "moveLast", targetIndex: lastIndex, isPossible: index < lastIndex },
  ]
}
