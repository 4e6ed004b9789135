import { screen } from "@testing-library/react-native"

import { getButton, pressButton } from "@/test/interactions"
import { getSwitch, pressControl, renderSettings } from "@/test/settingsScreen"

async function renderAccessSettings(settings) {
  const services = await renderSettings(settings)
  await pressButton("Ways to choose")
  return services
}

test("all six options are off by default", async () => {
  await renderAccessSettings()

  expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(6)
})

test.each([
  ["Pages", "pagesOn", {}],
  ["Allow a sliding finger", "slideToleranceOn", { pagesOn: true }],
  ["Scanning", "scanningOn", {}],
  ["Say each label", "scanCuesOn", { scanningOn: true }],
  ["Quiet sentences", "quietSentencesOn", {}],
  ["Pictures only", "picturesOnlyOn", {}],
])("%s saves %s", async (name, key, settings) => {
  const { boardStore } = await renderAccessSettings(settings)

  await pressControl("switch", name)

  expect(boardStore.records.settings[key]).toBe(true)
})

test.each([
  ["Allow a sliding finger", { slideToleranceOn: true, pagesOn: false }],
  ["Say each label", { scanCuesOn: true, scanningOn: false }],
  ["Say each label", { scanCuesOn: true, scanningOn: true, speechOn: false }],
  ["Quiet sentences", { quietSentencesOn: true, stripOn: false }],
])("%s is shown as inactive with %j", async (name, settings) => {
  await renderAccessSettings(settings)

  expect(getSwitch(name)).toBeDisabled()
  expect(getSwitch(name)).not.toBeChecked()
})

test("the pace needs scanning", async () => {
  await renderAccessSettings()

  expect(getButton("Increase Pace")).toBeDisabled()
})

test.each([
  [500, "Decrease Pace", 1000],
  [5000, "Increase Pace", 4500],
])(
  "the range of the pace ends at %d ms",
  async (expectedMs, buttonName, scanIntervalMs) => {
    const { boardStore } = await renderAccessSettings({
      scanningOn: true,
      scanIntervalMs,
    })

    await pressButton(buttonName)

    expect(boardStore.records.settings.scanIntervalMs).toBe(expectedMs)
    expect(getButton(buttonName)).toBeDisabled()
  },
)
