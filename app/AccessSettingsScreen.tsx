import type { ReactNode } from "react"

import type { EditScreenProps } from "@/app/routes"
import EditorScreen from "@/components/EditorScreen"

export default function AccessSettingsScreen({
  navigation,
  route,
}: EditScreenProps<"AccessSettings">): ReactNode {
  return (
    <EditorScreen title={route.name} onBack={navigation.goBack}>
      {null}
    </EditorScreen>
  )
}
