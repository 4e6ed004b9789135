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
import { useIsNarrowerThan } from "@/components/useIsNarrowerThan"
import { computeTileLayout } from "@/domain/tileLayout"
import { useEditState } from "@/stores/editStore"
import { useCards, useCategory } from "@/stores/recordsHooks"
import { spacing } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE, useFontScale } from "@/utils/typography"
import { useDoubleTapFilter } from "@/utils/useDoubleTapFilter"

const MIN_CELL_WIDTH = 150
const MAX_TILE_TO_SCREEN_RATIO = 0.55
const MIN_WIDTH_FOR_FULL_LABELS = 375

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
  const { width, height } = useContentSize()
  const isNarrow = useIsNarrowerThan(MIN_WIDTH_FOR_FULL_LABELS)
  const fontScale = useFontScale()

  const cardCount = t("common.cardCount", { count: cards.length })
  const gridWidth = width - 2 * spacing.lg + ITEM_GAP
  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_CELL_WIDTH))
  const squareTile = computeTileLayout(
    gridWidth / columnCount - ITEM_GAP,
    fontScale,
    cards.map((card) => card.label),
  )
  const tileHeight = Math.min(
    squareTile.tileHeight + CARD_ACTIONS_HEIGHT,
    height * MAX_TILE_TO_SCREEN_RATIO,
  )

  return (
    <EditorScreen
      isFullWidth
      overline={isNarrow ? cardCount : t("edit.cardsOverline", { cardCount })}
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
              icon={isNarrow ? undefined : "layers"}
              maxFontScale={MAX_FIXED_FONT_SCALE}
              label={t("edit.addSeveral")}
              onPress={() => navigation.navigate("AddSeveral", { categoryId })}
            />
            <Button
              isLarge
              icon={isNarrow ? undefined : "plus"}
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
          itemSize={{ width: squareTile.tileWidth, height: tileHeight }}
          getName={(card) => card.label}
          onMove={moveCard}
          renderItem={(card, dragHandle) => (
            <EditableCard
              card={card}
              layout={{ ...squareTile, tileHeight }}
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
