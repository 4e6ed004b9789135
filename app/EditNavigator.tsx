import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useEffect, useState, type ReactNode } from "react"
import { KeyboardProvider } from "react-native-keyboard-controller"

import AboutScreen from "@/app/AboutScreen"
import AccessSettingsScreen from "@/app/AccessSettingsScreen"
import AddSeveralScreen from "@/app/AddSeveralScreen"
import BackupScreen from "@/app/BackupScreen"
import CardFormScreen from "@/app/CardFormScreen"
import CategoryFormScreen from "@/app/CategoryFormScreen"
import EditCardsScreen from "@/app/EditCardsScreen"
import EditCategoriesScreen from "@/app/EditCategoriesScreen"
import ImportBoardsScreen from "@/app/ImportBoardsScreen"
import PrintScreen from "@/app/PrintScreen"
import SettingsScreen from "@/app/SettingsScreen"
import { SCREEN_OPTIONS, type EditRoutes } from "@/app/routes"
import { useAppContext } from "@/stores/appContext"
import { createEditStore, EditStoreContext } from "@/stores/editStore"

const Stack = createNativeStackNavigator<EditRoutes>()

export default function EditNavigator(): ReactNode {
  const context = useAppContext()
  const [editStore] = useState(() => createEditStore(context))
  useEffect(() => editStore.getState().expireUndo, [editStore])

  return (
    <EditStoreContext value={editStore}>
      <KeyboardProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen
            name="EditCategories"
            component={EditCategoriesScreen}
          />
          <Stack.Screen name="EditCards" component={EditCardsScreen} />
          <Stack.Screen name="CategoryForm" component={CategoryFormScreen} />
          <Stack.Screen name="CardForm" component={CardFormScreen} />
          <Stack.Screen name="AddSeveral" component={AddSeveralScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="AccessSettings"
            component={AccessSettingsScreen}
          />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="ImportBoards" component={ImportBoardsScreen} />
          <Stack.Screen name="Print" component={PrintScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </KeyboardProvider>
    </EditStoreContext>
  )
}
