import { act } from "@testing-library/react-native"
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  type AppStateStatus,
} from "react-native"

const appStateListeners = new Set<(status: AppStateStatus) => void>()
const backListeners = new Set<() => boolean | null | undefined>()

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener)
  return { remove: () => void listeners.delete(listener) }
}

/** Replaces the platform's event sources with ones that the functions below drive. */
export function installPlatformEvents(): void {
  jest
    .spyOn(AppState, "addEventListener")
    .mockImplementation((_, listener) =>
      addListener(appStateListeners, listener),
    )
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_, listener) => addListener(backListeners, listener))
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(async () =>
    appStateListeners.forEach((listener) => listener(status)),
  )
}

/** Resolves with false when no listener consumed the press, so that Android would leave the app. */
export async function pressAndroidBack(): Promise<boolean> {
  return act(async () =>
    [...backListeners].reverse().some((listener) => listener()),
  )
}

export function getAnnouncements(): string[] {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.map(([message]) => message)
}
