import { Directory, File, Paths } from "expo-file-system"

import { createDeviceTemporaryFiles } from "@/services/device/temporaryFiles"

const temporaryFiles = createDeviceTemporaryFiles()

function createFile(root: Directory, directoryName: string) {
  const directory = new Directory(root, directoryName)
  directory.create({ idempotent: true })
  const file = new File(directory, "file.jpg")
  file.write("content")
  return file
}

test("deletes a file by its URI", () => {
  const file = createFile(Paths.cache, "ImagePicker")

  temporaryFiles.deleteFile(file.uri)

  expect(file.exists).toBe(false)
})

test("ignores a missing file", () => {
  const { uri } = new File(Paths.cache, "missing.jpg")

  expect(() => temporaryFiles.deleteFile(uri)).not.toThrow()
})

test.each(["ImagePicker", "ImageManipulator", "Audio", "ExpoAudio"])(
  "clears the cache's %s directory",
  (directoryName) => {
    const file = createFile(Paths.cache, directoryName)

    temporaryFiles.deleteAllFiles()

    expect(file.exists).toBe(false)
  },
)

test("keeps the files of other directories", () => {
  const files = [
    createFile(Paths.cache, "trash"),
    createFile(Paths.document, "images"),
  ]

  temporaryFiles.deleteAllFiles()

  expect(files.map((file) => file.exists)).toEqual([true, true])
})
