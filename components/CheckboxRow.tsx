import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import Icon from "@/components/Icon"
import PressableRow from "@/components/PressableRow"
import type { RowProps } from "@/components/Row"
import { useTheme } from "@/utils/theme"

type Props = RowProps & {
  isChecked: boolean
  onChange(isChecked: boolean): void
}

export default function CheckboxRow({
  isChecked,
  onChange,
  ...rowProps
}: Props): ReactNode {
  const { colors } = useTheme()
  const boxColors = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline }

  return (
    <PressableRow
      {...rowProps}
      role="checkbox"
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <View style={[styles.box, boxColors]}>
        {isChecked && <Icon name="check" size={22} color="onPrimary" />}
      </View>
    </PressableRow>
  )
}

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    justifyContent: "center",
    width: 32,
    height: 32,
    borderWidth: 2,
    borderRadius: 10,
  },
})
