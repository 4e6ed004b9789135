import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import PagePreview from "@/components/Print/PagePreview"
import SegmentedControl from "@/components/SegmentedControl"
import Section from "@/components/Settings/Section"
import Text from "@/components/Text"
import {
  CARD_SIZES,
  getCardDimensions,
  getPageCapacity,
  type CardSize,
  type LengthUnit,
  type PrintRequest,
} from "@/domain/printLayout"
import { spacing } from "@/utils/theme"
import { useFontScale } from "@/utils/typography"

type Props = {
  cardSize: CardSize
  request: PrintRequest
  lengthUnit: LengthUnit
  onChange(cardSize: CardSize): void
}

const MIN_DETAILS_WIDTH = 125

export default function CardSizeSection({
  cardSize,
  request,
  lengthUnit,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const { layout, paper } = request

  return (
    <Section icon="scissors" title={t("print.cardSize")}>
      <View style={styles.content}>
        <SegmentedControl
          label={t("print.cardSize")}
          options={CARD_SIZES.map((value) => ({
            value,
            label: t(`print.cardSizes.${value}`),
          }))}
          value={cardSize}
          onChange={onChange}
        />
        <View style={styles.previewRow}>
          <PagePreview request={request} />
          <View
            style={[
              styles.details,
              { flexBasis: MIN_DETAILS_WIDTH * fontScale },
            ]}
          >
            <Text isBold size="heading">
              {t(
                `print.dimensions.${lengthUnit}`,
                getCardDimensions(layout, lengthUnit),
              )}
            </Text>
            <Text>
              {t("print.cardsPerPage", { count: getPageCapacity(layout) })}
            </Text>
            <Text>{t(`print.papers.${paper}`)}</Text>
          </View>
        </View>
        <Text size="caption" color="onSurfaceVariant">
          {t("print.cuttingHint")}
        </Text>
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  previewRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.lg,
  },
  details: { flexGrow: 1, flexShrink: 1, gap: 2 },
})
