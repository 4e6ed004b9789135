import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet } from "react-native"

import { BUTTON_COLORS } from "@/components/Button"
import ScrollingRadioGroup from "@/components/Symbols/ScrollingRadioGroup"
import Text from "@/components/Text"
import { SYMBOL_GROUPS, type SymbolGroup } from "@/domain/symbols/groups"
import {
  minTargetSizes,
  PRESSED_OPACITY,
  spacing,
  useTheme,
} from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

type Props = {
  selectedGroup: SymbolGroup | null
  onSelect(group: SymbolGroup): void
}

export default function GroupChips({
  selectedGroup,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <ScrollingRadioGroup label={t("symbols.groupsTitle")}>
      {SYMBOL_GROUPS.map((group) => {
        const isSelected = group === selectedGroup
        const { background, foreground } = isSelected
          ? BUTTON_COLORS.primary
          : BUTTON_COLORS.neutral
        return (
          <Pressable
            key={group}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(group)}
            style={({ pressed }) => [
              styles.chip,
              {
                backgroundColor: colors[background],
                opacity: pressed ? PRESSED_OPACITY : 1,
              },
            ]}
          >
            <Text isBold color={foreground} maxFontScale={MAX_FIXED_FONT_SCALE}>
              {t(`symbols.groups.${group}`)}
            </Text>
          </Pressable>
        )
      })}
    </ScrollingRadioGroup>
  )
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: "center",
    minHeight: minTargetSizes.editorControl,
    paddingHorizontal: spacing.lg,
    borderRadius: minTargetSizes.editorControl / 2,
  },
})
