import type { ReactNode } from "react"

import GuardedPressable from "@/components/Guard/GuardedPressable"
import StoredPicture from "@/components/Picture/StoredPicture"
import CardFace from "@/components/Tile/CardFace"
import { getTileRadius } from "@/components/Tile/tileFace"
import type { Card } from "@/domain/records"
import { getPictureSize, type TileLayout } from "@/domain/tileLayout"
import { useCategoryColorId } from "@/stores/recordsHooks"
import type { BoardControl } from "@/stores/selection"

type Props = { card: Card; control: BoardControl; layout: TileLayout }

export default function CardTile({ card, control, layout }: Props): ReactNode {
  const colorId = useCategoryColorId(card.categoryId)

  return (
    <GuardedPressable
      control={control}
      borderRadius={getTileRadius(layout.tileWidth)}
    >
      <CardFace label={card.label} colorId={colorId} layout={layout}>
        <StoredPicture
          fileName={card.imageUri}
          label={card.label}
          size={getPictureSize(layout)}
        />
      </CardFace>
    </GuardedPressable>
  )
}
