import { useEffect, useRef, useState } from "react"
import { Keyboard } from "react-native"

import { listTemporaryUris, type FormDraft } from "@/domain/drafts"
import type { WriteError } from "@/services/boardStore"
import type { PickerError } from "@/services/imagePicker"
import type { ProcessingError } from "@/services/imageProcessor"
import { useAppContext, useServices } from "@/stores/appContext"
import type { BoardChange } from "@/stores/recordsStore"
import { DOUBLE_TAP_TIMEOUT_MS } from "@/utils/useDoubleTapFilter"

/** A failure that is not the fault of a field's value. */
export type FormError = {
  code: PickerError | ProcessingError | WriteError | "tooManyPhotos"
  /** The number of photos that were left out of a multiple selection. */
  skippedCount?: number
}

type Submission = { isValid: boolean; change: BoardChange; onSaved(): void }

export type FormState = {
  status: "editing" | "saving" | "closed"
  isChanged: boolean
  /** Errors of incomplete input stay hidden until Save has been pressed. */
  hasSubmitted: boolean
  error: FormError | null
  /** Increases with each error and each rejected Save. */
  failureCount: number
  setError(error: FormError | null): void
  submitDraft(submission: Submission): Promise<void>
  closeForm(): void
}

export type Form<Draft extends FormDraft> = FormState & {
  draft: Draft
  updateDraft(update: Partial<Draft> | ((draft: Draft) => Draft)): void
  resetForm(blankDraft: Draft): void
}

/**
 * Deletes each temporary file once `draft` stops referencing it. Unmounting deletes nothing:
 * it also happens when Android destroys the activity, and the restored draft needs its files.
 */
function useReplacedFileCleanup(draft: FormDraft): void {
  const { temporaryFiles } = useServices()
  const previousUrisRef = useRef<string[]>([])

  useEffect(() => {
    const uris = listTemporaryUris(draft)
    for (const uri of previousUrisRef.current) {
      if (!uris.includes(uri)) temporaryFiles.deleteFile(uri)
    }
    previousUrisRef.current = uris
  }, [draft, temporaryFiles])
}

/** Holds a form's draft, saves it, and owns its temporary files. */
export function useForm<Draft extends FormDraft>(
  createInitialDraft: () => Draft,
  restoredDraft: Draft | undefined,
): Form<Draft> {
  const { recordsStore, services } = useAppContext()
  const [initialDraft, setInitialDraft] = useState(createInitialDraft)
  const [draft, setDraft] = useState(restoredDraft ?? initialDraft)
  const [status, setStatus] = useState<FormState["status"]>("editing")
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const [error, setLastError] = useState<FormError | null>(null)
  const [failureCount, setFailureCount] = useState(0)
  useReplacedFileCleanup(draft)

  function setError(nextError: FormError | null): void {
    setLastError(nextError)
    if (nextError !== null) setFailureCount((count) => count + 1)
  }

  async function submitDraft({
    isValid,
    change,
    onSaved,
  }: Submission): Promise<void> {
    if (status !== "editing") return
    Keyboard.dismiss()
    setError(null)
    if (!isValid) {
      setHasSubmitted(true)
      setFailureCount((count) => count + 1)
      return
    }

    setStatus("saving")
    // The form stays for this long, or the second tap of a double tap would press Done beneath Save.
    const doubleTapTimeout = new Promise((resolve) =>
      setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS),
    )
    const writeError = await recordsStore
      .getState()
      .commitChange(change)
      .catch((): WriteError => "writeFailed")
    if (writeError !== null) {
      setStatus("editing")
      setError({ code: writeError })
      return
    }
    await doubleTapTimeout
    onSaved()
  }

  return {
    draft,
    status,
    isChanged: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    hasSubmitted,
    error,
    failureCount,
    setError,
    submitDraft,
    updateDraft: (update) =>
      setDraft(
        typeof update === "function"
          ? update
          : (previousDraft) => ({ ...previousDraft, ...update }),
      ),
    resetForm(blankDraft) {
      services.temporaryFiles.deleteAllFiles()
      setInitialDraft(blankDraft)
      setDraft(blankDraft)
      setHasSubmitted(false)
      setStatus("editing")
    },
    closeForm() {
      services.temporaryFiles.deleteAllFiles()
      setStatus("closed")
    },
  }
}
