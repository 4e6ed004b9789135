import type { ReactNode, Ref } from "react"
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native"

import Icon, { type IconName } from "@/components/Icon"
import Text from "@/components/Text"
import {
  minTargetSizes,
  PRESSED_OPACITY,
  radii,
  spacing,
  useTheme,
  type ColorRole,
} from "@/utils/theme"

export const BUTTON_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  tonal: { background: "primaryContainer", foreground: "onPrimaryContainer" },
  neutral: { background: "surfaceContainer", foreground: "onSurface" },
  danger: { background: "error", foreground: "onError" },
  plain: { background: "surface", foreground: "onSurface" },
  plainDanger: { background: "surface", foreground: "error" },
  inverse: { background: "inverseSurface", foreground: "onInverseSurface" },
  disabled: { background: "surfaceContainer", foreground: "onSurfaceVariant" },
} as const satisfies Record<
  string,
  { background: ColorRole; foreground: ColorRole }
>

type ButtonVariant = Exclude<keyof typeof BUTTON_COLORS, "disabled">

type Props = {
  /** The visible text and the accessible name. */
  label: string
  onPress(): void
  icon?: IconName
  variant?: ButtonVariant
  /** Makes the button square and leaves `label` to assistive technology. */
  isIconOnly?: boolean
  /** 56 dp high, for the main actions of a screen. */
  isLarge?: boolean
  isDisabled?: boolean
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean
  maxFontScale?: number
  style?: StyleProp<ViewStyle>
  ref?: Ref<View>
}

/** The button of Edit mode. Communicator screens use GuardedButton. */
export default function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  isIconOnly = false,
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  maxFontScale,
  style,
  ref,
}: Props): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } =
    BUTTON_COLORS[isDisabled ? "disabled" : variant]

  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={({ pressed }) => [
        styles.button,
        isIconOnly && styles.iconOnly,
        isLarge && styles.large,
        {
          backgroundColor: colors[background],
          opacity: pressed ? PRESSED_OPACITY : 1,
        },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      {!isIconOnly && (
        <Text
          isBold
          isCentered
          color={foreground}
          maxFontScale={maxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: minTargetSizes.editorControl,
    maxWidth: "100%",
    minHeight: minTargetSizes.editorControl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  iconOnly: { paddingHorizontal: 0 },
  large: { minHeight: minTargetSizes.communicatorControl },
  label: { flexShrink: 1 },
})
