import type { ReactNode } from "react"

import type { EditScreenProps } from "@/app/routes"
import EditorScreen from "@/components/EditorScreen"
import LinkRow from "@/components/LinkRow"

export default function SettingsScreen({
  navigation,
  route,
}: EditScreenProps<"Settings">): ReactNode {
  return (
    <EditorScreen title={route.name} onBack={navigation.goBack}>
      <LinkRow
        title="Ways to choose"
        onPress={() => navigation.navigate("AccessSettings")}
      />
      <LinkRow
        title="Backup and print"
        onPress={() => navigation.navigate("Backup")}
      />
      <LinkRow title="About" onPress={() => navigation.navigate("About")} />
    </EditorScreen>
  )
}
