import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import HeaderSpeechNotice from "@/components/Board/HeaderSpeechNotice"
import UnlessDisplayOpen from "@/components/Display/UnlessDisplayOpen"
import GuardedButton from "@/components/Guard/GuardedButton"
import { headerStyles } from "@/components/headerStyles"
import CategoryThumbnail from "@/components/Picture/CategoryThumbnail"
import SentenceStrip from "@/components/Sentence/SentenceStrip"
import type { SentenceControls } from "@/components/Sentence/useSentenceControls"
import Text from "@/components/Text"
import { useContentSize } from "@/components/useContentSize"
import {
  BACK_BUTTON_WIDTH,
  HEADER_CONTROL_SIZE,
  HEADER_GAP,
  HEADER_MARGIN,
  type StripLayout,
} from "@/domain/headerLayout"
import type { Category } from "@/domain/records"
import { estimateTextWidth } from "@/domain/textMetrics"
import type { BoardControl } from "@/stores/selection"
import { useSoundState } from "@/stores/soundHooks"
import { fontSizes } from "@/utils/theme"

const THUMBNAIL_SIZE = 56
const TITLE_SIDE_SPACE =
  2 * (HEADER_MARGIN + HEADER_GAP) + BACK_BUTTON_WIDTH + HEADER_CONTROL_SIZE

type Props = {
  category: Category
  stripLayout: StripLayout | null
  backControl: BoardControl
  sentenceControls: SentenceControls
}

export default function BoardHeader({
  category,
  stripLayout,
  backControl,
  sentenceControls,
}: Props): ReactNode {
  const titleWidth = useContentSize().width - TITLE_SIDE_SPACE
  const isNoticeVisible = useSoundState((state) => state.isNoticeVisible)
  const titleSize = [fontSizes.title, fontSizes.heading].find(
    (size) => estimateTextWidth(category.name, size) <= titleWidth,
  )
  const strip = stripLayout && (
    <SentenceStrip layout={stripLayout} controls={sentenceControls} />
  )

  return (
    <View style={headerStyles.header}>
      <View style={headerStyles.row}>
        <GuardedButton
          control={backControl}
          icon="arrow-left"
          variant="plain"
          height={HEADER_CONTROL_SIZE}
          isIconOnly
          hasInitialFocus
          style={styles.back}
        />
        {stripLayout?.isInline ? (
          strip
        ) : (
          <View style={headerStyles.title}>
            <Text
              role="heading"
              isBold
              size={titleSize ?? "body"}
              numberOfLines={titleSize ? 1 : 2}
              maxFontScale={1}
            >
              {category.name}
            </Text>
          </View>
        )}
        <View style={styles.thumbnail}>
          <CategoryThumbnail category={category} size={THUMBNAIL_SIZE} />
        </View>
        {isNoticeVisible && (
          <UnlessDisplayOpen>
            <HeaderSpeechNotice />
          </UnlessDisplayOpen>
        )}
      </View>
      {!stripLayout?.isInline && strip}
    </View>
  )
}

const styles = StyleSheet.create({
  // Centred beside a tall strip, Back would lie over Home's first tile.
  back: { alignSelf: "flex-start", width: BACK_BUTTON_WIDTH },
  thumbnail: {
    alignSelf: "flex-start",
    alignItems: "flex-end",
    justifyContent: "center",
    width: HEADER_CONTROL_SIZE,
    height: HEADER_CONTROL_SIZE,
  },
})
