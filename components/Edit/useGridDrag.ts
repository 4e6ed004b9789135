import { useEffect, useEffectEvent, useState } from "react"
import Animated, {
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from "react-native-reanimated"

import {
  getAutoScrollOffset,
  getNearestIndex,
  type DragGrid,
} from "@/domain/dragGeometry"
import type { Point } from "@/domain/geometry"
import { useServices } from "@/stores/appContext"

/** A dropped item keeps its `targetIndex` until the new order has been saved or has failed. */
type Drag = { itemId: string; targetIndex: number; isDropped: boolean }

export type DragControls = {
  scrollOffset: SharedValue<number>
  /** The dragged item's top left corner, relative to the viewport. */
  dragPosition: SharedValue<Point>
  startDrag(itemId: string): void
  endDrag(itemId: string): void
}

type GridDrag = {
  drag: Drag | null
  dragControls: DragControls
  scrollViewRef: AnimatedRef<Animated.ScrollView>
}

/** An item that is picked up at an edge must move this far before the list scrolls. */
const AUTO_SCROLL_SLOP_DP = 10

/** Tracks the cell under a dragged item, and scrolls the grid while the item is at an edge. */
export function useGridDrag(
  grid: DragGrid,
  viewportHeight: number,
  onDrop: (itemId: string, targetIndex: number) => Promise<void>,
): GridDrag {
  const { haptics } = useServices()
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
  const scrollOffset = useScrollOffset(scrollViewRef)
  const dragPosition = useSharedValue<Point>({ x: 0, y: 0 })
  const [drag, setDrag] = useState<Drag | null>(null)
  const isDragging = drag?.isDropped === false

  function getTargetIndex(): number {
    const { x, y } = dragPosition.get()
    return getNearestIndex(grid, { x, y: y + scrollOffset.get() })
  }

  const handleFrame = useEffectEvent((elapsedMs: number, startTop: number) => {
    const itemTop = dragPosition.get().y
    if (Math.abs(itemTop - startTop) > AUTO_SCROLL_SLOP_DP) {
      const y = getAutoScrollOffset(grid, {
        scrollOffset: scrollOffset.get(),
        viewportHeight,
        itemTop,
        elapsedMs,
      })
      scrollViewRef.current?.scrollTo({ y, animated: false })
    }
    const targetIndex = getTargetIndex()
    setDrag((current) =>
      current?.isDropped === false && current.targetIndex !== targetIndex
        ? { ...current, targetIndex }
        : current,
    )
  })

  useEffect(() => {
    if (!isDragging) return
    const startTop = dragPosition.get().y
    return startFrameLoop((elapsedMs) => handleFrame(elapsedMs, startTop))
  }, [isDragging, dragPosition])

  function startDrag(itemId: string): void {
    haptics.playPulse()
    setDrag({ itemId, targetIndex: getTargetIndex(), isDropped: false })
  }

  function endDrag(itemId: string): void {
    const drop = { itemId, targetIndex: getTargetIndex(), isDropped: true }
    setDrag(drop)
    void onDrop(itemId, drop.targetIndex).then(() =>
      setDrag((current) => (current === drop ? null : current)),
    )
  }

  return {
    drag,
    scrollViewRef,
    dragControls: { scrollOffset, dragPosition, startDrag, endDrag },
  }
}

/** Calls `onFrame` with the time since the previous frame, until the returned function is called. */
function startFrameLoop(onFrame: (elapsedMs: number) => void): () => void {
  let previousMs = performance.now()
  let frameId = requestAnimationFrame(function runFrame() {
    const nowMs = performance.now()
    frameId = requestAnimationFrame(runFrame)
    onFrame(nowMs - previousMs)
    previousMs = nowMs
  })
  return () => cancelAnimationFrame(frameId)
}
