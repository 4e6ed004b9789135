import { createFakeSpeech } from "@/dev/fakeSpeech"
import { createSilentOutput } from "@/dev/silentOutput"
import type { Recorder, RecorderError } from "@/services/recorder"
import type { RecordingPlayer } from "@/services/recordingPlayer"

function createFakeRecordingPlayer() {
  const output = createSilentOutput()
  const player = {
    output,
    playedUris: [] as string[],
    /** Makes every recording unplayable. */
    isFailing: false,
    async play(uri: string) {
      if (player.isFailing) return "failed"
      player.playedUris.push(uri)
      return output.play()
    },
    stop: output.stop,
  }
  return player satisfies RecordingPlayer
}

/** Its files are "cache://recording-1.m4a", "cache://recording-2.m4a" and so on. */
function createFakeRecorder() {
  let fileCount = 0
  const recorder = {
    isRecording: false,
    startError: null as RecorderError | null,
    stopError: null as RecorderError | null,
    async startRecording() {
      recorder.isRecording = recorder.startError === null
      return recorder.startError
    },
    async stopRecording() {
      recorder.isRecording = false
      if (recorder.stopError) return { error: recorder.stopError }
      fileCount += 1
      return {
        file: { extension: "m4a", uri: `cache://recording-${fileCount}.m4a` },
      }
    },
  }
  return recorder satisfies Recorder
}

export function createFakeAudio() {
  return {
    speech: createFakeSpeech(),
    recordingPlayer: createFakeRecordingPlayer(),
    recorder: createFakeRecorder(),
  }
}
