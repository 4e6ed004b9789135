import type { Printer } from "@/services/printer"

/** Prints through a hidden iframe, because expo-print prints the whole page in a browser. */
export function createBrowserPrinter(): Printer {
  // The frame stays attached: in some browsers print() returns while the dialog still reads it.
  const frame = document.createElement("iframe")
  frame.id = "print-frame"
  frame.hidden = true

  return {
    async printHtml(html) {
      await new Promise((resolve) => {
        frame.onload = resolve
        frame.srcdoc = html
        document.body.append(frame)
      })
      frame.contentWindow?.print()
      return null
    },
  }
}
