import { useStore } from "zustand"

import { getCardIndex } from "@/domain/cardIndex"
import { getCoverFileName } from "@/domain/categories"
import { sortByOrder } from "@/domain/ordering"
import type { Card, Category, ColorId } from "@/domain/records"
import type { Settings } from "@/domain/settings"
import { useAppContext } from "@/stores/appContext"
import type { RecordsState } from "@/stores/recordsStore"

const NO_CARDS: readonly Card[] = []

export function useRecordsState<T>(selector: (state: RecordsState) => T): T {
  return useStore(useAppContext().recordsStore, selector)
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useRecordsState(({ records }) => records.settings[key])
}

/** Returns the categories in display order. */
export function useCategories(): readonly Category[] {
  const categories = useRecordsState(({ records }) => records.categories)
  return sortByOrder(categories)
}

export function useCategory(
  categoryId: string | undefined,
): Category | undefined {
  return useRecordsState(({ records }) =>
    records.categories.find(({ id }) => id === categoryId),
  )
}

export function useCategoryColorId(categoryId: string): ColorId {
  return useCategory(categoryId)?.colorId ?? "gray"
}

/** Returns the cards of a category in display order, hidden ones included. */
export function useCards(categoryId: string): readonly Card[] {
  return useRecordsState(
    ({ records }) =>
      getCardIndex(records.cards).cardsByCategoryId.get(categoryId) ?? NO_CARDS,
  )
}

export function useCard(cardId: string | undefined): Card | undefined {
  return useRecordsState(({ records }) =>
    cardId === undefined
      ? undefined
      : getCardIndex(records.cards).cardsById.get(cardId),
  )
}

export function useQuickCards(): readonly Card[] {
  return useRecordsState(
    ({ records }) => getCardIndex(records.cards).quickCards,
  )
}

export function useCoverFileName(category: Category): string | null {
  return useRecordsState(({ records }) =>
    getCoverFileName(
      category,
      getCardIndex(records.cards).cardsByCategoryId.get(category.id) ??
        NO_CARDS,
    ),
  )
}

export function useFileVersion(fileName: string): number {
  return useRecordsState(({ fileVersions }) => fileVersions.get(fileName) ?? 0)
}
