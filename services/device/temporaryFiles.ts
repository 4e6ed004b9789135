import { Directory, File, Paths } from "expo-file-system"

import type { TemporaryFiles } from "@/services/temporaryFiles"

/** The libraries' directories in the cache. expo-audio uses "Audio" on Android and "ExpoAudio" on iOS. */
const DIRECTORY_NAMES = [
  "ImagePicker",
  "ImageManipulator",
  "Audio",
  "ExpoAudio",
]

function ignoreFailure(operation: () => void): void {
  try {
    operation()
  } catch {
    // A missing entry throws. After any other failure, the next launch deletes the file.
  }
}

/** Keeps the directory itself: an existing iOS recorder does not create it again. */
function emptyDirectory(name: string): void {
  for (const entry of new Directory(Paths.cache, name).list()) entry.delete()
}

export function createDeviceTemporaryFiles(): TemporaryFiles {
  return {
    deleteFile: (uri) => ignoreFailure(() => new File(uri).delete()),
    deleteAllFiles() {
      for (const name of DIRECTORY_NAMES)
        ignoreFailure(() => emptyDirectory(name))
    },
  }
}
