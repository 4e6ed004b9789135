import type { BoardRecords, Card, Category } from "@/domain/records"
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings"

const TIMESTAMP = "2027-01-01T00:00:00.000Z"

function createSlug(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, "")
}

/** The id defaults to the name's lower-case letters and digits: "myday" for "My day". */
export function buildCategory(
  name: string,
  fields: Partial<Category> = {},
): Category {
  return {
    id: createSlug(name),
    name,
    colorId: "orange",
    coverImageUri: null,
    coverCardId: null,
    sortOrder: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  }
}

/** The card defaults to the category "food" and the image `<id>.jpg`. */
export function buildCard(label: string, fields: Partial<Card> = {}): Card {
  const id = fields.id ?? createSlug(label)
  return {
    id,
    categoryId: "food",
    label,
    phrase: "",
    imageUri: `${id}.jpg`,
    recordingUri: null,
    isHidden: false,
    isQuick: false,
    sortOrder: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  }
}

type RecordsOptions = {
  categories?: readonly Category[]
  cards?: readonly Card[]
  settings?: Partial<Settings>
}

/** Numbers `categories` and `cards` in array order. */
export function buildRecords({
  categories = [],
  cards = [],
  settings,
}: RecordsOptions = {}): BoardRecords {
  return {
    categories: categories.map((category, sortOrder) => ({
      ...category,
      sortOrder,
    })),
    cards: cards.map((card, sortOrder) => ({ ...card, sortOrder })),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  }
}

/** Defaults to the category Food with the cards Apple, Juice and Cookie. */
export function buildFoodRecords(options: RecordsOptions = {}): BoardRecords {
  return buildRecords({
    categories: [buildCategory("Food")],
    cards: ["Apple", "Juice", "Cookie"].map((label) => buildCard(label)),
    ...options,
  })
}
