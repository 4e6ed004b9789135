import { useDeferredValue, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Notice from "@/components/Notice"
import SuggestionStatus from "@/components/Symbols/SuggestionStatus"
import SymbolButton from "@/components/Symbols/SymbolButton"
import { useSkinTone, useSymbolLoad } from "@/components/Symbols/symbolHooks"
import { useContentSize } from "@/components/useContentSize"
import { normalizeText } from "@/domain/text"
import { spacing } from "@/utils/theme"

type Props = {
  query: string
  selectedSvgText: string | null
  onSelect(svgText: string): void
}

const MAX_SUGGESTION_COUNT = 5
const MAX_BUTTON_SIZE = 60

/** One row, whose height does not change while `query` is typed. */
export default function SymbolSuggestions({
  query,
  selectedSvgText,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { loadState, retryLoad } = useSymbolLoad()
  const [skinTone] = useSkinTone()
  const deferredQuery = useDeferredValue(query)
  const rowWidth = useContentSize().width - 2 * spacing.lg
  const size = Math.min(
    MAX_BUTTON_SIZE,
    Math.floor((rowWidth + spacing.sm) / MAX_SUGGESTION_COUNT) - spacing.sm,
  )

  if (loadState.status === "failed") {
    return (
      <Notice
        variant="error"
        message={t("symbols.loadFailed")}
        action={{ label: t("symbols.retry"), onPress: retryLoad }}
      />
    )
  }
  if (normalizeText(deferredQuery) === "") {
    return <SuggestionStatus status="hint" height={size} />
  }
  if (loadState.status === "loading") {
    return <SuggestionStatus status="loading" height={size} />
  }

  const { symbolSet } = loadState
  const symbols = symbolSet
    .suggestSymbols(deferredQuery)
    .slice(0, MAX_SUGGESTION_COUNT)
  if (symbols.length === 0) {
    return <SuggestionStatus status="noMatch" height={size} />
  }

  return (
    <View
      role="group"
      aria-label={t("symbols.suggestions.title")}
      style={styles.row}
    >
      {symbols.map(({ id, label }) => {
        const svgText = symbolSet.buildSvgText(id, skinTone)
        return (
          <SymbolButton
            key={id}
            label={label}
            svgText={svgText}
            size={size}
            isSelected={svgText === selectedSvgText}
            onPress={() => onSelect(svgText)}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
})
