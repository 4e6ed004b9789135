import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import SentenceButtons from "@/components/Sentence/SentenceButtons"
import SentenceSlot from "@/components/Sentence/SentenceSlot"
import type { SentenceControls } from "@/components/Sentence/useSentenceControls"
import Text from "@/components/Text"
import {
  STRIP_BUTTON_SIZE,
  STRIP_GAP,
  STRIP_INSET,
  STRIP_TEXT_HEIGHT,
  type StripLayout,
} from "@/domain/headerLayout"
import { MAX_SENTENCE_LENGTH } from "@/domain/sentence"
import { useSentenceCards } from "@/stores/sentenceHooks"
import { radii, spacing, useTheme } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

const BORDER_WIDTH = 1

type Props = { layout: StripLayout; controls: SentenceControls }

export default function SentenceStrip({ layout, controls }: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const cards = useSentenceCards()
  const { isInline, contentWidth, slotSize } = layout
  const labels = cards.map((card) => card.label)
  const isEmpty = cards.length === 0

  return (
    <View
      style={[
        styles.strip,
        isInline && styles.inlineStrip,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <View
        accessible
        role="img"
        aria-label={
          isEmpty
            ? t("board.sentenceHint")
            : t("board.sentence", { labels: labels.join(", ") })
        }
      >
        <View style={styles.slots}>
          {Array.from({ length: MAX_SENTENCE_LENGTH }, (_, index) => (
            <SentenceSlot key={index} card={cards[index]} size={slotSize} />
          ))}
        </View>
        {!isInline && (
          <View style={styles.textLine}>
            <Text
              isBold={!isEmpty}
              color={isEmpty ? "onSurfaceVariant" : "onSurface"}
              numberOfLines={1}
              ellipsizeMode={isEmpty ? "tail" : "head"}
              maxFontScale={isEmpty ? 1 : MAX_FIXED_FONT_SCALE}
            >
              {isEmpty ? t("board.sentenceHint") : labels.join(" · ")}
            </Text>
          </View>
        )}
      </View>
      <SentenceButtons
        controls={controls}
        width={
          isInline
            ? contentWidth - MAX_SENTENCE_LENGTH * (slotSize + STRIP_GAP)
            : contentWidth
        }
        height={
          isInline ? Math.max(slotSize, STRIP_BUTTON_SIZE) : STRIP_BUTTON_SIZE
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    padding: STRIP_INSET - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.panel,
  },
  inlineStrip: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: STRIP_GAP,
  },
  slots: { flexDirection: "row", gap: STRIP_GAP },
  textLine: {
    justifyContent: "center",
    height: STRIP_TEXT_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
})
