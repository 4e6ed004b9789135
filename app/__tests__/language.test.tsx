import { screen } from "@testing-library/react-native"

import { getHeading } from "@/test/boardQueries"
import { buildFoodRecords } from "@/test/builders"
import { selectDropdownOption } from "@/test/dropdown"
import { createFakeSystem } from "@/test/fakeSystem"
import { openEditMode, pressButton, tapControl } from "@/test/interactions"
import { setAppState } from "@/test/platformEvents"
import { renderApp } from "@/test/renderApp"

function renderOnDevice(languageTag, records) {
  return renderApp(records, {
    system: createFakeSystem({ languageTags: [languageTag], regionCode: null }),
  })
}

test.each([
  { languageTag: "de-AT", expected: "Noch keine Kategorien" },
  { languageTag: "pt-BR", expected: "Ainda não há categorias" },
  { languageTag: "nl-NL", expected: "No categories yet" },
])(
  "a $languageTag device shows '$expected'",
  async ({ languageTag, expected }) => {
    await renderOnDevice(languageTag)

    expect(screen.getByText(expected)).toBeOnTheScreen()
  },
)

test("cards are spoken in the device's language when the menus are not translated into it", async () => {
  const { speech } = await renderOnDevice("nl-NL", buildFoodRecords())
  await tapControl("Food")

  await tapControl("Apple")

  expect(speech.lastOptions.languageTag).toBe("nl-NL")
})

test("follows a change of the device's language", async () => {
  const { system } = await renderOnDevice("en-GB")
  jest
    .spyOn(system, "getLocale")
    .mockReturnValue({ languageTags: ["it-IT"], regionCode: "IT" })

  await setAppState("active")

  expect(await screen.findByText("Ancora nessuna categoria")).toBeOnTheScreen()
})

describe("choosing German in Settings", () => {
  beforeEach(async () => {
    await renderApp()
    await openEditMode()
    await pressButton("Settings")
    await selectDropdownOption("Language", "Deutsch")
  })

  test("translates the open screen", () => {
    expect(getHeading("Einstellungen")).toBeOnTheScreen()
  })

  test("formats numbers with a decimal comma", () => {
    expect(
      screen.getByText("1,0×", { includeHiddenElements: true }),
    ).toBeOnTheScreen()
  })
})
