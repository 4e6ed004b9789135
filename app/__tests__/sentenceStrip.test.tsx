import { screen } from "@testing-library/react-native"

import {
  isCardDisplayOpen,
  renderFoodBoard,
  selectCards,
} from "@/test/boardQueries"
import { buildCard, buildCategory } from "@/test/builders"
import {
  getButton,
  openEditMode,
  pressButton,
  queryButton,
  tapControl,
} from "@/test/interactions"

const EMPTY_STRIP_NAME = "Tap cards to build a sentence"

function getStrip() {
  return screen.getByRole("img")
}

test("holds the chosen cards in order, duplicates included", async () => {
  await renderFoodBoard()

  await selectCards("Juice", "Apple", "Juice")

  expect(getStrip()).toHaveAccessibleName("Sentence: Juice, Apple, Juice")
})

test("a seventh card pushes out the first", async () => {
  await renderFoodBoard()

  await selectCards(
    "Cookie",
    "Juice",
    "Apple",
    "Apple",
    "Apple",
    "Apple",
    "Apple",
  )

  expect(getStrip()).toHaveAccessibleName(
    "Sentence: Juice, Apple, Apple, Apple, Apple, Apple",
  )
})

test("keeps its cards across categories", async () => {
  await renderFoodBoard({
    categories: [buildCategory("Food"), buildCategory("Play")],
  })
  await selectCards("Apple")

  await tapControl("Back")
  await tapControl("Play")

  expect(getStrip()).toHaveAccessibleName("Sentence: Apple")
})

test("fills with speech off", async () => {
  await renderFoodBoard({ settings: { speechOn: false } })

  await selectCards("Apple")

  expect(getStrip()).toHaveAccessibleName("Sentence: Apple")
})

test("Speak all says each card's phrase or label in order", async () => {
  const { speech } = await renderFoodBoard({
    cards: [buildCard("Want", { phrase: "I want" }), buildCard("Juice")],
  })
  await selectCards("Want", "Juice")

  await tapControl("Speak all")

  expect(speech.spokenTexts.at(-1)).toMatch(/^I want,? Juice$/)
})

test("backspace removes the last card", async () => {
  await renderFoodBoard()
  await selectCards("Apple", "Juice")

  await tapControl("Remove last card")

  expect(getStrip()).toHaveAccessibleName("Sentence: Apple")
})

test("Clear empties the strip", async () => {
  await renderFoodBoard()
  await selectCards("Apple", "Juice")

  await tapControl("Clear")

  expect(getStrip()).toHaveAccessibleName(EMPTY_STRIP_NAME)
})

test.each(["Speak all", "Remove last card", "Clear"])(
  "%s is disabled while the strip is empty",
  async (name) => {
    await renderFoodBoard()

    expect(getButton(name)).toBeDisabled()
  },
)

test("a deleted card leaves the strip", async () => {
  await renderFoodBoard()
  await selectCards("Apple", "Juice")
  await tapControl("Back")
  await openEditMode()
  await pressButton("Food")

  await pressButton("Delete Apple")
  await pressButton("Done")
  await tapControl("Food")

  expect(getStrip()).toHaveAccessibleName("Sentence: Juice")
})

test("is absent when turned off", async () => {
  await renderFoodBoard({ settings: { stripOn: false } })

  expect(queryButton("Speak all")).toBeNull()
})

describe("with quiet sentences", () => {
  async function tapQuietCard(settings = {}) {
    const services = await renderFoodBoard({
      settings: { quietSentencesOn: true, ...settings },
    })
    await tapControl("Apple")
    return services
  }

  test("a tap adds the card", async () => {
    await tapQuietCard()

    expect(getStrip()).toHaveAccessibleName("Sentence: Apple")
  })

  test("a tap speaks nothing", async () => {
    const { speech } = await tapQuietCard()

    expect(speech.spokenTexts).toEqual([])
  })

  test("a tap does not open Card display", async () => {
    await tapQuietCard()

    expect(isCardDisplayOpen()).toBe(false)
  })

  test("Speak all speaks", async () => {
    const { speech } = await tapQuietCard()

    await tapControl("Speak all")

    expect(speech.spokenTexts).toEqual(["Apple"])
  })

  test("a tap speaks when the strip is off", async () => {
    const { speech } = await tapQuietCard({ stripOn: false })

    expect(speech.spokenTexts).toEqual(["Apple"])
  })
})
