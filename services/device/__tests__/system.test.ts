import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { setBackgroundColorAsync } from "expo-system-ui"
import { Appearance, BackHandler } from "react-native"

import { createDeviceSystem } from "@/services/device/system"

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}))
jest.mock("expo-system-ui", () => ({
  setBackgroundColorAsync: jest.fn(async () => {}),
}))

const system = createDeviceSystem()

test("ids are safe as file names on a case-insensitive file system", () => {
  expect(system.createId()).toMatch(/^[0-9a-z]{21}$/)
})

test.each([
  { theme: "dark", expected: "dark" },
  { theme: "system", expected: "unspecified" },
])(
  "the $theme theme sets the native colour scheme to $expected",
  ({ theme, expected }) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme")

    system.applyAppearance(theme, "#101417")

    expect(setColorScheme).toHaveBeenLastCalledWith(expected)
  },
)

test("the theme sets the root view's background", () => {
  system.applyAppearance("light", "#FAF7F2")

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith("#FAF7F2")
})

test("releasing one wake lock leaves another active", async () => {
  const releaseFirstLock = system.acquireWakeLock()
  system.acquireWakeLock()

  releaseFirstLock()
  await Promise.resolve()

  const activeTags = activateKeepAwakeAsync.mock.calls
    .flat()
    .filter((tag) => !deactivateKeepAwake.mock.calls.flat().includes(tag))
  expect(activeTags).toHaveLength(1)
})

test("an intercepted back press is consumed", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener")

  system.interceptBackPress(() => {})

  const [, handleBackPress] = addEventListener.mock.lastCall
  expect(handleBackPress()).toBe(true)
})
