import type { ReactNode } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"

import { BUTTON_COLORS } from "@/components/Button"
import GuardedPressable from "@/components/Guard/GuardedPressable"
import Icon, { type IconName } from "@/components/Icon"
import Text from "@/components/Text"
import type { BoardControl } from "@/stores/selection"
import { minTargetSizes, radii, spacing, useTheme } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

type Props = {
  control: BoardControl
  icon?: IconName
  /** "plain" has an outline. */
  variant: "primary" | "tonal" | "neutral" | "plain"
  isIconOnly?: boolean
  hasInitialFocus?: boolean
  height?: number
  style?: StyleProp<ViewStyle>
}

export default function GuardedButton({
  control,
  icon,
  variant,
  isIconOnly = false,
  hasInitialFocus,
  height = minTargetSizes.communicatorControl,
  style,
}: Props): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } =
    BUTTON_COLORS[control.isDisabled ? "disabled" : variant]
  const hasOutline = variant === "plain" && !control.isDisabled
  const borderRadius = variant === "plain" ? radii.tile : radii.control

  return (
    <GuardedPressable
      control={control}
      borderRadius={borderRadius}
      hasInitialFocus={hasInitialFocus}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.face,
          {
            height,
            borderRadius,
            backgroundColor: colors[background],
            borderColor: colors[hasOutline ? foreground : background],
          },
        ]}
      >
        {icon && (
          <Icon name={icon} size={isIconOnly ? 28 : 24} color={foreground} />
        )}
        {!isIconOnly && (
          <Text
            isBold
            color={foreground}
            numberOfLines={1}
            maxFontScale={MAX_FIXED_FONT_SCALE}
            style={styles.label}
          >
            {control.label}
          </Text>
        )}
      </View>
    </GuardedPressable>
  )
}

const styles = StyleSheet.create({
  target: { minWidth: minTargetSizes.communicatorControl },
  face: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
  },
  label: { flexShrink: 1 },
})
