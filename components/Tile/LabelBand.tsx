import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import Text from "@/components/Text"
import { LABEL_PADDING, type LabelLayout } from "@/domain/tileLayout"

type Props = { label: string; layout: LabelLayout; backgroundColor?: string }

export default function LabelBand({
  label,
  layout,
  backgroundColor,
}: Props): ReactNode {
  return (
    <View
      style={[styles.band, { minHeight: layout.bandHeight, backgroundColor }]}
    >
      <Text
        isBold
        isCentered
        size={layout.fontSize}
        maxFontScale={1}
        numberOfLines={layout.maxLineCount}
        android_hyphenationFrequency="normal"
      >
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { justifyContent: "center", paddingHorizontal: LABEL_PADDING },
})
