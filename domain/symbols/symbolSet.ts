import { listGroupSymbols, type SymbolEntry } from "@/domain/symbols/catalog"
import type { SymbolGroup } from "@/domain/symbols/groups"
import { findSymbols, suggestSymbols } from "@/domain/symbols/ranking"
import type { SkinTone } from "@/domain/symbols/skinTones"
import type { SymbolIndex } from "@/domain/symbols/symbolIndex"
import { buildSvgText, type Icons } from "@/domain/symbols/symbolSvg"

/** Every symbol, searchable in one language. */
export type SymbolSet = {
  suggestSymbols(query: string): SymbolEntry[]
  findSymbols(query: string): SymbolEntry[]
  listGroupSymbols(group: SymbolGroup): SymbolEntry[]
  buildSvgText(symbolId: string, skinTone: SkinTone): string
}

export function createSymbolSet(index: SymbolIndex, icons: Icons): SymbolSet {
  return {
    suggestSymbols: (query) => suggestSymbols(index, query),
    findSymbols: (query) => findSymbols(index, query),
    listGroupSymbols: (group) => listGroupSymbols(index.catalog, group),
    buildSvgText: (symbolId, skinTone) =>
      buildSvgText(icons, symbolId, skinTone),
  }
}
