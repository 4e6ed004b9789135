import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import StoredPicture from "@/components/Picture/StoredPicture"
import { chunkArray } from "@/domain/arrays"
import {
  CARD_GAP_MM,
  getPageCapacity,
  PAGE_TOP_MARGIN_MM,
  PAPER_SIZES_MM,
  type PrintRequest,
} from "@/domain/printLayout"
import { LIGHT_THEME, ThemeContext, useTheme } from "@/utils/theme"

const DP_PER_MM = 0.5

/** A miniature of the first page of `request`. Outlines mark the slots that have no card. */
export default function PagePreview({
  request,
}: {
  request: PrintRequest
}): ReactNode {
  const { colors } = useTheme()
  const { layout, paper, pages } = request
  const [page] = pages
  const { fill, edge } =
    LIGHT_THEME.categoryColors[page?.category.colorId ?? "gray"]
  const paperSizeMm = PAPER_SIZES_MM[paper]
  const cardWidth = layout.widthMm * DP_PER_MM
  const slots = Array.from(
    { length: getPageCapacity(layout) },
    (_, slotIndex) => page?.cards[slotIndex],
  )

  return (
    <View
      aria-hidden
      style={[
        styles.page,
        {
          width: paperSizeMm.width * DP_PER_MM,
          height: paperSizeMm.height * DP_PER_MM,
          backgroundColor: colors.imageBackground,
          borderColor: colors.outline,
        },
      ]}
    >
      <ThemeContext value={LIGHT_THEME}>
        <View style={styles.grid}>
          <View style={[styles.heading, { backgroundColor: edge }]} />
          {chunkArray(slots, layout.columnCount).map((row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {row.map((card, columnIndex) => (
                <View
                  key={card?.id ?? columnIndex}
                  style={[
                    styles.slot,
                    { width: cardWidth, height: layout.heightMm * DP_PER_MM },
                    card ? { borderColor: edge } : styles.emptySlot,
                  ]}
                >
                  {card && (
                    <>
                      <View style={styles.picture}>
                        <StoredPicture
                          fileName={card.imageUri}
                          label={card.label}
                          size={cardWidth}
                        />
                      </View>
                      <View style={[styles.band, { backgroundColor: fill }]} />
                    </>
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ThemeContext>
    </View>
  )
}

const styles = StyleSheet.create({
  page: {
    alignItems: "center",
    paddingTop: PAGE_TOP_MARGIN_MM * DP_PER_MM,
    borderWidth: 1,
    borderRadius: 4,
  },
  grid: { gap: CARD_GAP_MM * DP_PER_MM },
  heading: { width: "25%", height: 4, marginBottom: 2, borderRadius: 2 },
  row: { flexDirection: "row", gap: CARD_GAP_MM * DP_PER_MM },
  slot: { overflow: "hidden", borderWidth: 1, borderRadius: 4 },
  emptySlot: { borderStyle: "dashed", borderColor: LIGHT_THEME.colors.outline },
  picture: { aspectRatio: 1 },
  band: { flex: 1 },
})
