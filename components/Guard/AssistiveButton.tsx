import type { ReactNode, Ref } from "react"
import { View, type ViewProps } from "react-native"

declare module "react-native" {
  // View implements this prop, but its TypeScript definition omits it.
  interface ViewProps {
    onClick?(event: { nativeEvent: { pointerType?: string } }): void
  }
}

type Props = ViewProps & { onActivate(): void; ref?: Ref<View> }

/**
 * A View that screen readers, switches, voice control and keyboards can activate, and that leaves
 * touches to its caller. iOS reports an activation as `onAccessibilityTap`, Android as `onClick`.
 */
export default function AssistiveButton({
  onActivate,
  ...viewProps
}: Props): ReactNode {
  return (
    <View
      {...viewProps}
      accessible
      focusable
      role="button"
      onAccessibilityTap={onActivate}
      onClick={({ nativeEvent }) => {
        // A click with a pointer type is the echo of a touch.
        if (!nativeEvent.pointerType) onActivate()
      }}
    />
  )
}
