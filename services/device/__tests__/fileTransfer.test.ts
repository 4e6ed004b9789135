import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"

import { isDiskSpaceLow } from "@/services/device/diskSpace"
import { createDeviceFileTransfer } from "@/services/device/fileTransfer"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
jest.mock("@/services/device/diskSpace", () => ({ isDiskSpaceLow: jest.fn() }))

function listCachedFiles(directory = Paths.cache): File[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof File ? entry : listCachedFiles(entry),
    )
}

function pickTextFile(text: string) {
  jest
    .mocked(getDocumentAsync)
    .mockImplementationOnce(async ({ copyToCacheDirectory }) => {
      const directory = new Directory(
        Paths.cache,
        copyToCacheDirectory ? "DocumentPicker" : "Inbox",
      )
      directory.create({ idempotent: true })
      const file = new File(directory, "copy.obz")
      file.write(text)
      return {
        canceled: false,
        assets: [{ name: "Boards.obz", uri: file.uri }],
      }
    })
  return createDeviceFileTransfer().pickFile()
}

afterEach(() => jest.restoreAllMocks())

test("describes the picked file", async () => {
  expect(await pickTextFile("abcdef")).toMatchObject({
    name: "Boards.obz",
    size: 6,
  })
})

test("reads a range of the picked file", async () => {
  const file = await pickTextFile("abcdef")

  expect(String(Buffer.from(await file.readBytes(2, 3)))).toBe("cde")
})

test("leaves no copy of a discarded file", async () => {
  const file = await pickTextFile("abcdef")

  file.discard()

  expect(listCachedFiles()).toEqual([])
})

test("reports a copy that the system has deleted", async () => {
  const file = await pickTextFile("abcdef")
  listCachedFiles()[0].delete()

  await expect(file.readBytes(0, 1)).rejects.toMatchObject({
    code: "unreadableFile",
  })
})

test("resolves with null when the picker is cancelled", async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null })

  expect(await createDeviceFileTransfer().pickFile()).toBeNull()
})

test.each([
  [true, "storageFull"],
  [false, "unreadableFile"],
])(
  "maps a picker failure with isDiskSpaceLow %s to %s",
  async (isLow, code) => {
    jest.mocked(isDiskSpaceLow).mockReturnValueOnce(isLow)
    jest
      .mocked(getDocumentAsync)
      .mockRejectedValueOnce(new Error("Copy failed"))

    await expect(createDeviceFileTransfer().pickFile()).rejects.toMatchObject({
      code,
    })
  },
)

test("shares the appended bytes in a file that outlasts the share sheet", async () => {
  const file = createDeviceFileTransfer().createFile("Backup.obz")
  file.appendBytes(Uint8Array.of(1, 2))
  file.appendBytes(Uint8Array.of(3))

  await file.share()

  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall[0])
  expect([sharedFile.name, ...sharedFile.bytesSync()]).toEqual([
    "Backup.obz",
    1,
    2,
    3,
  ])
})

test.each([
  [true, "storageFull"],
  [false, "writeFailed"],
])("maps a write failure with isDiskSpaceLow %s to %s", (isLow, code) => {
  const file = createDeviceFileTransfer().createFile("Backup.obz")
  jest.mocked(isDiskSpaceLow).mockReturnValueOnce(isLow)
  jest.spyOn(File.prototype, "open").mockImplementation(() => {
    throw new Error("Write failed")
  })

  expect(() => file.appendBytes(Uint8Array.of(1))).toThrow(code)
})

test("reports a share sheet that fails to open", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No activity"))

  await expect(
    createDeviceFileTransfer().createFile("Backup.obz").share(),
  ).rejects.toMatchObject({ code: "shareFailed" })
})

test("keeps only the latest backup", () => {
  const fileTransfer = createDeviceFileTransfer()

  fileTransfer.createFile("First.obz")
  fileTransfer.createFile("Second.obz")

  expect(listCachedFiles().map(({ name }) => name)).toEqual(["Second.obz"])
})

test("deletes picked and shared files at the next launch", async () => {
  const fileTransfer = createDeviceFileTransfer()
  await pickTextFile("abcdef")
  await fileTransfer.createFile("Backup.obz").share()

  createDeviceFileTransfer()

  expect(listCachedFiles()).toEqual([])
})
