import { createDeviceBoardStore } from "@/services/device/boardStore"
import { isDiskSpaceLow } from "@/services/device/diskSpace"
import { createDeviceFileTransfer } from "@/services/device/fileTransfer"
import { createDeviceHaptics } from "@/services/device/haptics"
import { createDeviceImagePicker } from "@/services/device/imagePicker"
import { createDeviceImageProcessor } from "@/services/device/imageProcessor"
import { createDeviceKeyValueStore } from "@/services/device/keyValueStore"
import type { MmkvStorage } from "@/services/device/mmkv"
import { createDevicePrinter } from "@/services/device/printer"
import { createDeviceRecorder } from "@/services/device/recorder"
import { createDeviceRecordingPlayer } from "@/services/device/recordingPlayer"
import { createDeviceSpeech } from "@/services/device/speech"
import { createDeviceSystem } from "@/services/device/system"
import { createDeviceTemporaryFiles } from "@/services/device/temporaryFiles"
import type { Services } from "@/services/services"

/** `openStorage` is a parameter because Expo Go cannot load MMKV. */
export function createDeviceServices(
  openStorage: (id: string) => MmkvStorage,
): Services {
  const temporaryFiles = createDeviceTemporaryFiles()
  return {
    boardStore: createDeviceBoardStore(openStorage("board")),
    keyValueStore: createDeviceKeyValueStore(openStorage("state")),
    speech: createDeviceSpeech(),
    recordingPlayer: createDeviceRecordingPlayer(),
    recorder: createDeviceRecorder(temporaryFiles),
    imagePicker: createDeviceImagePicker(isDiskSpaceLow),
    imageProcessor: createDeviceImageProcessor(temporaryFiles, isDiskSpaceLow),
    temporaryFiles,
    fileTransfer: createDeviceFileTransfer(),
    printer: createDevicePrinter(),
    haptics: createDeviceHaptics(),
    system: createDeviceSystem(),
  }
}
