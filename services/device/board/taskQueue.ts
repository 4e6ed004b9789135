/** A file operation that can be repeated after it has failed part way. */
export type Task = () => void

/** Runs tasks in order. One that throws stays first in the queue, and the next run retries it. */
type TaskQueue = {
  addTasks(tasks: readonly Task[]): void
  hasTasks(): boolean
  /** Yields to the event loop between batches. Rejects with the error of a task. */
  runTasks(): Promise<void>
  /** Never throws. */
  tryRunTasksSync(): void
}

const BATCH_SIZE = 50

export function createTaskQueue(): TaskQueue {
  let tasks: readonly Task[] = []
  let nextIndex = 0

  function hasTasks(): boolean {
    return nextIndex < tasks.length
  }

  function runBatch(batchSize: number): void {
    for (const task of tasks.slice(nextIndex, nextIndex + batchSize)) {
      task()
      nextIndex += 1
    }
  }

  return {
    hasTasks,
    addTasks(newTasks) {
      tasks = [...tasks.slice(nextIndex), ...newTasks]
      nextIndex = 0
    },
    async runTasks() {
      runBatch(BATCH_SIZE)
      while (hasTasks()) {
        await new Promise((resolve) => setTimeout(resolve, 0))
        runBatch(BATCH_SIZE)
      }
    },
    tryRunTasksSync() {
      try {
        runBatch(Infinity)
      } catch {
        // The failed task is still queued.
      }
    },
  }
}
