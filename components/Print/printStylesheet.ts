import {
  CARD_GAP_MM,
  getGridWidthMm,
  PAGE_HEADING_HEIGHT_MM,
  PAGE_TOP_MARGIN_MM,
  PAPER_SIZES_MM,
  type PrintRequest,
} from "@/domain/printLayout"
import { LIGHT_THEME } from "@/utils/theme"

/**
 * Returns the CSS of the printed document. Each page sets --fill and --edge to its category's colours.
 *
 * iOS ignores @page margins, so the margins are part of the content. It also prints a CSS
 * millimetre about 7% too long unless the content is wider than its layout, in which case it
 * scales the content to the paper: a body as wide as the paper therefore prints at true size.
 */
export function buildPrintStylesheet({ layout, paper }: PrintRequest): string {
  const { colors } = LIGHT_THEME
  return `
    @page { margin: 0 }
    * { box-sizing: border-box; margin: 0 }
    body {
      width: ${PAPER_SIZES_MM[paper].width}mm;
      color: ${colors.onSurface};
      font: bold 4mm/1.15 -apple-system, Roboto, Arial, sans-serif;
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    section {
      width: ${getGridWidthMm(layout)}mm;
      margin: 0 auto;
      padding-top: ${PAGE_TOP_MARGIN_MM}mm;
    }
    section + section { break-before: page }
    header {
      display: flex;
      align-items: center;
      gap: 3mm;
      height: ${PAGE_HEADING_HEIGHT_MM}mm;
      padding-bottom: 4mm;
    }
    header::before { content: ""; flex: none; width: 2.5mm; height: 8mm; border-radius: 2mm; background: var(--edge) }
    h1 { font-size: 7mm }
    .page-number { flex: none; margin-left: auto; color: ${colors.onSurfaceVariant}; font-weight: normal }
    .grid {
      display: grid;
      grid-template-columns: repeat(${layout.columnCount}, ${layout.widthMm}mm);
      gap: ${CARD_GAP_MM}mm;
    }
    figure {
      display: flex;
      flex-direction: column;
      height: ${layout.heightMm}mm;
      overflow: hidden;
      border: 0.6mm solid var(--edge);
      border-bottom-width: 1.4mm;
      border-radius: ${layout.widthMm / 10}mm;
      break-inside: avoid;
    }
    .picture {
      position: relative;
      display: flex;
      flex: 0 1 calc(${layout.widthMm}mm - 1.2mm);
      align-items: center;
      justify-content: center;
      min-height: 0;
      font-size: ${layout.widthMm / 2}mm;
    }
    img { position: absolute; object-fit: contain }
    .photo { top: 0; left: 0; width: 100%; height: 100% }
    .symbol { top: 12%; left: 12%; width: 76%; height: 76% }
    figcaption {
      display: flex;
      flex: 1 0 auto;
      align-items: center;
      justify-content: center;
      padding: 0.4mm 5%;
      background: var(--fill);
      text-align: center;
    }`
}
