import type { ReactNode, Ref } from "react"
import { useTranslation } from "react-i18next"
import {
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
} from "react-native"

import Button from "@/components/Button"
import DraftPicture from "@/components/Form/DraftPicture"
import FieldError from "@/components/Form/FieldError"
import TextInput from "@/components/TextInput"
import CardFace from "@/components/Tile/CardFace"
import { MAX_LABEL_LENGTH, type LabelError } from "@/domain/cards"
import type { CardDraft } from "@/domain/drafts"
import { computeTileLayout } from "@/domain/tileLayout"
import { useCategoryColorId } from "@/stores/recordsHooks"
import { spacing } from "@/utils/theme"

type Props = {
  card: CardDraft
  /** Counted from 1. */
  position: number
  isLast: boolean
  error: LabelError | null
  inputRef: Ref<NativeTextInput>
  onChangeLabel(label: string): void
  /** Called for the keyboard's return key. */
  onSubmit(): void
  onRemove(): void
}

const PHOTO_SIZE = 80
const PHOTO_LAYOUT = computeTileLayout(PHOTO_SIZE, 1, null)

export default function BatchRow({
  card,
  position,
  isLast,
  error,
  inputRef,
  onChangeLabel,
  onSubmit,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation()
  const colorId = useCategoryColorId(card.categoryId)

  return (
    <View style={styles.row}>
      <CardFace label={card.label} colorId={colorId} layout={PHOTO_LAYOUT}>
        <DraftPicture
          file={card.picture}
          label={card.label}
          size={PHOTO_SIZE}
        />
      </CardFace>
      <View style={styles.input}>
        <TextInput
          ref={inputRef}
          label={t("forms.several.label", { position })}
          placeholder={t("forms.card.label")}
          value={card.label}
          isInvalid={error !== null}
          autoFocus={position === 1}
          autoComplete="off"
          enterKeyHint={isLast ? "done" : "next"}
          submitBehavior={isLast ? "blurAndSubmit" : "submit"}
          onChangeText={onChangeLabel}
          onSubmitEditing={onSubmit}
          trailing={
            <Button
              isIconOnly
              variant="plainDanger"
              icon="trash-2"
              label={t("forms.several.remove", { position })}
              onPress={onRemove}
            />
          }
        />
        {error && (
          <FieldError
            message={t(`forms.errors.${error}`, { max: MAX_LABEL_LENGTH })}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  // A fixed offset keeps the field beside its photo, however long the error below it is.
  input: { flex: 1, gap: spacing.xs, paddingTop: spacing.md },
})
