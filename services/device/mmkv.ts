import { createMMKV, type MMKV } from "react-native-mmkv"

/** The methods that the adapters use. Expo Go has no MMKV, and gets a stand-in with only these. */
export type MmkvStorage = {
  getString(key: string): string | undefined
  /** Throws when the write fails, and then leaves the key unchanged. */
  set(key: string, value: string): void
  remove(key: string): void
}

export function openMmkv(id: string): MMKV {
  // By default MMKV discards every key after a checksum error.
  return createMMKV({ id, recoveryStrategy: "recover-on-error" })
}
