import { useEffect, useRef, useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Animated from "react-native-reanimated"

import MoveDialog from "@/components/Edit/MoveDialog"
import ReorderableItem from "@/components/Edit/ReorderableItem"
import { useGridDrag } from "@/components/Edit/useGridDrag"
import { useContentSize } from "@/components/useContentSize"
import { getContentHeight, getRowPitch } from "@/domain/dragGeometry"
import type { Size } from "@/domain/geometry"
import { moveId } from "@/domain/ordering"
import { spacing } from "@/utils/theme"

export const ITEM_GAP = spacing.md

const OVERSCAN_ROW_COUNT = 2

type Props<Item> = {
  items: readonly Item[]
  columnCount: number
  itemSize: Size
  getName(item: Item): string
  onMove(item: Item, targetIndex: number): Promise<unknown>
  renderItem(item: Item, dragHandle: ReactNode): ReactNode
}

/** A grid of equal items that are reordered by their handles. Only the rows near the viewport are mounted. */
export default function ReorderableGrid<Item extends { id: string }>({
  items,
  columnCount,
  itemSize,
  getName,
  onMove,
  renderItem,
}: Props<Item>): ReactNode {
  const screenHeight = useContentSize().height
  const [viewportHeight, setViewportHeight] = useState(screenHeight)
  const [firstVisibleRow, setFirstVisibleRow] = useState(0)
  const [dialogItemId, setDialogItemId] = useState<string | null>(null)

  async function moveItem(itemId: string, targetIndex: number): Promise<void> {
    const item = items.find(({ id }) => id === itemId)
    if (item && items[targetIndex] !== item) await onMove(item, targetIndex)
  }

  const grid = { itemCount: items.length, columnCount, itemSize, gap: ITEM_GAP }
  const { drag, dragControls, scrollViewRef } = useGridDrag(
    grid,
    viewportHeight,
    moveItem,
  )
  const rowPitch = getRowPitch(grid)
  const storedIds = items.map(({ id }) => id)
  const displayedIds = drag
    ? moveId(storedIds, drag.itemId, drag.targetIndex)
    : storedIds
  const startRow = Math.max(0, firstVisibleRow - OVERSCAN_ROW_COUNT)
  const endRow =
    firstVisibleRow + Math.floor(screenHeight / rowPitch) + OVERSCAN_ROW_COUNT
  const mountedIds = new Set(
    displayedIds.slice(startRow * columnCount, endRow * columnCount),
  )
  const dialogItem = items.find(({ id }) => id === dialogItemId)

  // A new item goes last, where it would otherwise be out of view.
  const previousIdsRef = useRef(storedIds)
  function revealAppendedItem(): void {
    const lastId = storedIds.at(-1)
    if (lastId && !previousIdsRef.current.includes(lastId))
      scrollViewRef.current?.scrollToEnd({ animated: false })
    previousIdsRef.current = storedIds
  }
  useEffect(revealAppendedItem, [storedIds, scrollViewRef])

  // Cells keep the stored order in the tree: moving the dragged view there would end its gesture.
  function renderCell(item: Item, index: number): ReactNode {
    const isDragSubject = item.id === drag?.itemId
    if (!mountedIds.has(item.id) && !isDragSubject) return null
    return (
      <ReorderableItem
        key={item.id}
        item={item}
        name={getName(item)}
        storedIndex={index}
        displayedIndex={displayedIds.indexOf(item.id)}
        isDragged={isDragSubject && !drag.isDropped}
        grid={grid}
        dragControls={dragControls}
        renderItem={renderItem}
        onMove={moveItem}
        onActivateHandle={setDialogItemId}
      />
    )
  }

  return (
    <>
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        onScroll={({ nativeEvent }) =>
          setFirstVisibleRow(Math.floor(nativeEvent.contentOffset.y / rowPitch))
        }
      >
        <View style={{ height: getContentHeight(grid) }}>
          {items.map(renderCell)}
        </View>
      </Animated.ScrollView>
      {dialogItem && (
        <MoveDialog
          name={getName(dialogItem)}
          index={items.indexOf(dialogItem)}
          itemCount={items.length}
          onMove={(targetIndex) => void moveItem(dialogItem.id, targetIndex)}
          onClose={() => setDialogItemId(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
})
