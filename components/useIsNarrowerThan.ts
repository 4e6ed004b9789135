import { useContentSize } from "@/components/useContentSize"
import { MAX_FORM_WIDTH } from "@/utils/theme"
import { useFontScale } from "@/utils/typography"

/** `width` is the form width in dp that a layout needs at font scale 1. */
export function useIsNarrowerThan(width: number): boolean {
  const formWidth = Math.min(useContentSize().width, MAX_FORM_WIDTH)
  return formWidth < width * useFontScale()
}
