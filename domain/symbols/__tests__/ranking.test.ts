import { getSuggestedIds, getSymbolSet } from "@/test/symbols"

const FIRST_SUGGESTION_CASES = {
  "case, spacing and punctuation": [
    ["en", "  APPLE! ", "red-apple"],
    ["en", "Ice-Cream", "soft-ice-cream"],
    ["en", "tooth brush", "toothbrush"],
    ["en", "I don’t know", "person-shrugging"],
  ],
  "missing accents": [
    ["de", "Kaese", "cheese-wedge"],
    ["de", "heiss", "hot-face"],
    ["es", "platano", "banana"],
    ["fr", "oeuf", "egg"],
    ["pl", "lozko", "bed"],
    ["pt", "agua", "water"],
  ],
  "words that differ only in an accent": [
    ["pt", "avó", "old-woman"],
    ["pt", "avô", "old-man"],
    ["pt", "avo\u0302", "old-man"],
  ],
  inflections: [
    ["en", "strawberries", "strawberry"],
    ["en", "sock", "socks"],
    ["en", "swimming", "person-swimming"],
    ["de", "Äpfel", "red-apple"],
    ["es", "lápices", "pencil"],
    ["fr", "chevaux", "horse"],
    ["fr", "poissons", "fish"],
    ["it", "funghi", "mushroom"],
    ["pl", "gruszkę", "pear"],
    ["pt", "balões", "balloon"],
  ],
  "regional words": [
    ["en", "mom", "woman"],
    ["en", "colour", "artist-palette"],
    ["en", "color", "artist-palette"],
    ["en", "theatre", "performing-arts"],
    ["en", "lorry", "delivery-truck"],
    ["pt", "suco", "beverage-box"],
    ["pt", "sumo", "beverage-box"],
  ],
  "a request": [
    ["en", "I want juice please", "beverage-box"],
    ["de", "Ich möchte Saft trinken", "beverage-box"],
    ["es", "Quiero más zumo", "beverage-box"],
    ["fr", "Je veux de l'eau", "water"],
    ["it", "Voglio il succo", "beverage-box"],
    ["pl", "Chcę iść do toalety", "toilet"],
    ["pt", "Eu quero um sumo", "beverage-box"],
  ],
  "a qualified noun": [
    ["en", "chocolate cake", "shortcake"],
    ["en", "traffic lights", "horizontal-traffic-light"],
    ["en", "goldfish", "fish"],
    ["de", "Tomatensuppe", "pot-of-food"],
    ["es", "tarta de chocolate", "shortcake"],
  ],
  "a negation": [
    ["en", "I am not happy", "not"],
    ["en", "I don't like peas", "thumbs-down"],
    ["de", "kein Saft", "not"],
    ["fr", "je ne veux pas", "not"],
  ],
  "half-typed text": [
    ["en", "app", "red-apple"],
    ["en", "eleph", "elephant"],
    ["en", "thank y", "thank-you"],
    ["en", "ice cr", "soft-ice-cream"],
    ["en", "I want jui", "beverage-box"],
    ["de", "Toil", "toilet"],
  ],
  misspellings: [
    ["en", "bannana", "banana"],
    ["en", "choclate", "chocolate-bar"],
  ],
}

describe.each(Object.entries(FIRST_SUGGESTION_CASES))("%s", (_, cases) => {
  test.each(cases)(
    "%s: %j suggests %s first",
    async (language, query, expectedId) => {
      const [firstId] = await getSuggestedIds(query, language)

      expect(firstId).toBe(expectedId)
    },
  )
})

test.each(["", " ?! ", "a", "xqzzy", "constructor", "我想吃"])(
  "suggests nothing for %j",
  async (query) => {
    expect(await getSuggestedIds(query)).toEqual([])
  },
)

test.each([
  ["again", "person-facepalming"],
  ["pain", "smiling-face-with-tear"],
  ["bump", "pregnant-woman"],
  ["rocked", "rocket"],
  ["time for bed", "alarm-clock"],
])("%j does not suggest %s", async (query, unexpectedId) => {
  expect(await getSuggestedIds(query)).not.toContain(unexpectedId)
})

test("the library also finds a theme that is too loose to suggest", async () => {
  const symbolSet = await getSymbolSet()

  expect(await getSuggestedIds("fruit")).not.toContain("lemon")
  expect(symbolSet.findSymbols("fruit").map(({ id }) => id)).toContain("lemon")
})
