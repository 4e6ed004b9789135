import type { ReactNode } from "react"

import Thumbnail from "@/components/Picture/Thumbnail"
import type { Category } from "@/domain/records"
import { useCoverFileName } from "@/stores/recordsHooks"

export default function CategoryThumbnail({
  category,
  size,
}: {
  category: Category
  size: number
}): ReactNode {
  const coverFileName = useCoverFileName(category)

  return (
    <Thumbnail
      fileName={coverFileName}
      label={category.name}
      colorId={category.colorId}
      size={size}
    />
  )
}
