import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Section from "@/components/Settings/Section"
import Text from "@/components/Text"
import { spacing } from "@/utils/theme"

/** Names of works, copyright holders and licences are not translated. */
const CREDITS = [
  {
    id: "symbols",
    name: "Fluent Emoji",
    copyright: "© Microsoft Corporation",
    license: "MIT License",
  },
  {
    id: "search",
    name: "Emojibase",
    copyright: "© Miles Johnson",
    license: "MIT License",
  },
  {
    id: "keywords",
    name: "Unicode CLDR",
    copyright: "© Unicode, Inc.",
    license: "Unicode License v3",
  },
  {
    id: "icons",
    name: "Feather",
    copyright: "© Cole Bemis",
    license: "MIT License",
  },
  {
    id: "font",
    name: "Atkinson Hyperlegible Next",
    copyright: "© The Atkinson Hyperlegible Next Project Authors",
    license: "SIL Open Font License 1.1",
  },
] as const

export default function CreditsSection(): ReactNode {
  const { t } = useTranslation()

  return (
    <Section title={t("settings.about.credits")} icon="heart">
      {CREDITS.map(({ id, name, copyright, license }) => (
        // Focusable, so that a keyboard can scroll through the list.
        <View key={id} accessible focusable style={styles.credit}>
          <Text isBold>{name}</Text>
          <Text size="caption">{t(`settings.about.uses.${id}`)}</Text>
          <Text size="caption" color="onSurfaceVariant">
            {copyright}
          </Text>
          <Text size="caption" color="onSurfaceVariant">
            {license}
          </Text>
        </View>
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  credit: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -spacing.xs,
  },
})
