import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import FormScreen from "@/app/FormScreen"
import type { EditScreenProps } from "@/app/routes"
import { usePhotoImport } from "@/app/usePhotoImport"
import Button from "@/components/Button"
import ColorField from "@/components/Form/ColorField"
import CoverCardField from "@/components/Form/CoverCardField"
import FormBody from "@/components/Form/FormBody"
import FormErrorNotice from "@/components/Form/FormErrorNotice"
import PictureField from "@/components/Form/PictureField"
import TextField from "@/components/Form/TextField"
import TilePreview from "@/components/Form/TilePreview"
import { useForm } from "@/components/Form/useForm"
import {
  getCoverFileName,
  MAX_NAME_LENGTH,
  validateCategoryName,
} from "@/domain/categories"
import {
  createBlankCategoryDraft,
  createCategoryDraft,
  createStoredFile,
  createSymbolFile,
  getVisibleError,
  type CategoryDraft,
} from "@/domain/drafts"
import { useServices } from "@/stores/appContext"
import { buildCategoryChange } from "@/stores/formChanges"
import { useCards, useCategories, useCategory } from "@/stores/recordsHooks"

type Cover = Pick<CategoryDraft, "picture" | "coverCardId">

const NO_COVER: Cover = { picture: null, coverCardId: null }

export default function CategoryFormScreen({
  route,
}: EditScreenProps<"CategoryForm">): ReactNode {
  const { categoryId, restoredDraft } = route.params
  const { t } = useTranslation()
  const { system } = useServices()
  const categories = useCategories()
  const category = useCategory(categoryId)
  const form = useForm(
    () =>
      category
        ? createCategoryDraft(category)
        : createBlankCategoryDraft(system.createId(), categories),
    restoredDraft,
  )
  const { draft, updateDraft } = form
  const cards = useCards(draft.id).filter((card) => card.imageUri !== null)

  function setCover(cover: Partial<Cover>): void {
    form.setError(null)
    updateDraft({ ...NO_COVER, ...cover })
  }

  const photoImport = usePhotoImport(form, {
    maxCount: 1,
    onPhoto: (picture) => setCover({ picture }),
  })

  const isNew = category === undefined
  const nameError = validateCategoryName(draft.name, categories, draft.id)
  const visibleNameError = getVisibleError(nameError, form.hasSubmitted)
  const hasCover = draft.picture !== null || draft.coverCardId !== null
  const cardPicture = createStoredFile(
    getCoverFileName(
      { coverImageUri: null, coverCardId: draft.coverCardId },
      cards,
    ),
  )

  function saveCategory(): void {
    void form.submitDraft({
      isValid: nameError === null,
      change: buildCategoryChange(draft),
      onSaved: form.closeForm,
    })
  }

  return (
    <FormScreen
      form={form}
      title={
        isNew ? t("forms.category.newTitle") : t("forms.category.editTitle")
      }
      hasPendingInput={photoImport.progress !== null}
      isSaveDisabled={photoImport.isBusy}
      onSave={saveCategory}
    >
      <FormBody form={form}>
        <TextField
          label={t("forms.category.name")}
          value={draft.name}
          autoFocus={isNew && !restoredDraft}
          characterLimit={MAX_NAME_LENGTH}
          errorMessage={
            visibleNameError &&
            t(`forms.errors.${visibleNameError}`, { max: MAX_NAME_LENGTH })
          }
          onChangeText={(name) => updateDraft({ name })}
        />
        <PictureField
          isDisabled={photoImport.isBusy}
          onPickPhoto={photoImport.pickPhoto}
          onSelectSymbol={(svgText) =>
            setCover({ picture: createSymbolFile(svgText) })
          }
        >
          <TilePreview
            variant="category"
            label={draft.name}
            colorId={draft.colorId}
            picture={draft.picture ?? cardPicture}
            isBusy={photoImport.isBusy}
          />
        </PictureField>
        {form.error && <FormErrorNotice {...form.error} />}
        {cards.length > 0 && (
          <CoverCardField
            cards={cards}
            colorId={draft.colorId}
            selectedCardId={draft.coverCardId}
            onChange={(coverCardId) => setCover({ coverCardId })}
          />
        )}
        {hasCover && (
          <Button
            variant="neutral"
            icon="x"
            label={t("forms.category.removeCover")}
            onPress={() => setCover(NO_COVER)}
          />
        )}
        <ColorField
          selectedColorId={draft.colorId}
          onChange={(colorId) => updateDraft({ colorId })}
        />
      </FormBody>
    </FormScreen>
  )
}
