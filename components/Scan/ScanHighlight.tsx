import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"

import PressFeedback from "@/components/Guard/PressFeedback"
import { useAppContext } from "@/stores/appContext"
import { useSetting } from "@/stores/recordsHooks"
import { useTheme } from "@/utils/theme"

const RING_OFFSET = 7

type Props = { controlId: string; borderRadius: number }

/** Draws the scanning ring around its parent. A scan step re-renders it only if its own state changes. */
export default function ScanHighlight({
  controlId,
  borderRadius,
}: Props): ReactNode {
  const { colors } = useTheme()
  const { inputStore } = useAppContext()
  const holdMs = useSetting("holdMs")
  const isHighlighted = useStore(inputStore, (state) =>
    state.highlightedIds.includes(controlId),
  )
  const isPressed = useStore(
    inputStore,
    (state) => isHighlighted && state.isScanPressed,
  )

  if (!isHighlighted) return null
  return (
    <>
      <View
        testID="scan-highlight"
        style={[
          styles.ring,
          {
            borderRadius: borderRadius + RING_OFFSET,
            borderColor: colors.focus,
          },
        ]}
      />
      {isPressed && (
        <PressFeedback holdMs={holdMs} borderRadius={borderRadius} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  ring: { position: "absolute", inset: -RING_OFFSET, borderWidth: 5 },
})
