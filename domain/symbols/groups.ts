import { parseIdList } from "@/domain/symbols/idList"

export const SYMBOL_GROUPS = [
  "core",
  "food",
  "feelings",
  "people",
  "things",
  "play",
  "nature",
  "places",
  "signs",
] as const

export type SymbolGroup = (typeof SYMBOL_GROUPS)[number]

/** The "core" group in display order. Its Fluent symbols also appear in their own groups. */
export const CORE_SYMBOL_IDS = parseIdList(`
  check-mark-button cross-mark help i you mine want more finished go stop wait
  thumbs-up thumbs-down not eat drink water toilet face-with-head-bandage sleeping-face
  play again give eyes ear speaking-head waving-hand folded-hands thank-you
  sorry friend family in out under on off sit open close red-question-mark
  big little turn-on same different turn-off up-arrow down-arrow person-shrugging
`)

const GROUPS_BY_EMOJI_GROUP: Record<number, SymbolGroup> = {
  0: "feelings",
  1: "people",
  3: "nature",
  4: "food",
  5: "places",
  6: "play",
  7: "things",
}

/** Maps Unicode's group number to ours. Unicode's symbols and flags are both "signs". */
export function getSymbolGroup(emojiGroup: number): SymbolGroup {
  return GROUPS_BY_EMOJI_GROUP[emojiGroup] ?? "signs"
}
