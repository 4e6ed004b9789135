import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, Pressable, StyleSheet, View } from "react-native"

import Field from "@/components/Form/Field"
import Thumbnail from "@/components/Picture/Thumbnail"
import type { Card, ColorId } from "@/domain/records"
import { PRESSED_OPACITY, useTheme } from "@/utils/theme"

type Props = {
  cards: readonly Card[]
  colorId: ColorId
  selectedCardId: string | null
  onChange(cardId: string): void
}

const THUMBNAIL_SIZE = 68

/** A scrolling row of a category's cards, one of which can be its cover. */
export default function CoverCardField({
  cards,
  colorId,
  selectedCardId,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <Field title={t("forms.category.coverCards")}>
      <View role="radiogroup" aria-label={t("forms.category.coverCards")}>
        <FlatList
          horizontal
          data={cards}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          renderItem={({ item: card }) => (
            <Pressable
              role="radio"
              aria-label={card.label}
              aria-checked={card.id === selectedCardId}
              onPress={() => onChange(card.id)}
              style={({ pressed }) => [
                styles.option,
                card.id === selectedCardId && { borderColor: colors.onSurface },
                pressed && styles.pressed,
              ]}
            >
              <Thumbnail
                fileName={card.imageUri}
                label={card.label}
                colorId={colorId}
                size={THUMBNAIL_SIZE}
              />
            </Pressable>
          )}
        />
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  option: {
    padding: 2,
    borderWidth: 3,
    borderRadius: 22,
    borderColor: "transparent",
  },
  pressed: { opacity: PRESSED_OPACITY },
})
