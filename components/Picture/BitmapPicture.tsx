import { Image } from "expo-image"
import type { ReactNode } from "react"

import { pictureStyles } from "@/components/Picture/pictureStyles"

type Props = { uri: string; extension: string; onError?(): void }

/** Fills its parent. A JPEG is a photo and has no margin; any other bitmap is a symbol. */
export default function BitmapPicture({
  uri,
  extension,
  onError,
}: Props): ReactNode {
  return (
    <Image
      testID="bitmap-picture"
      alt=""
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      source={{ uri }}
      // Without the key, a recycled view shows its previous picture until this one has loaded.
      recyclingKey={uri}
      // A disk cache would keep copies of deleted photos.
      cachePolicy="memory"
      enforceEarlyResizing
      contentFit="contain"
      onError={onError}
      style={extension === "jpg" ? pictureStyles.photo : pictureStyles.symbol}
    />
  )
}
