import type { ReactNode } from "react"

import DraggableCell from "@/components/Edit/DraggableCell"
import DragHandle from "@/components/Edit/DragHandle"
import type { DragControls } from "@/components/Edit/useGridDrag"
import type { DragGrid } from "@/domain/dragGeometry"

type Props<Item> = {
  item: Item
  name: string
  storedIndex: number
  /** Differs from `storedIndex` while a drag displaces the item. */
  displayedIndex: number
  isDragged: boolean
  grid: DragGrid
  dragControls: DragControls
  renderItem(item: Item, dragHandle: ReactNode): ReactNode
  onMove(itemId: string, targetIndex: number): void
  onActivateHandle(itemId: string): void
}

/** A component of its own, so that a scroll or a drag re-renders only the items whose props change. */
export default function ReorderableItem<Item extends { id: string }>({
  item,
  name,
  storedIndex,
  displayedIndex,
  isDragged,
  grid,
  dragControls,
  renderItem,
  onMove,
  onActivateHandle,
}: Props<Item>): ReactNode {
  return (
    <DraggableCell
      grid={grid}
      index={displayedIndex}
      isDragged={isDragged}
      dragControls={dragControls}
    >
      {renderItem(
        item,
        <DragHandle
          itemId={item.id}
          name={name}
          index={storedIndex}
          grid={grid}
          dragControls={dragControls}
          onMove={(targetIndex) => onMove(item.id, targetIndex)}
          onActivate={() => onActivateHandle(item.id)}
        />,
      )}
    </DraggableCell>
  )
}
