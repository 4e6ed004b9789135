import type { BrowserFile } from "@/dev/browserBoardStore"
import {
  EDGE_CASE_CARD_FIELDS,
  EDGE_CASE_CATEGORIES,
  SAMPLE_CARD_FIELDS,
  SAMPLE_CATEGORIES,
  type SampleCategory,
} from "@/dev/sampleContent"
import type { SeedBoard } from "@/dev/seedBoard"
import type { Card } from "@/domain/records"
import { buildSvgText, type Icons } from "@/domain/symbols/symbolSvg"
import { buildCard, buildCategory, buildRecords } from "@/test/builders"

export async function createSampleBoard(): Promise<SeedBoard> {
  return buildSeedBoard(
    await loadIcons(),
    SAMPLE_CATEGORIES,
    SAMPLE_CARD_FIELDS,
  )
}

/** The sample board plus long and non-Latin text, a missing file, an empty category, a hidden card and quick cards. */
export async function createEdgeCaseBoard(): Promise<SeedBoard> {
  return buildSeedBoard(
    await loadIcons(),
    [...SAMPLE_CATEGORIES, ...EDGE_CASE_CATEGORIES],
    EDGE_CASE_CARD_FIELDS,
  )
}

/** One category of 60 symbols, taken at even intervals from the whole set. */
export async function createSymbolBoard(): Promise<SeedBoard> {
  const icons = await loadIcons()
  const symbolIds = Object.keys(icons)
  const interval = Math.ceil(symbolIds.length / 60)
  const entries = symbolIds
    .filter((_, index) => index % interval === 0)
    .map((symbolId, index) => [`Card ${index + 1}`, symbolId])
  return buildSeedBoard(
    icons,
    [
      {
        name: "60 symbols",
        colorId: "blue",
        symbols: Object.fromEntries(entries),
      },
    ],
    {},
  )
}

// A static import would move the icons into the chunk that every page load evaluates.
async function loadIcons(): Promise<Icons> {
  return (await import("@iconify-json/fluent-emoji-flat/icons.json")).default
    .icons
}

function buildSeedBoard(
  icons: Icons,
  sampleCategories: SampleCategory[],
  fieldsByLabel: Record<string, Partial<Card>>,
): SeedBoard {
  const files = new Map<string, BrowserFile>()
  const categories = sampleCategories.map(({ name, colorId }, index) =>
    buildCategory(name, { id: `category${index}`, colorId }),
  )
  const cards = sampleCategories.flatMap(({ symbols }, categoryIndex) =>
    Object.entries(symbols).map(([label, symbolId], cardIndex) => {
      const categoryId = `category${categoryIndex}`
      const id = `${categoryId}card${cardIndex}`
      const imageUri = `${id}.svg`
      if (symbolId !== "")
        files.set(imageUri, {
          svgText: buildSvgText(icons, symbolId, "default"),
        })
      return buildCard(label, {
        id,
        categoryId,
        imageUri,
        ...fieldsByLabel[label],
      })
    }),
  )
  return { records: buildRecords({ categories, cards }), files }
}
