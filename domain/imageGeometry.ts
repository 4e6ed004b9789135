import type { Rectangle, Size } from "@/domain/geometry"

export const MAX_IMAGE_EDGE_PX = 1024

/** Returns the largest centred square of an image, in whole pixels. */
export function getCenterSquare({ width, height }: Size): Rectangle {
  const edge = Math.min(width, height)
  return {
    x: Math.floor((width - edge) / 2),
    y: Math.floor((height - edge) / 2),
    width: edge,
    height: edge,
  }
}

/** Returns the size in whole pixels whose longest edge is `maxEdgePx`, or null when the image already fits. */
export function getReducedSize(
  { width, height }: Size,
  maxEdgePx: number,
): Size | null {
  const scale = maxEdgePx / Math.max(width, height)
  if (scale >= 1) return null
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  }
}
