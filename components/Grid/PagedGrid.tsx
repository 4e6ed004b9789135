import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import GridCell, { type GridProps } from "@/components/Grid/GridCell"

/** One page of tiles. It has no scroll view, which would take over a sliding touch. */
export default function PagedGrid<Item extends { id: string }>({
  items,
  layout,
  renderCell,
}: GridProps<Item>): ReactNode {
  return (
    <View
      style={[
        styles.page,
        { paddingHorizontal: layout.margin - layout.gap / 2 },
      ]}
    >
      {items.map((item) => (
        <View key={item.id} style={{ width: layout.tileWidth + layout.gap }}>
          <GridCell layout={layout}>{renderCell(item)}</GridCell>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  // The negative margin absorbs pixel rounding, which could otherwise wrap a row early.
  page: { flexDirection: "row", flexWrap: "wrap", marginRight: -1 },
})
