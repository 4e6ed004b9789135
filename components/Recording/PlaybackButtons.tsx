import { useEffect, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Button from "@/components/Button"
import type { PlaybackOutcome } from "@/services/playback"
import { useSoundState } from "@/stores/soundHooks"
import { spacing } from "@/utils/theme"

type Props = {
  uri: string
  onPlaybackEnd(outcome: PlaybackOutcome): void
  onRemove(): void
}

export default function PlaybackButtons({
  uri,
  onPlaybackEnd,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation()
  const playPreview = useSoundState((state) => state.playRecordingPreview)
  const stopSound = useSoundState((state) => state.stopSound)
  const [isPlaying, setIsPlaying] = useState(false)
  useEffect(() => stopSound, [stopSound])

  async function playRecording(): Promise<void> {
    setIsPlaying(true)
    const outcome = await playPreview(uri)
    setIsPlaying(false)
    onPlaybackEnd(outcome)
  }

  return (
    <View style={styles.row}>
      <Button
        variant="tonal"
        icon={isPlaying ? "square" : "play"}
        label={isPlaying ? t("recording.stopPlaying") : t("recording.play")}
        onPress={isPlaying ? stopSound : playRecording}
        style={styles.playButton}
      />
      <Button
        variant="plainDanger"
        icon="trash-2"
        isIconOnly
        label={t("recording.remove")}
        onPress={onRemove}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  playButton: { flex: 1 },
})
