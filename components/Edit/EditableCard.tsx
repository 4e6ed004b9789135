import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, View } from "react-native"

import CardBadge from "@/components/Edit/CardBadge"
import ItemActions, {
  type ItemActionHandlers,
} from "@/components/Edit/ItemActions"
import StoredPicture from "@/components/Picture/StoredPicture"
import CardFace from "@/components/Tile/CardFace"
import type { Card } from "@/domain/records"
import { getPictureSize, type TileLayout } from "@/domain/tileLayout"
import { useCategoryColorId } from "@/stores/recordsHooks"
import { minTargetSizes, spacing, useTheme } from "@/utils/theme"

export const CARD_ACTIONS_HEIGHT = minTargetSizes.editorControl

type Props = ItemActionHandlers & {
  card: Card
  layout: TileLayout
  dragHandle: ReactNode
}

export default function EditableCard({
  card,
  layout,
  dragHandle,
  onEdit,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const colorId = useCategoryColorId(card.categoryId)

  return (
    <View>
      <View style={styles.handle}>{dragHandle}</View>
      <CardFace
        label={card.label}
        colorId={colorId}
        layout={layout}
        footer={
          <View style={[styles.actions, { backgroundColor: colors.surface }]}>
            <ItemActions
              name={card.label}
              onEdit={onEdit}
              onDelete={onDelete}
              buttonStyle={styles.action}
            />
          </View>
        }
      >
        {/* A touch shortcut only: assistive technology has the Edit button. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onEdit}
          style={({ pressed }) => [
            StyleSheet.absoluteFill,
            (card.isHidden || pressed) && styles.faded,
          ]}
        >
          <StoredPicture
            fileName={card.imageUri}
            label={card.label}
            size={getPictureSize({
              ...layout,
              tileHeight: layout.tileHeight - CARD_ACTIONS_HEIGHT,
            })}
          />
        </Pressable>
        <View style={styles.badges}>
          {card.isHidden && (
            <CardBadge icon="eye-off" label={t("edit.hidden")} />
          )}
          {card.isQuick && <CardBadge icon="zap" label={t("edit.quick")} />}
        </View>
      </CardFace>
    </View>
  )
}

const styles = StyleSheet.create({
  handle: { position: "absolute", top: 3, left: 3, zIndex: 1 },
  faded: { opacity: 0.3 },
  badges: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    alignItems: "flex-end",
    gap: spacing.xs,
  },
  actions: { flexDirection: "row" },
  action: { flex: 1 },
})
