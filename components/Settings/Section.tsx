import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import Icon, { type IconName } from "@/components/Icon"
import Panel from "@/components/Panel"
import Text from "@/components/Text"
import { spacing } from "@/utils/theme"

type Props = {
  title: string
  icon: IconName
  /** Shown between the title and the rows. */
  notice?: ReactNode
  children: ReactNode
}

export default function Section({
  title,
  icon,
  notice,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon name={icon} size={20} color="primary" />
        <Text role="heading" isBold color="primary" style={styles.title}>
          {title}
        </Text>
      </View>
      {notice}
      <Panel>{children}</Panel>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
})
