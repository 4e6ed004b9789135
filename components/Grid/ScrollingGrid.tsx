import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import GridCell, { type GridProps } from "@/components/Grid/GridCell"
import { getOffsetToRevealRow } from "@/domain/gridLayout"
import { useAppContext } from "@/stores/appContext"

/** A touch this soon after a scroll event stops the scroll and selects nothing. */
const SCROLL_SETTLE_MS = 100
const DRAW_DISTANCE_ROWS = 0.6
const NO_POSITION_ANCHOR = { disabled: true }

export default function ScrollingGrid<Item extends { id: string }>({
  items,
  layout,
  renderCell,
}: GridProps<Item>): ReactNode {
  const { inputStore } = useAppContext()
  const listRef = useRef<FlashListRef<Item>>(null)
  const scrollRef = useRef({ offset: 0, timeMs: -Infinity })

  // Keeps the scanning highlight in view.
  useEffect(
    () =>
      inputStore.subscribe(({ highlightedIds }, previous) => {
        const list = listRef.current
        if (list === null || highlightedIds === previous.highlightedIds) return
        const itemIndex = items.findIndex(({ id }) => id === highlightedIds[0])
        if (itemIndex < 0) return
        const offset = getOffsetToRevealRow(
          layout,
          itemIndex,
          scrollRef.current.offset,
          list.getWindowSize().height,
        )
        list.scrollToOffset({ offset, animated: false })
      }),
    [inputStore, items, layout],
  )

  return (
    <View
      testID="scrolling-grid"
      style={styles.viewport}
      onStartShouldSetResponderCapture={() =>
        performance.now() - scrollRef.current.timeMs < SCROLL_SETTLE_MS
      }
    >
      <FlashList
        ref={listRef}
        data={items}
        numColumns={layout.columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <GridCell layout={layout}>{renderCell(item)}</GridCell>
        )}
        onScroll={({ nativeEvent }) => {
          scrollRef.current = {
            offset: nativeEvent.contentOffset.y,
            timeMs: performance.now(),
          }
        }}
        // Renders the first screen in one pass instead of two rows at a time.
        overrideProps={{ initialDrawBatchSize: layout.rowCount + 1 }}
        // More would decode off-screen photos while the visible ones are still loading.
        drawDistance={(layout.tileHeight + layout.gap) * DRAW_DISTANCE_ROWS}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        // A grid that fits must not move under the finger.
        alwaysBounceVertical={false}
        contentContainerStyle={{
          paddingHorizontal: layout.margin - layout.gap / 2,
        }}
      />
    </View>
  )
}

const styles = StyleSheet.create({ viewport: { flex: 1 } })
