import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, View } from "react-native"

import Field from "@/components/Form/Field"
import Icon from "@/components/Icon"
import { COLOR_IDS, type ColorId } from "@/domain/records"
import { PRESSED_OPACITY, radii, spacing, useTheme } from "@/utils/theme"

type Props = { selectedColorId: ColorId; onChange(colorId: ColorId): void }

export default function ColorField({
  selectedColorId,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { colors, categoryColors } = useTheme()

  return (
    <Field
      title={t("forms.category.color")}
      note={t(`forms.colors.${selectedColorId}`)}
    >
      <View
        role="radiogroup"
        aria-label={t("forms.category.color")}
        style={styles.swatches}
      >
        {COLOR_IDS.map((colorId) => {
          const { fill, edge } = categoryColors[colorId]
          const isSelected = colorId === selectedColorId
          return (
            <Pressable
              key={colorId}
              role="radio"
              aria-label={t(`forms.colors.${colorId}`)}
              aria-checked={isSelected}
              onPress={() => onChange(colorId)}
              style={({ pressed }) => [
                styles.swatch,
                {
                  backgroundColor: fill,
                  borderColor: isSelected ? colors.onSurface : edge,
                  borderWidth: isSelected ? 3 : 2,
                  opacity: pressed ? PRESSED_OPACITY : 1,
                },
              ]}
            >
              {isSelected && <Icon name="check" />}
            </Pressable>
          )
        })}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  swatch: {
    // Four to a row at every width.
    flexBasis: "21%",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    height: 52,
    borderRadius: radii.control,
  },
})
