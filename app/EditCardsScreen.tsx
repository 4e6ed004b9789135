import { useIsFocused } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { exitEditMode } from "@/app/exitEditMode"
import type { EditScreenProps } from "@/app/routes"
import Button from "@/components/Button"
import ButtonRow from "@/components/ButtonRow"
import EditableCard, {
  CARD_ACTIONS_HEIGHT,
} from "@/components/Edit/EditableCard"
import ListActionStatus from "@/components/Edit/ListActionStatus"
import ReorderableGrid, { ITEM_GAP } from "@/components/Edit/ReorderableGrid"
import EditorScreen from "@/components/EditorScreen"
import EmptyState from "@/components/EmptyState"
import { useContentSize } from "@/components/useContentSize"
import { computeTileLayout } from "@/domain/tileLayout"
import { useEditState } from "@/stores/editStore"
import { useCards, useCategory } from "@/stores/recordsHooks"
import { spacing } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE, useFontScale } from "@/utils/typography"
import { useDoubleTapFilter } from "@/utils/useDoubleTapFilter"

const MIN_CELL_WIDTH = 150
const PICTURE_ASPECT_RATIO = 0.74

export default function EditCardsScreen({
  navigation,
  route,
}: EditScreenProps<"EditCards">): ReactNode {
  const { categoryId } = route.params
  const { t } = useTranslation()
  const category = useCategory(categoryId)
  const cards = useCards(categoryId)
  const moveCard = useEditState((state) => state.moveCard)
  // The next card moves under the finger, so a double tap would delete it too.
  const deleteCard = useDoubleTapFilter(
    useEditState((state) => state.deleteCard),
  )
  const isFocused = useIsFocused()
  const gridWidth = useContentSize().width - 2 * spacing.lg + ITEM_GAP
  const fontScale = useFontScale()

  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_CELL_WIDTH))
  const { tileWidth, labelLayout } = computeTileLayout(
    gridWidth / columnCount - ITEM_GAP,
    fontScale,
    cards.map((card) => card.label),
  )
  const tileHeight =
    Math.round(tileWidth * PICTURE_ASPECT_RATIO) +
    (labelLayout?.bandHeight ?? 0) +
    CARD_ACTIONS_HEIGHT

  return (
    <EditorScreen
      isFullWidth
      overline={t("edit.cardsOverline", {
        cardCount: t("common.cardCount", { count: cards.length }),
      })}
      title={category?.name ?? ""}
      onBack={navigation.goBack}
      primaryAction={{
        label: t("common.done"),
        icon: "check",
        onPress: () => exitEditMode(navigation),
      }}
      footer={
        <>
          {isFocused && <ListActionStatus />}
          <ButtonRow>
            <Button
              isLarge
              variant="tonal"
              icon="layers"
              maxFontScale={MAX_FIXED_FONT_SCALE}
              label={t("edit.addSeveral")}
              onPress={() => navigation.navigate("AddSeveral", { categoryId })}
            />
            <Button
              isLarge
              icon="plus"
              maxFontScale={MAX_FIXED_FONT_SCALE}
              label={t("edit.addCard")}
              onPress={() => navigation.navigate("CardForm", { categoryId })}
            />
          </ButtonRow>
        </>
      }
    >
      {cards.length === 0 ? (
        <EmptyState
          title={t("board.noCards")}
          message={t("edit.noCardsHint")}
        />
      ) : (
        <ReorderableGrid
          items={cards}
          columnCount={columnCount}
          itemSize={{ width: tileWidth, height: tileHeight }}
          getName={(card) => card.label}
          onMove={moveCard}
          renderItem={(card, dragHandle) => (
            <EditableCard
              card={card}
              layout={{ tileWidth, tileHeight, labelLayout }}
              dragHandle={dragHandle}
              onEdit={() =>
                navigation.navigate("CardForm", { categoryId, cardId: card.id })
              }
              onDelete={() => deleteCard(card)}
            />
          )}
        />
      )}
    </EditorScreen>
  )
}
