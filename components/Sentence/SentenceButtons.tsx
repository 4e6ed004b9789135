import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import GuardedButton from "@/components/Guard/GuardedButton"
import type { SentenceControls } from "@/components/Sentence/useSentenceControls"
import { STRIP_BUTTON_SIZE, STRIP_GAP } from "@/domain/headerLayout"
import { estimateTextWidth } from "@/domain/textMetrics"
import { fontSizes, spacing } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE, useFontScale } from "@/utils/typography"

const ICON_ONLY_WIDTH = 3 * STRIP_BUTTON_SIZE + 2 * STRIP_GAP

type Props = { controls: SentenceControls; width: number; height: number }

/** Shows each label only where it fits whole, that of Speak all first. */
export default function SentenceButtons({
  controls,
  width,
  height,
}: Props): ReactNode {
  const fontSize = fontSizes.body * useFontScale(MAX_FIXED_FONT_SCALE)
  const { speakAll, removeLast, clear } = controls
  const oneLabelWidth =
    ICON_ONLY_WIDTH + estimateTextWidth(speakAll.label, fontSize) + spacing.sm
  const twoLabelWidth =
    oneLabelWidth + estimateTextWidth(clear.label, fontSize) + spacing.sm

  return (
    <View style={[styles.row, { width }]}>
      <GuardedButton
        control={speakAll}
        icon="volume-2"
        variant="primary"
        height={height}
        isIconOnly={width < oneLabelWidth}
        style={styles.speakAll}
      />
      <GuardedButton
        control={removeLast}
        icon="delete"
        variant="neutral"
        height={height}
        isIconOnly
        style={styles.secondary}
      />
      <GuardedButton
        control={clear}
        icon="x"
        variant="neutral"
        height={height}
        isIconOnly={width < twoLabelWidth}
        style={styles.secondary}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: STRIP_GAP },
  speakAll: { flexGrow: 3, flexShrink: 1 },
  secondary: { flexGrow: 1 },
})
