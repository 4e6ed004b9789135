import { strToU8, zipSync, type Zippable } from "fflate"
import sharp from "sharp"

export const CARDS_PER_BOARD = 20

function createSymbolSvg(seed: number): string {
  const color = `hsl(${(seed * 37) % 360},60%,55%)`
  return `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300"><circle cx="150" cy="150" r="${60 + (seed % 80)}" fill="${color}"/></svg>`
}

/** Creates an .obz file as another app would export it, with a PNG or an SVG picture for each card. */
export async function createSampleArchive(
  cardCount: number,
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const entries: Zippable = {}
  for (
    let boardIndex = 0;
    boardIndex < cardCount / CARDS_PER_BOARD;
    boardIndex++
  ) {
    const images = []
    for (
      let id = boardIndex * CARDS_PER_BOARD;
      images.length < CARDS_PER_BOARD;
      id++
    ) {
      const svgBytes = strToU8(createSymbolSvg(id))
      const isBitmap = id % 2 === 0
      const path = `images/${id}.${isBitmap ? "png" : "svg"}`
      entries[path] = isBitmap
        ? await sharp(svgBytes).png().toBuffer()
        : svgBytes
      images.push({ id: String(id), path })
    }
    const buttons = images.map(({ id }) => ({
      id,
      label: `Word ${id}`,
      image_id: id,
    }))
    const board = {
      format: "open-board-0.1",
      id: String(boardIndex),
      name: `Topic ${boardIndex + 1}`,
      buttons: [...buttons, { id: "clear", label: "Clear", action: ":clear" }],
      images,
    }
    entries[`boards/${boardIndex}.obf`] = strToU8(JSON.stringify(board))
  }
  return {
    name: "topics.obz",
    mimeType: "application/zip",
    buffer: Buffer.from(zipSync(entries)),
  }
}
