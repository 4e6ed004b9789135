import { useIsFocused } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { RootScreenProps } from "@/app/routes"
import { useBackPressInterceptor } from "@/app/useBackPressInterceptor"
import BoardHeader from "@/components/Board/BoardHeader"
import EmptyState from "@/components/EmptyState"
import GridScreen from "@/components/Grid/GridScreen"
import { useSentenceControls } from "@/components/Sentence/useSentenceControls"
import CardTile from "@/components/Tile/CardTile"
import { useContentSize } from "@/components/useContentSize"
import { computeBoardHeaderLayout } from "@/domain/headerLayout"
import type { Card } from "@/domain/records"
import { isQuietModeActive } from "@/domain/settings"
import { useAppContext } from "@/stores/appContext"
import {
  useCards,
  useCategory,
  useRecordsState,
  useSetting,
} from "@/stores/recordsHooks"
import { selectCard, type BoardControl } from "@/stores/selection"

export default function BoardScreen({
  navigation,
  route,
}: RootScreenProps<"Board">): ReactNode {
  const { t } = useTranslation()
  const context = useAppContext()
  const category = useCategory(route.params.categoryId)
  const cards = useCards(route.params.categoryId)
  const isQuiet = useRecordsState(({ records }) =>
    isQuietModeActive(records.settings),
  )
  const headerLayout = computeBoardHeaderLayout(
    useContentSize(),
    useSetting("stripOn"),
  )
  const sentenceControls = useSentenceControls()
  const isFocused = useIsFocused()
  useBackPressInterceptor(isFocused)

  const backControl: BoardControl = {
    id: "back",
    label: t("common.back"),
    startsLockout: false,
    onActivate: () => navigation.popTo("Home"),
  }

  function createCardControl(card: Card): BoardControl | null {
    if (card.isHidden) return null
    return {
      id: card.id,
      label: card.label,
      startsLockout: true,
      onActivate: () => selectCard(context, card, { isQuiet }),
    }
  }

  if (!category)
    throw new Error(
      `Board was opened with unknown categoryId "${route.params.categoryId}"`,
    )
  return (
    <GridScreen
      header={
        <BoardHeader
          category={category}
          stripLayout={headerLayout.strip}
          backControl={backControl}
          sentenceControls={sentenceControls}
        />
      }
      headerHeight={headerLayout.height}
      headerControlRows={[
        [backControl],
        headerLayout.strip ? Object.values(sentenceControls) : [],
      ]}
      items={cards.every((card) => card.isHidden) ? [] : cards}
      getLabel={(card) => card.label}
      getControl={createCardControl}
      renderTile={(card, control, layout) => (
        <CardTile card={card} control={control} layout={layout} />
      )}
      emptyState={<EmptyState title={t("board.noCards")} />}
      isFocused={isFocused}
    />
  )
}
