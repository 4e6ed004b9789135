import { MIN_RECORDING_MS } from "@/domain/sound"
import type { Recorder } from "@/services/recorder"

function finishBlob(recorder: MediaRecorder): Promise<Blob> {
  return new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data)
    recorder.stop()
    recorder.stream.getTracks().forEach((track) => track.stop())
  })
}

export function createBrowserRecorder(isDenied: boolean): Recorder {
  let recorder: MediaRecorder | null = null
  let startTimeMs = 0

  return {
    async startRecording() {
      if (isDenied) return "microphoneDenied"
      try {
        const stream = await navigator.mediaDevices.getUserMedia({
          audio: true,
        })
        recorder = new MediaRecorder(stream, { mimeType: "audio/webm" })
        recorder.start()
        startTimeMs = performance.now()
        return null
      } catch (error) {
        return error instanceof Error && error.name === "NotAllowedError"
          ? "microphoneDenied"
          : "recordingFailed"
      }
    },
    async stopRecording() {
      if (recorder?.state !== "recording") return { error: "recordingFailed" }
      const durationMs = performance.now() - startTimeMs
      const blob = await finishBlob(recorder)
      return durationMs < MIN_RECORDING_MS
        ? { error: "recordingTooShort" }
        : { file: { extension: "webm", uri: URL.createObjectURL(blob) } }
    },
  }
}
