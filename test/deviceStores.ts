import { listFileNames, type BoardRecords } from "@/domain/records"
import { createDeviceBoardStore } from "@/services/device/boardStore"
import { createEditStore } from "@/stores/editStore"
import { createRecordsStore } from "@/stores/recordsStore"
import { buildFoodRecords } from "@/test/builders"
import { installFakeDisk, type FakeDisk } from "@/test/fakeDisk"

export type DeviceStores = ReturnType<typeof launchStores>

export function buildSource(content: string, extension = "jpg") {
  return { extension, bytes: new TextEncoder().encode(content) }
}

/** Creates the real stores on the device adapter, as a launch of the app does. */
export function launchStores(disk: FakeDisk) {
  const boardStore = createDeviceBoardStore(disk.mmkv)
  const recordsStore = createRecordsStore({ boardStore })
  const editStore = createEditStore({ recordsStore, services: { boardStore } })
  return {
    boardStore,
    getRecordsState: recordsStore.getState,
    getEditState: editStore.getState,
  }
}

/** Installs a disk that holds `records`. The content of each file is "original <file name>". */
export async function installDiskWithBoard(
  records: BoardRecords = buildFoodRecords(),
): Promise<FakeDisk> {
  const disk = installFakeDisk()
  const { boardStore } = launchStores(disk)
  for (const fileName of listFileNames(records))
    await boardStore.saveImage(fileName, buildSource(`original ${fileName}`))
  await boardStore.save(records)
  return disk
}
