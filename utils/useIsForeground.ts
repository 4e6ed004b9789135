import { useState } from "react"

import { useAppStateListener } from "@/utils/useAppStateListener"

export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true)
  useAppStateListener("active", () => setIsForeground(true))
  useAppStateListener("background", () => setIsForeground(false))

  return isForeground
}
