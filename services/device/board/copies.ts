import { File, type Directory } from "expo-file-system"

import {
  deleteIfExists,
  listEntryNames,
  readText,
} from "@/services/device/board/fileOperations"
import type { MmkvStorage } from "@/services/device/mmkv"

/** Saves alternate between two keys, because MMKV overwrites a sole key in place. */
const SLOT_KEYS = ["slotA", "slotB"] as const

export type SlotKey = (typeof SLOT_KEYS)[number]

/** A serialized board in an MMKV slot or in a snapshot file. */
export type StoredCopy = {
  /** The slot's key or the file's name. */
  name: string
  /** Empty when the file cannot be decoded. */
  text: string
  copyTo(destination: File): void
  remove(): void
}

export function getOtherSlotKey(key: string | undefined): SlotKey {
  return key === "slotA" ? "slotB" : "slotA"
}

export function readSlots(mmkv: MmkvStorage): StoredCopy[] {
  return SLOT_KEYS.flatMap((name) => {
    const text = mmkv.getString(name)
    if (text === undefined) return []
    return {
      name,
      text,
      copyTo: (destination) => destination.write(text),
      remove: () => mmkv.remove(name),
    }
  })
}

export function readSnapshots(directory: Directory): StoredCopy[] {
  return listEntryNames(directory).map((name) => {
    const file = new File(directory, name)
    return {
      name,
      text: readText(file) ?? "",
      copyTo: (destination) => file.copySync(destination),
      remove: () => deleteIfExists(file),
    }
  })
}
