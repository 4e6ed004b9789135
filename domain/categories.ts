import { getNextSortOrder, moveToIndex } from "@/domain/ordering"
import {
  COLOR_IDS,
  type BoardRecords,
  type Card,
  type Category,
  type ColorId,
} from "@/domain/records"
import { countCharacters, normalizeText } from "@/domain/text"

export const MAX_NAME_LENGTH = 40

export type NameError = "nameBlank" | "nameTooLong" | "nameDuplicate"

type CategoryFields = Omit<Category, "sortOrder" | "createdAt" | "updatedAt">

/** Validates `name` against every category except the one with `ownId`. */
export function validateCategoryName(
  name: string,
  categories: readonly Category[],
  ownId?: string,
): NameError | null {
  const length = countCharacters(name)
  if (length === 0) return "nameBlank"
  if (length > MAX_NAME_LENGTH) return "nameTooLong"
  const nameKey = getNameKey(name)
  const isDuplicate = categories.some(
    (category) =>
      category.id !== ownId && getNameKey(category.name) === nameKey,
  )
  return isDuplicate ? "nameDuplicate" : null
}

/** Returns the form in which category names are compared. */
export function getNameKey(name: string): string {
  return normalizeText(name).toLowerCase()
}

/** Ties go to the earlier entry of COLOR_IDS. */
export function getLeastUsedColorId(categories: readonly Category[]): ColorId {
  const countUses = (colorId: ColorId): number =>
    categories.filter((category) => category.colorId === colorId).length
  return COLOR_IDS.reduce((leastUsed, colorId) =>
    countUses(colorId) < countUses(leastUsed) ? colorId : leastUsed,
  )
}

/**
 * Returns the file name of the cover: the category's own image, else its cover card's, else
 * that of the first visible card of `orderedCards`. null means the letter tile.
 */
export function getCoverFileName(
  cover: Pick<Category, "coverImageUri" | "coverCardId">,
  orderedCards: readonly Card[],
): string | null {
  return (
    cover.coverImageUri ??
    orderedCards.find((card) => card.id === cover.coverCardId)?.imageUri ??
    orderedCards.find((card) => !card.isHidden && card.imageUri !== null)
      ?.imageUri ??
    null
  )
}

/** Updates the category with `fields.id`, or appends it when there is none. */
export function upsertCategory(
  records: BoardRecords,
  fields: CategoryFields,
  timestamp: string,
): BoardRecords {
  const existing = records.categories.find(({ id }) => id === fields.id)
  const others = records.categories.filter((category) => category !== existing)
  const category: Category = {
    ...fields,
    name: normalizeText(fields.name),
    sortOrder: existing?.sortOrder ?? getNextSortOrder(others),
    createdAt: existing?.createdAt ?? timestamp,
    updatedAt: timestamp,
  }
  return { ...records, categories: [...others, category] }
}

export function removeCategory(
  records: BoardRecords,
  categoryId: string,
): BoardRecords {
  return {
    ...records,
    categories: records.categories.filter(({ id }) => id !== categoryId),
    cards: records.cards.filter((card) => card.categoryId !== categoryId),
  }
}

export function reorderCategory(
  records: BoardRecords,
  categoryId: string,
  targetIndex: number,
): BoardRecords {
  const { categories } = records
  return {
    ...records,
    categories: moveToIndex(categories, categories, categoryId, targetIndex),
  }
}
