import { useState } from "react"
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native"

import { useContentSize } from "@/components/useContentSize"

/** The batch at the top of the viewport, the one that fills the rest of it, and one in reserve. */
const BATCHES_AHEAD = 3

type ItemWindow<Item> = {
  mountedItems: Item[]
  nearViewportIds: string[]
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void
}

/** The drag library renders every item that it is given, so this gives it those scrolled to so far. */
export function useItemWindow<Item extends { id: string }>(
  items: readonly Item[],
  columnCount: number,
  rowHeight: number,
): ItemWindow<Item> {
  // A batch is as high as the screen, so the first one already scrolls.
  const batchRowCount = Math.ceil(useContentSize().height / rowHeight)
  const batchSize = batchRowCount * columnCount
  const [batchIndex, setBatchIndex] = useState(0)
  const [mountedBatchCount, setMountedBatchCount] = useState(1)

  return {
    mountedItems: items.slice(0, mountedBatchCount * batchSize),
    nearViewportIds: items
      .slice(
        Math.max(0, batchIndex - 1) * batchSize,
        (batchIndex + BATCHES_AHEAD) * batchSize,
      )
      .map(({ id }) => id),
    handleScroll({ nativeEvent }) {
      const nextBatchIndex = Math.max(
        0,
        Math.floor(nativeEvent.contentOffset.y / (batchRowCount * rowHeight)),
      )
      setBatchIndex(nextBatchIndex)
      setMountedBatchCount((count) =>
        Math.max(count, nextBatchIndex + BATCHES_AHEAD),
      )
    },
  }
}
