import type { FilePrintOptions } from "expo-print"

import { MM_PER_INCH } from "@/domain/printLayout"
import type { Printer } from "@/services/printer"

const POINTS_PER_INCH = 72
/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_CODE = "ERR_PRINT_INCOMPLETE"

/** Android takes whole points only. */
function convertToPoints(lengthMm: number): number {
  return Math.round((lengthMm / MM_PER_INCH) * POINTS_PER_INCH)
}

/** Unlike printToFileAsync, printAsync leaves no PDF in the cache directory. */
export function createDevicePrinter(): Printer {
  return {
    async printHtml(html, paperSizeMm) {
      const options: FilePrintOptions = {
        html,
        width: convertToPoints(paperSizeMm.width),
        height: convertToPoints(paperSizeMm.height),
        // Android's WebView would apply the system font scale to the labels.
        textZoom: 100,
      }
      try {
        const { printAsync } = await import("expo-print")
        await printAsync(options)
        return null
      } catch (error) {
        const { code } = error as { code?: string }
        return code === CANCELLATION_CODE ? null : "printFailed"
      }
    },
  }
}
