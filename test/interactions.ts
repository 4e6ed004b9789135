import { act, fireEvent, screen } from "@testing-library/react-native"
import { DeviceEventEmitter, Platform } from "react-native"
import { State } from "react-native-gesture-handler"
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { LOCKOUT_MS_RANGE } from "@/domain/settings"

type Element = ReturnType<typeof screen.getByRole>

const TOUCH_ORIGIN = 30

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export function getButton(name: string | RegExp): Element {
  return screen.getByRole("button", { name })
}

export function queryButton(name: string | RegExp): Element | null {
  return screen.queryByRole("button", { name })
}

/** Sends one responder event for a single finger that is `offsetX` from its touch-down point. */
export function sendTouchEvent(
  element: Element,
  phase: "Grant" | "Move" | "End" | "Release" | "Terminate",
  offsetX = 0,
): void {
  const x = TOUCH_ORIGIN + offsetX
  const touch = {
    identifier: 0,
    pageX: x,
    pageY: TOUCH_ORIGIN,
    locationX: x,
    locationY: TOUCH_ORIGIN,
    timestamp: performance.now(),
  }
  const touches = phase === "Grant" || phase === "Move" ? [touch] : []
  act(() =>
    element.props[`onResponder${phase}`]({
      nativeEvent: { ...touch, touches, changedTouches: [touch] },
    }),
  )
}

/** Touches a guarded element and leaves any lockout running. */
export async function touchElement(
  element: Element,
  { durationMs = 0, slideDp = 0 } = {},
): Promise<void> {
  sendTouchEvent(element, "Grant")
  await advanceTime(durationMs)
  sendTouchEvent(element, "Move", slideDp)
  sendTouchEvent(element, "End", slideDp)
  sendTouchEvent(element, "Release", slideDp)
  await advanceTime(0)
}

/** Taps a communicator control, then waits until any lockout has ended. */
export async function tapControl(name: string): Promise<void> {
  await touchElement(getButton(name))
  await advanceTime(LOCKOUT_MS_RANGE.max)
}

/** Presses a button of Edit mode and waits for the promises that it starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(getButton(name))
  await advanceTime(0)
}

/** Stands in for the native recognizer, which activates once the configured duration has passed. */
export async function holdGear(durationMs: number): Promise<void> {
  const gesture = getByGestureTestId("edit-gate")
  const states =
    durationMs >= gesture.config.minDurationMs
      ? [State.BEGAN, State.ACTIVE, State.END]
      : [State.BEGAN, State.FAILED]
  await act(async () => {
    let oldState = State.UNDETERMINED
    for (const state of states) {
      DeviceEventEmitter.emit("onGestureHandlerStateChange", {
        handlerTag: gesture.handlerTag,
        state,
        oldState,
      })
      oldState = state
    }
  })
  await advanceTime(0)
}

export async function openEditMode(): Promise<void> {
  await holdGear(2000)
  await screen.findByRole("button", { name: "Done" })
}

/** Activates `element` as a screen reader, a switch or a keyboard does on the current platform. */
export async function activateAssistively(element: Element): Promise<void> {
  fireEvent(element, Platform.OS === "ios" ? "accessibilityTap" : "click", {
    nativeEvent: {},
  })
  await advanceTime(0)
}

export async function runAccessibilityAction(
  element: Element,
  label: string,
): Promise<void> {
  const action = element.props.accessibilityActions.find(
    (candidate: { label: string }) => candidate.label === label,
  )
  fireEvent(element, "accessibilityAction", {
    nativeEvent: { actionName: action.name },
  })
  await advanceTime(0)
}
