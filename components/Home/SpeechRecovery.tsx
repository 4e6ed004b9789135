import { useEffect } from "react"

import { useServices } from "@/stores/appContext"
import { useIsDisplayOpen } from "@/stores/displayHooks"
import { useSoundState } from "@/stores/soundHooks"

/** Recovers a lost speech engine. That can reload the app, so it waits until Card display is closed. */
export default function SpeechRecovery(): null {
  const { speech } = useServices()
  const isUnavailable = useSoundState((state) => state.isSpeechUnavailable)
  const isDisplayOpen = useIsDisplayOpen()

  useEffect(() => {
    if (isUnavailable && !isDisplayOpen) speech.recoverEngine()
  }, [speech, isUnavailable, isDisplayOpen])

  return null
}
