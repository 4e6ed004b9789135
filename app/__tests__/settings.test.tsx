import { fireEvent, screen } from "@testing-library/react-native"

import { getDropdown, selectDropdownOption } from "@/test/dropdown"
import { advanceTime, getButton, pressButton } from "@/test/interactions"
import { getAnnouncements } from "@/test/platformEvents"
import { getSwitch, pressControl, renderSettings } from "@/test/settingsScreen"
import { DARK_THEME } from "@/utils/theme"

function getStepper(name) {
  return screen.getByRole("adjustable", { name })
}

test.each([
  ["radio", "Dark", { theme: "dark" }],
  ["radio", "4", { gridColumns: 4 }],
  ["switch", "Sentence strip", { stripOn: false }],
  ["switch", "Speech", { speechOn: false }],
  ["button", "Increase Rate", { speechRate: 1.1 }],
  ["button", "Increase Hold time", { holdMs: 100 }],
  ["button", "Decrease Repeat-tap lockout", { lockoutMs: 700 }],
])("the %s %s saves %j at once", async (role, name, expectedSettings) => {
  const { boardStore } = await renderSettings()

  await pressControl(role, name)

  expect(boardStore.records.settings).toMatchObject(expectedSettings)
})

test.each([
  ["Card display timeout", "10 s", { displayTimeoutS: 10 }],
  ["Card display timeout", "Off", { displayTimeoutS: 0 }],
  ["Language", "Polski", { language: "pl" }],
  ["Language", "Device", { language: null }],
])(
  "the %s option %s saves %j at once",
  async (name, optionName, expectedSettings) => {
    const { boardStore } = await renderSettings({
      displayTimeoutS: 3,
      language: "en",
    })

    await selectDropdownOption(name, optionName)

    expect(boardStore.records.settings).toMatchObject(expectedSettings)
  },
)

test("shows the stored value of a dropdown", async () => {
  await renderSettings({ displayTimeoutS: 5 })

  expect(getDropdown("Card display timeout")).toHaveAccessibilityValue({
    text: "5 s",
  })
})

test("applies a theme at once", async () => {
  await renderSettings()

  await pressControl("radio", "Dark")

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
    color: DARK_THEME.colors.onSurface,
  })
})

test.each([
  ["Rate", "0.5×", "Decrease", { speechRate: 0.6 }],
  ["Rate", "1.5×", "Increase", { speechRate: 1.4 }],
  ["Hold time", "0 ms", "Decrease", { holdMs: 100 }],
  ["Hold time", "1000 ms", "Increase", { holdMs: 900 }],
  ["Repeat-tap lockout", "0 ms", "Decrease", { lockoutMs: 100 }],
  ["Repeat-tap lockout", "2000 ms", "Increase", { lockoutMs: 1900 }],
])("the range of %s ends at %s", async (name, text, direction, settings) => {
  await renderSettings(settings)

  await pressButton(`${direction} ${name}`)

  expect(getStepper(name)).toHaveAccessibilityValue({ text })
  expect(getButton(`${direction} ${name}`)).toBeDisabled()
})

test.each([
  ["increment", 1.2],
  ["decrement", 1],
])("a screen reader can %s a stepper", async (actionName, expectedRate) => {
  const { boardStore } = await renderSettings({ speechRate: 1.1 })

  fireEvent(getStepper("Rate"), "accessibilityAction", {
    nativeEvent: { actionName },
  })
  await advanceTime(0)

  expect(boardStore.records.settings.speechRate).toBe(expectedRate)
})

test("a stepper button announces the new value", async () => {
  await renderSettings()

  await pressButton("Increase Hold time")

  expect(getAnnouncements()).toContain("100 ms")
})

test.each(["2 s", "All data stays on this device."])(
  "shows the fixed text %s",
  async (text) => {
    await renderSettings()

    expect(screen.getByText(text)).toBeOnTheScreen()
  },
)

describe("after a failed save", () => {
  let boardStore

  beforeEach(async () => {
    boardStore = (await renderSettings()).boardStore
    boardStore.isFull = true
    await pressControl("switch", "Sentence strip")
  })

  test("the error is shown", () => {
    expect(
      screen.getByText(/Not enough space to save this change/),
    ).toBeOnTheScreen()
  })

  test("the row keeps the stored value", () => {
    expect(getSwitch("Sentence strip")).toBeChecked()
  })

  test("a successful save removes the error", async () => {
    boardStore.isFull = false

    await pressControl("switch", "Sentence strip")

    expect(screen.queryByText(/Not enough space/)).toBeNull()
  })
})

describe("About", () => {
  beforeEach(async () => {
    await renderSettings()
    await pressButton("About")
  })

  test("shows the app version", () => {
    expect(screen.getByText("Version 1.2.3")).toBeOnTheScreen()
  })

  test("credits the symbols, keywords, icons and font", () => {
    const names =
      /^(Fluent Emoji|Emojibase|Unicode CLDR|Feather|Atkinson Hyperlegible Next)$/

    expect(screen.getAllByText(names)).toHaveLength(5)
  })
})
