import { useEffect, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import DisplayCaption from "@/components/Display/DisplayCaption"
import DisplayPicture from "@/components/Display/DisplayPicture"
import TimeoutBar from "@/components/Display/TimeoutBar"
import GuardedButton from "@/components/Guard/GuardedButton"
import Scanner from "@/components/Scan/Scanner"
import Screen from "@/components/Screen"
import SpeechNotice from "@/components/SpeechNotice"
import { useContentSize } from "@/components/useContentSize"
import { useWakeLock } from "@/components/useWakeLock"
import {
  computeDisplayLayout,
  DISPLAY_TEXT_GAP,
  getPhraseFontSize,
} from "@/domain/displayLayout"
import {
  HEADER_CONTROL_SIZE,
  HEADER_MARGIN,
  HEADER_PADDING_TOP,
} from "@/domain/headerLayout"
import type { Card } from "@/domain/records"
import { useCategoryColorId, useSetting } from "@/stores/recordsHooks"
import type { BoardControl } from "@/stores/selection"
import { useSoundState } from "@/stores/soundHooks"
import { spacing, useTheme } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE, useFontScale } from "@/utils/typography"
import { useIsForeground } from "@/utils/useIsForeground"

const TIMEOUT_BAR_SPACE = 32
const NOTICE_SPACE = 84

export default function CardDisplay({
  card,
  onClose,
}: {
  card: Card
  onClose(): void
}): ReactNode {
  const { t } = useTranslation()
  const { isDark, colors, categoryColors } = useTheme()
  const { fill, edge } = categoryColors[useCategoryColorId(card.categoryId)]
  const { width, height } = useContentSize()
  const displayTimeoutS = useSetting("displayTimeoutS")
  const scanningOn = useSetting("scanningOn")
  const playCards = useSoundState((state) => state.playCards)
  const isNoticeVisible = useSoundState((state) => state.isNoticeVisible)
  const dismissNotice = useSoundState((state) => state.dismissNotice)
  const isForeground = useIsForeground()
  const phraseFontSize =
    getPhraseFontSize(card.phrase) * useFontScale(MAX_FIXED_FONT_SCALE)
  const [repeatCount, setRepeatCount] = useState(0)
  useWakeLock()
  useEffect(() => dismissNotice, [dismissNotice])

  const closeControl: BoardControl = {
    id: "close",
    label: t("common.close"),
    startsLockout: false,
    onActivate: onClose,
  }
  const dismissControl: BoardControl = {
    id: "dismissNotice",
    label: t("common.ok"),
    startsLockout: false,
    onActivate: dismissNotice,
  }
  const repeatControl: BoardControl = {
    id: "repeat",
    label: t("board.repeat", { label: card.label }),
    startsLockout: true,
    onActivate() {
      playCards([card])
      setRepeatCount(repeatCount + 1)
    },
  }

  const isLandscape = width > height
  const phrase = card.phrase === card.label ? "" : card.phrase
  const controlsHeight = isLandscape
    ? 0
    : HEADER_CONTROL_SIZE +
      TIMEOUT_BAR_SPACE +
      (isNoticeVisible ? NOTICE_SPACE : 0)
  const { pictureSize, labelFontSize } = computeDisplayLayout({
    area: {
      width: width - 2 * HEADER_MARGIN,
      height: height - 2 * HEADER_MARGIN - controlsHeight,
    },
    isLandscape,
    label: card.label,
    phrase,
    phraseFontSize,
  })
  const picture = (
    <DisplayPicture
      card={card}
      control={repeatControl}
      size={pictureSize}
      borderColor={edge}
    />
  )

  return (
    <Screen backgroundColor={isDark ? colors.background : fill}>
      <View style={styles.columns} onAccessibilityEscape={onClose}>
        {isLandscape && picture}
        <View style={styles.mainColumn}>
          <GuardedButton
            control={closeControl}
            icon="x"
            variant="plain"
            height={HEADER_CONTROL_SIZE}
            isIconOnly={isLandscape}
            hasInitialFocus
            style={[styles.close, isLandscape && styles.compactClose]}
          />
          <View style={styles.content}>
            {!isLandscape && picture}
            <DisplayCaption
              label={card.label}
              labelFontSize={labelFontSize}
              phrase={phrase}
              phraseFontSize={phraseFontSize}
            />
          </View>
          {isNoticeVisible && (
            <SpeechNotice>
              <GuardedButton control={dismissControl} variant="tonal" />
            </SpeechNotice>
          )}
          <View style={styles.timeoutBar}>
            {displayTimeoutS > 0 && isForeground && (
              <TimeoutBar
                key={repeatCount}
                timeoutMs={displayTimeoutS * 1000}
                color={edge}
                onTimeout={onClose}
              />
            )}
          </View>
        </View>
      </View>
      {scanningOn && (
        <Scanner
          controlRows={[
            [closeControl],
            [repeatControl],
            isNoticeVisible ? [dismissControl] : [],
          ]}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: DISPLAY_TEXT_GAP,
    paddingHorizontal: HEADER_MARGIN,
    paddingVertical: HEADER_PADDING_TOP,
  },
  mainColumn: { flex: 1, alignSelf: "stretch" },
  close: { alignSelf: "flex-end", minWidth: 168 },
  // No wider than the category thumbnail beneath it, so that a double tap cannot reach Clear.
  compactClose: { minWidth: HEADER_CONTROL_SIZE },
  content: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: DISPLAY_TEXT_GAP,
    paddingVertical: spacing.sm,
  },
  timeoutBar: { justifyContent: "center", height: TIMEOUT_BAR_SPACE },
})
