import { useRef, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"

import ConfirmationDialog from "@/components/ConfirmationDialog"
import AssistiveButton from "@/components/Guard/AssistiveButton"
import HoldRing from "@/components/Home/HoldRing"
import Icon from "@/components/Icon"
import { HEADER_CONTROL_SIZE } from "@/domain/headerLayout"
import { useServices } from "@/stores/appContext"
import { useSetting } from "@/stores/recordsHooks"
import { useTheme } from "@/utils/theme"

const MAX_HOLD_DRIFT_DP = 48
/** A keyboard has no accessibility actions; this many quick activations request Edit mode instead. */
const KEYBOARD_ACTIVATION_COUNT = 5

/** The gear. It opens Edit mode after a hold, or after an accessibility action and a confirmation. */
export default function EditGate({ onOpen }: { onOpen(): void }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { haptics } = useServices()
  const editHoldMs = useSetting("editHoldMs")
  const [isHeld, setIsHeld] = useState(false)
  const [isConfirming, setIsConfirming] = useState(false)
  const activationTimesRef = useRef<number[]>([])

  function openGate(): void {
    setIsHeld(false)
    setIsConfirming(false)
    haptics.playPulse()
    onOpen()
  }

  function handlePlainActivation(): void {
    const nowMs = performance.now()
    activationTimesRef.current = [
      ...activationTimesRef.current.filter(
        (timeMs) => nowMs - timeMs < editHoldMs,
      ),
      nowMs,
    ]
    if (activationTimesRef.current.length >= KEYBOARD_ACTIVATION_COUNT)
      setIsConfirming(true)
    else
      AccessibilityInfo.announceForAccessibility(t("board.gate.assistiveHint"))
  }

  const holdGesture = Gesture.LongPress()
    .withTestId("edit-gate")
    .runOnJS(true)
    .minDuration(editHoldMs)
    .maxDistance(MAX_HOLD_DRIFT_DP)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setIsHeld(true))
    .onStart(openGate)
    .onFinalize(() => setIsHeld(false))

  return (
    <>
      <AssistiveButton
        aria-label={t("board.gate.label")}
        accessibilityHint={t("board.gate.assistiveHint")}
        accessibilityActions={[
          { name: "openEditMode", label: t("board.gate.action") },
        ]}
        onAccessibilityAction={() => setIsConfirming(true)}
        onActivate={handlePlainActivation}
        style={styles.circle}
      >
        <GestureDetector gesture={holdGesture}>
          <View
            style={[
              styles.circle,
              {
                backgroundColor: isHeld
                  ? colors.primaryContainer
                  : colors.surfaceContainer,
              },
            ]}
          >
            <Icon name="settings" size={28} color="onSurfaceVariant" />
            {isHeld && (
              <HoldRing durationMs={editHoldMs} size={HEADER_CONTROL_SIZE} />
            )}
          </View>
        </GestureDetector>
      </AssistiveButton>
      {isConfirming && (
        <ConfirmationDialog
          title={t("board.gate.confirmTitle")}
          message={t("board.gate.confirmMessage")}
          confirmLabel={t("board.gate.confirm")}
          onConfirm={openGate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: HEADER_CONTROL_SIZE,
    height: HEADER_CONTROL_SIZE,
    borderRadius: HEADER_CONTROL_SIZE / 2,
  },
})
