import { Platform } from "react-native"

import { createDeviceSpeech } from "@/services/device/speech"
import {
  deferVoiceQuery,
  engine,
  getEngineCalls,
  getUtterances,
  resetEngine,
  SPEECH_OPTIONS,
} from "@/test/mockSpeechEngine"

jest.mock("expo-speech")
jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn() }))

const START_TIMEOUT_MS = 3000
let speech

beforeEach(() => {
  resetEngine()
  speech = createDeviceSpeech()
})

test("200 selections give 200 utterances, each stopping the one before", async () => {
  const texts = Array.from({ length: 200 }, (_, index) => `Card ${index}`)
  await speech.voices()

  texts.forEach((text) => speech.speak(text, SPEECH_OPTIONS))
  getUtterances().at(-1).onStart()
  await jest.runAllTimersAsync()

  expect(getEngineCalls()).toEqual(texts.flatMap((text) => ["stop", text]))
})

test.each([
  ["I", "i"],
  ["I want", "I want"],
  ["TV", "TV"],
])(
  'a lone "I" is not read as "capital I": %s is sent as %s',
  (text, expectedText) => {
    speech.speak(text, SPEECH_OPTIONS)

    expect(getUtterances()[0].text).toBe(expectedText)
  },
)

test("a long utterance finishes without a retry", async () => {
  const outcome = speech.speak("Apple", SPEECH_OPTIONS)

  getUtterances()[0].onStart()
  await jest.advanceTimersByTimeAsync(60_000)
  getUtterances()[0].onDone()

  expect(await outcome).toBe("finished")
  expect(getUtterances()).toHaveLength(1)
})

test("an utterance that never starts is retried once, with the default voice", async () => {
  speech.speak("Apple", { ...SPEECH_OPTIONS, voiceId: "daniel" })

  await jest.runAllTimersAsync()

  expect(getUtterances()).toMatchObject([
    { text: "Apple", voice: "daniel" },
    { text: "Apple", voice: undefined },
  ])
})

test("an utterance whose retry never starts is reported", async () => {
  const outcome = speech.speak("Apple", SPEECH_OPTIONS)

  await jest.advanceTimersByTimeAsync(2 * START_TIMEOUT_MS)

  expect(await outcome).toBe("failed")
})

test("an engine error is retried at once", async () => {
  const outcome = speech.speak("Apple", SPEECH_OPTIONS)

  getUtterances()[0].onError(new Error("synthesis failed"))
  getUtterances()[1].onDone()

  expect(await outcome).toBe("finished")
})

test("an exception of the engine is reported as a failure", async () => {
  engine.speak.mockImplementation(() => {
    throw new Error("module unavailable")
  })

  expect(await speech.speak("Apple", SPEECH_OPTIONS)).toBe("failed")
})

test("speech comes back when the engine does", async () => {
  speech.speak("Apple", SPEECH_OPTIONS)
  await jest.runAllTimersAsync()

  const outcome = speech.speak("Juice", SPEECH_OPTIONS)
  getUtterances().at(-1).onDone()

  expect(await outcome).toBe("finished")
})

test("a replaced utterance resolves as stopped", async () => {
  const outcome = speech.speak("Apple", SPEECH_OPTIONS)

  speech.speak("Juice", SPEECH_OPTIONS)

  expect(await outcome).toBe("stopped")
})

test("a stopped utterance is not retried", async () => {
  speech.speak("Apple", SPEECH_OPTIONS)

  speech.stop()
  await jest.runAllTimersAsync()

  expect(getEngineCalls()).toEqual(["stop", "Apple", "stop"])
})

test.each(["onDone", "onStopped", "onError"])(
  "a late %s of a replaced utterance is ignored",
  async (eventName) => {
    const handleOutcome = jest.fn()
    speech.speak("Apple", SPEECH_OPTIONS)
    speech.speak("Juice", SPEECH_OPTIONS).then(handleOutcome)

    getUtterances()[0][eventName]()
    await jest.advanceTimersByTimeAsync(0)

    expect(handleOutcome).not.toHaveBeenCalled()
    expect(getUtterances()).toHaveLength(2)
  },
)

describe("while the first voice query is pending", () => {
  let answerVoiceQuery

  beforeEach(() => {
    answerVoiceQuery = deferVoiceQuery()
    speech.voices()
  })

  test("a voice query that hangs blocks nothing", () => {
    speech.speak("Apple", SPEECH_OPTIONS)

    expect(getEngineCalls()).toEqual(["stop", "Apple"])
  })

  test("a single utterance is not repeated once the engine is ready", async () => {
    speech.speak("Apple", SPEECH_OPTIONS)

    await answerVoiceQuery()

    expect(getEngineCalls()).toEqual(["stop", "Apple"])
  })

  test("Android's queue is reduced to the latest utterance once the engine is ready", async () => {
    speech.speak("Apple", SPEECH_OPTIONS)
    speech.speak("Juice", SPEECH_OPTIONS)
    jest.clearAllMocks()

    await answerVoiceQuery()

    expect(getEngineCalls()).toEqual(
      Platform.select({ android: ["stop", "Juice"], ios: [] }),
    )
  })
})
