/** "failure" fails one step. "outage" and "kill" also fail every later one; a kill can tear an MMKV write. */
export const FAULT_KINDS = ["failure", "outage", "kill"] as const

export type Fault = { kind: (typeof FAULT_KINDS)[number]; stepIndex: number }

type StepOptions = {
  /** Applies the effect of a step that is interrupted. */
  runPartially?(kind: Fault["kind"]): void
  /** The interrupted step returns normally. */
  isFailureSilent?: boolean
}

export function createFaultInjector() {
  let fault: Fault | null = null
  let stepCount = 0
  let isInsideStep = false

  function runAtomically(operation: () => void) {
    isInsideStep = true
    try {
      operation()
    } finally {
      isInsideStep = false
    }
  }

  return {
    /** Runs `operation` as one write step, unless the active fault prevents it. */
    runStep(operation: () => void, options: StepOptions = {}) {
      if (fault === null || isInsideStep) return void operation()
      const { kind, stepIndex } = fault
      const currentIndex = stepCount++
      if (currentIndex === stepIndex) {
        runAtomically(() => options.runPartially?.(kind))
        if (options.isFailureSilent) return
      } else if (currentIndex < stepIndex || kind === "failure") {
        return runAtomically(operation)
      }
      throw new Error(`Injected ${kind} at step ${currentIndex}`)
    },
    /** Runs `action` with `activeFault`. `isTriggered` is false when the action had too few steps. */
    async runWithFault<T>(activeFault: Fault | null, action: () => T) {
      fault = activeFault
      stepCount = 0
      const result = await action()
      fault = null
      const isTriggered = stepCount > (activeFault?.stepIndex ?? Infinity)
      return { result, isTriggered }
    },
  }
}
