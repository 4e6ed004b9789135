import { setImmediate } from "node:timers/promises"
import { Directory, File, Paths } from "expo-file-system"

import { createFaultInjector } from "@/test/faultInjector"

const ROOT_URI = "file:///mock/containers/"
const nativeFile = Object.getPrototypeOf(File.prototype)
const nativeDirectory = Object.getPrototypeOf(Directory.prototype)

// Both are pure, and their URL parsing would take most of the property test's time.
for (const name of ["join", "basename"]) {
  const computePath = Paths[name]
  const results = new Map<string, string>()
  Paths[name] = (...segments) => {
    const key = segments.map((segment) => segment.uri ?? segment).join("\n")
    if (!results.has(key)) results.set(key, computePath(...segments))
    return results.get(key)
  }
}

export type FakeDisk = ReturnType<typeof installFakeDisk>

export function getFirstHalf(content) {
  return content.slice(0, content.length >> 1)
}

/** Splits the operations of expo-file-system's mock into the steps that they take on a phone. */
function interceptFileOperations({ runStep }) {
  Object.assign(File.prototype, {
    write(content) {
      runStep(() => nativeFile.write.call(this, content), {
        runPartially: () => nativeFile.write.call(this, getFirstHalf(content)),
        isFailureSilent: typeof content !== "string",
      })
    },
    delete() {
      runStep(() => nativeFile.delete.call(this))
    },
    copySync(destination, options) {
      runStep(() => nativeFile.copySync.call(this, destination, options), {
        runPartially: () => destination.write(getFirstHalf(this.bytesSync())),
      })
    },
    async copy(destination, options) {
      await setImmediate()
      this.copySync(destination, options)
    },
    moveSync(directory, options) {
      const destination = new File(directory, this.name)
      if (options?.overwrite && destination.exists) destination.delete()
      runStep(() => nativeFile.moveSync.call(this, destination))
    },
  })
  Object.assign(Directory.prototype, {
    create(options) {
      if (options?.idempotent && this.exists) return
      runStep(() => nativeDirectory.create.call(this, options))
    },
    delete() {
      for (const entry of this.list()) entry.delete()
      runStep(() => nativeDirectory.delete.call(this))
    },
    moveSync(destination) {
      runStep(() => nativeDirectory.moveSync.call(this, destination))
    },
  })
}

/** Returns the text of every file under `directory`, by relative path. */
function readTree(directory: Directory): Record<string, string> {
  const textsByPath = {}
  for (const entry of directory.exists ? directory.list() : []) {
    if (entry instanceof File) textsByPath[entry.name] = entry.textSync()
    else {
      for (const [path, text] of Object.entries(readTree(entry)))
        textsByPath[`${entry.name}/${path}`] = text
    }
  }
  return textsByPath
}

/** Gives expo-file-system an empty app container with an MMKV instance, and injectable faults. */
export function installFakeDisk() {
  const faults = createFaultInjector()
  const mmkvValues = new Map<string, string>()
  let containerIndex = 0
  const getContainerPath = (...segments: string[]) =>
    new Directory(ROOT_URI, String(containerIndex), ...segments)

  const disk = {
    faults,
    mmkvValues,
    availableBytes: 1e10 as number | null,
    mmkv: {
      getString: (key: string) => mmkvValues.get(key),
      set(key: string, value: string) {
        faults.runStep(() => mmkvValues.set(key, value), {
          runPartially: (kind) =>
            kind === "kill" && mmkvValues.set(key, getFirstHalf(value)),
        })
      },
      remove: (key: string) => faults.runStep(() => mmkvValues.delete(key)),
    },
    readDocuments: (...segments: string[]) =>
      readTree(new Directory(Paths.document, ...segments)),
    readCache: () => readTree(Paths.cache),
    clearCache: () => Paths.cache.list().forEach((entry) => entry.delete()),
    /** Does what an iOS update does. */
    moveContainer() {
      getContainerPath().rename(String(containerIndex + 1))
      containerIndex += 1
    },
    editSlots(editText: (text: string) => string) {
      mmkvValues.forEach((text, key) => mmkvValues.set(key, editText(text)))
    },
    editSnapshots(editText: (text: string) => string) {
      for (const file of new Directory(Paths.document, "snapshots").list())
        file.write(editText(file.textSync()))
    },
  }

  for (const [name, get] of Object.entries({
    document: () => getContainerPath("Documents"),
    cache: () => getContainerPath("Caches"),
    availableDiskSpace: () => disk.availableBytes,
  })) {
    Object.defineProperty(Paths, name, { get })
  }
  interceptFileOperations(faults)
  new Directory(ROOT_URI).create({ intermediates: true, overwrite: true })
  Paths.document.create({ intermediates: true })
  Paths.cache.create()
  return disk
}
