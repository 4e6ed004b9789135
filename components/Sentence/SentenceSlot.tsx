import type { ReactNode } from "react"
import { View } from "react-native"

import Thumbnail from "@/components/Picture/Thumbnail"
import type { Card } from "@/domain/records"
import { useCategory } from "@/stores/recordsHooks"
import { useTheme } from "@/utils/theme"

export default function SentenceSlot({
  card,
  size,
}: {
  card: Card | undefined
  size: number
}): ReactNode {
  const { colors } = useTheme()
  const category = useCategory(card?.categoryId)

  if (!card || !category) {
    return (
      <View
        style={{
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: colors.surfaceContainer,
        }}
      />
    )
  }
  return (
    <Thumbnail
      fileName={card.imageUri}
      label={card.label}
      colorId={category.colorId}
      size={size}
    />
  )
}
