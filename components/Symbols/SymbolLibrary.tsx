import type { ReactNode } from "react"

type Props = { onSelect(svgText: string): void; onClose(): void }

/** A full-screen modal that is open for as long as it is rendered. */
export default function SymbolLibrary(_props: Props): ReactNode {
  return null
}
