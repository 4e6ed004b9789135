import type { ReactNode } from "react"

import type { EditScreenProps } from "@/app/routes"
import EditorScreen from "@/components/EditorScreen"
import LinkRow from "@/components/LinkRow"

export default function BackupScreen({
  navigation,
  route,
}: EditScreenProps<"Backup">): ReactNode {
  return (
    <EditorScreen title={route.name} onBack={navigation.goBack}>
      <LinkRow
        title="Print cards"
        onPress={() => navigation.navigate("Print")}
      />
    </EditorScreen>
  )
}
