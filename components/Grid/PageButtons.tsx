import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import GuardedButton from "@/components/Guard/GuardedButton"
import Text from "@/components/Text"
import type { BoardControl } from "@/stores/selection"
import { spacing } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

export const PAGE_BUTTONS_HEIGHT = 64

type Props = {
  pageIndex: number
  pageCount: number
  previousControl: BoardControl
  nextControl: BoardControl
}

export default function PageButtons({
  pageIndex,
  pageCount,
  previousControl,
  nextControl,
}: Props): ReactNode {
  const { t } = useTranslation()
  const buttonProps = {
    variant: "plain",
    isIconOnly: true,
    height: PAGE_BUTTONS_HEIGHT,
    style: styles.column,
  } as const

  return (
    <View style={styles.row}>
      <GuardedButton
        {...buttonProps}
        control={previousControl}
        icon="chevron-left"
      />
      <Text
        isBold
        isCentered
        aria-live="polite"
        numberOfLines={2}
        maxFontScale={MAX_FIXED_FONT_SCALE}
        style={styles.column}
      >
        {t("board.pagePosition", { page: pageIndex + 1, pageCount })}
      </Text>
      <GuardedButton
        {...buttonProps}
        control={nextControl}
        icon="chevron-right"
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  column: { flex: 1 },
})
