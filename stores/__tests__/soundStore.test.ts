import { createRecordsStore } from "@/stores/recordsStore"
import { createSoundStore } from "@/stores/soundStore"
import { buildCard } from "@/test/builders"
import { createFakeServices } from "@/test/fakeServices"

const SOUND_DURATION_MS = 1000
const I_WANT = buildCard("I want")
const MORE = buildCard("More", { phrase: "some more" })
const PLEASE = buildCard("Please")
const RECORDED_JUICE = buildCard("Juice", { recordingUri: "juice.m4a" })

let speech, recordingPlayer, recordsStore, soundStore, sound

beforeEach(() => {
  jest.useFakeTimers()
  const services = createFakeServices()
  speech = services.speech
  recordingPlayer = services.recordingPlayer
  speech.output.durationMs = SOUND_DURATION_MS
  recordingPlayer.output.durationMs = SOUND_DURATION_MS
  recordsStore = createRecordsStore(services)
  soundStore = createSoundStore(services, recordsStore)
  sound = soundStore.getState()
})

async function playToEnd(cards) {
  sound.playCards(cards)
  await jest.runAllTimersAsync()
}

async function removeVoices() {
  speech.engine.voices = []
  await sound.refreshVoices()
}

test("reaches the engine in the tick of the selection", () => {
  sound.playCards([PLEASE])

  expect(speech.spokenTexts).toEqual(["Please"])
})

test("joins neighbouring spoken cards into one utterance", async () => {
  await playToEnd([I_WANT, MORE, RECORDED_JUICE, PLEASE])

  expect(speech.spokenTexts).toEqual(["I want some more", "Please"])
})

test("plays speech and recordings one after the other, in sentence order", async () => {
  const timeline = []

  sound.playCards([I_WANT, RECORDED_JUICE, PLEASE])
  for (let index = 0; index < 3; index++) {
    timeline.push({
      speech: speech.output.isPlaying,
      recording: recordingPlayer.output.isPlaying,
    })
    await jest.advanceTimersByTimeAsync(SOUND_DURATION_MS)
  }

  expect(timeline).toEqual([
    { speech: true, recording: false },
    { speech: false, recording: true },
    { speech: true, recording: false },
  ])
})

test("plays a recording with no speech engine", async () => {
  await removeVoices()

  await playToEnd([I_WANT, RECORDED_JUICE])

  expect(recordingPlayer.playedUris).toEqual([
    expect.stringContaining("juice.m4a"),
  ])
})

test("shows no notice for a recorded card with no speech engine", async () => {
  await removeVoices()

  await playToEnd([RECORDED_JUICE])

  expect(soundStore.getState().isNoticeVisible).toBe(false)
})

test("speaks a card whose recording is unplayable", async () => {
  recordingPlayer.isFailing = true

  await playToEnd([RECORDED_JUICE, PLEASE])

  expect(speech.spokenTexts).toEqual(["Juice", "Please"])
})

describe("a new selection", () => {
  test("stops a recording", () => {
    sound.playCards([RECORDED_JUICE])
    sound.playCards([PLEASE])

    expect(recordingPlayer.output.isPlaying).toBe(false)
  })

  test("stops speech", () => {
    sound.playCards([PLEASE])
    sound.playCards([RECORDED_JUICE])

    expect(speech.output.isPlaying).toBe(false)
  })

  test("drops the rest of a sentence", async () => {
    sound.playCards([RECORDED_JUICE, PLEASE])
    await playToEnd([I_WANT])

    expect(speech.spokenTexts).toEqual(["I want"])
  })

  test("is not interrupted by the fallback of the recording before it", async () => {
    recordingPlayer.isFailing = true

    sound.playCards([RECORDED_JUICE])
    await playToEnd([PLEASE])

    expect(speech.spokenTexts).toEqual(["Please"])
  })
})

describe("a scanning cue", () => {
  test("replaces an earlier cue", () => {
    sound.speakCue("Food")
    sound.speakCue("Play")

    expect(speech.spokenTexts).toEqual(["Food", "Play"])
  })

  test.each([
    ["speech", PLEASE],
    ["recording", RECORDED_JUICE],
  ])("does not cut a card's %s short", async (_, card) => {
    sound.playCards([I_WANT])
    sound.playCards([card])
    await jest.advanceTimersByTimeAsync(SOUND_DURATION_MS - 1)

    sound.speakCue("Close")

    expect(speech.spokenTexts).not.toContain("Close")
  })

  test("is spoken once the card has been said", async () => {
    await playToEnd([PLEASE])

    sound.speakCue("Close")

    expect(speech.spokenTexts).toEqual(["Please", "Close"])
  })

  test("shows no notice when it fails", async () => {
    speech.engine.isFailing = true

    sound.speakCue("Food")
    await jest.runAllTimersAsync()

    expect(soundStore.getState().isNoticeVisible).toBe(false)
  })
})

describe("while speech is off", () => {
  beforeEach(() => recordsStore.getState().updateSettings({ speechOn: false }))

  test("a recorded card is silent", async () => {
    await playToEnd([RECORDED_JUICE])

    expect(recordingPlayer.playedUris).toEqual([])
  })

  test("a cue is silent", () => {
    sound.speakCue("Food")

    expect(speech.spokenTexts).toEqual([])
  })

  test("a preview is spoken", () => {
    sound.speakPreview("Hello")

    expect(speech.spokenTexts).toEqual(["Hello"])
  })
})

test("a voice query that timed out does not make speech unavailable", async () => {
  speech.voices = async () => null

  await sound.refreshVoices()

  expect(soundStore.getState().isSpeechUnavailable).toBe(false)
})

test("a finished utterance makes speech available again", async () => {
  speech.engine.isFailing = true
  await playToEnd([PLEASE])
  speech.engine.isFailing = false

  await playToEnd([PLEASE])

  expect(soundStore.getState().isSpeechUnavailable).toBe(false)
})
