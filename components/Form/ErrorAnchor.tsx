import { createContext, use, useEffect, useRef, type ReactNode } from "react"
import { View } from "react-native"

type ErrorScope = "form" | "field"

type ErrorScroll = {
  /** The kind of error that the last failure produced. */
  scope: ErrorScope
  /** Scrolls only on its first call after each failure. */
  scrollToError(errorView: View): void
}

type Props = { scope: ErrorScope; children: ReactNode }

export const ErrorScrollContext = createContext<ErrorScroll | null>(null)

/** Marks an error for FormBody to scroll to. Effects run in tree order, so the topmost error is first. */
export default function ErrorAnchor({ scope, children }: Props): ReactNode {
  const errorScroll = use(ErrorScrollContext)
  const viewRef = useRef<View>(null)

  useEffect(() => {
    if (viewRef.current && errorScroll?.scope === scope)
      errorScroll.scrollToError(viewRef.current)
  }, [errorScroll, scope])

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  )
}
