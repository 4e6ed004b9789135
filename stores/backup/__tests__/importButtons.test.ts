import { buildBoard, buildObf } from "@/test/openBoardFiles"
import { importFile } from "@/test/transfers"

const LONG_LABEL = "I would like to go to the swimming pool on Saturday"

function importButtons(buttons, boardFields = {}, language = undefined) {
  return importFile(
    buildObf(buildBoard("Board", buttons, boardFields)),
    language,
  )
}

test("orders cards by the grid, with buttons outside it last", async () => {
  const { labels } = await importButtons(["a", "b", "c", "d"], {
    grid: {
      order: [
        [2, null],
        ["unknown", "1"],
      ],
    },
  })

  expect(labels).toEqual(["c", "b", "a", "d"])
})

test.each([{}, { grid: null }, { grid: { rows: 1, columns: 2 } }])(
  "keeps the order of the buttons with %j",
  async (fields) => {
    expect((await importButtons(["a", "b"], fields)).labels).toEqual(["a", "b"])
  },
)

test("imports a button once when it fills several cells", async () => {
  expect(
    (await importButtons(["a"], { grid: { order: [[0, 0]] } })).labels,
  ).toEqual(["a"])
})

test("keeps buttons that share an id", async () => {
  const buttons = [
    { id: 1, label: "a" },
    { id: 1, label: "b" },
    { id: 2, label: "c" },
  ]

  expect(
    (await importButtons(buttons, { grid: { order: [[1, 2, 1]] } })).labels,
  ).toEqual(["a", "c", "b"])
})

test.each([
  [
    "a plain label",
    { label: " Tea\r\ntime " },
    { label: "Tea time", phrase: "" },
  ],
  ["a numeric label", { label: 7 }, { label: "7" }],
  ["markup", { label: "<b>&amp;" }, { label: "<b>&amp;" }],
  [
    "a vocalization",
    { label: "Tea", vocalization: "Tea, please" },
    { label: "Tea", phrase: "Tea, please" },
  ],
  ["a hidden button", { label: "Tea", hidden: true }, { isHidden: true }],
  [
    "a label of 40 code points",
    { label: "🍎".repeat(40) },
    { label: "🍎".repeat(40), phrase: "" },
  ],
  [
    "a long label",
    { label: LONG_LABEL },
    { label: "I would like to go to the swimming pool…", phrase: LONG_LABEL },
  ],
  [
    "a long label with a vocalization",
    { label: LONG_LABEL, vocalization: "Swim" },
    { phrase: "Swim" },
  ],
])("maps %s", async (_, button, expectedCard) => {
  const { cards } = await importButtons([button, "Other"])

  expect(cards[0]).toMatchObject(expectedCard)
})

test("reports a label that exceeds the phrase limit", async () => {
  expect(await importButtons(["x".repeat(219)])).toMatchObject({
    cards: [{ phrase: `${"x".repeat(199)}…` }],
    summary: { shortenedLabel: 1, shortenedPhrase: 1 },
  })
})

test.each([
  ["linkButton", { label: "More", load_board: { id: "2" } }],
  ["actionButton", { label: "Clear", action: ":clear" }],
  ["actionButton", { label: "F", actions: ["+f"] }],
  ["unlabelledButton", { label: " " }],
  ["unlabelledButton", { label: null }],
])("counts %s for %j", async (event, button) => {
  expect(await importButtons([button, "Tea"])).toMatchObject({
    labels: ["Tea"],
    summary: { [event]: 1 },
  })
})

test.each([
  ["fr", ["thé", "Wasser", "constructor"]],
  ["pl", ["Tee", "Wasser", "constructor"]],
])(
  "resolves string keys when the app language is %s",
  async (language, expectedLabels) => {
    const strings = {
      fr: { ":tea": "thé" },
      de: { ":tea": "Tee", ":water": "Wasser" },
    }

    const { labels } = await importButtons(
      [":tea", ":water", "constructor"],
      { locale: "de-AT", strings },
      language,
    )

    expect(labels).toEqual(expectedLabels)
  },
)

test("uses the first string table of a board without a locale", async () => {
  expect(
    (await importButtons([":tea"], { strings: { de: { ":tea": "Tee" } } }))
      .labels,
  ).toEqual(["Tee"])
})
