import type { ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useContentSize } from "@/components/useContentSize"
import type { Rectangle } from "@/domain/geometry"
import { computeMenuLayout } from "@/domain/menuLayout"
import { spacing } from "@/utils/theme"

const SCREEN_MARGIN = spacing.sm

/**
 * Returns the style that keeps the list of react-native-select-dropdown on screen. The library
 * reads the window height once, at import, so its choice between above and below the button is
 * wrong after a rotation. With the height "auto" it always chooses below, and this style moves the
 * list from there. `buttonBounds` is null until the button has been measured.
 */
export function useDropdownPosition(
  buttonBounds: Rectangle | null,
  contentWidth: number,
): ViewStyle {
  const contentSize = useContentSize()
  const insets = useSafeAreaInsets()
  if (buttonBounds === null) return { height: "auto", opacity: 0 }

  const { x, width, pivotY, pivotFraction } = computeMenuLayout(
    buttonBounds,
    {
      x: insets.left + SCREEN_MARGIN,
      y: insets.top + SCREEN_MARGIN,
      width: contentSize.width - 2 * SCREEN_MARGIN,
      height: contentSize.height - 2 * SCREEN_MARGIN,
    },
    contentWidth,
  )
  return {
    height: "auto",
    minWidth: width,
    marginLeft: x - buttonBounds.x,
    marginTop: pivotY - buttonBounds.y - buttonBounds.height,
    transform: [{ translateY: `${-100 * pivotFraction}%` }],
  }
}
