import { screen } from "@testing-library/react-native"

import { createFakeSpeech } from "@/dev/fakeSpeech"
import { buildCard, buildFoodRecords } from "@/test/builders"
import { getButton, tapControl } from "@/test/interactions"
import { renderApp } from "@/test/renderApp"

const NOTICE = "Speech unavailable on this device"

async function renderBoard(recordOptions, overrides) {
  const services = await renderApp(buildFoodRecords(recordOptions), overrides)
  await tapControl("Food")
  return services
}

test.each([
  ["its phrase if it has one", "I want an apple", "I want an apple"],
  ["its label otherwise", "", "Apple"],
])("a card speaks %s", async (_, phrase, expectedText) => {
  const { speech } = await renderBoard({
    cards: [buildCard("Apple", { phrase })],
  })

  await tapControl("Apple")

  expect(speech.spokenTexts).toEqual([expectedText])
})

test("a card speaks with the saved settings", async () => {
  const { speech } = await renderBoard({
    settings: { voiceId: "fake-de-de", speechRate: 0.7, language: "de" },
  })

  await tapControl("Apple")

  expect(speech.lastOptions).toEqual({
    voiceId: "fake-de-de",
    rate: 0.7,
    languageTag: "de",
  })
})

test("a card is silent while speech is off", async () => {
  const { speech } = await renderBoard({ settings: { speechOn: false } })

  await tapControl("Apple")

  expect(speech.spokenTexts).toEqual([])
})

test("a card with a recording plays it in place of speech", async () => {
  const { speech, recordingPlayer } = await renderBoard({
    cards: [buildCard("Apple", { recordingUri: "apple.m4a" })],
  })

  await tapControl("Apple")

  expect(recordingPlayer.playedUris).toEqual([
    expect.stringContaining("apple.m4a"),
  ])
  expect(speech.spokenTexts).toEqual([])
})

test("a new selection stops the speech in progress", async () => {
  const { speech } = await renderBoard()
  const speak = jest.spyOn(speech, "speak")
  speech.output.durationMs = 60_000
  await tapControl("Apple")
  await tapControl("Close")

  await tapControl("Juice")

  await expect(speak.mock.results[0].value).resolves.toBe("stopped")
})

test("a card speaks while the voice query hangs", async () => {
  const speech = createFakeSpeech()
  speech.voices = () => new Promise(() => {})
  await renderBoard({}, { speech })

  await tapControl("Apple")

  expect(speech.spokenTexts).toEqual(["Apple"])
})

test("an utterance that fails shows the notice", async () => {
  const { speech } = await renderBoard()
  speech.engine.isFailing = true

  await tapControl("Apple")

  expect(screen.getByText(NOTICE)).toBeOnTheScreen()
})

describe.each([
  ["has no voices", { voices: [] }],
  ["throws", { isFailing: true }],
])("when the engine %s", (_, engineState) => {
  let speech

  beforeEach(async () => {
    speech = createFakeSpeech(engineState)
    await renderBoard({}, { speech })
  })

  test("the card is shown silently", async () => {
    await tapControl("Apple")

    expect(getButton("Say Apple again")).toBeOnTheScreen()
    expect(speech.spokenTexts).toEqual([])
  })

  test("the notice waits for the first selection", async () => {
    expect(screen.queryByText(NOTICE)).toBeNull()

    await tapControl("Apple")

    expect(screen.getByText(NOTICE)).toBeOnTheScreen()
  })

  test("the notice appears only once per launch", async () => {
    await tapControl("Apple")
    await tapControl("OK")
    await tapControl("Close")

    await tapControl("Juice")

    expect(screen.queryByText(NOTICE)).toBeNull()
  })

  test("the first tap after the engine's return is spoken", async () => {
    await tapControl("Apple")
    await tapControl("Close")
    Object.assign(speech.engine, createFakeSpeech().engine)

    await tapControl("Juice")

    expect(speech.spokenTexts).toEqual(["Juice"])
  })
})
