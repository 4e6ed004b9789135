import { createContext, use, useEffect, useRef, type ReactNode } from "react"
import { View } from "react-native"

type ErrorScroll = {
  failureCount: number
  /** Scrolls only on its first call for each `failureCount`. */
  scrollToError(errorView: View): void
}

export const ErrorScrollContext = createContext<ErrorScroll | null>(null)

/** Marks an error for FormBody to scroll to. Effects run in layout order, so the topmost error is first. */
export default function ErrorAnchor({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const errorScroll = use(ErrorScrollContext)
  const viewRef = useRef<View>(null)

  useEffect(() => {
    if (viewRef.current) errorScroll?.scrollToError(viewRef.current)
  }, [errorScroll])

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  )
}
