import { useDeferredValue, useEffect, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import CardDisplayScreen from "@/app/CardDisplayScreen"
import { FocusableContext } from "@/components/Guard/AssistiveButton"
import { useAppContext } from "@/stores/appContext"
import { useDisplayedCard } from "@/stores/displayHooks"

/**
 * Draws Card display over the navigator in `children`. As a route it would cost every selection a
 * navigator render and a native screen transaction.
 */
export default function CardDisplayLayer({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const { closeDisplay } = useAppContext().displayStore.getState()
  const card = useDisplayedCard()
  const isOpen = card !== undefined
  // Deferred, because it re-renders every covered control.
  const isNavigatorFocusable = useDeferredValue(!isOpen)

  // After a render error the app must return to Home, not to the card that failed.
  useEffect(() => closeDisplay, [closeDisplay])

  return (
    <>
      {/* A collapsable view would reparent the native stack whenever aria-hidden changes. */}
      <View collapsable={false} aria-hidden={isOpen} style={styles.navigator}>
        <FocusableContext value={isNavigatorFocusable}>
          {children}
        </FocusableContext>
      </View>
      {isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <CardDisplayScreen key={card.id} card={card} onClose={closeDisplay} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({ navigator: { flex: 1 } })
