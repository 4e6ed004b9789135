import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import Button from "@/components/Button"
import TextField from "@/components/Form/TextField"
import Notice from "@/components/Notice"
import {
  getSpokenText,
  MAX_PHRASE_LENGTH,
  validatePhrase,
} from "@/domain/cards"
import { normalizeText } from "@/domain/text"
import { useSoundState } from "@/stores/soundHooks"

type Props = { label: string; phrase: string; onChange(phrase: string): void }

export default function PhraseField({
  label,
  phrase,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const speakPreview = useSoundState((state) => state.speakPreview)
  const isSpeechUnavailable = useSoundState(
    (state) => state.isSpeechUnavailable,
  )
  const error = validatePhrase(phrase)
  const spokenText = getSpokenText({
    label: normalizeText(label),
    phrase: normalizeText(phrase),
  })

  return (
    <>
      <TextField
        isOptional
        label={t("forms.card.phrase")}
        placeholder={t("forms.card.phrasePlaceholder")}
        value={phrase}
        characterLimit={MAX_PHRASE_LENGTH}
        errorMessage={
          error && t(`forms.errors.${error}`, { max: MAX_PHRASE_LENGTH })
        }
        onChangeText={onChange}
        trailing={
          <Button
            isIconOnly
            variant="tonal"
            icon={isSpeechUnavailable ? "volume-x" : "volume-2"}
            label={t("forms.card.hearPhrase")}
            isDisabled={isSpeechUnavailable || spokenText === ""}
            onPress={() => speakPreview(spokenText)}
            style={styles.button}
          />
        }
      />
      {isSpeechUnavailable && (
        <Notice variant="info" message={t("board.speechUnavailable")} />
      )}
    </>
  )
}

const styles = StyleSheet.create({ button: { margin: 2, borderRadius: 14 } })
