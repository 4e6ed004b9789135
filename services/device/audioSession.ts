import { setAudioModeAsync } from "expo-audio"
import { Platform } from "react-native"

/** Module state, because speech, playback and recording share the process's one audio session. */
let allowsRecording = false

/**
 * Makes sound audible with the iPhone's silent switch on. Android needs no mode, and setting one
 * there changes its speakerphone routing.
 */
export async function applyAudioMode(): Promise<void> {
  if (Platform.OS !== "ios") return
  // Omitted fields revert to their defaults, and `allowsRecording: false` stops a running recorder.
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
    allowsRecording,
  })
}

export function setRecordingAllowed(isAllowed: boolean): Promise<void> {
  allowsRecording = isAllowed
  return applyAudioMode()
}
