import type { ReactNode } from "react"

export default function LoadStatusNotice(): ReactNode {
  return null
}
