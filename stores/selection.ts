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

/** Speaks `card`, shows it and adds it to the sentence. With `isQuiet` it is only added. */
export function selectCard(
  { soundStore, displayStore, sentenceStore }: AppContextValue,
  card: Card,
  { isQuiet }: { isQuiet: boolean },
): void {
  if (!isQuiet) {
    soundStore.getState().playCards([card])
    displayStore.getState().showCard(card.id)
  }
  sentenceStore.getState().addCard(card.id)
}
