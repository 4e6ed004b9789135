import { listFileNames } from "@/domain/records"
import { parseBoard, parseSequence } from "@/domain/storedBoard"
import { installDiskWithBoard, launchStores } from "@/test/deviceStores"
import { getFirstHalf, type FakeDisk } from "@/test/fakeDisk"
import type { Fault } from "@/test/faultInjector"
import { createEdit, type EditCommand } from "@/test/storageModel/edits"
import { readModel, type BoardModel } from "@/test/storageModel/model"

export const MMKV_DAMAGE = {
  discardSlots: (disk: FakeDisk) => disk.mmkvValues.clear(),
  truncateSlots: (disk: FakeDisk) => disk.editSlots(getFirstHalf),
  alterSlots: (disk: FakeDisk) =>
    disk.editSlots((text) => text.replace('"system"', '"dark"')),
  /** Drops the last complete write, as MMKV's own recovery can. */
  rollBackSlots({ mmkvValues }: FakeDisk) {
    const [newestEntry] = [...mmkvValues]
      .filter(([, text]) => parseBoard(text) !== null)
      .sort(
        ([, first], [, second]) => parseSequence(second) - parseSequence(first),
      )
    mmkvValues.delete(newestEntry?.[0])
  },
}

type RestartCommand = {
  damage: keyof typeof MMKV_DAMAGE | "truncateSnapshot" | null
  isContainerMoved: boolean
}

const IMMEDIATE_KILL: Fault = { kind: "kill", stepIndex: 0 }

/** Runs commands on the real stores and on a model, and asserts after each that they agree. */
export async function createSimulation() {
  const disk = await installDiskWithBoard()
  const { runWithFault } = disk.faults
  let stores = launchStores(disk)
  let model = readModel(stores)
  let modelBeforeDeletion = model
  /** What the snapshot can still hold, when a fault followed the last commit. */
  let snapshotModel: BoardModel | null = null
  /** Only one of the two copies is ever damaged at a time. */
  let damagedCopy: "mmkv" | "snapshot" | null = null
  let isTrashPurged = false
  let editCount = 0

  function assertNoSurplusFiles() {
    const paths = Object.keys(disk.readDocuments())
      .filter((path) => !path.startsWith("quarantine/"))
      .sort()
    const fileNames = [...listFileNames(stores.getRecordsState().records)]
    expect(paths).toEqual([
      ...fileNames.sort().map((fileName) => `images/${fileName}`),
      expect.stringMatching(/^snapshots\//),
    ])
  }

  /** Ends the process: it cancels the Undo timer, and no write reaches the disk. */
  async function killProcess() {
    await runWithFault(IMMEDIATE_KILL, stores.getEditState().expireUndo)
  }

  function applyDamage(damage: RestartCommand["damage"]) {
    if (damage === null || damagedCopy !== null) return
    // Altered text that still parses can only be detected against a current snapshot.
    if (damage === "alterSlots" && snapshotModel !== null) return
    damagedCopy = damage === "truncateSnapshot" ? "snapshot" : "mmkv"
    if (damage === "truncateSnapshot") disk.editSnapshots(getFirstHalf)
    else MMKV_DAMAGE[damage](disk)
  }

  async function restartApp(
    { damage, isContainerMoved }: RestartCommand,
    fault: Fault | null,
  ) {
    const previousRecords = stores.getRecordsState().records
    await killProcess()
    applyDamage(damage)
    if (isContainerMoved) disk.moveContainer()
    const launch = await runWithFault(fault, () => launchStores(disk))
    stores = launch.result

    const { records, loadStatus } = stores.getRecordsState()
    if (damagedCopy === "mmkv" && snapshotModel !== null) {
      expect([model, snapshotModel]).toContainEqual(readModel(stores))
      model = readModel(stores)
      snapshotModel = null
      // A rollback to the snapshot's own sequence leaves two equal copies.
      if (loadStatus === "ok") damagedCopy = null
    } else {
      expect(readModel(stores)).toEqual(model)
      expect(records).toEqual(previousRecords)
    }
    expect(loadStatus).toBe(
      damagedCopy === "mmkv" ? "restoredFromSnapshot" : "ok",
    )
    if (launch.isTriggered || loadStatus !== "ok") return
    snapshotModel = damagedCopy = null
    assertNoSurplusFiles()
    expect(Object.keys(disk.readCache()).join()).not.toContain("trash/")
  }

  /** Resolves with true when `fault` was triggered. */
  async function runEdit(command: EditCommand, fault: Fault | null) {
    const nextModel = JSON.parse(JSON.stringify(model))
    const edit = createEdit(command, {
      stores,
      model: nextModel,
      modelBeforeDeletion,
      token: `edit${editCount++}`,
    })
    if (!edit) return false

    const { result: isCommitted, isTriggered } = await runWithFault(
      fault,
      edit.commit,
    )
    const canFail = isTriggered || (command.name === "undo" && isTrashPurged)
    expect(isCommitted || canFail).toBe(true)
    if (isCommitted) {
      edit.updateModel()
      if (command.name.startsWith("delete")) {
        modelBeforeDeletion = model
        isTrashPurged = false
      }
      snapshotModel = isTriggered ? model : null
      if (damagedCopy === "mmkv" || !isTriggered) damagedCopy = null
      model = nextModel
    }
    expect(readModel(stores)).toEqual(model)
    if (!isTriggered) assertNoSurplusFiles()
    return isTriggered
  }

  function clearCache() {
    disk.clearCache()
    isTrashPurged = true
    expect(readModel(stores)).toEqual(model)
  }

  return { runEdit, restartApp, clearCache }
}
