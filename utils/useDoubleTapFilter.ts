import { useRef } from "react"

export const DOUBLE_TAP_TIMEOUT_MS = 400

/** Returns a version of `action` that ignores a call made within DOUBLE_TAP_TIMEOUT_MS of the last accepted one. */
export function useDoubleTapFilter<Argument>(
  action: (argument: Argument) => unknown,
): (argument: Argument) => void {
  const lastCallMsRef = useRef(-Infinity)

  return (argument) => {
    if (performance.now() - lastCallMsRef.current < DOUBLE_TAP_TIMEOUT_MS)
      return
    lastCallMsRef.current = performance.now()
    action(argument)
  }
}
