import type { Language } from "@/domain/languages"
import type { AliasTable, Emoji } from "@/domain/symbols/catalog"
import { buildSymbolIndex } from "@/domain/symbols/symbolIndex"
import { createSymbolSet, type SymbolSet } from "@/domain/symbols/symbolSet"
import { DRAWING_IDS } from "@/domain/symbols/symbolSvg"

type LanguageModules = [
  Promise<{ default: Emoji[] }>,
  Promise<{ default: AliasTable }>,
]

// Metro resolves only literal import paths.
const languageLoaders: Record<Language, () => LanguageModules> = {
  en: () => [
    import("emojibase-data/en/compact.json"),
    import("@/locales/en/symbolAliases.json"),
  ],
  de: () => [
    import("emojibase-data/de/compact.json"),
    import("@/locales/de/symbolAliases.json"),
  ],
  es: () => [
    import("emojibase-data/es/compact.json"),
    import("@/locales/es/symbolAliases.json"),
  ],
  fr: () => [
    import("emojibase-data/fr/compact.json"),
    import("@/locales/fr/symbolAliases.json"),
  ],
  it: () => [
    import("emojibase-data/it/compact.json"),
    import("@/locales/it/symbolAliases.json"),
  ],
  pl: () => [
    import("emojibase-data/pl/compact.json"),
    import("@/locales/pl/symbolAliases.json"),
  ],
  pt: () => [
    import("emojibase-data/pt/compact.json"),
    import("@/locales/pt/symbolAliases.json"),
  ],
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0))
}

export async function loadSymbolSet(language: Language): Promise<SymbolSet> {
  const iconSet = await import("@iconify-json/fluent-emoji-flat/icons.json")
  await yieldToEventLoop()
  const [iconIds, emojis, aliasTable] = await Promise.all([
    import("@iconify-json/fluent-emoji-flat/chars.json"),
    ...languageLoaders[language](),
  ])
  const sources = {
    emojis: emojis.default,
    iconIdsByHexcode: iconIds.default,
    drawingIds: DRAWING_IDS,
    aliasTable: aliasTable.default,
  }
  const index = await buildSymbolIndex(language, sources, yieldToEventLoop)
  return createSymbolSet(index, iconSet.default.icons)
}
