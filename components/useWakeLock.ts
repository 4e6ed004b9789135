import { useEffect } from "react"

import { useServices } from "@/stores/appContext"

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock(): void {
  const { system } = useServices()

  useEffect(() => system.acquireWakeLock(), [system])
}
