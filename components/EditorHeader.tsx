import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Button from "@/components/Button"
import type { IconName } from "@/components/Icon"
import Text from "@/components/Text"
import { useContentSize } from "@/components/useContentSize"
import { estimateTextWidth } from "@/domain/textMetrics"
import {
  fontSizes,
  MAX_FORM_WIDTH,
  minTargetSizes,
  spacing,
} from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE, useFontScale } from "@/utils/typography"

type HeaderAction = { label: string; onPress(): void }

export type EditorHeaderProps = {
  title: string
  /** A line of small text above the title. */
  overline?: string
  /** Shows the Back arrow. */
  onBack?(): void
  /** Shows the Cancel cross. */
  onCancel?(): void
  secondaryAction?: HeaderAction & { icon: IconName }
  primaryAction?: HeaderAction & {
    icon?: IconName
    isBusy?: boolean
    isDisabled?: boolean
  }
}

const ICON_BUTTON_SPACE = minTargetSizes.editorControl + spacing.sm
const BUTTON_ICON_SPACE = 24 + spacing.sm
const MIN_WIDTH_FOR_BUTTON_ICON = 360
const TITLE_SIZES = [fontSizes.title, fontSizes.heading]

export default function EditorHeader({
  title,
  overline,
  onBack,
  onCancel,
  secondaryAction,
  primaryAction,
}: EditorHeaderProps): ReactNode {
  const { t } = useTranslation()
  const width = Math.min(useContentSize().width, MAX_FORM_WIDTH)
  const fontScale = useFontScale(MAX_FIXED_FONT_SCALE)

  const primaryIcon =
    width / fontScale >= MIN_WIDTH_FOR_BUTTON_ICON
      ? primaryAction?.icon
      : undefined
  const primaryWidth = primaryAction
    ? estimateTextWidth(primaryAction.label, fontSizes.body * fontScale) +
      2 * spacing.lg +
      spacing.sm +
      (primaryIcon ? BUTTON_ICON_SPACE : 0)
    : 0
  const iconButtonCount = [onBack, onCancel, secondaryAction].filter(
    Boolean,
  ).length
  const titleWidth =
    width -
    2 * spacing.lg -
    spacing.xs -
    iconButtonCount * ICON_BUTTON_SPACE -
    primaryWidth
  // The title takes the largest size at which it fits on one line.
  const titleSize =
    [fontSizes.title * fontScale, ...TITLE_SIZES].find(
      (size) => estimateTextWidth(title, size) <= titleWidth,
    ) ?? fontSizes.body

  return (
    <View style={styles.header}>
      {onBack && (
        <Button
          isIconOnly
          variant="neutral"
          icon="arrow-left"
          label={t("common.back")}
          onPress={onBack}
          style={styles.leadingButton}
        />
      )}
      {onCancel && (
        <Button
          isIconOnly
          variant="neutral"
          icon="x"
          label={t("common.cancel")}
          onPress={onCancel}
          style={styles.leadingButton}
        />
      )}
      <View style={styles.titles}>
        {overline !== undefined && (
          <Text
            size="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontScale={MAX_FIXED_FONT_SCALE}
          >
            {overline}
          </Text>
        )}
        <Text
          role="heading"
          isBold
          size={titleSize}
          numberOfLines={2}
          maxFontScale={1}
        >
          {title}
        </Text>
      </View>
      {secondaryAction && (
        <Button {...secondaryAction} isIconOnly variant="neutral" />
      )}
      {primaryAction && (
        <Button
          {...primaryAction}
          icon={primaryIcon}
          maxFontScale={MAX_FIXED_FONT_SCALE}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 76,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  leadingButton: { marginRight: spacing.xs },
  titles: { flex: 1 },
})
