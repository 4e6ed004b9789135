import type { MmkvStorage } from "@/services/device/mmkv"
import type { KeyValueStore } from "@/services/keyValueStore"

export function createDeviceKeyValueStore(mmkv: MmkvStorage): KeyValueStore {
  return {
    getValue: (key) => mmkv.getString(key) ?? null,
    setValue(key, value) {
      try {
        mmkv.set(key, value)
      } catch {
        // MMKV throws when its file cannot grow. A stale value would be worse than none.
        mmkv.remove(key)
      }
    },
    removeValue(key) {
      mmkv.remove(key)
    },
  }
}
