import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, ScrollView, StyleSheet, View } from "react-native"

import { BUTTON_COLORS } from "@/components/Button"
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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View
        role="radiogroup"
        aria-label={t("symbols.groupsTitle")}
        style={styles.chips}
      >
        {SYMBOL_GROUPS.map((group) => {
          const isSelected = group === selectedGroup
          const { background, foreground } =
            BUTTON_COLORS[isSelected ? "primary" : "neutral"]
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
              <Text
                isBold
                color={foreground}
                maxFontScale={MAX_FIXED_FONT_SCALE}
              >
                {t(`symbols.groups.${group}`)}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
    paddingBottom: 10,
  },
  chip: {
    justifyContent: "center",
    minHeight: minTargetSizes.editorControl,
    paddingHorizontal: spacing.lg,
    borderRadius: minTargetSizes.editorControl / 2,
  },
})
