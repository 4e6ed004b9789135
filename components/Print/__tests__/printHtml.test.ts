import { buildPrintHtml } from "@/components/Print/printHtml"
import { buildCard, buildCategory, buildRecords } from "@/test/builders"
import { buildPrintRequest } from "@/test/printRequest"
import { LIGHT_THEME } from "@/utils/theme"

const DATA_URI = "data:image/jpeg;base64,AAAA"

function buildSingleCardHtml({
  card = buildCard("Apple"),
  category = buildCategory("Food"),
  dataUri = DATA_URI,
} = {}) {
  const records = buildRecords({ categories: [category], cards: [card] })
  return buildPrintHtml(
    buildPrintRequest(records),
    new Map(dataUri ? [[card.id, dataUri]] : []),
  )
}

test("escapes markup in a label", () => {
  const html = buildSingleCardHtml({ card: buildCard("<b>&") })

  expect(html).toContain(">&#60;b&#62;&#38;</figcaption>")
})

test("escapes markup in a category name", () => {
  const html = buildSingleCardHtml({
    category: buildCategory("<script>", { id: "food" }),
  })

  expect(html).toContain(">&#60;script&#62;</h1>")
})

test("escapes a quotation mark in a picture's URI", () => {
  const html = buildSingleCardHtml({ dataUri: 'data:," onerror="x' })

  expect(html).toContain('src="data:,&#34; onerror=&#34;x"')
})

test.each([
  ["apple", "A"],
  ["<b>", "&#60;"],
])(
  "shows the initial of %s when the card has no picture",
  (label, expectedHtml) => {
    const html = buildSingleCardHtml({ card: buildCard(label), dataUri: null })

    expect(html).toContain(`<div class="picture">${expectedHtml}</div>`)
  },
)

test.each([
  ["apple.jpg", "photo"],
  ["apple.png", "symbol"],
  ["apple.svg", "symbol"],
])("lays out %s as a %s", (imageUri, expectedClass) => {
  const html = buildSingleCardHtml({ card: buildCard("Apple", { imageUri }) })

  expect(html).toContain(
    `<img class="${expectedClass}" alt="" src="${DATA_URI}">`,
  )
})

test("gives a page its category's colours", () => {
  const { fill, edge } = LIGHT_THEME.categoryColors.blue

  const html = buildSingleCardHtml({
    category: buildCategory("Food", { colorId: "blue" }),
  })

  expect(html).toContain(`--fill: ${fill}; --edge: ${edge}`)
})

test("allows no resource except inline images and styles", () => {
  expect(buildSingleCardHtml()).toContain(
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">`,
  )
})
