import { screen, within } from "@testing-library/react-native"

import { createFakeSpeech } from "@/dev/fakeSpeech"
import { buildCard, buildFoodRecords } from "@/test/builders"
import {
  getDropdown,
  openDropdown,
  selectDropdownOption,
} from "@/test/dropdown"
import { getButton, pressButton } from "@/test/interactions"
import { createMemoryBoardStore } from "@/test/memoryBoardStore"
import { setAppState } from "@/test/platformEvents"
import { getSwitch, renderSettings } from "@/test/settingsScreen"

test("lists voices by readable names, the device's language first", async () => {
  const voices = [
    {
      id: "com.apple.voice.compact.de-DE.Anna",
      name: "Anna",
      languageTag: "de-DE",
    },
    { id: "en-gb-x-gba-local", name: null, languageTag: "en-GB" },
    { id: "en-us-x-sfg-local", name: null, languageTag: "en-US" },
  ]
  await renderSettings({}, { speech: createFakeSpeech({ voices }) })

  await openDropdown("Voice")

  const options = within(getDropdown("Voice")).getAllByRole("radio")
  expect(options.map((option) => option.props.accessibilityLabel)).toEqual([
    "Default",
    "English (US) 1",
    "English (GB) 1",
    "Anna",
  ])
})

test("shows a removed voice as the default", async () => {
  await renderSettings({ voiceId: "removed" })

  expect(getDropdown("Voice")).toHaveAccessibilityValue({ text: "Default" })
})

test("Hear this voice uses the settings just chosen", async () => {
  const { speech } = await renderSettings()
  await selectDropdownOption("Voice", "English (GB) 1")
  await pressButton("Decrease Rate")

  await pressButton("Hear this voice")

  expect(speech.lastOptions).toMatchObject({ voiceId: "fake-en-gb", rate: 0.9 })
})

test("Hear this voice speaks while speech is off", async () => {
  const { speech } = await renderSettings({ speechOn: false })

  await pressButton("Hear this voice")

  expect(speech.spokenTexts).toEqual(["Hello, this is my voice."])
})

describe("with no speech engine", () => {
  let speech

  beforeEach(() => {
    speech = createFakeSpeech({ isFailing: true })
  })

  test("the speech rows are greyed out", async () => {
    await renderSettings({}, { speech })

    expect(getSwitch("Speech")).toBeDisabled()
    expect(getDropdown("Voice")).toBeDisabled()
    expect(getButton("Increase Rate")).toBeDisabled()
    expect(getButton("Decrease Rate")).toBeDisabled()
    expect(getButton("Hear this voice")).toBeDisabled()
  })

  test("the reason is shown", async () => {
    await renderSettings({}, { speech })

    expect(
      screen.getByText("Speech unavailable on this device"),
    ).toBeOnTheScreen()
  })

  test("speech that was turned off can be turned on for recordings", async () => {
    await renderSettings({ speechOn: false }, { speech })

    expect(getSwitch("Speech")).toBeEnabled()
  })

  test("existing recordings can be turned off", async () => {
    const cards = [buildCard("Apple", { recordingUri: "apple.m4a" })]
    const boardStore = createMemoryBoardStore(buildFoodRecords({ cards }))

    await renderSettings({}, { speech, boardStore })

    expect(getSwitch("Speech")).toBeEnabled()
  })

  test.each([
    ["Check again", () => pressButton("Check again")],
    ["a return to the foreground", () => setAppState("active")],
  ])("%s finds an engine that has come back", async (_, triggerQuery) => {
    await renderSettings({}, { speech })
    speech.engine.isFailing = false

    await triggerQuery()

    expect(getDropdown("Voice")).toBeEnabled()
  })
})
