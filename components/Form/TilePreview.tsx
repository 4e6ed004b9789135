import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, StyleSheet, View } from "react-native"

import DraftPicture from "@/components/Form/DraftPicture"
import CardFace from "@/components/Tile/CardFace"
import CategoryFace from "@/components/Tile/CategoryFace"
import { useContentSize } from "@/components/useContentSize"
import type { DraftFile } from "@/domain/drafts"
import type { ColorId } from "@/domain/records"
import { normalizeText } from "@/domain/text"
import { computeTileLayout, getPictureSize } from "@/domain/tileLayout"
import { useTheme } from "@/utils/theme"
import { useFontScale } from "@/utils/typography"

type Props = {
  variant: "card" | "category"
  label: string
  colorId: ColorId
  picture: DraftFile | null
  /** Shows a spinner in place of the picture. */
  isBusy: boolean
}

const TILE_TO_SCREEN_RATIO = 0.39
const MAX_TILE_WIDTH = 168

/** The tile as it will look on the board. */
export default function TilePreview({
  variant,
  label,
  colorId,
  picture,
  isBusy,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { width } = useContentSize()
  const fontScale = useFontScale()
  const storedLabel = normalizeText(label)
  const tileWidth = Math.min(
    Math.round(width * TILE_TO_SCREEN_RATIO),
    MAX_TILE_WIDTH,
  )
  const layout = computeTileLayout(tileWidth, fontScale, [storedLabel])
  const Face = variant === "card" ? CardFace : CategoryFace

  return (
    <View
      accessible
      role="img"
      aria-label={
        picture
          ? t("forms.previewWithPicture")
          : t("forms.previewWithoutPicture")
      }
      aria-busy={isBusy}
    >
      <Face label={storedLabel} colorId={colorId} layout={layout}>
        {isBusy ? (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.onImageBackground}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <DraftPicture
            file={picture}
            label={storedLabel}
            size={getPictureSize(layout)}
          />
        )}
      </Face>
    </View>
  )
}
