import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, View } from "react-native"

import DragOutline from "@/components/Edit/DragOutline"
import ItemActions, {
  type ItemActionHandlers,
} from "@/components/Edit/ItemActions"
import Icon from "@/components/Icon"
import CategoryThumbnail from "@/components/Picture/CategoryThumbnail"
import Text from "@/components/Text"
import { useContentSize } from "@/components/useContentSize"
import type { Category } from "@/domain/records"
import { useCards } from "@/stores/recordsHooks"
import { PRESSED_OPACITY, radii, spacing, useTheme } from "@/utils/theme"
import { useFontScale } from "@/utils/typography"

/** A row grows beyond this with a long name or a large font. */
export const CATEGORY_ROW_HEIGHT = 76

const MAX_FONT_SCALE = 1.5
const MIN_WIDTH_FOR_THUMBNAIL = 340

type Props = ItemActionHandlers & {
  category: Category
  dragHandle: ReactNode
  onOpen(): void
}

export default function CategoryRow({
  category,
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
  const hasThumbnail =
    useContentSize().width / useFontScale(MAX_FONT_SCALE) >=
    MIN_WIDTH_FOR_THUMBNAIL

  return (
    <View>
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
          {hasThumbnail && <CategoryThumbnail category={category} size={56} />}
          <View style={styles.text}>
            <Text
              isBold
              size={20}
              numberOfLines={2}
              maxFontScale={MAX_FONT_SCALE}
            >
              {category.name}
            </Text>
            <View style={styles.count}>
              <Text
                size="caption"
                color="onSurfaceVariant"
                maxFontScale={MAX_FONT_SCALE}
              >
                {cardCount}
              </Text>
              <Icon name="chevron-right" size={16} color="onSurfaceVariant" />
            </View>
          </View>
        </Pressable>
        <ItemActions name={category.name} onEdit={onEdit} onDelete={onDelete} />
      </View>
      <DragOutline borderRadius={radii.panel} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: CATEGORY_ROW_HEIGHT,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.panel,
  },
  summary: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
  text: { flex: 1 },
  count: { flexDirection: "row", alignItems: "center", gap: 2 },
})
