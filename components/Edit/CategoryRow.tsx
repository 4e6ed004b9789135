import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, View } from "react-native"

import ItemActions, {
  type ItemActionHandlers,
} from "@/components/Edit/ItemActions"
import {
  MAX_ROW_FONT_SCALE,
  ROW_NAME_FONT_SIZE,
  ROW_THUMBNAIL_SIZE,
  type CategoryRowLayout,
} from "@/components/Edit/useCategoryRowLayout"
import Icon from "@/components/Icon"
import CategoryThumbnail from "@/components/Picture/CategoryThumbnail"
import Text from "@/components/Text"
import type { Category } from "@/domain/records"
import { useCards } from "@/stores/recordsHooks"
import { PRESSED_OPACITY, radii, spacing, useTheme } from "@/utils/theme"

type Props = ItemActionHandlers & {
  category: Category
  layout: CategoryRowLayout
  dragHandle: ReactNode
  onOpen(): void
}

export default function CategoryRow({
  category,
  layout,
  dragHandle,
  onOpen,
  onEdit,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const cardCount = t("common.cardCount", {
    count: useCards(category.id).length,
  })

  return (
    <View
      style={[
        styles.row,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {dragHandle}
      <Pressable
        role="button"
        aria-label={category.name}
        accessibilityHint={cardCount}
        onPress={onOpen}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        {layout.hasThumbnail && (
          <CategoryThumbnail category={category} size={ROW_THUMBNAIL_SIZE} />
        )}
        <View style={styles.text}>
          <Text
            isBold
            size={ROW_NAME_FONT_SIZE}
            numberOfLines={layout.nameLineCount}
            maxFontScale={MAX_ROW_FONT_SCALE}
          >
            {category.name}
          </Text>
          <View style={styles.count}>
            <Text
              size="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              maxFontScale={MAX_ROW_FONT_SCALE}
            >
              {cardCount}
            </Text>
            <Icon name="chevron-right" size={16} color="onSurfaceVariant" />
          </View>
        </View>
      </Pressable>
      <ItemActions name={category.name} onEdit={onEdit} onDelete={onDelete} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    height: "100%",
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.tile,
  },
  summary: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
  text: { flex: 1 },
  count: { flexDirection: "row", alignItems: "center", gap: 2 },
})
