import Feather from "@expo/vector-icons/Feather"
import type { ReactNode } from "react"

import { useTheme, type ColorRole } from "@/utils/theme"

export type IconName = keyof typeof Feather.glyphMap

type Props = { name: IconName; color?: ColorRole; size?: number }

/** A decorative icon. The control that contains it carries the accessible name. */
export default function Icon({
  name,
  color = "onSurface",
  size = 24,
}: Props): ReactNode {
  const { colors } = useTheme()

  return <Feather aria-hidden name={name} size={size} color={colors[color]} />
}
