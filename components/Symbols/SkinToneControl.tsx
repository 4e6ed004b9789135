import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Button from "@/components/Button"
import Dialog from "@/components/Dialog"
import SymbolButton from "@/components/Symbols/SymbolButton"
import { useSkinTone } from "@/components/Symbols/symbolHooks"
import { SKIN_TONES, type SkinTone } from "@/domain/symbols/skinTones"
import type { SymbolSet } from "@/domain/symbols/symbolSet"
import { minTargetSizes, spacing } from "@/utils/theme"

const SAMPLE_SYMBOL_ID = "raised-hand"
const OPTION_SIZE = 72
const OPTIONS_PER_ROW = 3

/** A button that shows the current skin tone, and the dialog that changes it. */
export default function SkinToneControl({
  symbolSet,
}: {
  symbolSet: SymbolSet
}): ReactNode {
  const { t } = useTranslation()
  const [skinTone, setSkinTone] = useSkinTone()
  const [isOpen, setIsOpen] = useState(false)

  function selectSkinTone(option: SkinTone): void {
    setSkinTone(option)
    setIsOpen(false)
  }

  return (
    <>
      <SymbolButton
        label={t("symbols.skinTone")}
        svgText={symbolSet.buildSvgText(SAMPLE_SYMBOL_ID, skinTone)}
        size={minTargetSizes.communicatorControl}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t("symbols.skinTone")}
          message={t("symbols.skinToneDescription")}
          onDismiss={() => setIsOpen(false)}
        >
          <View
            role="radiogroup"
            aria-label={t("symbols.skinTone")}
            style={styles.options}
          >
            {SKIN_TONES.map((option) => (
              <SymbolButton
                key={option}
                role="radio"
                label={t(`symbols.skinTones.${option}`)}
                svgText={symbolSet.buildSvgText(SAMPLE_SYMBOL_ID, option)}
                size={OPTION_SIZE}
                isSelected={option === skinTone}
                onPress={() => selectSkinTone(option)}
              />
            ))}
          </View>
          <Button
            variant="neutral"
            label={t("common.cancel")}
            onPress={() => setIsOpen(false)}
          />
        </Dialog>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  options: {
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
    maxWidth: OPTIONS_PER_ROW * (OPTION_SIZE + spacing.sm),
  },
})
