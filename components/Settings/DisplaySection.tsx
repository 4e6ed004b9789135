import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Dropdown from "@/components/Dropdown"
import Row from "@/components/Row"
import SegmentedControl from "@/components/SegmentedControl"
import Section from "@/components/Settings/Section"
import type { SectionProps } from "@/components/Settings/SettingsPage"
import { useIsNarrowerThan } from "@/components/useIsNarrowerThan"
import SwitchRow from "@/components/SwitchRow"
import {
  DISPLAY_TIMEOUTS_S,
  GRID_COLUMN_COUNTS,
  THEME_PREFERENCES,
} from "@/domain/settings"

const THEME_ICONS = {
  light: "sun",
  dark: "moon",
  system: "smartphone",
} as const
const MIN_REGULAR_WIDTH = 356

export default function DisplaySection({
  settings,
  onChange,
}: SectionProps): ReactNode {
  const { t } = useTranslation()
  const isCompact = useIsNarrowerThan(MIN_REGULAR_WIDTH)
  const themeOptions = THEME_PREFERENCES.map((theme) => ({
    value: theme,
    label: t(`settings.display.themes.${theme}`),
    icon: isCompact ? undefined : THEME_ICONS[theme],
  }))
  const columnOptions = GRID_COLUMN_COUNTS.map((columnCount) => ({
    value: columnCount,
    label: String(columnCount),
  }))
  const timeoutOptions = DISPLAY_TIMEOUTS_S.map((value) => ({
    value,
    label:
      value === 0
        ? t("settings.display.timeoutOff")
        : t("settings.seconds", { value }),
  }))

  return (
    <Section title={t("settings.display.title")} icon="layout">
      <Row title={t("settings.display.theme")}>
        <View style={styles.fullWidth}>
          <SegmentedControl
            label={t("settings.display.theme")}
            options={themeOptions}
            value={settings.theme}
            onChange={(theme) => onChange({ theme })}
          />
        </View>
      </Row>
      <Row title={t("settings.display.gridColumns")}>
        <View style={isCompact && styles.fullWidth}>
          <SegmentedControl
            label={t("settings.display.gridColumns")}
            options={columnOptions}
            value={settings.gridColumns}
            onChange={(gridColumns) => onChange({ gridColumns })}
          />
        </View>
      </Row>
      <Row title={t("settings.display.timeout")}>
        <Dropdown
          label={t("settings.display.timeout")}
          options={timeoutOptions}
          value={settings.displayTimeoutS}
          onChange={(displayTimeoutS) => onChange({ displayTimeoutS })}
        />
      </Row>
      <SwitchRow
        title={t("settings.display.strip")}
        isOn={settings.stripOn}
        onChange={(stripOn) => onChange({ stripOn })}
      />
    </Section>
  )
}

const styles = StyleSheet.create({ fullWidth: { width: "100%" } })
