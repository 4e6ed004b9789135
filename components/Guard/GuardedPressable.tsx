import { useRef, type ReactNode } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"

import AssistiveButton from "@/components/Guard/AssistiveButton"
import PressFeedback from "@/components/Guard/PressFeedback"
import { useFocusTransfer } from "@/components/Guard/useFocusTransfer"
import { useTapGuard } from "@/components/Guard/useTapGuard"
import ScanHighlight from "@/components/Scan/ScanHighlight"
import { isSlideAllowed } from "@/domain/settings"
import type { TapResult } from "@/domain/tapGuard"
import { useAppContext } from "@/stores/appContext"
import { useRecordsState } from "@/stores/recordsHooks"
import {
  activateControl,
  isLockoutActive,
  type BoardControl,
} from "@/stores/selection"

type Props = {
  control: BoardControl
  /** The corner radius of `children`, which the press feedback and the highlight follow. */
  borderRadius: number
  /** Takes the focus from the control that opened this screen, and returns it on unmount. */
  hasInitialFocus?: boolean
  /** Reports every evaluated press, accepted or not. */
  onTapResult?(result: TapResult): void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** The pressable of every communicator control: a touch activates it only if the tap guard accepts it. */
export default function GuardedPressable({
  control,
  borderRadius,
  hasInitialFocus = false,
  onTapResult,
  style,
  children,
}: Props): ReactNode {
  const context = useAppContext()
  const settings = useRecordsState(({ records }) => records.settings)
  const viewRef = useRef<View>(null)
  useFocusTransfer(viewRef, hasInitialFocus)

  function handleResult(
    result: TapResult,
    focusedView: View | null = null,
  ): void {
    if (control.isDisabled) return
    if (result.rejection === null)
      activateControl(context, control, focusedView)
    onTapResult?.(result)
  }

  // Assistive technology has its own hold time, so only the lockout applies.
  function handleAssistiveActivation(): void {
    handleResult(
      {
        rejection: isLockoutActive(context) ? "lockedOut" : null,
        durationMs: 0,
      },
      viewRef.current,
    )
  }

  const { isPressed, viewProps } = useTapGuard(
    control.id,
    { holdMs: settings.holdMs, isSlideAllowed: isSlideAllowed(settings) },
    handleResult,
  )

  return (
    <AssistiveButton
      {...viewProps}
      ref={viewRef}
      aria-label={control.label}
      aria-disabled={control.isDisabled}
      onActivate={handleAssistiveActivation}
      style={[styles.target, { borderRadius }, style]}
    >
      {children}
      {isPressed && !control.isDisabled && (
        <PressFeedback holdMs={settings.holdMs} borderRadius={borderRadius} />
      )}
      {settings.scanningOn && (
        <ScanHighlight controlId={control.id} borderRadius={borderRadius} />
      )}
    </AssistiveButton>
  )
}

const styles = StyleSheet.create({
  target: { pointerEvents: "box-only", cursor: "pointer" },
})
