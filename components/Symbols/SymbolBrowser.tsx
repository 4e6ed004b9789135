import { useDeferredValue, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Button from "@/components/Button"
import EmptyState from "@/components/EmptyState"
import GroupChips from "@/components/Symbols/GroupChips"
import SearchField from "@/components/Symbols/SearchField"
import SkinToneOptions from "@/components/Symbols/SkinToneOptions"
import SymbolButton from "@/components/Symbols/SymbolButton"
import SymbolGrid from "@/components/Symbols/SymbolGrid"
import { useSkinTone } from "@/components/Symbols/symbolHooks"
import { useContentSize } from "@/components/useContentSize"
import type { SymbolGroup } from "@/domain/symbols/groups"
import { SKIN_TONE_SAMPLE_ID, type SkinTone } from "@/domain/symbols/skinTones"
import type { SymbolSet } from "@/domain/symbols/symbolSet"
import { normalizeText } from "@/domain/text"
import { minTargetSizes, spacing } from "@/utils/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"

type Props = { symbolSet: SymbolSet; onSelect(svgText: string): void }

/** Below this height the search field and the groups share one row. */
const MIN_HEIGHT_FOR_STACKED_CONTROLS = 440

export default function SymbolBrowser({
  symbolSet,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { width, height } = useContentSize()
  const [skinTone, setSkinTone] = useSkinTone()
  const [areSkinTonesShown, setAreSkinTonesShown] = useState(false)
  const [group, setGroup] = useState<SymbolGroup>("core")
  const [typedQuery, setTypedQuery] = useState("")
  const query = useDeferredValue(normalizeText(typedQuery))

  const results = symbolSet.findSymbols(query)
  // The first letter of a word is too little to report that nothing matches.
  const isSearching = results.length > 0 || query.length > 1
  const symbols = isSearching ? results : symbolSet.listGroupSymbols(group)
  const isSingleRow = width > height && height < MIN_HEIGHT_FOR_STACKED_CONTROLS
  useAnnouncement(
    isSearching ? t("symbols.resultCount", { count: symbols.length }) : null,
  )

  function selectGroup(nextGroup: SymbolGroup): void {
    setGroup(nextGroup)
    setTypedQuery("")
  }

  function selectSkinTone(nextSkinTone: SkinTone): void {
    setSkinTone(nextSkinTone)
    setAreSkinTonesShown(false)
  }

  return (
    <>
      <View style={isSingleRow && styles.singleRow}>
        <View style={[styles.searchRow, isSingleRow && styles.narrowSearchRow]}>
          <SearchField query={typedQuery} onChange={setTypedQuery} />
          <SymbolButton
            label={t("symbols.skinTone")}
            svgText={symbolSet.buildSvgText(SKIN_TONE_SAMPLE_ID, skinTone)}
            size={minTargetSizes.communicatorControl}
            isSelected={areSkinTonesShown}
            onPress={() => setAreSkinTonesShown(!areSkinTonesShown)}
          />
        </View>
        {areSkinTonesShown ? (
          <SkinToneOptions
            symbolSet={symbolSet}
            selectedSkinTone={skinTone}
            onSelect={selectSkinTone}
          />
        ) : (
          <GroupChips
            selectedGroup={isSearching ? null : group}
            onSelect={selectGroup}
          />
        )}
      </View>
      {symbols.length > 0 ? (
        <SymbolGrid
          symbolSet={symbolSet}
          symbols={symbols}
          contentKey={`${group}/${query}`}
          hasCaptions={!isSearching && group === "core"}
          onSelect={onSelect}
        />
      ) : (
        <EmptyState
          icon="search"
          title={t("symbols.noResults", { query })}
          message={t("symbols.noResultsAdvice")}
        >
          <Button
            variant="tonal"
            icon="grid"
            label={t("symbols.browse")}
            onPress={() => setTypedQuery("")}
          />
        </EmptyState>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  singleRow: { flexDirection: "row", alignItems: "center" },
  searchRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  narrowSearchRow: { width: "45%", paddingRight: spacing.xs },
})
