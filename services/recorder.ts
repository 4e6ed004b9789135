import type { TemporaryFile } from "@/domain/files"

export type RecorderError =
  "microphoneDenied" | "recordingFailed" | "recordingTooShort" | "storageFull"

export type RecorderResult = { file: TemporaryFile } | { error: RecorderError }

/** Neither method rejects, and an error leaves no file behind. */
export interface Recorder {
  /** Requests the microphone permission on first use. Resolves with null once it is recording. */
  startRecording(): Promise<RecorderError | null>
  /** Releases the microphone. The caller owns the file. */
  stopRecording(): Promise<RecorderResult>
}
