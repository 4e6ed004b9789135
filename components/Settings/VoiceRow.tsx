import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Dropdown, { type DropdownOption } from "@/components/Dropdown"
import Row from "@/components/Row"
import { getLanguageName } from "@/domain/languageNames"
import { numberVoices, sortVoices, type NumberedVoice } from "@/domain/voices"
import { useServices } from "@/stores/appContext"
import { useSoundState } from "@/stores/soundHooks"

type Props = {
  voiceId: string | null
  isDisabled: boolean
  onChange(voiceId: string | null): void
}

export default function VoiceRow({
  voiceId,
  isDisabled,
  onChange,
}: Props): ReactNode {
  const { t, i18n } = useTranslation()
  const { system } = useServices()
  const voices = useSoundState((state) => state.voices)

  function buildOption(voice: NumberedVoice): DropdownOption<string | null> {
    const { id, name, ordinal } = voice
    const language = getLanguageName(voice.languageTag)
    if (name !== null) return { value: id, label: name, description: language }
    const label = t("settings.speech.numberedVoice", {
      language,
      number: ordinal,
    })
    return { value: id, label }
  }

  const preferredTags = [i18n.language, ...system.getLocale().languageTags]
  const options = [
    { value: null, label: t("settings.speech.defaultVoice") },
    ...numberVoices(sortVoices(voices, preferredTags)).map(buildOption),
  ]
  // The default voice speaks in place of one that has been removed.
  const isInstalled = voices.some(({ id }) => id === voiceId)

  return (
    <Row title={t("settings.speech.voice")} isDisabled={isDisabled}>
      <Dropdown
        label={t("settings.speech.voice")}
        options={options}
        value={isInstalled ? voiceId : null}
        isDisabled={isDisabled}
        onChange={onChange}
      />
    </Row>
  )
}
