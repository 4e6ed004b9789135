import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import LabelBand from "@/components/Tile/LabelBand"
import { getTileRadius, type TileFaceProps } from "@/components/Tile/tileFace"
import {
  TILE_BORDER_WIDTH,
  TILE_BOTTOM_BORDER_WIDTH,
} from "@/domain/tileLayout"
import { useTheme } from "@/utils/theme"

/** The look of a category: a folder with a tab, in the category's colour. */
export default function CategoryFace({
  label,
  colorId,
  layout,
  children,
}: TileFaceProps): ReactNode {
  const { colors, categoryColors } = useTheme()
  const { tileWidth: width, tileHeight: height, labelLayout } = layout
  const { fill, edge } = categoryColors[colorId]
  const borderRadius = getTileRadius(width)
  const margin = Math.min(10, Math.round(width / 16))

  return (
    <View style={{ width, height }}>
      <View
        style={[styles.tab, { height: margin + 1, backgroundColor: edge }]}
      />
      <View
        style={[
          styles.body,
          {
            borderRadius,
            borderTopLeftRadius: 0,
            borderColor: edge,
            backgroundColor: fill,
          },
        ]}
      >
        <View
          style={[
            styles.picture,
            {
              margin,
              marginBottom: labelLayout ? 0 : margin,
              borderRadius: borderRadius - 7,
              backgroundColor: colors.imageBackground,
            },
          ]}
        >
          {children}
        </View>
        {labelLayout && (
          <LabelBand label={label} layout={labelLayout} tileWidth={width} />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  tab: {
    width: "42%",
    maxWidth: 120,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 14,
  },
  body: {
    flex: 1,
    borderWidth: TILE_BORDER_WIDTH,
    borderBottomWidth: TILE_BOTTOM_BORDER_WIDTH,
  },
  picture: { flex: 1, overflow: "hidden" },
})
