import type { NumberRange } from "@/domain/settings"

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max)
}

/** Returns the number of steps from `range.min` to the step nearest to `value`. */
export function getStepIndex(value: number, range: NumberRange): number {
  return Math.round((value - range.min) / range.step)
}

/** Returns the value `stepCount` steps from `value`, inside `range` and without floating-point error. */
export function addSteps(
  value: number,
  stepCount: number,
  range: NumberRange,
): number {
  const sum = range.min + (getStepIndex(value, range) + stepCount) * range.step
  return clampNumber(Number(sum.toFixed(6)), range.min, range.max)
}
