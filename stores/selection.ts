import type { HostInstance } from "react-native"

import type { Card } from "@/domain/records"
import type { AppContextValue } from "@/stores/appContext"

/** A communicator control, as touch, assistive technology and scanning all see it. */
export type BoardControl = {
  /** Unique across the communicator's screens. */
  id: string
  label: string
  startsLockout: boolean
  isDisabled?: boolean
  onActivate(): void
}

export function getRemainingLockoutMs({
  inputStore,
  recordsStore,
}: AppContextValue): number {
  const { lockoutMs } = recordsStore.getState().records.settings
  return Math.max(
    0,
    inputStore.getState().lockoutStartMs + lockoutMs - performance.now(),
  )
}

export function isLockoutActive(context: AppContextValue): boolean {
  return getRemainingLockoutMs(context) > 0
}

/** Runs `control` after the tap guard has accepted it. `focusedView` is null for a touch. */
export function activateControl(
  { inputStore, services }: AppContextValue,
  control: Pick<BoardControl, "startsLockout" | "onActivate">,
  focusedView: HostInstance | null,
): void {
  control.onActivate()
  services.haptics.playPulse()
  inputStore.setState(({ lockoutStartMs }) => ({
    focusedView,
    lockoutStartMs: control.startsLockout ? performance.now() : lockoutStartMs,
  }))
}

/** Speaks `card`, adds it to the sentence and shows it. Without `showCard` it is only added. */
export function selectCard(
  { soundStore, sentenceStore }: AppContextValue,
  card: Card,
  showCard: ((cardId: string) => void) | null,
): void {
  if (showCard) {
    soundStore.getState().playCards([card])
    showCard(card.id)
  }
  sentenceStore.getState().addCard(card.id)
}
