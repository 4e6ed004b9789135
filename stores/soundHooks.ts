import { useStore } from "zustand"

import { useAppContext } from "@/stores/appContext"
import type { SoundState } from "@/stores/soundStore"

export function useSoundState<T>(selector: (state: SoundState) => T): T {
  return useStore(useAppContext().soundStore, selector)
}
