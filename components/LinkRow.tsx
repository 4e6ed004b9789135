import type { ReactNode } from "react"

import Icon from "@/components/Icon"
import PressableRow from "@/components/PressableRow"
import type { RowProps } from "@/components/Row"

export default function LinkRow(
  props: RowProps & { onPress(): void },
): ReactNode {
  return (
    <PressableRow {...props} role="button">
      <Icon name="chevron-right" />
    </PressableRow>
  )
}
