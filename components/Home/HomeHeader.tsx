import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { headerStyles } from "@/components/headerStyles"
import EditGate from "@/components/Home/EditGate"
import Logo from "@/components/Logo"
import Text from "@/components/Text"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

export default function HomeHeader({
  onOpenEditMode,
}: {
  onOpenEditMode(): void
}): ReactNode {
  const { t } = useTranslation()

  return (
    <View
      style={[headerStyles.header, headerStyles.row, styles.aboveScanSurface]}
    >
      <View style={[headerStyles.row, styles.brand]}>
        <Logo size={44} />
        <Text
          role="heading"
          size="title"
          isBold
          maxFontScale={MAX_FIXED_FONT_SCALE}
        >
          {t("common.appName")}
        </Text>
      </View>
      <EditGate onOpen={onOpenEditMode} />
    </View>
  )
}

const styles = StyleSheet.create({
  // While scanning, the gear keeps its touches and the rest of the header passes them on.
  aboveScanSurface: { zIndex: 2, pointerEvents: "box-none" },
  brand: { flex: 1, pointerEvents: "none" },
})
