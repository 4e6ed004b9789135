import type { ReactNode } from "react"
import { ScrollView, StyleSheet } from "react-native"

import Text from "@/components/Text"

type Props = {
  label: string
  labelFontSize: number
  phrase: string
  phraseFontSize: number
}

/** Scrolls when a long label and phrase exceed a small screen, so that neither is ever cut. */
export default function DisplayCaption({
  label,
  labelFontSize,
  phrase,
  phraseFontSize,
}: Props): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={styles.caption}
    >
      <Text
        role="heading"
        isBold
        isCentered
        size={labelFontSize}
        maxFontScale={1}
      >
        {label}
      </Text>
      {phrase !== "" && (
        <Text isCentered size={phraseFontSize} maxFontScale={1}>
          {phrase}
        </Text>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  caption: { flexGrow: 0, alignSelf: "stretch" },
})
