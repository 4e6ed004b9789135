import { useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import Animated, { useAnimatedRef } from "react-native-reanimated"
import Sortable from "react-native-sortables"

import DragHandle from "@/components/Edit/DragHandle"
import MoveDialog from "@/components/Edit/MoveDialog"
import { useContentSize } from "@/components/useContentSize"
import { spacing, TRANSITION_MS } from "@/utils/theme"

export const ITEM_GAP = spacing.md

type Props<Item> = {
  items: readonly Item[]
  columnCount: number
  itemHeight: number
  getName(item: Item): string
  /** Resolves with false when the new order could not be saved. */
  onMove(item: Item, targetIndex: number): Promise<boolean>
  renderItem(item: Item, dragHandle: ReactNode): ReactNode
}

export default function ReorderableGrid<Item extends { id: string }>({
  items,
  columnCount,
  itemHeight,
  getName,
  onMove,
  renderItem,
}: Props<Item>): ReactNode {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
  const screenHeight = useContentSize().height
  const [screenCount, setScreenCount] = useState(1)
  const [failureCount, setFailureCount] = useState(0)
  const [dialogItemId, setDialogItemId] = useState<string | null>(null)

  const mountedCount =
    Math.ceil((screenCount * screenHeight) / (itemHeight + ITEM_GAP)) *
    columnCount
  const dialogIndex = items.findIndex(({ id }) => id === dialogItemId)
  const dialogItem = items[dialogIndex]

  async function moveItem(fromIndex: number, toIndex: number): Promise<void> {
    const item = items[fromIndex]
    if (item === undefined || fromIndex === toIndex) return
    if (!(await onMove(item, toIndex))) setFailureCount((count) => count + 1)
  }

  return (
    <>
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setScreenCount(
            Math.max(
              screenCount,
              Math.ceil(nativeEvent.contentOffset.y / screenHeight) + 2,
            ),
          )
        }
      >
        <Sortable.Grid
          key={failureCount}
          data={items.slice(0, mountedCount)}
          columns={columnCount}
          rowGap={ITEM_GAP}
          columnGap={ITEM_GAP}
          customHandle
          scrollableRef={scrollViewRef}
          dragActivationDelay={0}
          // A touch on a handle is always a drag, however quickly it moves.
          dragActivationFailOffset={Infinity}
          activationAnimationDuration={TRANSITION_MS}
          dropAnimationDuration={TRANSITION_MS}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          itemsLayoutTransitionMode="reorder"
          onDragEnd={({ fromIndex, toIndex }) =>
            void moveItem(fromIndex, toIndex)
          }
          renderItem={({ item, index }) =>
            renderItem(
              item,
              <DragHandle
                name={getName(item)}
                icon={columnCount === 1 ? "menu" : "move"}
                index={index}
                itemCount={items.length}
                onMove={(targetIndex) => void moveItem(index, targetIndex)}
                onActivate={() => setDialogItemId(item.id)}
              />,
            )
          }
        />
      </Animated.ScrollView>
      {dialogItem && (
        <MoveDialog
          name={getName(dialogItem)}
          index={dialogIndex}
          itemCount={items.length}
          onMove={(targetIndex) => void moveItem(dialogIndex, targetIndex)}
          onClose={() => setDialogItemId(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
