import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import Icon, { type IconName } from "@/components/Icon"
import Panel from "@/components/Panel"
import Text from "@/components/Text"
import { spacing } from "@/utils/theme"

type Props = { icon: IconName; title: string; children: ReactNode }

export default function PrintSection({
  icon,
  title,
  children,
}: Props): ReactNode {
  return (
    <View>
      <View style={styles.heading}>
        <Icon name={icon} size={20} color="primary" />
        <Text role="heading" isBold color="primary">
          {title}
        </Text>
      </View>
      <Panel>{children}</Panel>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.xs,
  },
})
