import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import GuardedPressable from "@/components/Guard/GuardedPressable"
import SvgPicture from "@/components/Picture/SvgPicture"
import Text from "@/components/Text"
import CardFace from "@/components/Tile/CardFace"
import { getTileRadius } from "@/components/Tile/tileFace"
import type { Settings } from "@/domain/settings"
import type { TapRejection, TapResult } from "@/domain/tapGuard"
import { computeTileLayout } from "@/domain/tileLayout"
import type { BoardControl } from "@/stores/selection"
import { spacing } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE, useFontScale } from "@/utils/typography"
import { useAnnouncement } from "@/utils/useAnnouncement"

type TestResult = {
  outcome: TapRejection | "untested" | "accepted" | "scrolled"
  durationMs?: number
}

const TILE_WIDTH = 96
const MIN_TEXT_WIDTH = 130
const STAR_SVG = `<svg viewBox="0 0 32 32"><path d="M16 4.5l3.7 7.6 8.3 1.2-6 5.8 1.4 8.3-7.4-3.9-7.4 3.9 1.4-8.3-6-5.8 8.3-1.2z" fill="#FCD53F" stroke="#FCD53F" stroke-width="4" stroke-linejoin="round"/></svg>`

/** The "Try it" tile, with the reason why the last press on it did or did not count. */
export default function TapTestRow({
  holdMs,
  lockoutMs,
}: Pick<Settings, "holdMs" | "lockoutMs">): ReactNode {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const tileWidth = TILE_WIDTH * useFontScale(MAX_FIXED_FONT_SCALE)
  const [{ outcome, durationMs }, setResult] = useState<TestResult>({
    outcome: "untested",
  })

  const label = t("settings.tapGuard.tryIt")
  const control: BoardControl = {
    id: "tapTest",
    label,
    startsLockout: true,
    onActivate() {},
  }
  const message = t(`settings.tapGuard.results.${outcome}.message`, {
    durationMs,
    holdMs,
    lockoutMs,
  })
  useAnnouncement(outcome === "untested" ? null : message)

  function handleTapResult(result: TapResult): void {
    setResult({
      outcome: result.rejection ?? "accepted",
      // Rounding up could show a rejected press as long enough.
      durationMs: Math.floor(result.durationMs),
    })
  }

  // A press that the scroll view takes over is cancelled, and has no tap result.
  function handleTouchCancel(): void {
    setResult({ outcome: "scrolled" })
  }

  return (
    <View style={styles.row}>
      <View onTouchCancel={handleTouchCancel}>
        <GuardedPressable
          control={control}
          borderRadius={getTileRadius(tileWidth)}
          onTapResult={handleTapResult}
        >
          <CardFace
            label={label}
            colorId="teal"
            layout={computeTileLayout(tileWidth, fontScale, [label])}
          >
            <SvgPicture svgText={STAR_SVG} />
          </CardFace>
        </GuardedPressable>
      </View>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text isBold color={outcome === "accepted" ? "primary" : "onSurface"}>
          {t(`settings.tapGuard.results.${outcome}.title`)}
        </Text>
        <Text size="caption" color="onSurfaceVariant">
          {message}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
})
