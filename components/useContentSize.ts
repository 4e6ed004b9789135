import { useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import type { Size } from "@/domain/geometry"

/** Returns the size of the safe area in dp. */
export function useContentSize(): Size {
  const { width, height } = useWindowDimensions()
  const insets = useSafeAreaInsets()

  return {
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  }
}
