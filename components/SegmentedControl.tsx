import type { ReactNode } from "react"
import { Pressable, StyleSheet, View } from "react-native"

import { BUTTON_COLORS } from "@/components/Button"
import Icon, { type IconName } from "@/components/Icon"
import Text from "@/components/Text"
import {
  minTargetSizes,
  PRESSED_OPACITY,
  radii,
  spacing,
  useTheme,
} from "@/utils/theme"

type Props<T> = {
  /** The accessible name of the group. */
  label: string
  options: readonly { value: T; label: string; icon?: IconName }[]
  value: T
  onChange(value: T): void
}

export default function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  const { colors } = useTheme()

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surfaceContainer }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        const { background, foreground } = isSelected
          ? BUTTON_COLORS.primary
          : BUTTON_COLORS.neutral
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              {
                backgroundColor: colors[background],
                opacity: pressed ? PRESSED_OPACITY : 1,
              },
            ]}
          >
            {option.icon && (
              <Icon name={option.icon} size={20} color={foreground} />
            )}
            <Text isBold color={foreground}>
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 2,
    maxWidth: "100%",
    padding: 3,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: minTargetSizes.editorControl,
    minHeight: minTargetSizes.editorControl,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
})
