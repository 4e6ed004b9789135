import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import FormScreen from "@/app/FormScreen"
import type { EditScreenProps } from "@/app/routes"
import { usePhotoImport } from "@/app/usePhotoImport"
import Button from "@/components/Button"
import CardOptions from "@/components/Form/CardOptions"
import CategoryField from "@/components/Form/CategoryField"
import FieldError from "@/components/Form/FieldError"
import FormBody from "@/components/Form/FormBody"
import FormErrorNotice from "@/components/Form/FormErrorNotice"
import PhraseField from "@/components/Form/PhraseField"
import PictureField from "@/components/Form/PictureField"
import TextField from "@/components/Form/TextField"
import TilePreview from "@/components/Form/TilePreview"
import { useDraftFileUri } from "@/components/Form/useDraftFileUri"
import { useForm } from "@/components/Form/useForm"
import Notice from "@/components/Notice"
import RecordingField from "@/components/Recording/RecordingField"
import SymbolSuggestions from "@/components/Symbols/SymbolSuggestions"
import { MAX_LABEL_LENGTH, validateLabel, validatePhrase } from "@/domain/cards"
import {
  createBlankCardDraft,
  createCardDraft,
  createSymbolFile,
  getVisibleError,
  isTemporaryFile,
} from "@/domain/drafts"
import { normalizeText } from "@/domain/text"
import { useServices } from "@/stores/appContext"
import { buildCardsChange } from "@/stores/formChanges"
import { useCard, useCategoryColorId } from "@/stores/recordsHooks"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"
import { useAnnouncement } from "@/utils/useAnnouncement"

export default function CardFormScreen({
  route,
}: EditScreenProps<"CardForm">): ReactNode {
  const { categoryId, cardId, restoredDraft } = route.params
  const { t } = useTranslation()
  const { system } = useServices()
  const card = useCard(cardId)
  const form = useForm(
    () =>
      card
        ? createCardDraft(card)
        : createBlankCardDraft(system.createId(), categoryId),
    restoredDraft,
  )
  const { draft, hasSubmitted, updateDraft } = form
  const photoImport = usePhotoImport(form, {
    maxCount: 1,
    onPhoto: (picture) => updateDraft({ picture }),
  })
  const colorId = useCategoryColorId(draft.categoryId)
  const recordingUri = useDraftFileUri(draft.recording)
  const [isRecording, setIsRecording] = useState(false)
  const [savedMessage, setSavedMessage] = useState<string | null>(null)
  useAnnouncement(savedMessage)

  const isNew = card === undefined
  // An imported card can lack a picture, and stays editable.
  const isPictureMissing = isNew && draft.picture === null
  const labelError = validateLabel(draft.label)
  const visibleLabelError = getVisibleError(labelError, hasSubmitted)
  const isValid =
    !isPictureMissing &&
    !isRecording &&
    labelError === null &&
    validatePhrase(draft.phrase) === null

  function saveCard(onSaved: () => void): void {
    void form.submitDraft({
      isValid,
      change: buildCardsChange([draft]),
      onSaved,
    })
  }

  function startNextCard(): void {
    setSavedMessage(
      t("forms.card.saved", { label: normalizeText(draft.label) }),
    )
    form.resetForm(createBlankCardDraft(system.createId(), draft.categoryId))
  }

  function setSymbol(svgText: string): void {
    Keyboard.dismiss()
    form.setError(null)
    updateDraft({ picture: createSymbolFile(svgText) })
  }

  return (
    <FormScreen
      form={form}
      title={isNew ? t("forms.card.newTitle") : t("forms.card.editTitle")}
      hasPendingInput={isRecording || photoImport.progress !== null}
      isSaveDisabled={photoImport.isBusy}
      onSave={() => saveCard(form.closeForm)}
      footer={
        isNew && (
          <Button
            isLarge
            variant="tonal"
            icon="plus"
            label={t("forms.card.saveAndAddAnother")}
            maxFontScale={MAX_FIXED_FONT_SCALE}
            isDisabled={photoImport.isBusy}
            onPress={() => saveCard(startNextCard)}
          />
        )
      }
    >
      <FormBody key={draft.id} form={form}>
        {savedMessage !== null && form.error === null && (
          <Notice variant="info" icon="check-circle" message={savedMessage} />
        )}
        <PictureField
          isDisabled={photoImport.isBusy}
          onPickPhoto={photoImport.pickPhoto}
          onSelectSymbol={setSymbol}
        >
          <TilePreview
            variant="card"
            label={draft.label}
            colorId={colorId}
            picture={draft.picture}
            isBusy={photoImport.isBusy}
          />
        </PictureField>
        {form.error && <FormErrorNotice {...form.error} />}
        {hasSubmitted && isPictureMissing && (
          <FieldError message={t("forms.errors.pictureMissing")} />
        )}
        <TextField
          label={t("forms.card.label")}
          value={draft.label}
          characterLimit={MAX_LABEL_LENGTH}
          errorMessage={
            visibleLabelError &&
            t(`forms.errors.${visibleLabelError}`, { max: MAX_LABEL_LENGTH })
          }
          onChangeText={(label) => updateDraft({ label })}
        />
        {/* A stray tap above the keyboard must not replace a photo that exists nowhere else. */}
        {!isTemporaryFile(draft.picture) && (
          <SymbolSuggestions
            query={draft.label}
            selectedSvgText={
              draft.picture && "text" in draft.picture
                ? draft.picture.text
                : null
            }
            onSelect={setSymbol}
          />
        )}
        <PhraseField
          label={draft.label}
          phrase={draft.phrase}
          onChange={(phrase) => updateDraft({ phrase })}
        />
        <CategoryField
          categoryId={draft.categoryId}
          onChange={(id) => updateDraft({ categoryId: id })}
        />
        <RecordingField
          uri={recordingUri}
          onChange={(recording) => updateDraft({ recording })}
          onRecordingStateChange={setIsRecording}
        />
        {hasSubmitted && isRecording && (
          <FieldError message={t("forms.errors.recordingRunning")} />
        )}
        <CardOptions draft={draft} onChange={updateDraft} />
      </FormBody>
    </FormScreen>
  )
}
