import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings"

export const COLOR_IDS = [
  "orange",
  "yellow",
  "green",
  "blue",
  "pink",
  "purple",
  "teal",
  "gray",
] as const

export type ColorId = (typeof COLOR_IDS)[number]

export type Category = {
  id: string
  name: string
  colorId: ColorId
  /** File name of the category's own cover image. */
  coverImageUri: string | null
  /** Card of this category whose image is the cover. */
  coverCardId: string | null
  sortOrder: number
  createdAt: string
  updatedAt: string
}

export type Card = {
  id: string
  categoryId: string
  label: string
  /** Empty when the label is spoken. */
  phrase: string
  /** File name. null for an imported card that came without a usable picture. */
  imageUri: string | null
  /** File name of the recording that replaces speech. */
  recordingUri: string | null
  isHidden: boolean
  isQuick: boolean
  sortOrder: number
  createdAt: string
  updatedAt: string
}

/** Everything that the app persists, except files. Array order has no meaning; `sortOrder` does. */
export type BoardRecords = {
  categories: readonly Category[]
  cards: readonly Card[]
  settings: Settings
}

export const EMPTY_RECORDS: BoardRecords = {
  categories: [],
  cards: [],
  settings: DEFAULT_SETTINGS,
}

/** Returns the name of every image and recording that `records` reference. */
export function listFileNames({
  categories,
  cards,
}: BoardRecords): Set<string> {
  const fileNames = [
    ...categories.map((category) => category.coverImageUri),
    ...cards.map((card) => card.imageUri),
    ...cards.map((card) => card.recordingUri),
  ]
  return new Set(fileNames.filter((fileName) => fileName !== null))
}
