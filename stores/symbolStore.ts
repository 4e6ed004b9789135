import { createStore, type StoreApi } from "zustand"

import type { Language } from "@/domain/languages"
import { parseSkinTone, type SkinTone } from "@/domain/symbols/skinTones"
import type { SymbolSet } from "@/domain/symbols/symbolSet"
import type { KeyValueStore } from "@/services/keyValueStore"

export type SymbolLoadState =
  | { status: "loading" }
  | { status: "failed" }
  | { status: "loaded"; symbolSet: SymbolSet }

type SymbolState = {
  loadStates: Partial<Record<Language, SymbolLoadState>>
  skinTone: SkinTone
  /** Does nothing while `language` is loading or loaded. Never rejects. */
  loadLanguage(language: Language): Promise<void>
  setSkinTone(skinTone: SkinTone): void
}

export type SymbolStore = StoreApi<SymbolState>

const SKIN_TONE_KEY = "symbolSkinTone"

export function createSymbolStore(
  keyValueStore: KeyValueStore,
  loadSymbolSet: (language: Language) => Promise<SymbolSet>,
): SymbolStore {
  return createStore<SymbolState>((set, get) => {
    function setLoadState(
      language: Language,
      loadState: SymbolLoadState,
    ): void {
      set({ loadStates: { ...get().loadStates, [language]: loadState } })
    }

    return {
      loadStates: {},
      skinTone: parseSkinTone(keyValueStore.getValue(SKIN_TONE_KEY)),

      async loadLanguage(language) {
        const status = get().loadStates[language]?.status
        if (status === "loading" || status === "loaded") return

        setLoadState(language, { status: "loading" })
        try {
          const symbolSet = await loadSymbolSet(language)
          setLoadState(language, { status: "loaded", symbolSet })
        } catch {
          setLoadState(language, { status: "failed" })
        }
      },

      setSkinTone(skinTone) {
        keyValueStore.setValue(SKIN_TONE_KEY, skinTone)
        set({ skinTone })
      },
    }
  })
}
