import { reloadAppAsync } from "expo"
import { setAudioModeAsync } from "expo-audio"
import { Platform } from "react-native"

import { createDeviceSpeech } from "@/services/device/speech"
import {
  buildEngineVoice,
  deferVoiceQuery,
  engine,
  getUtterances,
  resetEngine,
  SPEECH_OPTIONS,
} from "@/test/mockSpeechEngine"

jest.mock("expo-speech")
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  reloadAppAsync: jest.fn(),
}))
jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn() }))
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
}))

let speech

beforeEach(() => {
  resetEngine()
  speech = createDeviceSpeech()
})

async function speakAfterVoiceQuery(options) {
  await speech.voices()
  speech.speak("Apple", { ...SPEECH_OPTIONS, ...options })
  return getUtterances()[0]
}

async function failVoiceQuery() {
  engine.getAvailableVoicesAsync.mockRejectedValueOnce(new Error("not bound"))
  await expect(speech.voices()).rejects.toThrow("not bound")
}

test("speech is audible with the iPhone's silent switch on", async () => {
  await speech.voices()

  expect(setAudioModeAsync.mock.calls).toEqual(
    Platform.select({
      ios: [
        [
          {
            playsInSilentMode: true,
            interruptionMode: "mixWithOthers",
            allowsRecording: false,
          },
        ],
      ],
      android: [],
    }),
  )
})

test("a saved voice is used", async () => {
  const { voice } = await speakAfterVoiceQuery({ voiceId: "daniel" })

  expect(voice).toBe("daniel")
})

test("a saved voice that has been removed falls back to the default", async () => {
  await speech.voices()
  engine.getAvailableVoicesAsync.mockResolvedValue([buildEngineVoice("karen")])

  const { voice } = await speakAfterVoiceQuery({ voiceId: "daniel" })

  expect(voice).toBeUndefined()
})

test.each([
  ["network", "en-us-x-sfg-network"],
  ["sound effect", "com.apple.speech.synthesis.voice.Bells"],
])("%s voices are not offered", async (_, identifier) => {
  engine.getAvailableVoicesAsync.mockResolvedValue([
    buildEngineVoice(identifier),
    buildEngineVoice("en-us-x-sfg-local"),
  ])

  expect(await speech.voices()).toMatchObject([{ id: "en-us-x-sfg-local" }])
})

test("a name that repeats the id counts as no name", async () => {
  engine.getAvailableVoicesAsync.mockResolvedValue([
    buildEngineVoice("en-gb-x-gba-local"),
    buildEngineVoice("com.apple.voice.compact.en-GB.Daniel", {
      name: "Daniel",
    }),
  ])

  expect(await speech.voices()).toMatchObject([
    { name: null },
    { name: "Daniel" },
  ])
})

test("a voice query that hangs resolves as unknown after 5 s", async () => {
  deferVoiceQuery()
  const voices = speech.voices()

  await jest.advanceTimersByTimeAsync(5000)

  expect(await voices).toBeNull()
})

test.each([
  ["en-GB", { ios: "en-GB", android: undefined }],
  ["de-GB", { ios: "de", android: "de" }],
  ["pl", { ios: "pl", android: "pl" }],
])(
  "the default voice follows the app language %s",
  async (languageTag, expected) => {
    const { language } = await speakAfterVoiceQuery({ languageTag })

    expect(language).toBe(expected[Platform.OS])
  },
)

test.each([
  [0.5, { ios: 0.5, android: 0.5 }],
  [1, { ios: 1, android: 1 }],
  [1.5, { ios: 1.15, android: 1.5 }],
])(
  "the rate %d is converted to the platform's scale",
  async (rate, expected) => {
    const utterance = await speakAfterVoiceQuery({ rate })

    expect(utterance.rate).toBeCloseTo(expected[Platform.OS])
  },
)

test("recovery reloads the app once after Android has shut the engine down", async () => {
  await speech.voices()
  await failVoiceQuery()

  speech.recoverEngine()
  speech.recoverEngine()

  expect(reloadAppAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  )
})

test("a failed utterance also reveals an engine that has been shut down", async () => {
  await speakAfterVoiceQuery()
  engine.getAvailableVoicesAsync.mockRejectedValue(new Error("not bound"))
  await jest.runAllTimersAsync()

  speech.recoverEngine()

  expect(reloadAppAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  )
})

test("recovery does not reload for an engine that has never answered", async () => {
  await failVoiceQuery()

  speech.recoverEngine()

  expect(reloadAppAsync).not.toHaveBeenCalled()
})

test("recovery does not reload for an engine that answers again", async () => {
  await speech.voices()
  await failVoiceQuery()
  await speech.voices()

  speech.recoverEngine()

  expect(reloadAppAsync).not.toHaveBeenCalled()
})
