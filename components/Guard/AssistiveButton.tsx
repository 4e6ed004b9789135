import { createContext, use, type ReactNode, type Ref } from "react"
import { View, type ViewProps } from "react-native"

declare module "react-native" {
  // View implements this prop, but its TypeScript definition omits it.
  interface ViewProps {
    onClick?(event: { nativeEvent: { pointerType?: string } }): void
  }
}

/** False under Card display. `aria-hidden` keeps a screen reader off covered controls, but not a keyboard. */
export const FocusableContext = createContext(true)

type Props = ViewProps & { onActivate(): void; ref?: Ref<View> }

/**
 * A View that screen readers, switches, voice control and keyboards can activate, and that leaves
 * touches to its caller. iOS reports an activation as `onAccessibilityTap`, Android as `onClick`.
 */
export default function AssistiveButton({
  onActivate,
  ...viewProps
}: Props): ReactNode {
  const isFocusable = use(FocusableContext)

  return (
    <View
      {...viewProps}
      accessible
      focusable={isFocusable}
      role="button"
      onAccessibilityTap={onActivate}
      onClick={({ nativeEvent }) => {
        // A click with a pointer type is the echo of a touch.
        if (!nativeEvent.pointerType) onActivate()
      }}
    />
  )
}
