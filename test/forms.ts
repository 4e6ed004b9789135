import { fireEvent, screen } from "@testing-library/react-native"

import type { BoardRecords } from "@/domain/records"
import { buildFoodRecords } from "@/test/builders"
import type { FakeServices } from "@/test/fakeServices"
import { advanceTime, openEditMode, pressButton } from "@/test/interactions"
import { renderApp } from "@/test/renderApp"
import { DOUBLE_TAP_TIMEOUT_MS } from "@/utils/useDoubleTapFilter"

/** Renders the app, opens Edit mode and presses each of `buttonNames`. */
export async function openForm(
  buttonNames: readonly string[],
  records: BoardRecords = buildFoodRecords(),
  overrides?: Partial<FakeServices>,
): Promise<FakeServices> {
  const services = await renderApp(records, overrides)
  await openEditMode()
  for (const name of buttonNames) await pressButton(name)
  return services
}

export function typeText(fieldName: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(fieldName), text)
}

/** Presses a save button and waits until a valid form has closed or been reset. */
export async function saveForm(buttonName = "Save"): Promise<void> {
  await pressButton(buttonName)
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS)
}

/** Returns the stored card with `label`. */
export function findCard({ boardStore }: FakeServices, label: string) {
  return boardStore.records.cards.find((card) => card.label === label)
}
