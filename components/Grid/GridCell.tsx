import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import type { GridLayout } from "@/domain/gridLayout"

export type GridProps<Item> = {
  items: readonly Item[]
  layout: GridLayout
  renderCell(item: Item): ReactNode
}

/** Has its full size with or without a tile, so that an empty cell moves no other tile. */
export default function GridCell({
  layout,
  children,
}: {
  layout: GridLayout
  children: ReactNode
}): ReactNode {
  return (
    <View style={[styles.cell, { height: layout.tileHeight + layout.gap }]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", justifyContent: "center" },
})
