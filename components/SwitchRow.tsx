import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import ToggleSwitch from "toggle-switch-react-native"

import Icon from "@/components/Icon"
import PressableRow from "@/components/PressableRow"
import type { RowProps } from "@/components/Row"
import { TRANSITION_MS, useTheme, type ColorRole } from "@/utils/theme"

declare module "react-native" {
  interface ViewProps {
    /** Removes the subtree from the keyboard's focus order, where the platform supports it. */
    inert?: boolean
  }
}

type Props = RowProps & { isOn: boolean; onChange(isOn: boolean): void }

type SwitchColors = Record<"track" | "border" | "thumb", ColorRole>

function getSwitchColors(isOn: boolean, isDisabled = false): SwitchColors {
  if (isDisabled)
    return {
      track: "surfaceContainer",
      border: "outlineVariant",
      thumb: "outline",
    }
  return isOn
    ? { track: "primary", border: "primary", thumb: "onPrimary" }
    : { track: "surface", border: "outline", thumb: "onSurfaceVariant" }
}

export default function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: Props): ReactNode {
  const { colors } = useTheme()
  const isMotionReduced = useReducedMotion()
  const { track, border, thumb } = getSwitchColors(isOn, rowProps.isDisabled)
  const trackStyle = [
    styles.track,
    { backgroundColor: colors[track], borderColor: colors[border] },
  ]

  return (
    <PressableRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
    >
      {/* The library's touchable takes no role or state, so the row is the control. */}
      <View aria-hidden inert style={styles.indicator}>
        <ToggleSwitch
          isOn={isOn}
          disabled={rowProps.isDisabled}
          onToggle={onChange}
          icon={isOn ? <Icon name="check" size={16} color={track} /> : null}
          circleColor={colors[thumb]}
          trackOnStyle={trackStyle}
          trackOffStyle={trackStyle}
          thumbOnStyle={styles.thumb}
          thumbOffStyle={[styles.thumb, styles.thumbOff]}
          animationSpeed={isMotionReduced ? 0 : TRANSITION_MS}
          useNativeDriver={false}
        />
      </View>
    </PressableRow>
  )
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
  // The sizes fit the library's fixed thumb travel of 21 dp.
  track: {
    width: 55,
    height: 34,
    padding: 0,
    borderWidth: 2,
    borderRadius: 17,
  },
  thumb: {
    left: 3,
    width: 26,
    height: 26,
    margin: 0,
    borderRadius: 13,
    shadowOpacity: 0,
    elevation: 0,
  },
  thumbOff: { left: 6, width: 20, height: 20 },
})
