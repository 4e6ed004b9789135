import { createContext, use } from "react"

import type { Services } from "@/services/services"
import { createDisplayStore, type DisplayStore } from "@/stores/displayStore"
import { createInputStore, type InputStore } from "@/stores/inputStore"
import { createRecordsStore, type RecordsStore } from "@/stores/recordsStore"
import { createSentenceStore, type SentenceStore } from "@/stores/sentenceStore"
import { createSoundStore, type SoundStore } from "@/stores/soundStore"

export type AppContextValue = {
  services: Services
  recordsStore: RecordsStore
  sentenceStore: SentenceStore
  soundStore: SoundStore
  displayStore: DisplayStore
  inputStore: InputStore
}

export const AppContext = createContext<AppContextValue | null>(null)

/** Loads the board and creates every store. */
export function createAppContextValue(services: Services): AppContextValue {
  const recordsStore = createRecordsStore(services)
  return {
    services,
    recordsStore,
    sentenceStore: createSentenceStore(recordsStore),
    soundStore: createSoundStore(services, recordsStore),
    displayStore: createDisplayStore(),
    inputStore: createInputStore(),
  }
}

export function useAppContext(): AppContextValue {
  const value = use(AppContext)
  if (value === null)
    throw new Error("useAppContext was called outside AppContext")
  return value
}

export function useServices(): Services {
  return useAppContext().services
}
