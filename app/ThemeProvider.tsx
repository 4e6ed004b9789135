import { StatusBar } from "expo-status-bar"
import { useEffect, type ReactNode } from "react"
import { useColorScheme, useWindowDimensions } from "react-native"

import { useServices } from "@/stores/appContext"
import { useSetting } from "@/stores/recordsHooks"
import { DARK_THEME, LIGHT_THEME, ThemeContext } from "@/utils/theme"
import { FontScaleContext } from "@/utils/typography"

export default function ThemeProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const { system } = useServices()
  const preference = useSetting("theme")
  const systemScheme = useColorScheme()
  const { fontScale } = useWindowDimensions()
  const scheme = preference === "system" ? systemScheme : preference
  const theme = scheme === "dark" ? DARK_THEME : LIGHT_THEME

  useEffect(
    () => system.applyAppearance(preference, theme.colors.background),
    [system, preference, theme],
  )

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ThemeContext>
  )
}
