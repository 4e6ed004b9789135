import { fireEvent, screen } from "@testing-library/react-native"

import type { Settings } from "@/domain/settings"
import { buildFoodRecords } from "@/test/builders"
import type { FakeServices } from "@/test/fakeServices"
import { advanceTime, openEditMode, pressButton } from "@/test/interactions"
import { renderApp } from "@/test/renderApp"

export async function renderSettings(
  settings: Partial<Settings> = {},
  overrides: Partial<FakeServices> = {},
): Promise<FakeServices> {
  const services = await renderApp(buildFoodRecords({ settings }), overrides)
  await openEditMode()
  await pressButton("Settings")
  return services
}

export function getSwitch(name: string) {
  return screen.getByRole("switch", { name })
}

export async function pressControl(role: string, name: string): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime(0)
}
