import { useEffect } from "react"
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated"

/**
 * Returns a value that goes from 0 to 1 in the `durationMs` after mount. It also runs under Reduce
 * Motion: it reports elapsed time, and a jump to 1 would report it wrongly.
 */
export function useLinearProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0)

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    )
  }, [progress, durationMs])

  return progress
}
