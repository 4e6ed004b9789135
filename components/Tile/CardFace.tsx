import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import LabelBand from "@/components/Tile/LabelBand"
import { getTileRadius, type TileFaceProps } from "@/components/Tile/tileFace"
import {
  TILE_BORDER_WIDTH,
  TILE_BOTTOM_BORDER_WIDTH,
} from "@/domain/tileLayout"
import { useTheme } from "@/utils/theme"

type Props = TileFaceProps & {
  /** Content below the label band. */
  footer?: ReactNode
}

/** The look of a card: a picture over a label band in its category's colour. */
export default function CardFace({
  label,
  colorId,
  layout,
  footer,
  children,
}: Props): ReactNode {
  const { colors, categoryColors } = useTheme()
  const { tileWidth: width, tileHeight: height, labelLayout } = layout
  const { fill, edge } = categoryColors[colorId]

  return (
    <View
      style={[
        styles.card,
        {
          width,
          height,
          borderRadius: getTileRadius(width),
          borderColor: edge,
          backgroundColor: colors.imageBackground,
        },
      ]}
    >
      <View style={styles.picture}>{children}</View>
      {labelLayout && (
        <LabelBand
          label={label}
          layout={labelLayout}
          tileWidth={width}
          backgroundColor={fill}
        />
      )}
      {footer}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderWidth: TILE_BORDER_WIDTH,
    borderBottomWidth: TILE_BOTTOM_BORDER_WIDTH,
  },
  picture: { flex: 1 },
})
