import { Paths } from "expo-file-system"

/** Android counts reserved blocks as free, so writes can fail well above zero. */
const LOW_DISK_SPACE_BYTES = 150 * 1024 * 1024

/**
 * Returns whether a full disk is the likely cause of a write that has just failed. The platforms
 * have no error code for it. iOS can report the free space as null, which means unknown.
 */
export function isDiskSpaceLow(): boolean {
  const availableBytes: number | null = Paths.availableDiskSpace
  return availableBytes !== null && availableBytes < LOW_DISK_SPACE_BYTES
}
