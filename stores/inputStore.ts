import type { HostInstance } from "react-native"
import { createStore, type StoreApi } from "zustand"

type InputState = {
  /** `performance.now()` of the last selection that started the lockout. */
  lockoutStartMs: number
  /** The control that was activated last, if by a keyboard or assistive technology. */
  focusedView: HostInstance | null
  /** Ids of the controls under the scanning highlight. */
  highlightedIds: readonly string[]
  /** True while a finger is down on the scanning surface. */
  isScanPressed: boolean
  /** True from the opening of the edit gate until the app goes to the background. */
  hasPassedGate: boolean
}

export type InputStore = StoreApi<InputState>

/** Creates the store of input state that all communicator screens share. */
export function createInputStore(): InputStore {
  return createStore<InputState>(() => ({
    lockoutStartMs: -Infinity,
    focusedView: null,
    highlightedIds: [],
    isScanPressed: false,
    hasPassedGate: false,
  }))
}
