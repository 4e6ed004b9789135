import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import ScrollingRadioGroup from "@/components/Symbols/ScrollingRadioGroup"
import SymbolButton from "@/components/Symbols/SymbolButton"
import {
  SKIN_TONE_SAMPLE_ID,
  SKIN_TONES,
  type SkinTone,
} from "@/domain/symbols/skinTones"
import type { SymbolSet } from "@/domain/symbols/symbolSet"
import { minTargetSizes } from "@/utils/theme"

type Props = {
  symbolSet: SymbolSet
  selectedSkinTone: SkinTone
  onSelect(skinTone: SkinTone): void
}

export default function SkinToneOptions({
  symbolSet,
  selectedSkinTone,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation()

  return (
    <ScrollingRadioGroup label={t("symbols.skinTone")}>
      {SKIN_TONES.map((skinTone) => (
        <SymbolButton
          key={skinTone}
          role="radio"
          label={t(`symbols.skinTones.${skinTone}`)}
          svgText={symbolSet.buildSvgText(SKIN_TONE_SAMPLE_ID, skinTone)}
          size={minTargetSizes.editorControl}
          isSelected={skinTone === selectedSkinTone}
          onPress={() => onSelect(skinTone)}
        />
      ))}
    </ScrollingRadioGroup>
  )
}
