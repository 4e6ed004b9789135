import { AtkinsonHyperlegibleNext_400Regular } from "@expo-google-fonts/atkinson-hyperlegible-next/400Regular"
import { AtkinsonHyperlegibleNext_700Bold } from "@expo-google-fonts/atkinson-hyperlegible-next/700Bold"
import Feather from "@expo/vector-icons/Feather"
import { useFonts } from "expo-font"
import { useEffect, useState, type ReactNode } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"

import CardDisplayLayer from "@/app/CardDisplayLayer"
import LanguageProvider from "@/app/LanguageProvider"
import RecoveryScreen from "@/app/RecoveryScreen"
import RootNavigator from "@/app/RootNavigator"
import ThemeProvider from "@/app/ThemeProvider"
import ErrorBoundary from "@/components/ErrorBoundary"
import type { Services } from "@/services/services"
import {
  AppContext,
  createAppContextValue,
  useServices,
} from "@/stores/appContext"
import { fontFamilies } from "@/utils/theme"
import { useAppStateListener } from "@/utils/useAppStateListener"

const FONT_SOURCES = {
  [fontFamilies.regular]: AtkinsonHyperlegibleNext_400Regular,
  [fontFamilies.bold]: AtkinsonHyperlegibleNext_700Bold,
  ...Feather.font,
}

export default function AppRoot({
  services,
}: {
  services: Services
}): ReactNode {
  const [context] = useState(() => createAppContextValue(services))
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)

  const { refreshVoices } = context.soundStore.getState()
  useEffect(() => void refreshVoices(), [refreshVoices])
  useAppStateListener("active", () => void refreshVoices())

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={context}>
          <ThemeProvider>
            {/* After a font error the board still opens, in the system font. */}
            <LanguageProvider>
              {(areFontsLoaded || fontError !== null) && <AppContent />}
            </LanguageProvider>
          </ThemeProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function AppContent(): ReactNode {
  const { system } = useServices()
  useEffect(() => system.hideSplashScreen(), [system])

  return (
    <ErrorBoundary
      renderFallback={(resetError) => (
        <RecoveryScreen onReturnHome={resetError} />
      )}
    >
      <CardDisplayLayer>
        <RootNavigator />
      </CardDisplayLayer>
    </ErrorBoundary>
  )
}
