import { fireEvent, screen } from "@testing-library/react-native"

import { MAX_TOTAL_DATA_URI_LENGTH } from "@/components/Print/printPictures"
import { PAPER_SIZES_MM } from "@/domain/printLayout"
import {
  buildCard,
  buildCategory,
  buildFoodRecords,
  buildRecords,
} from "@/test/builders"
import { createFakeSystem } from "@/test/fakeSystem"
import {
  advanceTime,
  getButton,
  openEditMode,
  pressButton,
} from "@/test/interactions"
import { getAnnouncements } from "@/test/platformEvents"
import { renderApp } from "@/test/renderApp"

const PRINT_BUTTON = "Print or save PDF"
const MEDIUM_PAGE_CAPACITY = 9

const RECORDS = buildRecords({
  categories: ["Food", "Play"].map((name) => buildCategory(name)),
  cards: [
    buildCard("Apple"),
    buildCard("Juice"),
    buildCard("Cookie", { isHidden: true }),
    buildCard("Ball", { categoryId: "play" }),
  ],
})

async function openPrintScreen(records = RECORDS, regionCode = "GB") {
  const system = createFakeSystem({ languageTags: ["en"], regionCode })
  const services = await renderApp(records, { system })
  await openEditMode()
  await pressButton("Settings")
  await pressButton("Backup and print")
  await pressButton("Print cards")
  return services
}

function buildNumberedRecords(cardCount: number) {
  return buildFoodRecords({
    cards: Array.from({ length: cardCount }, (_, index) =>
      buildCard(`Card ${index}`),
    ),
  })
}

function pressOption(role: "checkbox" | "radio", name: string) {
  fireEvent.press(screen.getByRole(role, { name }))
}

function listPrintedLabels(printer) {
  return printer.jobs.flatMap(({ html }) =>
    html.match(/[^>]+(?=<\/figcaption>)/g),
  )
}

describe("choosing categories", () => {
  test("prints every visible card by default", async () => {
    const { printer } = await openPrintScreen()

    await pressButton(PRINT_BUTTON)

    expect(listPrintedLabels(printer)).toEqual(["Apple", "Juice", "Ball"])
  })

  test("omits an unchecked category", async () => {
    const { printer } = await openPrintScreen()

    pressOption("checkbox", "Food")
    await pressButton(PRINT_BUTTON)

    expect(listPrintedLabels(printer)).toEqual(["Ball"])
  })

  test("disables printing when All categories is unchecked", async () => {
    await openPrintScreen()

    pressOption("checkbox", "All categories")

    expect(getButton(PRINT_BUTTON)).toBeDisabled()
  })

  test("completes a partial selection with All categories", async () => {
    await openPrintScreen()
    pressOption("checkbox", "Food")

    pressOption("checkbox", "All categories")

    expect(screen.getByText("3 cards · 2 pages")).toBeOnTheScreen()
  })

  test("leads to the categories when there is no card to print", async () => {
    await openPrintScreen(buildRecords())

    await pressButton("Go to categories")

    expect(getButton("Settings")).toBeOnTheScreen()
  })
})

describe("card size and paper", () => {
  test.each([
    ["Small", "16 cards · 1 page"],
    ["Medium", "16 cards · 2 pages"],
    ["Large", "16 cards · 4 pages"],
  ])("counts the pages of %s cards", async (cardSize, expectedSummary) => {
    await openPrintScreen(buildNumberedRecords(16))

    pressOption("radio", cardSize)

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen()
  })

  test.each([
    ["GB", "6 × 7.5 cm"],
    ["US", "2.4 × 3 in"],
  ])(
    "shows the card's size in the unit of region %s",
    async (regionCode, expectedText) => {
      await openPrintScreen(RECORDS, regionCode)

      expect(screen.getByText(expectedText)).toBeOnTheScreen()
    },
  )

  test.each([
    ["GB", "a4"],
    ["US", "letter"],
  ])("prints on the paper of region %s", async (regionCode, expectedPaper) => {
    const { printer } = await openPrintScreen(RECORDS, regionCode)

    await pressButton(PRINT_BUTTON)

    expect(printer.jobs[0].paperSizeMm).toEqual(PAPER_SIZES_MM[expectedPaper])
  })
})

describe("while the pictures load", () => {
  async function startSlowJob() {
    const services = await openPrintScreen(buildNumberedRecords(4))
    services.imageProcessor.durationMs = 100
    await pressButton(PRINT_BUTTON)
    await advanceTime(250)
    return services
  }

  test("shows the progress", async () => {
    await startSlowJob()

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({
      now: 50,
    })
  })

  test("prints nothing after Cancel", async () => {
    const { printer } = await startSlowJob()

    await pressButton("Cancel")
    await advanceTime(1000)

    expect(printer.jobs).toEqual([])
  })

  test("prints once when a new job follows a cancelled one", async () => {
    const { printer } = await startSlowJob()
    await pressButton("Cancel")

    await pressButton(PRINT_BUTTON)
    await advanceTime(1000)

    expect(printer.jobs).toHaveLength(1)
  })
})

describe("with an unreadable picture", () => {
  async function startIncompleteJob() {
    const services = await openPrintScreen()
    services.imageProcessor.nextErrors = ["imageUnreadable"]
    await pressButton(PRINT_BUTTON)
    return services
  }

  test("asks before printing", async () => {
    const { printer } = await startIncompleteJob()

    expect(screen.getByText("1 picture could not be read")).toBeOnTheScreen()
    expect(printer.jobs).toEqual([])
  })

  test("prints every card after confirmation", async () => {
    const { printer } = await startIncompleteJob()

    await pressButton("Print anyway")

    expect(listPrintedLabels(printer)).toEqual(["Apple", "Juice", "Ball"])
  })
})

describe("limits and errors", () => {
  test("prints 40 pages", async () => {
    const { printer } = await openPrintScreen(
      buildNumberedRecords(40 * MEDIUM_PAGE_CAPACITY),
    )

    await pressButton(PRINT_BUTTON)

    expect(printer.jobs).toHaveLength(1)
  })

  test("refuses 41 pages", async () => {
    const { printer } = await openPrintScreen(
      buildNumberedRecords(41 * MEDIUM_PAGE_CAPACITY),
    )

    await pressButton(PRINT_BUTTON)

    expect(
      screen.getByText(/The limit is 40 pages at a time/),
    ).toBeOnTheScreen()
    expect(printer.jobs).toEqual([])
  })

  test("reports pictures that exceed the length limit", async () => {
    const { imageProcessor } = await openPrintScreen()
    imageProcessor.createDataUri = async () =>
      "A".repeat(MAX_TOTAL_DATA_URI_LENGTH)

    await pressButton(PRINT_BUTTON)

    expect(screen.getByText("Too many pictures")).toBeOnTheScreen()
  })

  test("announces a printer failure", async () => {
    const { printer } = await openPrintScreen()
    printer.isFailing = true

    await pressButton(PRINT_BUTTON)

    expect(getAnnouncements().at(-1)).toMatch("Printing did not work")
  })
})
