import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from "expo-audio"
import { Platform } from "react-native"

import { getFileExtension } from "@/domain/files"
import { MIN_RECORDING_MS } from "@/domain/sound"
import { setRecordingAllowed } from "@/services/device/audioSession"
import { isDiskSpaceLow } from "@/services/device/diskSpace"
import type {
  Recorder,
  RecorderError,
  RecorderResult,
} from "@/services/recorder"
import type { TemporaryFiles } from "@/services/temporaryFiles"

/** AAC in an .m4a file, which both platforms play, so that a backup can move between them. */
function createAudioRecorder(): AudioRecorder {
  const preset = RecordingPresets.HIGH_QUALITY
  return new AudioModule.AudioRecorder({
    ...preset,
    ...(Platform.OS === "ios" ? preset.ios : preset.android),
    numberOfChannels: 1,
    bitRate: 64_000,
  })
}

function classifyFailure(): RecorderError {
  return isDiskSpaceLow() ? "storageFull" : "recordingFailed"
}

async function finishFile(recorder: AudioRecorder): Promise<RecorderResult> {
  try {
    // Stopping resets the duration.
    const { durationMillis } = recorder.getStatus()
    await recorder.stop()
    const { uri } = recorder
    if (!uri) return { error: classifyFailure() }
    if (durationMillis < MIN_RECORDING_MS) return { error: "recordingTooShort" }
    return { file: { uri, extension: getFileExtension(uri) } }
  } catch {
    return { error: classifyFailure() }
  }
}

export function createDeviceRecorder(
  temporaryFiles: Pick<TemporaryFiles, "deleteFile">,
): Recorder {
  let recorder: AudioRecorder | null = null

  async function releaseMicrophone(hasFailed: boolean): Promise<void> {
    const uri = recorder?.uri
    recorder?.release()
    recorder = null
    if (hasFailed && uri) temporaryFiles.deleteFile(uri)
    // If iOS refuses the mode now, the next return to the foreground applies it.
    await setRecordingAllowed(false).catch(() => {})
  }

  return {
    async startRecording() {
      try {
        const { granted } = await requestRecordingPermissionsAsync()
        if (!granted) return "microphoneDenied"
        await setRecordingAllowed(true)
        recorder = createAudioRecorder()
        await recorder.prepareToRecordAsync()
        recorder.record()
        return null
      } catch {
        await releaseMicrophone(true)
        return classifyFailure()
      }
    },
    async stopRecording() {
      if (recorder === null) return { error: "recordingFailed" }
      const result = await finishFile(recorder)
      await releaseMicrophone("error" in result)
      return result
    },
  }
}
