import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useTheme } from "@/utils/theme"

type Props = {
  children: ReactNode
  backgroundColor?: string
  /** Inside a Modal, which has its own role. */
  isModal?: boolean
}

/** Fills the window and keeps `children` inside the safe area. */
export default function Screen({
  children,
  backgroundColor,
  isModal = false,
}: Props): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()

  return (
    <View
      role={isModal ? undefined : "main"}
      style={[
        styles.screen,
        {
          backgroundColor: backgroundColor ?? colors.background,
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ screen: { flex: 1 } })
