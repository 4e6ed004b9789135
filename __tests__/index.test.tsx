import { readFileSync } from "node:fs"

import { render, screen } from "@testing-library/react-native"
import { registerRootComponent } from "expo"

import "@/index"

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}))
jest.mock("react-native-nitro-modules", () => ({}))
jest.mock("expo-audio", () => ({ setAudioModeAsync: async () => {} }))
jest.mock("expo-speech", () => ({ getAvailableVoicesAsync: async () => [] }))

test("the production entry opens an empty Home on the device adapters", async () => {
  jest.useFakeTimers()
  const [RootComponent] = registerRootComponent.mock.lastCall

  render(<RootComponent />)

  expect(await screen.findByText("No categories yet")).toBeOnTheScreen()
})

test("the production entry imports the crypto polyfill first", () => {
  const [firstImport] = readFileSync("index.ts", "utf8").match(/^import .*/m)

  expect(firstImport).toBe('import "react-native-get-random-values"')
})
