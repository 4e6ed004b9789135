import type { InitialState } from "@react-navigation/native"

import type { AppContextValue } from "@/stores/appContext"

/** Returns the navigation state to start in, or undefined for Home. */
export function getInitialNavigationState(
  _context: AppContextValue,
): InitialState | undefined {
  return undefined
}
