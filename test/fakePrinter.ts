import type { Size } from "@/domain/geometry"
import type { Printer } from "@/services/printer"

type FakePrinter = Printer & {
  /** The arguments of each successful call so far. */
  jobs: { html: string; paperSizeMm: Size }[]
  isFailing: boolean
}

export function createFakePrinter(): FakePrinter {
  const printer: FakePrinter = {
    jobs: [],
    isFailing: false,
    async printHtml(html, paperSizeMm) {
      if (printer.isFailing) return "printFailed"
      printer.jobs.push({ html, paperSizeMm })
      return null
    },
  }
  return printer
}
