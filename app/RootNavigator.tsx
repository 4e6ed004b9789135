import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useState, type ReactNode } from "react"

import BoardScreen from "@/app/BoardScreen"
import EditModeScreen from "@/app/EditModeScreen"
import HomeScreen from "@/app/HomeScreen"
import { getInitialNavigationState } from "@/app/initialNavigationState"
import { SCREEN_OPTIONS, type RootRoutes } from "@/app/routes"
import { useAppContext } from "@/stores/appContext"
import { useTheme } from "@/utils/theme"

const Stack = createNativeStackNavigator<RootRoutes>()

export default function RootNavigator(): ReactNode {
  const context = useAppContext()
  const { isDark, colors } = useTheme()
  const [initialState] = useState(() => getInitialNavigationState(context))
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  }

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Board" component={BoardScreen} />
        <Stack.Screen name="EditMode" component={EditModeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
