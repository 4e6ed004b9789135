import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Button from "@/components/Button"
import Icon from "@/components/Icon"
import TextInput from "@/components/TextInput"
import { useContentSize } from "@/components/useContentSize"
import { useFontScale } from "@/utils/typography"

type Props = { query: string; onChange(query: string): void }

const MAX_QUERY_LENGTH = 60
const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 360

export default function SearchField({ query, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const isNarrow =
    useContentSize().width / useFontScale() < MIN_WIDTH_FOR_FULL_PLACEHOLDER

  return (
    <View style={styles.field}>
      <TextInput
        label={t("symbols.search")}
        placeholder={t(isNarrow ? "symbols.searchShort" : "symbols.search")}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon name="search" />}
        trailing={
          query !== "" && (
            <Button
              isIconOnly
              variant="plain"
              icon="x"
              label={t("symbols.clearSearch")}
              onPress={() => onChange("")}
            />
          )
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({ field: { flex: 1 } })
