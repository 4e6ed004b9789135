import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, StyleSheet, View } from "react-native"

import Button from "@/components/Button"
import SymbolLibrary from "@/components/Symbols/SymbolLibrary"
import type { PickerSource } from "@/services/imagePicker"
import { spacing } from "@/utils/theme"

type Props = {
  isDisabled: boolean
  onPickPhoto(source: PickerSource): void
  onSelectSymbol(svgText: string): void
  /** The tile preview. */
  children: ReactNode
}

/** The three picture sources, beside the preview or, when their labels do not fit there, below it. */
export default function PictureField({
  isDisabled,
  onPickPhoto,
  onSelectSymbol,
  children,
}: Props): ReactNode {
  const { t } = useTranslation()
  const [isLibraryOpen, setIsLibraryOpen] = useState(false)
  const buttonProps = {
    variant: "tonal",
    isDisabled,
    style: styles.button,
  } as const

  return (
    <View style={styles.field}>
      {children}
      <View style={styles.sources}>
        <Button
          {...buttonProps}
          icon="camera"
          label={t("forms.camera")}
          onPress={() => onPickPhoto("camera")}
        />
        <Button
          {...buttonProps}
          icon="image"
          label={t("forms.gallery")}
          onPress={() => onPickPhoto("gallery")}
        />
        <Button
          {...buttonProps}
          icon="smile"
          label={t("forms.symbols")}
          onPress={() => {
            Keyboard.dismiss()
            setIsLibraryOpen(true)
          }}
        />
      </View>
      {isLibraryOpen && (
        <SymbolLibrary
          onSelect={(svgText) => {
            setIsLibraryOpen(false)
            onSelectSymbol(svgText)
          }}
          onClose={() => setIsLibraryOpen(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.md,
  },
  sources: { flexGrow: 1, gap: spacing.sm, maxWidth: "100%" },
  button: { flexGrow: 1, justifyContent: "flex-start" },
})
