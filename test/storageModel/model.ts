import { File } from "expo-file-system"

import { sortByOrder } from "@/domain/ordering"
import type { DeviceStores } from "@/test/deviceStores"

/** A file is represented by its content. */
type Content = string | null

type ModelCard = {
  id: string
  label: string
  image: Content
  recording: Content
}

/** The board as its user sees it. Arrays are in display order. */
export type BoardModel = {
  voiceId: string | null
  categories: {
    id: string
    cover: Content
    coverCardId: string | null
    cards: ModelCard[]
  }[]
}

/** Reads each file through its display URI. Throws when a referenced file is missing. */
export function readModel({
  boardStore,
  getRecordsState,
}: DeviceStores): BoardModel {
  const { categories, cards, settings } = getRecordsState().records
  const readContent = (fileName: string | null) =>
    fileName &&
    new File(boardStore.resolveImageUri(fileName).split("?")[0]).textSync()

  return {
    voiceId: settings.voiceId,
    categories: sortByOrder(categories).map((category) => ({
      id: category.id,
      cover: readContent(category.coverImageUri),
      coverCardId: category.coverCardId,
      cards: sortByOrder(cards)
        .filter((card) => card.categoryId === category.id)
        .map((card) => ({
          id: card.id,
          label: card.label,
          image: readContent(card.imageUri),
          recording: readContent(card.recordingUri),
        })),
    })),
  }
}
