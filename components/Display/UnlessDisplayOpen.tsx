import type { ReactNode } from "react"

import { useIsDisplayOpen } from "@/stores/displayHooks"

/** Unmounts `children` while Card display is open, without re-rendering the screen around them. */
export default function UnlessDisplayOpen({
  children,
}: {
  children: ReactNode
}): ReactNode {
  return !useIsDisplayOpen() && children
}
