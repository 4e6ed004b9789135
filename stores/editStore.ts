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
import type { RecordsState } from "@/stores/recordsStore"

/** Long enough to reach Undo with a screen reader or a switch. */
const UNDO_TIMEOUT_MS = 20_000

type Deletion = {
  name: string
  recordsBefore: BoardRecords
  recordsAfter: BoardRecords
}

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

function countRecords({ categories, cards }: BoardRecords): number {
  return categories.length + cards.length
}

function canUndo({ recordsAfter }: Deletion, records: BoardRecords): boolean {
  return (
    records.categories === recordsAfter.categories &&
    records.cards === recordsAfter.cards
  )
}

/** Creates the store of Edit mode's list actions. Those that return a boolean resolve with true on success. */
export function createEditStore({
  recordsStore,
  services: { boardStore },
}: Pick<AppContextValue, "recordsStore" | "services">): EditStore {
  let undoTimer: ReturnType<typeof setTimeout> | undefined
  let unsubscribeFromRecords: (() => void) | undefined

  return createStore<EditState>((set, get) => {
    async function commitChange(
      ...parameters: Parameters<RecordsState["commitChange"]>
    ): Promise<boolean> {
      const writeError = await recordsStore
        .getState()
        .commitChange(...parameters)
      set({ writeError })
      return writeError === null
    }

    function offerUndo(deletion: Deletion): void {
      suspendExpiry()
      undoTimer = setTimeout(get().expireUndo, UNDO_TIMEOUT_MS)
      unsubscribeFromRecords = recordsStore.subscribe(({ records }) => {
        if (!canUndo(deletion, records)) get().expireUndo()
      })
      set({ deletion })
    }

    function suspendExpiry(): void {
      clearTimeout(undoTimer)
      unsubscribeFromRecords?.()
    }

    async function commitDeletion(
      name: string,
      removeRecords: (records: BoardRecords) => BoardRecords,
    ): Promise<void> {
      let deletion: Deletion | undefined
      await commitChange(
        (recordsBefore) => {
          const recordsAfter = removeRecords(recordsBefore)
          // A repeated request finds nothing to delete and must keep the first one's Undo.
          if (countRecords(recordsAfter) === countRecords(recordsBefore))
            return recordsBefore
          get().expireUndo()
          deletion = { name, recordsBefore, recordsAfter }
          return recordsAfter
        },
        { isUndoable: true, onCommit: () => deletion && offerUndo(deletion) },
      )
    }

    async function restoreDeletedRecords(
      records: BoardRecords,
    ): Promise<BoardRecords> {
      const { deletion } = get()
      if (deletion === null || !canUndo(deletion, records)) return records
      // The trash must outlast this transaction.
      clearTimeout(undoTimer)
      const currentFileNames = listFileNames(records)
      for (const fileName of listFileNames(deletion.recordsBefore)) {
        if (!currentFileNames.has(fileName))
          await boardStore.restoreImage(fileName)
      }
      return { ...deletion.recordsBefore, settings: records.settings }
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
      async undoDeletion() {
        const isRestored = await commitChange(restoreDeletedRecords)
        const { deletion } = get()
        if (!isRestored && deletion) offerUndo(deletion)
        return isRestored
      },
      expireUndo() {
        if (get().deletion === null) return
        suspendExpiry()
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
