import type { ReactNode } from "react"
import { View } from "react-native"
import ToggleSwitch from "toggle-switch-react-native"

import PressableRow from "@/components/PressableRow"
import type { RowProps } from "@/components/Row"
import { TRANSITION_MS, useTheme } from "@/utils/theme"

type Props = RowProps & { isOn: boolean; onChange(isOn: boolean): void }

export default function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: Props): ReactNode {
  const { colors } = useTheme()

  return (
    <PressableRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <View aria-hidden style={{ pointerEvents: "none" }}>
        <ToggleSwitch
          isOn={isOn}
          onToggle={onChange}
          onColor={colors.primary}
          offColor={colors.outline}
          animationSpeed={TRANSITION_MS}
        />
      </View>
    </PressableRow>
  )
}
