import type { FormDraft } from "@/domain/drafts"
import type { KeyValueStore } from "@/services/keyValueStore"

export type FormRoute = {
  name: "CategoryForm" | "CardForm" | "AddSeveral"
  params: { categoryId?: string; restoredDraft?: FormDraft }
}

type StoredForm = { route: FormRoute; savedAtMs: number }

const STORAGE_KEY = "interruptedForm"
/** After this time, the person who opens the app is probably the communicator. */
const MAX_AGE_MS = 10 * 60 * 1000

/** Persists a form before its picker opens, because Android can destroy the activity behind the picker. */
export function saveInterruptedForm(
  keyValueStore: KeyValueStore,
  { name, params }: FormRoute,
  draft: FormDraft,
): void {
  const storedForm: StoredForm = {
    route: { name, params: { ...params, restoredDraft: draft } },
    savedAtMs: Date.now(),
  }
  keyValueStore.setValue(STORAGE_KEY, JSON.stringify(storedForm))
}

export function clearInterruptedForm(keyValueStore: KeyValueStore): void {
  keyValueStore.removeValue(STORAGE_KEY)
}

/** Returns a recent form only once, so that a form that fails to render does not open again. */
export function takeInterruptedForm(
  keyValueStore: KeyValueStore,
): FormRoute | null {
  const json = keyValueStore.getValue(STORAGE_KEY)
  if (json === null) return null
  clearInterruptedForm(keyValueStore)
  try {
    const { route, savedAtMs } = JSON.parse(json) as StoredForm
    return Math.abs(Date.now() - savedAtMs) <= MAX_AGE_MS ? route : null
  } catch {
    return null
  }
}
