import type { ReactNode } from "react"

import { useBackPressInterceptor } from "@/app/useBackPressInterceptor"
import CardDisplay from "@/components/Display/CardDisplay"
import type { Card } from "@/domain/records"
import { useAppContext } from "@/stores/appContext"
import { isLockoutActive } from "@/stores/selection"

type Props = { card: Card; onClose(): void }

export default function CardDisplayScreen({ card, onClose }: Props): ReactNode {
  const context = useAppContext()

  useBackPressInterceptor(true, () => {
    if (!isLockoutActive(context)) onClose()
  })

  return <CardDisplay card={card} onClose={onClose} />
}
