import { act, screen, within } from "@testing-library/react-native"

import {
  getButtonNames,
  getHeading,
  getPictureUris,
  isCardDisplayOpen,
  renderFoodBoard,
} from "@/test/boardQueries"
import { buildCard, buildCategory, buildFoodRecords } from "@/test/builders"
import {
  getButton,
  queryButton,
  tapControl,
  touchElement,
} from "@/test/interactions"
import { pressAndroidBack } from "@/test/platformEvents"
import { renderApp } from "@/test/renderApp"

function failPictureLoad(label) {
  const picture = within(getButton(label)).getByTestId("bitmap-picture")
  act(() => picture.props.onError({ nativeEvent: { error: "No such file" } }))
}

test("a board shows only the cards of its category", async () => {
  await renderFoodBoard({
    categories: [buildCategory("Food"), buildCategory("Play")],
    cards: [buildCard("Apple"), buildCard("Ball", { categoryId: "play" })],
  })

  expect(getButtonNames(/Apple|Ball/)).toEqual(["Apple"])
})

test("a tile shows its card's picture", async () => {
  await renderFoodBoard()

  expect(getPictureUris(within(getButton("Juice")))).toEqual([
    expect.stringContaining("juice.jpg"),
  ])
})

test("an empty category says so", async () => {
  await renderFoodBoard({ cards: [] })

  expect(screen.getByText("No cards in this category")).toBeOnTheScreen()
})

test("Back returns to Home", async () => {
  await renderFoodBoard()

  await tapControl("Back")

  expect(getHeading("Showsay")).toBeOnTheScreen()
})

test("a card whose file is missing shows its initial on the placeholder", async () => {
  await renderFoodBoard()

  failPictureLoad("Juice")

  expect(
    within(getButton("Juice")).getByText("J", { includeHiddenElements: true }),
  ).toBeOnTheScreen()
})

test("a card whose file is missing still speaks", async () => {
  const { speech } = await renderFoodBoard()
  failPictureLoad("Juice")

  await tapControl("Juice")

  expect(speech.spokenTexts).toEqual(["Juice"])
})

test("a hidden card has no tile", async () => {
  await renderFoodBoard({
    cards: [buildCard("Apple", { isHidden: true }), buildCard("Juice")],
  })

  expect(queryButton("Apple")).toBeNull()
})

describe("quick cards", () => {
  const options = {
    categories: [buildCategory("Food"), buildCategory("Words")],
    cards: [
      buildCard("Apple"),
      buildCard("Help", { categoryId: "words", isQuick: true }),
    ],
  }

  test("there is no bar until a card is chosen", async () => {
    await renderApp(buildFoodRecords())

    expect(screen.queryByLabelText("Quick cards")).toBeNull()
  })

  test("a quick card speaks from Home", async () => {
    const { speech } = await renderApp(buildFoodRecords(options))

    await tapControl("Help")

    expect(speech.spokenTexts).toEqual(["Help"])
  })

  test("a quick card speaks from the board of another category", async () => {
    const { speech } = await renderFoodBoard(options)

    await tapControl("Help")

    expect(speech.spokenTexts).toEqual(["Help"])
  })

  test("a quick card speaks with quiet sentences on", async () => {
    const { speech } = await renderApp(
      buildFoodRecords({ ...options, settings: { quietSentencesOn: true } }),
    )

    await tapControl("Help")

    expect(speech.spokenTexts).toEqual(["Help"])
  })
})

describe("Android's back press", () => {
  test("does not leave the app from Home", async () => {
    await renderApp()

    expect(await pressAndroidBack()).toBe(true)
  })

  test("does not leave a board", async () => {
    await renderFoodBoard()

    await pressAndroidBack()

    expect(getHeading("Food")).toBeOnTheScreen()
  })

  test("closes Card display", async () => {
    await renderFoodBoard()
    await tapControl("Apple")

    await pressAndroidBack()

    expect(getHeading("Food")).toBeOnTheScreen()
  })

  test("obeys the lockout on Card display", async () => {
    await renderFoodBoard()
    await touchElement(getButton("Apple"))

    await pressAndroidBack()

    expect(isCardDisplayOpen()).toBe(true)
  })
})

test("no screen has a back gesture", async () => {
  await renderFoodBoard()

  const nativeScreens = screen.UNSAFE_root.findAll(
    ({ type }) => type === "RNSScreen",
  )

  expect(nativeScreens.map(({ props }) => props.gestureEnabled)).toEqual([
    false,
    false,
  ])
})

describe("with pictures only", () => {
  beforeEach(() => renderFoodBoard({ settings: { picturesOnlyOn: true } }))

  test("a tile shows no label", () => {
    expect(screen.queryByText("Apple")).toBeNull()
  })

  test("a tile keeps its accessible name", () => {
    expect(getButton("Apple")).toBeOnTheScreen()
  })
})
