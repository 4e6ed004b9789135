import { createContext, use, type ReactNode } from "react"

export const NearViewportIdsContext = createContext<readonly string[]>([])

/** Renders `children` only while the item with `id` is on or near the screen, which bounds the memory of decoded pictures. */
export default function NearViewport({
  id,
  children,
}: {
  id: string
  children: ReactNode
}): ReactNode {
  return use(NearViewportIdsContext).includes(id) ? children : null
}
