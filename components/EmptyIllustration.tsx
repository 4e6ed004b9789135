import Feather from "@expo/vector-icons/Feather"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import type { IconName } from "@/components/Icon"
import { radii, useTheme } from "@/utils/theme"

const WIDTH = 252
const HEIGHT = 160

/** Three fanned-out blank cards. */
export default function EmptyIllustration({
  icon,
  scale,
}: {
  icon: IconName
  scale: number
}): ReactNode {
  const { colors, categoryColors } = useTheme()
  const cards = [
    {
      icon: "smile",
      color: categoryColors.blue,
      left: 10,
      top: 22,
      rotate: "-12deg",
    },
    {
      icon: "heart",
      color: categoryColors.pink,
      left: 146,
      top: 22,
      rotate: "12deg",
    },
    { icon, color: categoryColors.yellow, left: 78, top: 0, rotate: "0deg" },
  ] as const

  return (
    <View aria-hidden style={[styles.bounds, { height: HEIGHT * scale }]}>
      <View style={{ width: WIDTH, height: HEIGHT, transform: [{ scale }] }}>
        {cards.map(({ color, left, top, rotate, ...card }) => (
          <View
            key={left}
            style={[
              styles.card,
              {
                left,
                top,
                transform: [{ rotate }],
                backgroundColor: colors.surface,
                borderColor: color.edge,
              },
            ]}
          >
            <View style={styles.picture}>
              <Feather name={card.icon} size={44} color={color.edge} />
            </View>
            <View style={[styles.band, { backgroundColor: color.fill }]}>
              <View
                style={[styles.labelBar, { backgroundColor: color.edge }]}
              />
            </View>
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bounds: { alignItems: "center", justifyContent: "center" },
  card: {
    position: "absolute",
    overflow: "hidden",
    width: 96,
    height: 130,
    borderWidth: 2,
    borderBottomWidth: 5,
    borderRadius: radii.control,
  },
  picture: { flex: 1, alignItems: "center", justifyContent: "center" },
  band: { alignItems: "center", justifyContent: "center", height: 32 },
  labelBar: { width: 48, height: 8, borderRadius: 4 },
})
