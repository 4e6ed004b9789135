import { useEffect } from "react"
import { useStore } from "zustand"

import { useAppContext, useServices } from "@/stores/appContext"
import type { SoundState } from "@/stores/soundStore"

export function useSoundState<T>(selector: (state: SoundState) => T): T {
  return useStore(useAppContext().soundStore, selector)
}

/** Recovers a lost speech engine. That can reload the app, so it waits until `isReloadSafe`. */
export function useSpeechRecovery(isReloadSafe: boolean): void {
  const { speech } = useServices()
  const isUnavailable = useSoundState((state) => state.isSpeechUnavailable)

  useEffect(() => {
    if (isUnavailable && isReloadSafe) speech.recoverEngine()
  }, [speech, isUnavailable, isReloadSafe])
}
