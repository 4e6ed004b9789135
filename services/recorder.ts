import type { TemporaryFile } from "@/domain/files"

export type RecorderError = "microphoneDenied" | "recordingFailed"

export interface Recorder {
  /** Requests the microphone permission on first use. */
  startRecording(): Promise<RecorderError | null>
  /** Resolves with null when nothing usable was recorded. */
  stopRecording(): Promise<TemporaryFile | null>
}
