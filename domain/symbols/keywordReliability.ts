import type { SymbolEntry } from "@/domain/symbols/catalog"

/** Symbols whose keywords are slang, or are embarrassing as a guess: "belly" for a pregnancy. */
const MISLEADING_ID_PATTERN =
  /pregnant|breast-feeding|bunny-ears|steamy-room|levitating|supervillain|vampire|smirking|woozy|drooling|bikini|troll|shrugging|horns|collision|backhand|back-of-hand/

/** Returns whether a keyword of `symbol`, or one word of its name, is reason enough to suggest it. */
export function hasReliableKeywords({ id, group }: SymbolEntry): boolean {
  return group !== "signs" && !MISLEADING_ID_PATTERN.test(id)
}
