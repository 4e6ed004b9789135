import * as v from "valibot"

import { parseFields } from "@/domain/fieldParsing"
import { getNextSortOrder } from "@/domain/ordering"
import {
  COLOR_IDS,
  type BoardRecords,
  type Card,
  type Category,
} from "@/domain/records"
import { areSettingsValid, parseSettings } from "@/domain/settingsParsing"

export type ParsedRecords = {
  records: BoardRecords
  /** True when a record was skipped or a field was replaced. */
  isDamaged: boolean
}

/** Replaces a lost name or label. It needs no translation. */
export const PLACEHOLDER_NAME = "?"

// An id becomes a file name, so neither can contain a path separator or start with a dot.
const ID_PATTERN = /^[\w-]+$/
const FILE_NAME_PATTERN = /^[\w-]+\.\w+$/

export function isFileName(value: unknown): value is string {
  return typeof value === "string" && FILE_NAME_PATTERN.test(value)
}

// These run for every card at launch, where a predicate is cheaper than a valibot pipe.
const idSchema = v.custom<string>(
  (value) => typeof value === "string" && ID_PATTERN.test(value),
)
const nameSchema = v.custom<string>(
  (value) => typeof value === "string" && value !== "",
)
const fileNameSchema = v.nullable(v.custom<string>(isFileName))
const commonEntries = {
  id: idSchema,
  sortOrder: v.number(),
  createdAt: v.string(),
  updatedAt: v.string(),
}

const categorySchema: v.GenericSchema<unknown, Category> = v.object({
  ...commonEntries,
  name: nameSchema,
  colorId: v.picklist(COLOR_IDS),
  coverImageUri: fileNameSchema,
  coverCardId: v.nullable(v.string()),
})

const cardSchema: v.GenericSchema<unknown, Card> = v.object({
  ...commonEntries,
  categoryId: idSchema,
  label: nameSchema,
  phrase: v.string(),
  imageUri: fileNameSchema,
  recordingUri: fileNameSchema,
  isHidden: v.boolean(),
  isQuick: v.boolean(),
})

const COMMON_DEFAULTS = {
  sortOrder: 0,
  createdAt: "1970-01-01T00:00:00.000Z",
  updatedAt: "1970-01-01T00:00:00.000Z",
}

const CATEGORY_DEFAULTS: Omit<Category, "id"> = {
  ...COMMON_DEFAULTS,
  name: PLACEHOLDER_NAME,
  colorId: "gray",
  coverImageUri: null,
  coverCardId: null,
}

const CARD_DEFAULTS: Omit<Card, "id"> = {
  ...COMMON_DEFAULTS,
  categoryId: "recovered",
  label: PLACEHOLDER_NAME,
  phrase: "",
  imageUri: null,
  recordingUri: null,
  isHidden: false,
  isQuick: false,
}

const recordsSchema = v.object({
  categories: v.optional(v.unknown()),
  cards: v.optional(v.unknown()),
  settings: v.optional(v.unknown()),
})

/** Skips a record only when its id is invalid or repeated. */
function parseList<T extends { id: string }>(
  schema: v.GenericSchema<unknown, T>,
  values: unknown,
  defaults: Partial<T>,
): { items: T[]; isDamaged: boolean } {
  if (!Array.isArray(values)) return { items: [], isDamaged: true }
  const itemsById = new Map<string, T>()
  let hasDamagedField = false
  for (const value of values) {
    const { output, isDamaged } = parseFields(schema, value, defaults)
    hasDamagedField ||= isDamaged
    if (output && !itemsById.has(output.id)) itemsById.set(output.id, output)
  }
  return {
    items: [...itemsById.values()],
    isDamaged: hasDamagedField || itemsById.size < values.length,
  }
}

/** Returns a placeholder for each category that `cards` reference and `categories` lack. */
function createMissingCategories(
  categories: readonly Category[],
  cards: readonly Card[],
): Category[] {
  const missingIds = new Set(cards.map((card) => card.categoryId))
  for (const { id } of categories) missingIds.delete(id)
  const firstSortOrder = getNextSortOrder(categories)
  return [...missingIds].map((id, index) => ({
    ...CATEGORY_DEFAULTS,
    id,
    sortOrder: firstSortOrder + index,
  }))
}

/** Keeps everything in `value` that is usable. Returns null when it has neither list of records. */
export function parseRecords(value: unknown): ParsedRecords | null {
  if (!v.is(recordsSchema, value)) return null
  if (![value.categories, value.cards].some(Array.isArray)) return null

  const categories = parseList(
    categorySchema,
    value.categories,
    CATEGORY_DEFAULTS,
  )
  const cards = parseList(cardSchema, value.cards, CARD_DEFAULTS)
  const missingCategories = createMissingCategories(
    categories.items,
    cards.items,
  )
  return {
    records: {
      categories: [...categories.items, ...missingCategories],
      cards: cards.items,
      settings: parseSettings(value.settings),
    },
    isDamaged:
      categories.isDamaged ||
      cards.isDamaged ||
      missingCategories.length > 0 ||
      !areSettingsValid(value.settings),
  }
}
