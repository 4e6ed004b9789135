import type { Size } from "@/domain/geometry"

export interface Printer {
  /**
   * Opens the system's print dialog, which can also save a PDF. Resolves with null when the user
   * printed or cancelled: Android does not tell the two apart. Never rejects.
   */
  printHtml(html: string, paperSizeMm: Size): Promise<"printFailed" | null>
}
