export type Placement = {
  x: number
  y: number
  scale?: number
  /** Clockwise, in degrees. */
  rotation?: number
  isMirrored?: boolean
}

export function drawPath(pathData: string, color: string): string {
  return `<path fill="${color}" d="${pathData}"/>`
}

export function drawLine(
  pathData: string,
  width: number,
  color: string,
  fillColor = "none",
): string {
  return `<path fill="${fillColor}" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" d="${pathData}"/>`
}

/** Fills `pathData` and expands it by `radius`, which rounds its corners. */
export function drawRoundedPath(
  pathData: string,
  radius: number,
  color: string,
): string {
  return drawLine(pathData, 2 * radius, color, color)
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  color: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`
}

/** Mirrors, scales and rotates `shapes` about their origin, then moves that origin to (x, y). */
export function drawGroup(
  { x, y, scale = 1, rotation = 0, isMirrored = false }: Placement,
  shapes: string[],
): string {
  const scaleX = isMirrored ? -scale : scale
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})">${shapes.join("")}</g>`
}
