import {
  AudioModule,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio"
import { Platform } from "react-native"

import { applyAudioMode } from "@/services/device/audioSession"
import { isDiskSpaceLow } from "@/services/device/diskSpace"
import { createDeviceRecorder } from "@/services/device/recorder"

jest.mock("@/services/device/diskSpace")
jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}))

const URI = "file:///cache/Audio/recording-1.m4a"
const deleteFile = jest.fn()
let nativeRecorder
let recorder

beforeEach(() => {
  jest.clearAllMocks()
  nativeRecorder = {
    uri: URI,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    getStatus: () => ({ durationMillis: 2000 }),
    stop: jest.fn(),
    release: jest.fn(),
  }
  AudioModule.AudioRecorder.mockImplementation(() => nativeRecorder)
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true })
  recorder = createDeviceRecorder({ deleteFile })
})

async function runRecording() {
  const error = await recorder.startRecording()
  return error ? { error } : recorder.stopRecording()
}

function expectIosAudioMode(expectedMode) {
  expect(setAudioModeAsync.mock.lastCall).toEqual(
    Platform.select({ ios: [expect.objectContaining(expectedMode)] }),
  )
}

test("hands over the recorded file", async () => {
  expect(await runRecording()).toEqual({ file: { uri: URI, extension: "m4a" } })
  expect(deleteFile).not.toHaveBeenCalled()
})

test("asks for the permission on first use", async () => {
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled()

  await recorder.startRecording()

  expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(1)
})

test("reports a denial without opening the microphone", async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await recorder.startRecording()).toBe("microphoneDenied")
  expect(nativeRecorder.record).not.toHaveBeenCalled()
})

test("after recording, sound comes from the loudspeaker with the silent switch on", async () => {
  await runRecording()

  expectIosAudioMode({ playsInSilentMode: true, allowsRecording: false })
})

test("the return from the permission prompt does not end the recording mode", async () => {
  await recorder.startRecording()

  await applyAudioMode()

  expectIosAudioMode({ allowsRecording: true })
})

test("attributes a failure to a full disk", async () => {
  isDiskSpaceLow.mockReturnValueOnce(true)
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error("ENOSPC"))

  expect(await recorder.startRecording()).toBe("storageFull")
})

const rejectCall = () => Promise.reject(new Error("microphone in use"))

describe.each([
  ["cannot start", { prepareToRecordAsync: rejectCall }, "recordingFailed"],
  ["cannot stop", { stop: rejectCall }, "recordingFailed"],
  [
    "lasts 100 ms",
    { getStatus: () => ({ durationMillis: 100 }) },
    "recordingTooShort",
  ],
])("a recording that %s", (_, overrides, expectedError) => {
  let result

  beforeEach(async () => {
    Object.assign(nativeRecorder, overrides)
    result = await runRecording()
  })

  test("is reported", () => {
    expect(result).toEqual({ error: expectedError })
  })

  test("leaves no file", () => {
    expect(deleteFile.mock.calls).toEqual([[URI]])
  })

  test("releases the microphone", () => {
    expect(nativeRecorder.release).toHaveBeenCalledTimes(1)
    expectIosAudioMode({ allowsRecording: false })
  })
})
