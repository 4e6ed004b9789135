import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import Icon, { type IconName } from "@/components/Icon"
import Text from "@/components/Text"
import { radii, spacing, useTheme } from "@/utils/theme"

export default function CardBadge({
  icon,
  label,
}: {
  icon: IconName
  label: string
}): ReactNode {
  const { colors } = useTheme()

  return (
    <View style={[styles.badge, { backgroundColor: colors.inverseSurface }]}>
      <Icon name={icon} size={16} color="onInverseSurface" />
      <Text isBold size="caption" color="onInverseSurface" maxFontScale={1}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.thumbnail,
  },
})
