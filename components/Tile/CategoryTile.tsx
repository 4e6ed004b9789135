import type { ReactNode } from "react"

import GuardedPressable from "@/components/Guard/GuardedPressable"
import StoredPicture from "@/components/Picture/StoredPicture"
import CategoryFace from "@/components/Tile/CategoryFace"
import { getTileRadius } from "@/components/Tile/tileFace"
import type { Category } from "@/domain/records"
import { getPictureSize, type TileLayout } from "@/domain/tileLayout"
import { useCoverFileName } from "@/stores/recordsHooks"
import type { BoardControl } from "@/stores/selection"

type Props = { category: Category; control: BoardControl; layout: TileLayout }

export default function CategoryTile({
  category,
  control,
  layout,
}: Props): ReactNode {
  const coverFileName = useCoverFileName(category)

  return (
    <GuardedPressable
      control={control}
      borderRadius={getTileRadius(layout.tileWidth) / 2}
    >
      <CategoryFace
        label={category.name}
        colorId={category.colorId}
        layout={layout}
      >
        <StoredPicture
          fileName={coverFileName}
          label={category.name}
          size={getPictureSize(layout)}
        />
      </CategoryFace>
    </GuardedPressable>
  )
}
