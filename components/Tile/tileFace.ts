import type { ReactNode } from "react"

import type { ColorId } from "@/domain/records"
import type { TileLayout } from "@/domain/tileLayout"
import { radii } from "@/utils/theme"

export type TileFaceProps = {
  label: string
  colorId: ColorId
  layout: TileLayout
  /** The picture. */
  children: ReactNode
}

export function getTileRadius(width: number): number {
  return Math.min(radii.tile, Math.round(width / 6) + 2)
}
