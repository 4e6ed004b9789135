import { useEffect, useEffectEvent } from "react"

import { useServices } from "@/stores/appContext"

/**
 * Replaces Android's back action with `onBackPress` while `isEnabled`. With gesture navigation any
 * swipe from a screen edge is a back press, which a communicator makes by accident.
 */
export function useBackPressInterceptor(
  isEnabled: boolean,
  onBackPress?: () => void,
): void {
  const { system } = useServices()
  const handleBackPress = useEffectEvent(() => onBackPress?.())

  useEffect(
    () => (isEnabled ? system.interceptBackPress(handleBackPress) : undefined),
    [system, isEnabled],
  )
}
