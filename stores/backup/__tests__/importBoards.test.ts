import { buildFoodRecords } from "@/test/builders"
import { buildBoard, buildObf, buildObz } from "@/test/openBoardFiles"
import { createTestDevice, importFile } from "@/test/transfers"

const DRINKS = buildBoard("Drinks", ["Tea"])
const TOYS = buildBoard("Toys", ["Ball"])

function buildManifest(root: string, ...otherPaths: string[]) {
  return {
    root,
    paths: { boards: Object.fromEntries([root, ...otherPaths].entries()) },
  }
}

function buildLink(label: string, target: object) {
  return { label, load_board: target }
}

test("adds a board after the existing categories", async () => {
  const { categories } = await createTestDevice(buildFoodRecords()).importFile(
    buildObf(DRINKS),
  )

  expect(categories).toMatchObject([
    { name: "Food", sortOrder: 0, colorId: "orange" },
    { name: "Drinks", sortOrder: 1, colorId: "yellow" },
  ])
})

test("gives clashing names a suffix", async () => {
  const board = buildBoard("food ", ["Tea"], { id: 1 })

  const { names } = await createTestDevice(buildFoodRecords()).importFile(
    buildObz({ "a.obf": board, "b.obf": board }),
  )

  expect(names).toEqual(["Food", "food (2)", "food (3)"])
})

test("fits repeated long names in 40 characters", async () => {
  const board = buildBoard("x".repeat(60), ["Tea"])

  const { names } = await importFile(
    buildObz({ "a.obf": board, "b.obf": board }),
  )

  expect(names).toEqual([`${"x".repeat(39)}…`, `${"x".repeat(35)}… (2)`])
})

test.each([{ path: "b.obf" }, { id: 7 }])(
  "names an unnamed board after the button that links to %j",
  async (target) => {
    const file = buildObz({
      "a.obf": buildBoard("Home", [buildLink("Animals", target)]),
      "b.obf": buildBoard(undefined, ["Cat"], { id: "7" }),
    })

    expect((await importFile(file)).names).toEqual(["Animals"])
  },
)

test("names an unnamed board without links after its file", async () => {
  const { names } = await importFile(
    buildObf(buildBoard(undefined, ["Cat"]), "Pets.json"),
  )

  expect(names).toEqual(["Pets"])
})

test("orders boards from the root, through cyclic and external links", async () => {
  const file = buildObz({
    "unlinked.obf": TOYS,
    "b.obf": buildBoard("Second", ["b", buildLink("Back", { path: "a.obf" })]),
    "a.obf": buildBoard("Root", [
      "a",
      buildLink("Web", { url: "https://boards.invalid/1" }),
      buildLink("Next", { path: "b.obf" }),
    ]),
    "manifest.json": buildManifest("a.obf"),
  })

  expect((await importFile(file)).names).toEqual(["Root", "Second", "Toys"])
})

test.each([
  ["no manifest", {}],
  [
    "a manifest that omits a board",
    { "manifest.json": buildManifest("a.obf") },
  ],
  ["a manifest that is not JSON", { "manifest.json": "{" }],
  ["macOS metadata", { "__MACOSX/._a.obf": Uint8Array.of(0, 5, 0xff) }],
])("imports every board of an archive with %s", async (_, entries) => {
  const result = await importFile(
    buildObz({ "a.obf": DRINKS, "b.obf": TOYS, ...entries }),
  )

  expect(result).toMatchObject({
    names: ["Drinks", "Toys"],
    summary: { unreadableBoard: 0 },
  })
})

test("finds a board without the .obf extension through the manifest", async () => {
  const file = buildObz({
    "manifest.json": buildManifest("./home.json"),
    "home.json": DRINKS,
  })

  expect((await importFile(file)).names).toEqual(["Drinks"])
})

test("counts absent, malformed and empty boards", async () => {
  const { summary } = await importFile(
    buildObz({
      "manifest.json": buildManifest("a.obf", "absent.obf"),
      "a.obf": DRINKS,
      "malformed.obf": '{"buttons": [',
      "empty.obf": buildBoard("Empty", []),
    }),
  )

  expect(summary).toMatchObject({
    category: 1,
    unreadableBoard: 2,
    emptyBoard: 1,
  })
})

test("identifies an archive by its content, not by its extension", async () => {
  const { names } = await importFile({
    ...buildObz({ "a.obf": DRINKS }),
    name: "boards.zip",
  })

  expect(names).toEqual(["Drinks"])
})

test.each([
  ["a plain file", buildObf],
  ["an archive", (text: string) => buildObz({ "a.obf": text })],
])("ignores a byte-order mark and CRLF in %s", async (_, buildFile) => {
  const text = `\uFEFF${JSON.stringify(DRINKS, null, 2).replaceAll("\n", "\r\n")}\r\n`

  expect(await importFile(buildFile(text))).toMatchObject({
    names: ["Drinks"],
    labels: ["Tea"],
  })
})
