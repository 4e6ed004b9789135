import { useEffect, useRef, useState } from "react"

import { buildPrintHtml } from "@/components/Print/printHtml"
import { loadPrintPictures } from "@/components/Print/printPictures"
import {
  MAX_PAGE_COUNT,
  PAPER_SIZES_MM,
  type PrintRequest,
} from "@/domain/printLayout"
import { useServices } from "@/stores/appContext"

type PrintError = "tooManyPages" | "picturesTooLarge" | "printFailed"

export type PrintJob =
  | { status: "idle" }
  | { status: "loading"; fraction: number }
  | { status: "confirming"; unreadableCount: number; onConfirm(): void }
  | { status: "printing" }
  | { status: "failed"; error: PrintError }

type PrintJobControls = {
  job: PrintJob
  startJob(request: PrintRequest): Promise<void>
  /** Cancels a job that has not reached the print dialog, or dismisses its error. */
  resetJob(): void
}

export function usePrintJob(): PrintJobControls {
  const services = useServices()
  const [job, setJob] = useState<PrintJob>({ status: "idle" })
  const abortControllerRef = useRef<AbortController>(null)
  useEffect(() => () => abortControllerRef.current?.abort(), [])

  function endJob(error: PrintError | null): void {
    setJob(error ? { status: "failed", error } : { status: "idle" })
  }

  async function startJob(request: PrintRequest): Promise<void> {
    if (request.pages.length > MAX_PAGE_COUNT) return endJob("tooManyPages")

    abortControllerRef.current = new AbortController()
    setJob({ status: "loading", fraction: 0 })
    const result = await loadPrintPictures(services, request, {
      signal: abortControllerRef.current.signal,
      onProgress: (fraction) => setJob({ status: "loading", fraction }),
    })
    if ("error" in result) {
      if (result.error !== "cancelled") endJob(result.error)
      return
    }

    const { dataUrisByCardId, unreadableCount } = result
    async function printPages(): Promise<void> {
      setJob({ status: "printing" })
      const html = buildPrintHtml(request, dataUrisByCardId)
      endJob(
        await services.printer.printHtml(html, PAPER_SIZES_MM[request.paper]),
      )
    }
    if (unreadableCount === 0) return printPages()
    setJob({ status: "confirming", unreadableCount, onConfirm: printPages })
  }

  function resetJob(): void {
    abortControllerRef.current?.abort()
    endJob(null)
  }

  return { job, startJob, resetJob }
}
