import type { ReactNode } from "react"

import type { RootScreenProps } from "@/app/routes"
import { useBackPressInterceptor } from "@/app/useBackPressInterceptor"
import CardDisplay from "@/components/Display/CardDisplay"
import { useAppContext } from "@/stores/appContext"
import { useCard } from "@/stores/recordsHooks"
import { isLockoutActive } from "@/stores/selection"

export default function CardDisplayScreen({
  navigation,
  route,
}: RootScreenProps<"CardDisplay">): ReactNode {
  const context = useAppContext()
  const card = useCard(route.params.cardId)

  // The timeout and a tap on Close can coincide; only the first may pop a screen.
  function closeDisplay(): void {
    if (navigation.isFocused()) navigation.goBack()
  }

  useBackPressInterceptor(true, () => {
    if (!isLockoutActive(context)) closeDisplay()
  })

  if (!card)
    throw new Error(
      `CardDisplay was opened with unknown cardId "${route.params.cardId}"`,
    )
  return <CardDisplay card={card} onClose={closeDisplay} />
}
