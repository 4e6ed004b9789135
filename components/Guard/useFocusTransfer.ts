import { useEffect, type RefObject } from "react"
import type { View } from "react-native"

import { useAppContext } from "@/stores/appContext"
import { TRANSITION_MS } from "@/utils/theme"

/**
 * When a keyboard or assistive technology opened the screen, moves the focus to `targetRef` and
 * returns it on unmount. Both wait for the transition, since a detached view cannot take focus.
 */
export function useFocusTransfer(
  targetRef: RefObject<View | null>,
  isEnabled: boolean,
): void {
  const { inputStore, services } = useAppContext()

  useEffect(() => {
    const originView = inputStore.getState().focusedView
    const targetView = targetRef.current
    if (!isEnabled || originView === null || targetView === null) return

    const timer = setTimeout(
      () => services.system.moveFocus(targetView),
      TRANSITION_MS,
    )
    return () => {
      clearTimeout(timer)
      setTimeout(() => services.system.moveFocus(originView), TRANSITION_MS)
    }
  }, [inputStore, services, targetRef, isEnabled])
}
