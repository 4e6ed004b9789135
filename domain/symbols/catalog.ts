import {
  CORE_SYMBOL_IDS,
  getSymbolGroup,
  type SymbolGroup,
} from "@/domain/symbols/groups"
import { RESTRICTED_SYMBOL_IDS } from "@/domain/symbols/restrictedSymbols"

export type SymbolEntry = {
  /** The name of a Fluent icon or of a drawing. */
  id: string
  /** The accessible name, in the catalog's language. */
  label: string
  group: SymbolGroup
  /** The phrases that mean this symbol: its aliases, then its Unicode name. */
  names: string[]
  /** Empty for a drawing. */
  unicodeName: string
  /** Unicode's keywords, which are associations and not meanings. */
  keywords: string[]
  /** The symbol's index in the alias table, or UNLISTED_RANK. The lower rank wins a tie. */
  rank: number
}

/** The content of a symbolAliases.json. Every value is a comma-separated list. */
export type AliasTable = {
  stopWords: string
  aliases: Record<string, string>
}

export type Emoji = {
  hexcode: string
  label: string
  group?: number
  order?: number
  tags?: string[]
}

export type CatalogSources = {
  emojis: Emoji[]
  iconIdsByHexcode: Record<string, string>
  drawingIds: string[]
  aliasTable: AliasTable
}

export const UNLISTED_RANK = Number.MAX_SAFE_INTEGER

function parseCommaList(text: string): string[] {
  return text
    .split(",")
    .map((item) => item.trim())
    .filter(Boolean)
}

/** The two packages differ in case, zero padding and use of the variation selector. */
function normalizeHexcode(hexcode: string): string {
  return hexcode.toLowerCase().replace(/^0+|-fe0f/g, "")
}

/** Joins the icons to their keywords and aliases. Drawings come first, then emoji in Unicode's order. */
export function buildCatalog({
  emojis,
  iconIdsByHexcode,
  drawingIds,
  aliasTable: { aliases },
}: CatalogSources): SymbolEntry[] {
  const iconIds = new Map(
    Object.entries(iconIdsByHexcode).map(([hexcode, id]) => [
      normalizeHexcode(hexcode),
      id,
    ]),
  )
  const ranks = new Map(Object.keys(aliases).map((id, index) => [id, index]))

  function buildEntry(
    id: string,
    group: SymbolGroup,
    emoji?: Emoji,
  ): SymbolEntry {
    const aliasNames = parseCommaList(aliases[id] ?? "")
    const names = emoji ? [...aliasNames, emoji.label] : aliasNames
    return {
      id,
      label:
        emoji && !CORE_SYMBOL_IDS.includes(id) ? emoji.label : (names[0] ?? id),
      group,
      names,
      unicodeName: emoji?.label ?? "",
      keywords: emoji?.tags ?? [],
      rank: ranks.get(id) ?? UNLISTED_RANK,
    }
  }

  const drawingEntries = drawingIds.map((id) =>
    buildEntry(id, CORE_SYMBOL_IDS.includes(id) ? "core" : "things"),
  )
  const emojiEntries = [...emojis]
    .sort((a, b) => (a.order ?? 0) - (b.order ?? 0))
    .flatMap((emoji) => {
      const id = iconIds.get(normalizeHexcode(emoji.hexcode))
      if (id === undefined || emoji.group === undefined) return []
      return buildEntry(id, getSymbolGroup(emoji.group), emoji)
    })
  return [...drawingEntries, ...emojiEntries]
}

export function listGroupSymbols(
  catalog: SymbolEntry[],
  group: SymbolGroup,
): SymbolEntry[] {
  if (group === "core") {
    return CORE_SYMBOL_IDS.flatMap(
      (id) => catalog.find((entry) => entry.id === id) ?? [],
    )
  }
  return catalog.filter(
    (entry) => entry.group === group && !RESTRICTED_SYMBOL_IDS.has(entry.id),
  )
}
