import type { ReactNode } from "react"

type Props = {
  query: string
  selectedSvgText: string | null
  onSelect(svgText: string): void
}

export default function SymbolSuggestions(_props: Props): ReactNode {
  return null
}
