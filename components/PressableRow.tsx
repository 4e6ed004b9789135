import type { ReactNode } from "react"
import { Pressable } from "react-native"

import Row, { type RowProps } from "@/components/Row"
import { useTheme } from "@/utils/theme"

type Props = RowProps & {
  role: "button" | "switch" | "checkbox"
  isChecked?: boolean
  onPress(): void
  /** The indicator at the end of the row. */
  children: ReactNode
}

/** A Row that is one control over its whole area. */
export default function PressableRow({
  role,
  isChecked,
  onPress,
  ...rowProps
}: Props): ReactNode {
  const { colors } = useTheme()

  return (
    <Pressable
      role={role}
      aria-label={rowProps.title}
      aria-checked={isChecked}
      accessibilityHint={rowProps.description}
      disabled={rowProps.isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) =>
        pressed && { backgroundColor: colors.surfaceContainer }
      }
    >
      <Row {...rowProps} />
    </Pressable>
  )
}
