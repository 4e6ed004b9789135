import { render } from "@testing-library/react-native"
import { Dimensions } from "react-native"

import AppRoot from "@/app/AppRoot"
import type { BoardRecords } from "@/domain/records"
import { createFakeServices, type FakeServices } from "@/test/fakeServices"
import { advanceTime } from "@/test/interactions"
import { installPlatformEvents } from "@/test/platformEvents"

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }

/**
 * Renders the whole app on fake services and fake timers, and resolves with the services.
 * To simulate a restart, call `screen.unmount()` and pass the same services as `overrides`.
 */
export async function renderApp(
  records?: BoardRecords,
  overrides: Partial<FakeServices> = {},
): Promise<FakeServices> {
  jest.useFakeTimers()
  installPlatformEvents()
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW })
  const services = { ...createFakeServices(records), ...overrides }
  render(<AppRoot services={services} />)
  await advanceTime(0)
  return services
}
