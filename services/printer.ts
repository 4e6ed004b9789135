export interface Printer {
  printHtml(html: string): Promise<void>
}
