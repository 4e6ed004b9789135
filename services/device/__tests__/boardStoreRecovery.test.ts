import { Directory, Paths } from "expo-file-system"

import { EMPTY_RECORDS } from "@/domain/records"
import { buildFoodRecords } from "@/test/builders"
import {
  buildSource,
  installDiskWithBoard,
  launchStores,
} from "@/test/deviceStores"
import { getFirstHalf } from "@/test/fakeDisk"
import { readModel } from "@/test/storageModel/model"
import { MMKV_DAMAGE } from "@/test/storageModel/simulation"

const RECORDS = buildFoodRecords()

let disk

beforeEach(async () => {
  disk = await installDiskWithBoard(RECORDS)
})

function launchApp() {
  return launchStores(disk).getRecordsState()
}

function editAllCopies(editText) {
  disk.editSlots(editText)
  disk.editSnapshots(editText)
}

function readDiskState() {
  return { files: disk.readDocuments(), slots: [...disk.mmkvValues] }
}

const truncateAllCopies = () => editAllCopies(getFirstHalf)
const damageAppleId = (text) => text.replace('"id":"apple"', '"id":7')
const damageOneRecord = () => editAllCopies(damageAppleId)
const raiseSchemaVersion = () =>
  editAllCopies((text) =>
    text.replace('"schemaVersion":1', '"schemaVersion":2'),
  )

function deleteAllCopies() {
  disk.mmkvValues.clear()
  new Directory(Paths.document, "snapshots").delete()
}

describe("damage to one copy", () => {
  test.each(Object.keys(MMKV_DAMAGE))(
    "restores the latest board from the snapshot after %s",
    async (damage) => {
      await launchApp().updateSettings({ gridColumns: 4 })
      MMKV_DAMAGE[damage](disk)

      expect(launchApp()).toMatchObject({
        records: buildFoodRecords({ settings: { gridColumns: 4 } }),
        loadStatus: "restoredFromSnapshot",
      })
    },
  )

  test("prefers an intact slot to a snapshot with a bad record", () => {
    disk.editSnapshots(damageAppleId)

    expect(launchApp()).toMatchObject({ records: RECORDS, loadStatus: "ok" })
  })

  test("rebuilds a damaged snapshot at launch", () => {
    disk.editSnapshots(getFirstHalf)
    launchApp()
    disk.mmkvValues.clear()

    expect(launchApp().records).toEqual(RECORDS)
  })
})

describe("damage to every copy", () => {
  test("skips only the bad record", () => {
    damageOneRecord()

    expect(launchApp().records).toEqual({
      ...RECORDS,
      cards: RECORDS.cards.slice(1),
    })
  })

  test("resets only the bad setting", async () => {
    await launchApp().updateSettings({ gridColumns: 4, theme: "dark" })
    editAllCopies((text) => text.replace('"dark"', "[]"))

    expect(launchApp().records).toEqual(
      buildFoodRecords({ settings: { gridColumns: 4 } }),
    )
  })

  test("reports a loss when only the previous save is readable", async () => {
    await launchApp().updateSettings({ gridColumns: 4 })
    MMKV_DAMAGE.rollBackSlots(disk)
    disk.editSnapshots(() => "")

    expect(launchApp()).toMatchObject({
      records: RECORDS,
      loadStatus: "recordsSkipped",
    })
  })

  test.each([
    ["unreadable", truncateAllCopies],
    ["partly readable", damageOneRecord],
  ])("quarantines %s data before replacing it", async (_, applyDamage) => {
    applyDamage()
    const [damagedText] = disk.mmkvValues.values()

    await launchApp().updateSettings({ gridColumns: 3 })

    expect(disk.readDocuments("quarantine")["0/1.jsonl"]).toBe(damagedText)
  })

  test("refuses to save while the quarantine cannot be written", async () => {
    truncateAllCopies()
    const expectedState = readDiskState()
    const { updateSettings } = launchApp()

    await disk.faults.runWithFault({ kind: "failure", stepIndex: 0 }, () =>
      updateSettings({ gridColumns: 3 }),
    )

    expect(readDiskState()).toEqual(expectedState)
  })

  test("quarantines the staged pictures of an unreadable board", async () => {
    await launchStores(disk).boardStore.saveImage(
      "pear.jpg",
      buildSource("pear"),
    )
    truncateAllCopies()

    await launchApp().dismissLoadStatus()

    expect(Object.values(disk.readDocuments("quarantine"))).toContain("pear")
  })
})

describe.each([
  ["MMKV is discarded", "restoredFromSnapshot", () => disk.mmkvValues.clear()],
  ["a record is bad", "recordsSkipped", damageOneRecord],
  ["every copy is truncated", "unreadable", truncateAllCopies],
  ["every copy is gone", "unreadable", deleteAllCopies],
  ["the schemaVersion is newer", "newerVersion", raiseSchemaVersion],
])("when %s", (_, expectedStatus, applyDamage) => {
  beforeEach(() => void applyDamage())

  test(`the second launch still reports ${expectedStatus}`, () => {
    launchApp()

    expect(launchApp().loadStatus).toBe(expectedStatus)
  })

  test("a launch changes no stored data", () => {
    const expectedState = readDiskState()

    launchApp()

    expect(readDiskState()).toEqual(expectedState)
  })

  test("later saves and launches delete no picture", async () => {
    const expectedImages = disk.readDocuments("images")

    await launchApp().dismissLoadStatus()
    await launchApp().commitChange((records) => ({
      ...records,
      cards: [...records.cards],
    }))
    launchApp()

    expect(disk.readDocuments("images")).toEqual(expectedImages)
  })
})

test.each([
  ["restoredFromSnapshot", () => disk.editSlots(getFirstHalf)],
  ["recordsSkipped", damageOneRecord],
  ["unreadable", truncateAllCopies],
])("stops reporting %s once it is dismissed", async (_, applyDamage) => {
  applyDamage()

  await launchApp().dismissLoadStatus()

  expect(launchApp().loadStatus).toBe("ok")
})

describe("data of a newer schemaVersion", () => {
  beforeEach(raiseSchemaVersion)

  test("is shown with its pictures", () => {
    expect(readModel(launchStores(disk)).categories[0].cards[0]).toMatchObject({
      label: "Apple",
      image: "original apple.jpg",
    })
  })

  test("makes a save fail with readOnly", async () => {
    expect(await launchApp().updateSettings({ theme: "dark" })).toBe("readOnly")
  })

  test("is never overwritten", async () => {
    const expectedState = readDiskState()

    await launchApp().commitChange(() => EMPTY_RECORDS)

    expect(readDiskState()).toEqual(expectedState)
  })
})

test("overwrites nothing after a read that threw", async () => {
  jest.spyOn(disk.mmkv, "getString").mockImplementationOnce(() => {
    throw new Error("Read failed")
  })

  await launchApp().dismissLoadStatus()

  expect(launchApp()).toMatchObject({ records: RECORDS, loadStatus: "ok" })
})
