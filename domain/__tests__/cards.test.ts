import { getCardIndex } from "@/domain/cardIndex"
import {
  canBeQuickCard,
  removeCard,
  reorderCard,
  upsertCard,
  validateLabel,
  validatePhrase,
} from "@/domain/cards"
import { buildCard, buildCategory, buildRecords } from "@/test/builders"

const TIMESTAMP = "2027-02-02T00:00:00.000Z"
const records = buildRecords({
  categories: [
    buildCategory("Food", { coverCardId: "apple" }),
    buildCategory("Play"),
  ],
  cards: [
    buildCard("Apple"),
    buildCard("Juice"),
    buildCard("Ball", { categoryId: "play" }),
  ],
})

function getOrderedLabels({ cards }, categoryId) {
  return getCardIndex(cards)
    .cardsByCategoryId.get(categoryId)
    .map((card) => card.label)
}

test.each([
  { label: "", expected: "labelBlank" },
  { label: " \u200B\t", expected: "labelBlank" },
  { label: "x".repeat(40), expected: null },
  { label: "x".repeat(41), expected: "labelTooLong" },
])("validateLabel returns $expected for '$label'", ({ label, expected }) => {
  expect(validateLabel(label)).toBe(expected)
})

test.each([
  { length: 200, expected: null },
  { length: 201, expected: "phraseTooLong" },
])(
  "validatePhrase returns $expected for $length characters",
  ({ length, expected }) => {
    expect(validatePhrase("x".repeat(length))).toBe(expected)
  },
)

test.each([
  { label: "  Milk ", expected: "Milk" },
  { label: "Ice\r\ncream", expected: "Ice cream" },
  { label: "Cafe\u0301", expected: "Caf\u00E9" },
  { label: "👩‍⚕️ Doctor", expected: "👩‍⚕️ Doctor" },
])("stores a new label as '$expected'", ({ label, expected }) => {
  expect(
    getOrderedLabels(upsertCard(records, buildCard(label), TIMESTAMP), "food"),
  ).toEqual(["Apple", "Juice", expected])
})

test("an edited card keeps its position", () => {
  expect(
    getOrderedLabels(
      upsertCard(records, buildCard("Pear", { id: "apple" }), TIMESTAMP),
      "food",
    ),
  ).toEqual(["Pear", "Juice"])
})

describe("a card moved to another category", () => {
  const moved = upsertCard(
    records,
    buildCard("Apple", { categoryId: "play" }),
    TIMESTAMP,
  )

  test("goes last there", () => {
    expect(getOrderedLabels(moved, "play")).toEqual(["Ball", "Apple"])
  })

  test("stops being the cover of its previous category", () => {
    expect(moved.categories[0].coverCardId).toBeNull()
  })
})

test("a removed card stops being the cover", () => {
  expect(removeCard(records, "apple").categories[0].coverCardId).toBeNull()
})

test("reorders a card within its category", () => {
  expect(
    getOrderedLabels(reorderCard(records, buildCard("Apple"), 1), "food"),
  ).toEqual(["Juice", "Apple"])
})

test.each([
  { ownId: "apple", expected: false },
  { ownId: "yes", expected: true },
])(
  "with four quick cards, canBeQuickCard is $expected for $ownId",
  ({ ownId, expected }) => {
    const cards = ["Yes", "No", "Help", "Toilet"].map((label) =>
      buildCard(label, { isQuick: true }),
    )

    expect(canBeQuickCard(cards, ownId)).toBe(expected)
  },
)
