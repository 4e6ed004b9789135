import { useEffect, useEffectEvent, useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { useTapGuard } from "@/components/Guard/useTapGuard"
import { useWakeLock } from "@/components/useWakeLock"
import {
  advanceScan,
  getHighlightedItems,
  INITIAL_SCAN_STATE,
  selectHighlighted,
} from "@/domain/scanning"
import type { TapResult } from "@/domain/tapGuard"
import { useAppContext } from "@/stores/appContext"
import { useRecordsState } from "@/stores/recordsHooks"
import {
  activateControl,
  getRemainingLockoutMs,
  type BoardControl,
} from "@/stores/selection"
import { useIsForeground } from "@/utils/useIsForeground"

const SURFACE_ID = "scanSurface"

/** Steps the highlight through `controlRows`, and covers the screen with the surface that selects. */
export default function Scanner({
  controlRows,
}: {
  controlRows: readonly (readonly BoardControl[])[]
}): ReactNode {
  const context = useAppContext()
  const { inputStore, soundStore } = context
  const { holdMs, scanIntervalMs, scanCuesOn } = useRecordsState(
    ({ records }) => records.settings,
  )
  const isForeground = useIsForeground()
  const [state, setState] = useState(INITIAL_SCAN_STATE)
  // A full cycle can outlast the screen timeout, and this user may be unable to unlock the device.
  useWakeLock()

  const rows = controlRows
    .map((row) => row.filter((control) => !control.isDisabled))
    .filter((row) => row.length > 0)
  const rowLengths = rows.map((row) => row.length)
  const highlightedControls = getHighlightedItems(state, rows)

  function selectHighlightedControl({ rejection }: TapResult): void {
    if (rejection !== null) return
    const { state: nextState, selected } = selectHighlighted(state, rowLengths)
    const control = selected && rows[selected.rowIndex]?.[selected.itemIndex]
    // Entering a row starts the lockout too, so that a double tap does not select its first item.
    activateControl(
      context,
      control ?? { startsLockout: true, onActivate() {} },
      null,
    )
    setState(nextState)
  }

  const { isPressed, viewProps } = useTapGuard(
    SURFACE_ID,
    { holdMs, isSlideAllowed: true },
    selectHighlightedControl,
  )

  const advanceHighlight = useEffectEvent(() =>
    setState(advanceScan(state, rowLengths)),
  )
  useEffect(() => {
    if (isPressed || !isForeground) return
    // The interval starts after the lockout, so that the first item can be selected.
    const timer = setTimeout(
      advanceHighlight,
      getRemainingLockoutMs(context) + scanIntervalMs,
    )
    return () => clearTimeout(timer)
  }, [context, state, isPressed, isForeground, scanIntervalMs])

  const publishHighlight = useEffectEvent(() => {
    inputStore.setState({
      highlightedIds: highlightedControls.map((control) => control.id),
    })
    if (scanCuesOn && highlightedControls.length > 0) {
      soundStore
        .getState()
        .speakCue(
          highlightedControls.map((control) => control.label).join(", "),
        )
    }
  })
  useEffect(() => {
    publishHighlight()
    return () => inputStore.setState({ highlightedIds: [] })
  }, [inputStore, state])

  useEffect(() => {
    inputStore.setState({ isScanPressed: isPressed })
  }, [inputStore, isPressed])

  if (rows.length === 0) return null
  return (
    <View
      {...viewProps}
      testID="scan-surface"
      style={[StyleSheet.absoluteFill, styles.surface]}
    />
  )
}

const styles = StyleSheet.create({ surface: { zIndex: 1 } })
