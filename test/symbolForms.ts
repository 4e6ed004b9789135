import { icons } from "@iconify-json/fluent-emoji-flat/icons.json"

import type { BoardRecords } from "@/domain/records"
import type { FakeServices } from "@/test/fakeServices"
import { openForm, saveForm } from "@/test/forms"
import { advanceTime } from "@/test/interactions"

const SYMBOL_LOAD_MS = 100

export function waitForSymbols(): Promise<void> {
  return advanceTime(SYMBOL_LOAD_MS)
}

/** Opens the form for a new card in Food and waits until the symbols have loaded. */
export async function openLoadedCardForm(
  records?: BoardRecords,
  overrides?: Partial<FakeServices>,
): Promise<FakeServices> {
  const services = await openForm(["Food", "Add card"], records, overrides)
  await waitForSymbols()
  return services
}

/** Saves the open card form and resolves with the text of the new card's picture file. */
export async function saveSymbolCard({ boardStore }: FakeServices) {
  await saveForm()
  return boardStore.readSvgText(boardStore.records.cards.at(-1).imageUri)
}

export function getIconBody(iconId: string): string {
  return icons[iconId].body
}
