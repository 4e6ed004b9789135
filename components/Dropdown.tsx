import { useId, useRef, useState, type ReactNode } from "react"
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native"
import SelectDropdown from "react-native-select-dropdown"

import Icon from "@/components/Icon"
import Text from "@/components/Text"
import { useDropdownPosition } from "@/components/useDropdownPosition"
import type { Rectangle } from "@/domain/geometry"
import { estimateTextWidth } from "@/domain/textMetrics"
import {
  fontSizes,
  minTargetSizes,
  radii,
  spacing,
  useTheme,
} from "@/utils/theme"
import { useFontScale } from "@/utils/typography"

export type DropdownOption<T> = {
  value: T
  label: string
  /** A second line, shown in the list only. */
  description?: string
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

/** The width of an option's padding and tick. */
const OPTION_FRAME_WIDTH = 88

function estimateListWidth(
  options: readonly DropdownOption<unknown>[],
  fontScale: number,
): number {
  const textWidths = options.flatMap(({ label, description = "" }) => [
    estimateTextWidth(label, fontSizes.body * fontScale),
    estimateTextWidth(description, fontSizes.caption * fontScale),
  ])
  return Math.max(0, ...textWidths) + OPTION_FRAME_WIDTH
}

/**
 * The library copies only the props and children of the elements that `renderButton` and
 * `renderItem` return, so both return a plain View. It copies them onto a TouchableOpacity, which
 * forwards `accessibilityRole` and drops `role`.
 */
export default function Dropdown<T>({
  label,
  options,
  value,
  onChange,
  isLarge = false,
  isDisabled = false,
}: Props<T>): ReactNode {
  const { colors } = useTheme()
  const fontScale = useFontScale()
  const windowWidth = useWindowDimensions().width
  const firstOptionId = useId()
  const frameRef = useRef<View>(null)
  const [buttonBounds, setButtonBounds] = useState<Rectangle | null>(null)
  const positionStyle = useDropdownPosition(
    buttonBounds,
    estimateListWidth(options, fontScale),
  )
  const selectedOption = options.find((option) => option.value === value)

  function handleOpen(): void {
    Keyboard.dismiss()
    frameRef.current?.measure((_left, _top, width, height, x, y) =>
      setButtonBounds({ x, y, width, height }),
    )
  }

  function renderButton(_selectedItem: unknown, isOpen: boolean): ReactNode {
    const color = isDisabled ? "onSurfaceVariant" : "onSurface"
    return (
      <View
        accessibilityRole="combobox"
        aria-label={label}
        aria-expanded={isOpen}
        // The library's list takes no id, so this refers to its first option.
        aria-controls={firstOptionId}
        accessibilityValue={{ text: selectedOption?.label }}
        style={[
          styles.row,
          styles.button,
          isLarge && styles.largeButton,
          {
            backgroundColor:
              colors[isDisabled ? "surfaceContainer" : "surface"],
            borderColor: colors[isDisabled ? "outlineVariant" : "outline"],
          },
        ]}
      >
        {selectedOption?.renderLeading?.()}
        <Text color={color} numberOfLines={1} style={styles.text}>
          {selectedOption?.label}
        </Text>
        <Icon name="chevron-down" color={color} />
      </View>
    )
  }

  function renderOption(option: DropdownOption<T>, index: number): ReactNode {
    const isSelected = option.value === value
    const color = isSelected ? "onPrimaryContainer" : "onSurface"
    return (
      <View
        nativeID={index === 0 ? firstOptionId : undefined}
        accessibilityRole="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        accessibilityHint={option.description}
        style={[
          styles.row,
          styles.option,
          isSelected && { backgroundColor: colors.primaryContainer },
        ]}
      >
        {option.renderLeading?.()}
        <View style={styles.text}>
          <Text color={color} isBold={isSelected}>
            {option.label}
          </Text>
          {option.description !== undefined && (
            <Text
              size="caption"
              color={isSelected ? color : "onSurfaceVariant"}
            >
              {option.description}
            </Text>
          )}
        </View>
        {isSelected && <Icon name="check" color={color} />}
      </View>
    )
  }

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <SelectDropdown
        // A rotation moves the button, so it closes the list.
        key={windowWidth}
        data={[...options]}
        disabled={isDisabled}
        // The library's scroll timer throws when the list closes before it fires.
        disableAutoScroll
        statusBarTranslucent
        onFocus={handleOpen}
        onBlur={() => setButtonBounds(null)}
        onSelect={(option: DropdownOption<T>) => onChange(option.value)}
        renderButton={renderButton}
        renderItem={renderOption}
        dropdownOverlayColor={colors.scrim}
        dropdownStyle={StyleSheet.flatten([
          styles.list,
          positionStyle,
          {
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
          },
        ])}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { maxWidth: "100%" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  button: {
    minHeight: minTargetSizes.editorControl,
    paddingLeft: 14,
    paddingRight: 10,
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
  largeButton: {
    minHeight: minTargetSizes.communicatorControl,
    borderWidth: 2,
  },
  // The library sets borderTopWidth to 0.
  list: { borderWidth: 1.5, borderTopWidth: 1.5, borderRadius: radii.control },
  option: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control - 1.5,
    outlineOffset: -2,
  },
  text: { flexGrow: 1, flexShrink: 1 },
})
