import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Button from "@/components/Button"
import Notice from "@/components/Notice"
import Panel from "@/components/Panel"
import PlaybackButtons from "@/components/Recording/PlaybackButtons"
import RecordingTimer from "@/components/Recording/RecordingTimer"
import { useRecordingSession } from "@/components/Recording/useRecordingSession"
import Row from "@/components/Row"
import type { TemporaryFile } from "@/domain/files"
import type { PlaybackOutcome } from "@/services/playback"
import type { RecorderError, RecorderResult } from "@/services/recorder"
import { useServices } from "@/stores/appContext"
import { spacing } from "@/utils/theme"

type Props = {
  /** The playable URI of the current recording, stored or temporary. */
  uri: string | null
  /** Called with a new recording, whose file the caller then owns, or with null on removal. */
  onChange(file: TemporaryFile | null): void
  /** Called when the microphone starts or stops. */
  onRecordingStateChange(isRecording: boolean): void
}

/** One button serves every phase, so that it keeps the focus of a keyboard or screen reader. */
const MAIN_BUTTONS = {
  empty: { icon: "mic", variant: "tonal" },
  recording: { icon: "square", variant: "danger" },
  recorded: { icon: "mic", variant: "neutral" },
} as const

export default function RecordingField({
  uri,
  onChange,
  onRecordingStateChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { system } = useServices()
  const [error, setError] = useState<RecorderError | "unplayable" | null>(null)

  function handleResult(result: RecorderResult): void {
    if ("file" in result) onChange(result.file)
    else setError(result.error)
  }

  const { status, startRecording, stopRecording } = useRecordingSession(
    handleResult,
    onRecordingStateChange,
  )
  const isRecording = status === "recording"
  const idlePhase = uri === null ? "empty" : "recorded"
  const phase = isRecording ? "recording" : idlePhase

  function handleMainPress(): void {
    setError(null)
    void (isRecording ? stopRecording() : startRecording())
  }

  function handlePlaybackEnd(outcome: PlaybackOutcome): void {
    if (outcome === "failed") setError("unplayable")
    if (outcome === "finished") setError(null)
  }

  function removeRecording(): void {
    setError(null)
    onChange(null)
  }

  return (
    <View style={styles.field}>
      <Panel>
        <View>
          <Row
            title={t("recording.title")}
            description={t(`recording.${phase}.status`)}
          >
            <Button
              {...MAIN_BUTTONS[phase]}
              label={t(`recording.${phase}.action`)}
              isBusy={status === "starting"}
              onPress={handleMainPress}
            />
          </Row>
          {isRecording && (
            <View style={styles.details}>
              <RecordingTimer onLimitReached={stopRecording} />
            </View>
          )}
          {!isRecording && uri !== null && (
            <View style={styles.details}>
              <PlaybackButtons
                uri={uri}
                onPlaybackEnd={handlePlaybackEnd}
                onRemove={removeRecording}
              />
            </View>
          )}
        </View>
      </Panel>
      {error === "microphoneDenied" && (
        <Notice
          variant="error"
          icon="mic-off"
          message={t("recording.errors.microphoneDenied")}
          action={{
            label: t("common.openSettings"),
            onPress: system.openAppSettings,
          }}
        />
      )}
      {error !== null && error !== "microphoneDenied" && (
        <Notice variant="error" message={t(`recording.errors.${error}`)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
