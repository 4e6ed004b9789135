import type { ReactNode } from "react"
import { Platform, StyleSheet, View } from "react-native"

import Text from "@/components/Text"
import { hyphenateWideWords } from "@/domain/hyphenation"
import {
  getLabelLineWidth,
  LABEL_PADDING,
  type LabelLayout,
} from "@/domain/tileLayout"

type Props = {
  label: string
  layout: LabelLayout
  tileWidth: number
  backgroundColor?: string
}

export default function LabelBand({
  label,
  layout,
  tileWidth,
  backgroundColor,
}: Props): ReactNode {
  // Only Android's text layout hyphenates by itself.
  const text =
    Platform.OS === "android"
      ? label
      : hyphenateWideWords(label, layout.fontSize, getLabelLineWidth(tileWidth))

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
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { justifyContent: "center", paddingHorizontal: LABEL_PADDING },
})
