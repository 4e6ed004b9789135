import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from "react-native"

import Button from "@/components/Button"
import Row, { type RowProps } from "@/components/Row"
import { useIsNarrowerThan } from "@/components/useIsNarrowerThan"
import Text from "@/components/Text"
import { addSteps, getStepIndex } from "@/domain/numberRange"
import type { NumberRange } from "@/domain/settings"
import { estimateTextWidth } from "@/domain/textMetrics"
import { fontSizes, spacing } from "@/utils/theme"
import { useFontScale } from "@/utils/typography"

type Props = RowProps & {
  value: number
  range: NumberRange
  formatValue(value: number): string
  onChange(value: number): void
}

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }]
const MIN_VALUE_WIDTH = 76
const MIN_WIDTH_FOR_ONE_LINE = 380
/** Keeps the longest value on one line between the buttons of a 320 dp screen. */
const MAX_VALUE_FONT_SCALE = 1.7

export default function StepperRow({
  value,
  range,
  formatValue,
  onChange,
  ...rowProps
}: Props): ReactNode {
  const { t } = useTranslation()
  const fontSize = fontSizes.body * useFontScale(MAX_VALUE_FONT_SCALE)
  const isStacked = useIsNarrowerThan(MIN_WIDTH_FOR_ONE_LINE)
  const { title, isDisabled = false } = rowProps
  // Sized for the longest value, so that the buttons stay under the finger.
  const minWidth = Math.max(
    MIN_VALUE_WIDTH,
    estimateTextWidth(formatValue(range.max), fontSize),
  )

  function handleStepPress(stepCount: number): void {
    const nextValue = addSteps(value, stepCount, range)
    onChange(nextValue)
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue))
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepCount = nativeEvent.actionName === "increment" ? 1 : -1
    if (!isDisabled) onChange(addSteps(value, stepCount, range))
  }

  return (
    <Row {...rowProps}>
      <View style={[styles.stepper, isStacked && styles.stacked]}>
        <Button
          variant="neutral"
          icon="minus"
          isIconOnly
          label={t("settings.decrease", { name: title })}
          isDisabled={isDisabled || value <= range.min}
          onPress={() => handleStepPress(-1)}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={title}
          aria-disabled={isDisabled}
          // The platforms accept integers only, so the numbers count steps.
          aria-valuemin={0}
          aria-valuemax={getStepIndex(range.max, range)}
          aria-valuenow={getStepIndex(value, range)}
          aria-valuetext={formatValue(value)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAction}
          style={[styles.value, { minWidth }]}
        >
          <Text
            isBold
            isCentered
            color={isDisabled ? "onSurfaceVariant" : "onSurface"}
            maxFontScale={MAX_VALUE_FONT_SCALE}
          >
            {formatValue(value)}
          </Text>
        </View>
        <Button
          variant="neutral"
          icon="plus"
          isIconOnly
          label={t("settings.increase", { name: title })}
          isDisabled={isDisabled || value >= range.max}
          onPress={() => handleStepPress(1)}
        />
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", gap: spacing.xs },
  stacked: { width: "100%" },
  value: { flexGrow: 1, justifyContent: "center" },
})
