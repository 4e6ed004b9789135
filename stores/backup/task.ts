import { TransferError } from "@/domain/openBoard/transferError"

const TIME_SLICE_MS = 50

/** Long work on the JavaScript thread. Both methods reject with "cancelled" once it is aborted. */
export type Task = {
  /** Lets the UI render and handle input when the current time slice has ended. */
  yieldToUi(): Promise<void>
  /** Sets the progress, from 0 to 1, then calls `yieldToUi`. */
  reportProgress(fraction: number): Promise<void>
}

export function createTask(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Task {
  // Set on first use, so that the time spent in the picker does not count as work.
  let sliceStartMs: number | undefined
  let currentFraction = 0

  async function yieldToUi(): Promise<void> {
    sliceStartMs ??= performance.now()
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(currentFraction)
      await new Promise((resolve) => setTimeout(resolve, 0))
      sliceStartMs = performance.now()
    }
    if (signal.aborted) throw new TransferError("cancelled")
  }

  return {
    yieldToUi,
    reportProgress(fraction) {
      currentFraction = fraction
      return yieldToUi()
    },
  }
}
