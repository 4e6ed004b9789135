import { File, Paths } from "expo-file-system"

import {
  deleteIfExists,
  readText,
} from "@/services/device/board/fileOperations"
import type { MmkvStorage } from "@/services/device/mmkv"
import { createDeviceServices } from "@/services/device/services"
import type { Services } from "@/services/services"

/** Stands in for MMKV with one file per key. */
function openFileStorage(id: string): MmkvStorage {
  const getFile = (key: string): File =>
    new File(Paths.document, `${id}-${key}.txt`)
  return {
    getString: (key) => readText(getFile(key)) ?? undefined,
    set: (key, value) => getFile(key).write(value),
    remove: (key) => deleteIfExists(getFile(key)),
  }
}

export function createExpoGoServices(): Services {
  return createDeviceServices(openFileStorage)
}
