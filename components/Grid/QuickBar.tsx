import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import CardTile from "@/components/Tile/CardTile"
import { MAX_QUICK_CARD_COUNT } from "@/domain/cards"
import type { Card } from "@/domain/records"
import type { LabelLayout } from "@/domain/tileLayout"
import { useSetting } from "@/stores/recordsHooks"
import type { BoardControl } from "@/stores/selection"
import { fontSizes, spacing } from "@/utils/theme"

export const QUICK_BAR_HEIGHT = 84

const LABEL_LAYOUT: LabelLayout = {
  fontSize: fontSizes.body,
  bandHeight: 26,
  maxLineCount: 1,
}

type Props = {
  cards: readonly Card[]
  width: number
  getControl(card: Card): BoardControl
}

/** Each slot has a fixed width, so that a new quick card does not resize the others. */
export default function QuickBar({
  cards,
  width,
  getControl,
}: Props): ReactNode {
  const { t } = useTranslation()
  const picturesOnlyOn = useSetting("picturesOnlyOn")
  const layout = {
    tileWidth: Math.floor(
      (width + spacing.sm) / MAX_QUICK_CARD_COUNT - spacing.sm,
    ),
    tileHeight: QUICK_BAR_HEIGHT,
    labelLayout: picturesOnlyOn ? null : LABEL_LAYOUT,
  }

  return (
    <View
      role="toolbar"
      aria-label={t("board.quickCards")}
      style={[styles.bar, { width }]}
    >
      {cards.map((card) => (
        <CardTile
          key={card.id}
          card={card}
          control={getControl(card)}
          layout={layout}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: spacing.sm },
})
