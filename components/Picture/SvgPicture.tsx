import type { ReactNode } from "react"
import { View } from "react-native"
import { SvgXml } from "react-native-svg"

import ErrorBoundary from "@/components/ErrorBoundary"
import { pictureStyles } from "@/components/Picture/pictureStyles"

type Props = {
  svgText: string
  /** Shown when `svgText` cannot be parsed or rendered. */
  fallback?: ReactNode
}

function rethrowError(error: Error): never {
  throw error
}

/** Fills its parent, inside the symbol margin. */
export default function SvgPicture({ svgText, fallback }: Props): ReactNode {
  return (
    <ErrorBoundary key={svgText} renderFallback={() => fallback}>
      <View aria-hidden testID="svg-picture" style={pictureStyles.symbol}>
        <SvgXml
          xml={svgText}
          override={{ width: "100%", height: "100%" }}
          onError={rethrowError}
        />
      </View>
    </ErrorBoundary>
  )
}
