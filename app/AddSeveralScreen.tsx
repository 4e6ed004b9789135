import { useEffect, useEffectEvent, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import FormScreen from "@/app/FormScreen"
import type { EditScreenProps } from "@/app/routes"
import { usePhotoImport } from "@/app/usePhotoImport"
import Button from "@/components/Button"
import EmptyState from "@/components/EmptyState"
import BatchList from "@/components/Form/BatchList"
import BatchProgressBar from "@/components/Form/BatchProgressBar"
import FormBody from "@/components/Form/FormBody"
import FormErrorNotice from "@/components/Form/FormErrorNotice"
import { useForm } from "@/components/Form/useForm"
import Text from "@/components/Text"
import { validateLabel } from "@/domain/cards"
import {
  createBlankCardDraft,
  MAX_BATCH_SIZE,
  type CardBatchDraft,
} from "@/domain/drafts"
import { useServices } from "@/stores/appContext"
import { buildCardsChange } from "@/stores/formChanges"
import { useCategory } from "@/stores/recordsHooks"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

export default function AddSeveralScreen({
  route,
}: EditScreenProps<"AddSeveral">): ReactNode {
  const { categoryId, restoredDraft } = route.params
  const { t } = useTranslation()
  const { system } = useServices()
  const category = useCategory(categoryId)
  const form = useForm<CardBatchDraft>(() => ({ cards: [] }), restoredDraft)
  const { cards } = form.draft
  const photoImport = usePhotoImport(form, {
    maxCount: MAX_BATCH_SIZE - cards.length,
    onPhoto(picture) {
      const card = {
        ...createBlankCardDraft(system.createId(), categoryId),
        picture,
      }
      form.updateDraft((draft) => ({ cards: [...draft.cards, card] }))
    },
  })
  const [savedCount, setSavedCount] = useState(0)
  const isEmpty = cards.length === 0

  const openGalleryOnMount = useEffectEvent(() => {
    if (!restoredDraft) photoImport.pickPhotos()
  })
  useEffect(() => openGalleryOnMount(), [])

  function saveCards(): void {
    setSavedCount(0)
    void form.submitDraft({
      isValid: cards.every((card) => validateLabel(card.label) === null),
      change: buildCardsChange(cards, setSavedCount),
      onSaved: form.closeForm,
    })
  }

  function renderFooter(): ReactNode {
    if (form.status === "saving")
      return (
        <BatchProgressBar
          phase="saving"
          completedCount={savedCount}
          totalCount={cards.length}
        />
      )
    if (photoImport.progress)
      return <BatchProgressBar phase="preparing" {...photoImport.progress} />
    if (cards.length >= MAX_BATCH_SIZE) return null
    return (
      <Button
        isLarge
        icon="image"
        variant={isEmpty ? "primary" : "tonal"}
        label={
          isEmpty ? t("forms.several.choose") : t("forms.several.chooseMore")
        }
        maxFontScale={MAX_FIXED_FONT_SCALE}
        isBusy={photoImport.isBusy}
        onPress={photoImport.pickPhotos}
      />
    )
  }

  return (
    <FormScreen
      form={form}
      overline={category?.name}
      title={t("edit.addSeveral")}
      hasPendingInput={photoImport.progress !== null}
      isSaveDisabled={isEmpty || photoImport.isBusy}
      onSave={saveCards}
      footer={renderFooter()}
    >
      <FormBody form={form}>
        {form.error && <FormErrorNotice {...form.error} />}
        {isEmpty && !photoImport.progress && (
          <EmptyState
            icon="layers"
            title={t("forms.several.emptyTitle")}
            message={t("forms.several.emptyMessage", { max: MAX_BATCH_SIZE })}
          />
        )}
        {!isEmpty && (
          <>
            <Text color="onSurfaceVariant">
              {t("forms.several.hint", { count: cards.length })}
            </Text>
            <BatchList form={form} />
          </>
        )}
      </FormBody>
    </FormScreen>
  )
}
