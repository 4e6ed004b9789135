import type { KeyValueStore } from "@/services/keyValueStore"

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>()
  return {
    getValue: (key) => values.get(key) ?? null,
    setValue: (key, value) => void values.set(key, value),
    removeValue: (key) => void values.delete(key),
  }
}

export function createBrowserKeyValueStore(
  isPersistent: boolean,
): KeyValueStore {
  if (!isPersistent) return createMemoryKeyValueStore()
  return {
    getValue: (key) => localStorage.getItem(key),
    setValue: (key, value) => localStorage.setItem(key, value),
    removeValue: (key) => localStorage.removeItem(key),
  }
}
