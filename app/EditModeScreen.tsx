import { getFocusedRouteNameFromRoute } from "@react-navigation/native"
import { lazy, Suspense, useRef, type ReactNode } from "react"

import { exitEditMode } from "@/app/exitEditMode"
import type { EditRoutes, RootScreenProps } from "@/app/routes"
import { useAppStateListener } from "@/utils/useAppStateListener"

// Edit mode and its libraries are evaluated on first use, not at start-up.
const EditNavigator = lazy(() => import("@/app/EditNavigator"))

const BACKGROUND_TIMEOUT_MS = 3 * 60 * 1000
const FORM_ROUTE_NAMES: readonly (string | undefined)[] = [
  "CategoryForm",
  "CardForm",
  "AddSeveral",
  "ImportBoards",
] satisfies (keyof EditRoutes)[]

/** Hosts Edit mode, and closes it after a long time in the background unless a form is open. */
export default function EditModeScreen({
  navigation,
  route,
}: RootScreenProps<"EditMode">): ReactNode {
  // Wall-clock time, because the monotonic clock stops while the device sleeps.
  const backgroundStartRef = useRef(Infinity)

  useAppStateListener("background", () => {
    backgroundStartRef.current = Date.now()
  })
  useAppStateListener("active", () => {
    const hasTimedOut =
      Date.now() - backgroundStartRef.current >= BACKGROUND_TIMEOUT_MS
    backgroundStartRef.current = Infinity
    if (
      hasTimedOut &&
      !FORM_ROUTE_NAMES.includes(getFocusedRouteNameFromRoute(route))
    )
      exitEditMode(navigation)
  })

  return (
    <Suspense>
      <EditNavigator />
    </Suspense>
  )
}
