import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Button from "@/components/Button"
import Notice from "@/components/Notice"
import Section from "@/components/Settings/Section"
import type { SectionProps } from "@/components/Settings/SettingsPage"
import StepperRow from "@/components/Settings/StepperRow"
import VoiceRow from "@/components/Settings/VoiceRow"
import SwitchRow from "@/components/SwitchRow"
import Text from "@/components/Text"
import { SPEECH_RATE_RANGE } from "@/domain/settings"
import { useRecordsState } from "@/stores/recordsHooks"
import { useSoundState } from "@/stores/soundHooks"
import { spacing } from "@/utils/theme"

export default function SpeechSection({
  settings,
  onChange,
}: SectionProps): ReactNode {
  const { t } = useTranslation()
  const isUnavailable = useSoundState((state) => state.isSpeechUnavailable)
  const speakPreview = useSoundState((state) => state.speakPreview)
  const refreshVoices = useSoundState((state) => state.refreshVoices)
  const hasRecordings = useRecordsState(({ records }) =>
    records.cards.some((card) => card.recordingUri !== null),
  )
  // The switch also silences recordings, which need no engine.
  const isSwitchDisabled = isUnavailable && settings.speechOn && !hasRecordings

  return (
    <Section
      title={t("settings.speech.title")}
      icon="volume-2"
      notice={
        isUnavailable && (
          <Notice
            variant="info"
            icon="volume-x"
            title={t("board.speechUnavailable")}
            message={t("settings.speech.unavailableHint")}
            action={{
              label: t("settings.speech.checkAgain"),
              onPress: refreshVoices,
            }}
          />
        )
      }
    >
      <SwitchRow
        title={t("settings.speech.title")}
        description={
          hasRecordings ? t("settings.speech.recordingsHint") : undefined
        }
        isOn={settings.speechOn}
        isDisabled={isSwitchDisabled}
        onChange={(speechOn) => onChange({ speechOn })}
      />
      <VoiceRow
        voiceId={settings.voiceId}
        isDisabled={isUnavailable}
        onChange={(voiceId) => onChange({ voiceId })}
      />
      <StepperRow
        title={t("settings.speech.rate")}
        value={settings.speechRate}
        range={SPEECH_RATE_RANGE}
        formatValue={(value) => t("settings.speech.rateValue", { value })}
        isDisabled={isUnavailable}
        onChange={(speechRate) => onChange({ speechRate })}
      />
      <View style={styles.preview}>
        <Button
          variant="tonal"
          icon="play"
          label={t("settings.speech.hear")}
          isDisabled={isUnavailable}
          onPress={() => speakPreview(t("settings.speech.sample"))}
        />
        {!isUnavailable && (
          <Text size="caption" color="onSurfaceVariant" isCentered>
            {t("settings.speech.volumeHint")}
          </Text>
        )}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  preview: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
})
