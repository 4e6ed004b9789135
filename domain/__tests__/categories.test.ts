import {
  getCoverFileName,
  getLeastUsedColorId,
  removeCategory,
  reorderCategory,
  upsertCategory,
  validateCategoryName,
} from "@/domain/categories"
import { sortByOrder } from "@/domain/ordering"
import { buildCard, buildCategory, buildRecords } from "@/test/builders"

const TIMESTAMP = "2027-02-02T00:00:00.000Z"
const records = buildRecords({
  categories: [
    buildCategory("Food"),
    buildCategory("Café", { id: "cafe" }),
    buildCategory("Play"),
  ],
  cards: [buildCard("Apple"), buildCard("Ball", { categoryId: "play" })],
})

function getOrderedNames({ categories }) {
  return sortByOrder(categories).map((category) => category.name)
}

describe("validateCategoryName", () => {
  test.each([
    { name: " \n ", expected: "nameBlank" },
    { name: " fOOd ", expected: "nameDuplicate" },
    { name: "Cafe\u0301", expected: "nameDuplicate" },
    { name: "x".repeat(41), expected: "nameTooLong" },
    { name: "🍎".repeat(40), expected: null },
  ])("returns $expected for '$name'", ({ name, expected }) => {
    expect(validateCategoryName(name, records.categories)).toBe(expected)
  })

  test("lets a category keep its own name", () => {
    expect(validateCategoryName("FOOD", records.categories, "food")).toBeNull()
  })
})

test("the default colour is the least used one", () => {
  const categories = [
    buildCategory("A", { colorId: "orange" }),
    buildCategory("B", { colorId: "green" }),
  ]

  expect(getLeastUsedColorId(categories)).toBe("yellow")
})

describe("getCoverFileName", () => {
  const cards = [
    buildCard("Cookie", { isHidden: true }),
    buildCard("Apple"),
    buildCard("Juice"),
  ]

  test.each([
    {
      source: "own image",
      fields: { coverImageUri: "food.jpg" },
      expected: "food.jpg",
    },
    {
      source: "cover card",
      fields: { coverCardId: "juice" },
      expected: "juice.jpg",
    },
    { source: "first visible card", fields: {}, expected: "apple.jpg" },
  ])("uses the $source", ({ fields, expected }) => {
    expect(getCoverFileName(buildCategory("Food", fields), cards)).toBe(
      expected,
    )
  })

  test("returns null for a category without pictures", () => {
    expect(getCoverFileName(buildCategory("Food"), [])).toBeNull()
  })
})

test("a new category goes last", () => {
  expect(
    getOrderedNames(
      upsertCategory(records, buildCategory("Animals"), TIMESTAMP),
    ),
  ).toEqual(["Food", "Café", "Play", "Animals"])
})

test("a renamed category keeps its position", () => {
  const renamed = upsertCategory(
    records,
    buildCategory(" Meals ", { id: "food" }),
    TIMESTAMP,
  )

  expect(getOrderedNames(renamed)).toEqual(["Meals", "Café", "Play"])
})

test("removing a category removes only its own cards", () => {
  expect(
    removeCategory(records, "food").cards.map((card) => card.label),
  ).toEqual(["Ball"])
})

test.each([
  { id: "food", targetIndex: 2, expected: ["Café", "Play", "Food"] },
  { id: "play", targetIndex: 0, expected: ["Play", "Food", "Café"] },
])("moves $id to index $targetIndex", ({ id, targetIndex, expected }) => {
  expect(getOrderedNames(reorderCategory(records, id, targetIndex))).toEqual(
    expected,
  )
})
