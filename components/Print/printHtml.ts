import { buildPrintStylesheet } from "@/components/Print/printStylesheet"
import { getFileExtension } from "@/domain/files"
import {
  computeLabelFontSizeMm,
  type CardGroup,
  type PrintRequest,
} from "@/domain/printLayout"
import type { Card } from "@/domain/records"
import { getInitial } from "@/domain/text"
import { LIGHT_THEME } from "@/utils/theme"

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'"

function escapeHtml(text: string): string {
  return text.replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  )
}

function buildPictureHtml(card: Card, dataUri: string | undefined): string {
  if (dataUri === undefined) return escapeHtml(getInitial(card.label))
  const isPhoto = getFileExtension(card.imageUri ?? "") === "jpg"
  // As the source of an img element, an SVG can neither run a script nor load a URL.
  return `<img class="${isPhoto ? "photo" : "symbol"}" alt="" src="${escapeHtml(dataUri)}">`
}

/** Returns a self-contained document. A card without an entry in `dataUrisByCardId` shows its initial. */
export function buildPrintHtml(
  request: PrintRequest,
  dataUrisByCardId: ReadonlyMap<string, string>,
): string {
  function buildCardHtml(card: Card): string {
    const fontSizeMm = computeLabelFontSizeMm(card.label, request.layout)
    return `
      <figure>
        <div class="picture">${buildPictureHtml(card, dataUrisByCardId.get(card.id))}</div>
        <figcaption dir="auto" style="font-size: ${fontSizeMm.toFixed(2)}mm">${escapeHtml(card.label)}</figcaption>
      </figure>`
  }

  function buildPageHtml(
    { category, cards }: CardGroup,
    pageIndex: number,
  ): string {
    const { fill, edge } = LIGHT_THEME.categoryColors[category.colorId]
    return `
      <section style="--fill: ${fill}; --edge: ${edge}">
        <header>
          <h1 dir="auto">${escapeHtml(category.name)}</h1>
          <span class="page-number">${pageIndex + 1} / ${request.pages.length}</span>
        </header>
        <div class="grid">${cards.map(buildCardHtml).join("")}</div>
      </section>`
  }

  return `<!DOCTYPE html>
    <html>
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        <title>Showsay</title>
        <style>${buildPrintStylesheet(request)}</style>
      </head>
      <body>${request.pages.map(buildPageHtml).join("")}</body>
    </html>`
}
