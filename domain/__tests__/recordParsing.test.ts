import fc from "fast-check"

import { parseRecords } from "@/domain/recordParsing"
import { buildFoodRecords } from "@/test/builders"

const RECORDS = buildFoodRecords()
const [APPLE, ...OTHER_CARDS] = RECORDS.cards
const [FOOD] = RECORDS.categories

function parseWithFirstCard(card) {
  return parseRecords({ ...RECORDS, cards: [card, ...OTHER_CARDS] })
}

test("returns valid records unchanged", () => {
  expect(parseRecords(RECORDS)).toEqual({ records: RECORDS, isDamaged: false })
})

test.each([[null], ["board"], [[]], [{}], [{ cards: 1, categories: 2 }]])(
  "returns null for %p",
  (value) => {
    expect(parseRecords(value)).toBeNull()
  },
)

test.each([
  ["is null", null],
  ["has no id", { ...APPLE, id: undefined }],
  ["has a path as its id", { ...APPLE, id: "../mmkv/board" }],
  ["repeats an id", OTHER_CARDS[0]],
])("skips only the card that %s", (_, card) => {
  expect(parseWithFirstCard(card)).toEqual({
    records: { ...RECORDS, cards: OTHER_CARDS },
    isDamaged: true,
  })
})

test.each([
  ["label", "", "?"],
  ["phrase", 4, ""],
  ["recordingUri", undefined, null],
  ["isHidden", "no", false],
  ["sortOrder", null, 0],
])("keeps a card whose %s is %p", (key, value, expected) => {
  expect(parseWithFirstCard({ ...APPLE, [key]: value })).toEqual({
    records: {
      ...RECORDS,
      cards: [{ ...APPLE, [key]: expected }, ...OTHER_CARDS],
    },
    isDamaged: true,
  })
})

test.each([
  "../mmkv/board.crc",
  "/data/apple.jpg",
  "file:///data/apple.jpg",
  "images\\apple.jpg",
  "%2e%2e%2fapple.jpg",
  "apple.jpg\n",
  "..",
  "",
])("clears the file name %p", (imageUri) => {
  const { records } = parseWithFirstCard({ ...APPLE, imageUri })

  expect(records.cards[0]).toEqual({ ...APPLE, imageUri: null })
})

test.each([
  ["its name", [{ ...FOOD, name: 5 }]],
  ["its whole record", [null]],
  ["the list of categories", "damaged"],
])("keeps the cards of a category that lost %s", (_, categories) => {
  expect(parseRecords({ ...RECORDS, categories })).toMatchObject({
    records: { categories: [{ id: "food", name: "?" }], cards: RECORDS.cards },
    isDamaged: true,
  })
})

test("puts a card without a categoryId into a new last category", () => {
  const { records } = parseWithFirstCard({ ...APPLE, categoryId: null })

  expect(records.categories).toMatchObject([
    FOOD,
    { id: records.cards[0].categoryId, sortOrder: 1 },
  ])
})

test("reports a damaged setting", () => {
  const settings = { ...RECORDS.settings, gridColumns: 9 }

  expect(parseRecords({ ...RECORDS, settings })).toEqual({
    records: RECORDS,
    isDamaged: true,
  })
})

test("keeps the other cards whatever one field of a card holds", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(APPLE)),
      fc.jsonValue(),
      (key, value) => {
        const { records } = parseWithFirstCard({ ...APPLE, [key]: value })

        expect(records.cards.slice(-2)).toEqual(OTHER_CARDS)
      },
    ),
    { seed: 1 },
  )
})
