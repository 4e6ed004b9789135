import { hyphenateWideWords } from "@/domain/hyphenation"

const FONT_SIZE = 18
const LINE_WIDTH = 63

function showHyphens(text) {
  return hyphenateWideWords(text, FONT_SIZE, LINE_WIDTH).replaceAll(
    "\u00AD",
    "-",
  )
}

test.each([
  ["Sandwich", "Sand-wich"],
  ["Playground", "Play-ground"],
  ["BATHROOM", "BATH-ROOM"],
  ["Zahnbürste", "Zahn-bürste"],
  ["Chocolate", "Cho-co-late"],
  ["Feelings", "Feel-ings"],
  ["Grandma", "Grand-ma"],
  ["Animals", "Ani-mals"],
])("breaks %s as %s", (word, expected) => {
  expect(showHyphens(word)).toBe(expected)
})

test("leaves a word that fits its line unchanged", () => {
  expect(showHyphens("little sandwich")).toBe("little sand-wich")
})

test.each(["المستشفياتالكبيرة", "我想要喝一杯橙汁"])(
  "leaves the non-Latin text %s unchanged",
  (text) => {
    expect(showHyphens(text)).toBe(text)
  },
)
