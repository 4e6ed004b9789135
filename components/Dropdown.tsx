import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import SelectDropdown from "react-native-select-dropdown"

import Icon from "@/components/Icon"
import Text from "@/components/Text"
import { minTargetSizes, radii, spacing, useTheme } from "@/utils/theme"

export type DropdownOption<T> = {
  value: T
  label: string
  renderLeading?(): ReactNode
}

type Props<T> = {
  /** The accessible name. */
  label: string
  options: readonly DropdownOption<T>[]
  value: T
  onChange(value: T): void
  /** 56 dp high, to match the text fields of a form. */
  isLarge?: boolean
  isDisabled?: boolean
}

export default function Dropdown<T>({
  label,
  options,
  value,
  onChange,
  isLarge = false,
  isDisabled = false,
}: Props<T>): ReactNode {
  const { colors } = useTheme()
  const selectedOption = options.find((option) => option.value === value)

  return (
    <SelectDropdown
      data={[...options]}
      disabled={isDisabled}
      statusBarTranslucent
      onSelect={(option: DropdownOption<T>) => onChange(option.value)}
      dropdownOverlayColor={colors.scrim}
      dropdownStyle={{
        borderRadius: radii.control,
        backgroundColor: colors.surface,
      }}
      renderButton={() => (
        <View
          role="combobox"
          aria-label={label}
          style={[
            styles.row,
            styles.button,
            isLarge && styles.large,
            { backgroundColor: colors.surface, borderColor: colors.outline },
          ]}
        >
          {selectedOption?.renderLeading?.()}
          <Text numberOfLines={1} style={styles.label}>
            {selectedOption?.label}
          </Text>
          <Icon name="chevron-down" />
        </View>
      )}
      renderItem={(option: DropdownOption<T>) => (
        <View
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          style={styles.row}
        >
          {option.renderLeading?.()}
          <Text style={styles.label}>{option.label}</Text>
        </View>
      )}
    />
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: minTargetSizes.editorControl,
    paddingHorizontal: spacing.md,
  },
  button: { borderWidth: 1.5, borderRadius: radii.control },
  large: { minHeight: minTargetSizes.communicatorControl },
  label: { flexGrow: 1, flexShrink: 1 },
})
