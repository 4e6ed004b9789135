import type { BoardStore } from "@/services/boardStore"
import type { FileTransfer } from "@/services/fileTransfer"
import type { Haptics } from "@/services/haptics"
import type { ImagePicker } from "@/services/imagePicker"
import type { ImageProcessor } from "@/services/imageProcessor"
import type { KeyValueStore } from "@/services/keyValueStore"
import type { Printer } from "@/services/printer"
import type { Recorder } from "@/services/recorder"
import type { RecordingPlayer } from "@/services/recordingPlayer"
import type { Speech } from "@/services/speech"
import type { System } from "@/services/system"
import type { TemporaryFiles } from "@/services/temporaryFiles"

/** Everything that the app needs from its platform. Each entry point passes one set to AppRoot. */
export type Services = {
  boardStore: BoardStore
  keyValueStore: KeyValueStore
  speech: Speech
  recordingPlayer: RecordingPlayer
  recorder: Recorder
  imagePicker: ImagePicker
  imageProcessor: ImageProcessor
  temporaryFiles: TemporaryFiles
  fileTransfer: FileTransfer
  printer: Printer
  haptics: Haptics
  system: System
}
