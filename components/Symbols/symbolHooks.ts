import { useEffect } from "react"
import { useStore } from "zustand"

import type { Language } from "@/domain/languages"
import type { SkinTone } from "@/domain/symbols/skinTones"
import type { SymbolSet } from "@/domain/symbols/symbolSet"
import { useAppContext, type AppContextValue } from "@/stores/appContext"
import {
  createSymbolStore,
  type SymbolLoadState,
  type SymbolStore,
} from "@/stores/symbolStore"
import { useAppLanguage } from "@/utils/useAppLanguage"

// Kept beside AppContext and not in it, so that start-up evaluates no symbol code.
const symbolStores = new WeakMap<AppContextValue, SymbolStore>()

async function importSymbolSet(language: Language): Promise<SymbolSet> {
  const { loadSymbolSet } = await import("@/utils/loadSymbolSet")
  return loadSymbolSet(language)
}

function getSymbolStore(context: AppContextValue): SymbolStore {
  const store =
    symbolStores.get(context) ??
    createSymbolStore(context.services.keyValueStore, importSymbolSet)
  symbolStores.set(context, store)
  return store
}

/** Starts loading the symbols of the app language on first use. */
export function useSymbolLoad(): {
  loadState: SymbolLoadState
  retryLoad(): void
} {
  const store = getSymbolStore(useAppContext())
  const language = useAppLanguage()
  const loadState = useStore(store, (state) => state.loadStates[language])
  const { loadLanguage } = store.getState()
  useEffect(() => void loadLanguage(language), [loadLanguage, language])

  return {
    loadState: loadState ?? { status: "loading" },
    retryLoad: () => void loadLanguage(language),
  }
}

export function useSkinTone(): [SkinTone, (skinTone: SkinTone) => void] {
  const store = getSymbolStore(useAppContext())
  const skinTone = useStore(store, (state) => state.skinTone)
  return [skinTone, store.getState().setSkinTone]
}
