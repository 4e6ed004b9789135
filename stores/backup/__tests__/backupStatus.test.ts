import { reorderCard } from "@/domain/cards"
import { computeRecordsChecksum } from "@/stores/backup/backupStatus"
import { buildFoodRecords } from "@/test/builders"

const RECORDS = buildFoodRecords()

test("ignores the order of array items and object keys", () => {
  const cards = RECORDS.cards
    .map((card) => Object.fromEntries(Object.entries(card).reverse()))
    .reverse()

  expect(computeRecordsChecksum({ ...RECORDS, cards })).toBe(
    computeRecordsChecksum(RECORDS),
  )
})

test.each([
  ["a reordered card", reorderCard(RECORDS, RECORDS.cards[0], 1)],
  ["a deleted card", { ...RECORDS, cards: RECORDS.cards.slice(1) }],
  ["a changed setting", buildFoodRecords({ settings: { holdMs: 100 } })],
])("detects %s", (_, records) => {
  expect(computeRecordsChecksum(records)).not.toBe(
    computeRecordsChecksum(RECORDS),
  )
})
