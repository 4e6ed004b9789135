import { containsPoint, type Point, type Rectangle } from "@/domain/geometry"

const MAX_TAP_DISTANCE_DP = 10

/** One finger's position in page coordinates, with the platform's event time. */
export type TouchSample = Point & { timestampMs: number }

/** What is known about a press between touch-down and release. */
export type Press = {
  targetBounds: Rectangle
  start: TouchSample
  latest: TouchSample
  maxDistanceDp: number
  beganInLockout: boolean
  hasSecondTouch: boolean
}

export type TapRules = { holdMs: number; isSlideAllowed: boolean }

export type TapRejection =
  "lockedOut" | "secondTouch" | "movedTooFar" | "releasedOutside" | "tooShort"

export type TapResult = { rejection: TapRejection | null; durationMs: number }

export function startPress(
  start: TouchSample,
  targetBounds: Rectangle,
  beganInLockout: boolean,
): Press {
  return {
    targetBounds,
    start,
    latest: start,
    maxDistanceDp: 0,
    beganInLockout,
    hasSecondTouch: false,
  }
}

export function movePress(press: Press, latest: TouchSample): Press {
  const distanceDp = Math.hypot(
    latest.x - press.start.x,
    latest.y - press.start.y,
  )
  return {
    ...press,
    latest,
    maxDistanceDp: Math.max(press.maxDistanceDp, distanceDp),
  }
}

/** A further touch counts only on the target, so that a palm elsewhere cancels nothing. */
export function addTouch(press: Press, point: Point): Press {
  return containsPoint(press.targetBounds, point)
    ? { ...press, hasSecondTouch: true }
    : press
}

/** Returns the result that `press` has if the finger lifts at its latest sample. */
export function evaluatePress(press: Press, rules: TapRules): TapResult {
  const durationMs = press.latest.timestampMs - press.start.timestampMs
  return { rejection: findRejection(press, durationMs, rules), durationMs }
}

function findRejection(
  press: Press,
  durationMs: number,
  { holdMs, isSlideAllowed }: TapRules,
): TapRejection | null {
  if (press.beganInLockout) return "lockedOut"
  if (!isSlideAllowed && press.hasSecondTouch) return "secondTouch"
  if (!isSlideAllowed && press.maxDistanceDp >= MAX_TAP_DISTANCE_DP)
    return "movedTooFar"
  if (!containsPoint(press.targetBounds, press.latest)) return "releasedOutside"
  return durationMs < holdMs ? "tooShort" : null
}
