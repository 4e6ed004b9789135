import { useEffect, useEffectEvent } from "react"
import { AppState, type AppStateStatus } from "react-native"

/** Calls `listener` each time the app enters `status`. */
export function useAppStateListener(
  status: AppStateStatus,
  listener: () => void,
): void {
  const handleChange = useEffectEvent((nextStatus: AppStateStatus) => {
    if (nextStatus === status) listener()
  })

  useEffect(() => {
    const subscription = AppState.addEventListener("change", handleChange)
    return () => subscription.remove()
  }, [])
}
