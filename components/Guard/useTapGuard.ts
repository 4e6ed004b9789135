import { useRef, useState } from "react"
import type {
  GestureResponderEvent,
  NativeTouchEvent,
  ViewProps,
} from "react-native"

import type { Size } from "@/domain/geometry"
import {
  addTouch,
  evaluatePress,
  movePress,
  startPress,
  type Press,
  type TapResult,
  type TapRules,
  type TouchSample,
} from "@/domain/tapGuard"
import { useAppContext } from "@/stores/appContext"
import { isLockoutActive } from "@/stores/selection"

type TrackedTouch = {
  touchId: NativeTouchEvent["identifier"]
  targetId: string
  press: Press
}

type TapGuard = {
  /** True while a finger is down on a press that can still count. */
  isPressed: boolean
  /** For a View with `pointerEvents: "box-only"`, so that touch locations are relative to it. */
  viewProps: ViewProps
}

/** Until the first layout event, no release is rejected as outside. */
const UNBOUNDED_SIZE: Size = { width: Infinity, height: Infinity }

function createSample(
  touch: NativeTouchEvent,
  event: GestureResponderEvent,
): TouchSample {
  return {
    x: touch.pageX,
    y: touch.pageY,
    timestampMs: event.nativeEvent.timestamp,
  }
}

/**
 * Feeds responder events to the tap guard and calls `onResult` when the finger lifts. A press is
 * dropped when a scroll view takes it over, or when list recycling changes `targetId` under it.
 */
export function useTapGuard(
  targetId: string,
  rules: TapRules,
  onResult: (result: TapResult) => void,
): TapGuard {
  const context = useAppContext()
  const sizeRef = useRef(UNBOUNDED_SIZE)
  const trackedRef = useRef<TrackedTouch | null>(null)
  const [pressedId, setPressedId] = useState<string | null>(null)

  function setTrackedTouch(tracked: TrackedTouch | null): void {
    trackedRef.current = tracked
    const canCount =
      tracked !== null &&
      evaluatePress(tracked.press, { ...rules, holdMs: 0 }).rejection === null
    setPressedId(canCount ? tracked.targetId : null)
  }

  function handleGrant(event: GestureResponderEvent): void {
    const touch = event.nativeEvent
    // Only the first location is reliable: Android later reports it relative to the view under the finger.
    const bounds = {
      x: touch.pageX - touch.locationX,
      y: touch.pageY - touch.locationY,
      ...sizeRef.current,
    }
    const press = startPress(
      createSample(touch, event),
      bounds,
      isLockoutActive(context),
    )
    setTrackedTouch({ touchId: touch.identifier, targetId, press })
  }

  function handleTouchChange(event: GestureResponderEvent): void {
    const tracked = trackedRef.current
    if (tracked === null) return
    const press = event.nativeEvent.changedTouches.reduce((current, touch) => {
      const sample = createSample(touch, event)
      return touch.identifier === tracked.touchId
        ? movePress(current, sample)
        : addTouch(current, sample)
    }, tracked.press)
    setTrackedTouch({ ...tracked, press })
  }

  function finishPress(): void {
    const tracked = trackedRef.current
    if (tracked?.targetId === targetId)
      onResult(evaluatePress(tracked.press, rules))
    setTrackedTouch(null)
  }

  // This event also precedes a cancellation, so the last finger is evaluated on release instead.
  function handleTouchEnd(event: GestureResponderEvent): void {
    handleTouchChange(event)
    const { touches } = event.nativeEvent
    const isTrackedTouchDown = touches.some(
      (touch) => touch.identifier === trackedRef.current?.touchId,
    )
    if (touches.length > 0 && !isTrackedTouchDown) finishPress()
  }

  return {
    isPressed: pressedId === targetId,
    viewProps: {
      onLayout: ({ nativeEvent: { layout } }) => {
        sizeRef.current = { width: layout.width, height: layout.height }
      },
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => true,
      onResponderGrant: handleGrant,
      onResponderStart: handleTouchChange,
      onResponderMove: handleTouchChange,
      onResponderEnd: handleTouchEnd,
      onResponderRelease: finishPress,
      onResponderTerminate: () => setTrackedTouch(null),
    },
  }
}
