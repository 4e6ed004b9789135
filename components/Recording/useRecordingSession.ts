import { useEffect, useEffectEvent, useRef, useState } from "react"
import { AppState } from "react-native"

import type { RecorderResult } from "@/services/recorder"
import { useServices } from "@/stores/appContext"
import { useSoundState } from "@/stores/soundHooks"
import { useAppStateListener } from "@/utils/useAppStateListener"

type RecordingStatus = "idle" | "starting" | "recording"

type RecordingSession = {
  status: RecordingStatus
  startRecording(): Promise<void>
  stopRecording(): Promise<void>
}

/**
 * Holds the microphone only while the component is mounted and the app is in the foreground. Going
 * to the background keeps what was recorded; unmounting deletes it.
 */
export function useRecordingSession(
  onResult: (result: RecorderResult) => void,
  onRecordingStateChange: (isRecording: boolean) => void,
): RecordingSession {
  const { recorder, temporaryFiles } = useServices()
  const stopSound = useSoundState((state) => state.stopSound)
  const [status, setStatus] = useState<RecordingStatus>("idle")
  const isMountedRef = useRef(false)
  const isMicrophoneOpenRef = useRef(false)

  async function stopRecording(): Promise<void> {
    if (!isMicrophoneOpenRef.current) return
    isMicrophoneOpenRef.current = false
    const result = await recorder.stopRecording()
    if (isMountedRef.current) onResult(result)
    else if ("file" in result) temporaryFiles.deleteFile(result.file.uri)
    setStatus("idle")
    onRecordingStateChange(false)
  }

  async function startRecording(): Promise<void> {
    stopSound()
    setStatus("starting")
    const error = await recorder.startRecording()
    if (error !== null) {
      setStatus("idle")
      return onResult({ error })
    }

    isMicrophoneOpenRef.current = true
    setStatus("recording")
    onRecordingStateChange(true)
    // Either can have happened during the permission prompt.
    if (!isMountedRef.current || AppState.currentState === "background")
      await stopRecording()
  }

  useAppStateListener("background", () => void stopRecording())

  const handleUnmount = useEffectEvent(() => void stopRecording())
  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
      handleUnmount()
    }
  }, [])

  return { status, startRecording, stopRecording }
}
