import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import GridCell, { type GridProps } from "@/components/Grid/GridCell"
import { getOffsetToRevealRow } from "@/domain/gridLayout"
import { useAppContext } from "@/stores/appContext"

/** A touch this soon after a scroll event stops the scroll and selects nothing. */
const SCROLL_SETTLE_MS = 100
/** Off-screen rows wait this long after mount, so that the visible photos load first. */
const OFFSCREEN_DELAY_MS = 400
const NO_POSITION_ANCHOR = { disabled: true }

export default function ScrollingGrid<Item extends { id: string }>({
  items,
  layout,
  renderCell,
}: GridProps<Item>): ReactNode {
  const { inputStore } = useAppContext()
  const listRef = useRef<FlashListRef<Item>>(null)
  const scrollRef = useRef({ offset: 0, timeMs: -Infinity })
  const [offscreenRowCount, setOffscreenRowCount] = useState(0)

  useEffect(() => {
    const timer = setTimeout(() => setOffscreenRowCount(1), OFFSCREEN_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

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
        drawDistance={(layout.tileHeight + layout.gap) * offscreenRowCount}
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
