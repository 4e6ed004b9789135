export type Point = { x: number; y: number }

export type Size = { width: number; height: number }

export type Rectangle = Point & Size

export function containsPoint(
  { x, y, width, height }: Rectangle,
  point: Point,
): boolean {
  return (
    point.x >= x &&
    point.x <= x + width &&
    point.y >= y &&
    point.y <= y + height
  )
}
