import { useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import Animated, { useAnimatedRef } from "react-native-reanimated"
import Sortable from "react-native-sortables"

import DragHandle from "@/components/Edit/DragHandle"
import MoveDialog from "@/components/Edit/MoveDialog"
import { NearViewportIdsContext } from "@/components/Edit/NearViewport"
import { useItemWindow } from "@/components/Edit/useItemWindow"
import { spacing, TRANSITION_MS } from "@/utils/theme"

export const ITEM_GAP = spacing.md

const DRAG_OPTIONS = {
  customHandle: true,
  // A touch on a handle is always a drag, however soon and quickly it moves.
  dragActivationDelay: 0,
  dragActivationFailOffset: Infinity,
  activationAnimationDuration: TRANSITION_MS,
  dropAnimationDuration: TRANSITION_MS,
  activeItemScale: 1.02,
  activeItemShadowOpacity: 0,
  inactiveItemOpacity: 1,
  enableActiveItemSnap: false,
  overDrag: "vertical",
  itemEntering: null,
  itemExiting: null,
  itemsLayoutTransitionMode: "reorder",
} as const

type Props<Item> = {
  items: readonly Item[]
  columnCount: number
  minItemHeight: number
  getName(item: Item): string
  /** Resolves with false when the new order could not be saved. */
  onMove(item: Item, targetIndex: number): Promise<boolean>
  renderItem(item: Item, dragHandle: ReactNode): ReactNode
}

export default function ReorderableGrid<Item extends { id: string }>({
  items,
  columnCount,
  minItemHeight,
  getName,
  onMove,
  renderItem,
}: Props<Item>): ReactNode {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
  const { mountedItems, nearViewportIds, handleScroll } = useItemWindow(
    items,
    columnCount,
    minItemHeight + ITEM_GAP,
  )
  const [draggedIds, setDraggedIds] = useState<string[]>([])
  const [failedMoveCount, setFailedMoveCount] = useState(0)
  const [dialogItemId, setDialogItemId] = useState<string | null>(null)

  const dialogIndex = items.findIndex(({ id }) => id === dialogItemId)
  const dialogItem = items[dialogIndex]

  async function moveItem(item: Item, targetIndex: number): Promise<void> {
    if (items[targetIndex] === item) return
    const isSaved = await onMove(item, targetIndex)
    if (!isSaved) setFailedMoveCount((count) => count + 1)
  }

  function handleDragEnd({
    key,
    toIndex,
  }: {
    key: string
    toIndex: number
  }): void {
    const item = items.find(({ id }) => id === key)
    if (item) void moveItem(item, toIndex)
  }

  function renderSortableItem({
    item,
    index,
  }: {
    item: Item
    index: number
  }): ReactNode {
    return renderItem(
      item,
      <DragHandle
        name={getName(item)}
        icon={columnCount === 1 ? "menu" : "move"}
        index={index}
        itemCount={items.length}
        onMove={(targetIndex) => void moveItem(item, targetIndex)}
        onActivate={() => setDialogItemId(item.id)}
      />,
    )
  }

  return (
    <NearViewportIdsContext value={[...nearViewportIds, ...draggedIds]}>
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        <Sortable.Grid
          // The grid keeps the order of a drop, so it is remounted when that order was not saved.
          key={failedMoveCount}
          {...DRAG_OPTIONS}
          data={mountedItems}
          columns={columnCount}
          rowGap={ITEM_GAP}
          columnGap={ITEM_GAP}
          scrollableRef={scrollViewRef}
          onDragStart={({ key }) => setDraggedIds([key])}
          onDragEnd={handleDragEnd}
          renderItem={renderSortableItem}
        />
      </Animated.ScrollView>
      {dialogItem && (
        <MoveDialog
          name={getName(dialogItem)}
          index={dialogIndex}
          itemCount={items.length}
          onMove={(targetIndex) => void moveItem(dialogItem, targetIndex)}
          onClose={() => setDialogItemId(null)}
        />
      )}
    </NearViewportIdsContext>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
