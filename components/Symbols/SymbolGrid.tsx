import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"

import SymbolButton from "@/components/Symbols/SymbolButton"
import { useSkinTone } from "@/components/Symbols/symbolHooks"
import { useContentSize } from "@/components/useContentSize"
import type { SymbolEntry } from "@/domain/symbols/catalog"
import type { SymbolSet } from "@/domain/symbols/symbolSet"
import { spacing } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE, useFontScale } from "@/utils/typography"

type Props = {
  symbolSet: SymbolSet
  symbols: SymbolEntry[]
  /** The grid scrolls to the top when this changes. */
  contentKey: string
  hasCaptions: boolean
  onSelect(svgText: string): void
}

const CELL_PADDING = spacing.xs
const GRID_PADDING = spacing.lg - CELL_PADDING
const TARGET_CELL_WIDTH = 84
const MIN_CAPTIONED_CELL_WIDTH = 98

export default function SymbolGrid({
  symbolSet,
  symbols,
  contentKey,
  hasCaptions,
  onSelect,
}: Props): ReactNode {
  const listRef = useRef<FlashListRef<SymbolEntry>>(null)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [contentKey])

  const [skinTone] = useSkinTone()
  const keyboardHeight = useKeyboardState((state) => state.height)
  const fontScale = useFontScale(MAX_FIXED_FONT_SCALE)
  const gridWidth = useContentSize().width - 2 * GRID_PADDING
  const columnCount = hasCaptions
    ? Math.floor(gridWidth / (MIN_CAPTIONED_CELL_WIDTH * fontScale))
    : Math.round(gridWidth / TARGET_CELL_WIDTH)
  const buttonSize = gridWidth / columnCount - 2 * CELL_PADDING

  function renderSymbol({ item }: { item: SymbolEntry }): ReactElement {
    const svgText = symbolSet.buildSvgText(item.id, skinTone)
    return (
      <View style={styles.cell}>
        <SymbolButton
          label={item.label}
          svgText={svgText}
          size={buttonSize}
          hasCaption={hasCaptions}
          onPress={() => onSelect(svgText)}
        />
      </View>
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={symbols}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={renderSymbol}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: GRID_PADDING,
        paddingBottom: GRID_PADDING + keyboardHeight,
      }}
    />
  )
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: CELL_PADDING },
})
