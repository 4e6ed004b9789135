import { useState, type ReactNode, type Ref } from "react"
import {
  TextInput as NativeTextInput,
  StyleSheet,
  View,
  type TextInputProps,
} from "react-native"

import {
  fontSizes,
  minTargetSizes,
  radii,
  spacing,
  useTheme,
} from "@/utils/theme"
import { getFontStyle, useFontScale } from "@/utils/typography"

type Props = Omit<TextInputProps, "style"> & {
  /** The accessible name. */
  label: string
  isInvalid?: boolean
  leading?: ReactNode
  trailing?: ReactNode
  ref?: Ref<NativeTextInput>
}

export default function TextInput({
  label,
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactNode {
  const { colors, isDark } = useTheme()
  const { fontFamily, fontSize } = getFontStyle(
    fontSizes.body * useFontScale(),
    false,
  )
  const [isFocused, setIsFocused] = useState(false)
  const validBorderColor = isFocused ? colors.primary : colors.outline

  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors.surface,
          borderColor: isInvalid ? colors.error : validBorderColor,
        },
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <NativeTextInput
        {...inputProps}
        aria-label={label}
        allowFontScaling={false}
        disableFullscreenUI
        keyboardAppearance={isDark ? "dark" : "light"}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[
          styles.input,
          { fontFamily, fontSize, color: colors.onSurface },
        ]}
      />
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 2,
    borderRadius: radii.control,
  },
  leading: { marginLeft: 14, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: minTargetSizes.communicatorControl - 4,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    // The frame's border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
})
