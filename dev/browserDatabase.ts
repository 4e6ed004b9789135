import { createStore, entries, promisifyRequest } from "idb-keyval"

/** The serialized records and a vector picture are text; any other file is a Blob. */
export type DatabaseValue = Blob | string

type BrowserDatabase = {
  readEntries(): Promise<Map<string, DatabaseValue>>
  /** Writes `changes` in one transaction. undefined deletes a key. */
  writeEntries(changes: Map<string, DatabaseValue | undefined>): Promise<void>
}

export function openBrowserDatabase(): BrowserDatabase {
  const runTransaction = createStore("showsay", "board")
  return {
    readEntries: async () =>
      new Map(await entries<string, DatabaseValue>(runTransaction)),
    writeEntries: (changes) =>
      runTransaction("readwrite", (objectStore) => {
        for (const [key, value] of changes) {
          if (value === undefined) objectStore.delete(key)
          else objectStore.put(value, key)
        }
        return promisifyRequest(objectStore.transaction)
      }),
  }
}
