import { createContext, use } from "react"
import { createStore, useStore, type StoreApi } from "zustand"

import { removeCard, reorderCard } from "@/domain/cards"
import { removeCategory, reorderCategory } from "@/domain/categories"
import {
  listFileNames,
  type BoardRecords,
  type Card,
  type Category,
} from "@/domain/records"
import type { WriteError } from "@/services/boardStore"
import type { AppContextValue } from "@/stores/appContext"
import type { BoardChange } from "@/stores/recordsStore"

/** Long enough to reach Undo with a screen reader or a switch. */
const UNDO_TIMEOUT_MS = 20_000

type Deletion = { name: string; previousRecords: BoardRecords }

type EditState = {
  /** The deletion that Undo reverts. Any later change to categories or cards ends it. */
  deletion: Deletion | null
  /** The failure of the last list action. */
  writeError: WriteError | null
  moveCategory(category: Category, targetIndex: number): Promise<boolean>
  moveCard(card: Card, targetIndex: number): Promise<boolean>
  deleteCategory(category: Category): Promise<void>
  deleteCard(card: Card): Promise<void>
  undoDeletion(): Promise<boolean>
  /** Makes the pending deletion permanent. */
  expireUndo(): void
  dismissWriteError(): void
}

type EditStore = StoreApi<EditState>

/** Creates the store of Edit mode's list actions. Those that return a boolean resolve with true on success. */
export function createEditStore({
  recordsStore,
  services: { boardStore },
}: Pick<AppContextValue, "recordsStore" | "services">): EditStore {
  let undoTimer: ReturnType<typeof setTimeout> | undefined
  let unsubscribeFromRecords: (() => void) | undefined

  return createStore<EditState>((set, get) => {
    async function commitChange(change: BoardChange): Promise<boolean> {
      const writeError = await recordsStore.getState().commitChange(change)
      set({ writeError })
      return writeError === null
    }

    async function commitDeletion(
      name: string,
      removeRecords: (records: BoardRecords) => BoardRecords,
    ): Promise<void> {
      let previousRecords = recordsStore.getState().records
      const isCommitted = await commitChange((records) => {
        get().expireUndo()
        previousRecords = records
        return removeRecords(records)
      })
      if (!isCommitted) return
      set({ deletion: { name, previousRecords } })
      undoTimer = setTimeout(get().expireUndo, UNDO_TIMEOUT_MS)
      unsubscribeFromRecords = recordsStore.subscribe(
        ({ records }, previous) => {
          if (
            records.cards !== previous.records.cards ||
            records.categories !== previous.records.categories
          )
            get().expireUndo()
        },
      )
    }

    return {
      deletion: null,
      writeError: null,
      moveCategory: (category, targetIndex) =>
        commitChange((records) =>
          reorderCategory(records, category.id, targetIndex),
        ),
      moveCard: (card, targetIndex) =>
        commitChange((records) => reorderCard(records, card, targetIndex)),
      deleteCategory: (category) =>
        commitDeletion(category.name, (records) =>
          removeCategory(records, category.id),
        ),
      deleteCard: (card) =>
        commitDeletion(card.label, (records) => removeCard(records, card.id)),
      undoDeletion: () =>
        commitChange(async (records) => {
          const { deletion } = get()
          if (deletion === null) return records
          // The trash must outlast this transaction, and a failed Undo stays available.
          clearTimeout(undoTimer)
          const currentFileNames = listFileNames(records)
          for (const fileName of listFileNames(deletion.previousRecords)) {
            if (!currentFileNames.has(fileName))
              await boardStore.restoreImage(fileName)
          }
          return { ...deletion.previousRecords, settings: records.settings }
        }),
      expireUndo() {
        if (get().deletion === null) return
        clearTimeout(undoTimer)
        unsubscribeFromRecords?.()
        boardStore.emptyTrash()
        set({ deletion: null })
      },
      dismissWriteError: () => set({ writeError: null }),
    }
  })
}

export const EditStoreContext = createContext<EditStore | null>(null)

export function useEditState<T>(selector: (state: EditState) => T): T {
  const store = use(EditStoreContext)
  if (store === null)
    throw new Error("useEditState was called outside EditStoreContext")
  return useStore(store, selector)
}
