import { SAMPLE_PHOTO_URL } from "@/dev/samplePhoto"
import type { SeedBoard } from "@/dev/seedBoard"
import { COLOR_IDS } from "@/domain/records"
import { buildCard, buildCategory, buildRecords } from "@/test/builders"

const NAMED_CARD_COUNTS = [12, 60, 600]
/** 47 categories that bring the total to 50 categories and 5,000 cards. */
const FILLER_CARD_COUNTS = [96, ...Array<number>(46).fill(92)]

/** Keeps the first `maxCardCount` cards. */
export function createLargeBoard(maxCardCount: number): SeedBoard {
  const cardCounts = [...NAMED_CARD_COUNTS, ...FILLER_CARD_COUNTS]
  const categories = cardCounts.map((cardCount, index) =>
    buildCategory(
      index < NAMED_CARD_COUNTS.length
        ? `${cardCount} cards`
        : `Category ${index + 1}`,
      { id: `category${index}`, colorId: COLOR_IDS[index % COLOR_IDS.length] },
    ),
  )
  const cards = cardCounts
    .flatMap((cardCount, categoryIndex) =>
      Array.from({ length: cardCount }, (_, cardIndex) =>
        buildCard(`Card ${cardIndex + 1}`, {
          id: `category${categoryIndex}card${cardIndex}`,
          categoryId: `category${categoryIndex}`,
        }),
      ),
    )
    .slice(0, maxCardCount)
  // The query makes the browser fetch and decode each photo separately.
  const separator = SAMPLE_PHOTO_URL.includes("?") ? "&" : "?"
  const files = new Map(
    cards.map(({ id }) => [
      `${id}.jpg`,
      { url: `${SAMPLE_PHOTO_URL}${separator}card=${id}` },
    ]),
  )
  return { records: buildRecords({ categories, cards }), files }
}
