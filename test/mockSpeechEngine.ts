import * as ExpoSpeech from "expo-speech"

// For test files that call `jest.mock("expo-speech")`.
export const engine = jest.mocked(ExpoSpeech)

export const SPEECH_OPTIONS = { voiceId: null, rate: 1, languageTag: "en-GB" }

export function buildEngineVoice(identifier: string, fields = {}) {
  return { identifier, name: identifier, language: "en-GB", ...fields }
}

/** Leaves an engine that has the one voice "daniel" and sends no event by itself. */
export function resetEngine(): void {
  jest.useFakeTimers()
  jest.clearAllTimers()
  jest.clearAllMocks()
  engine.speak.mockReset()
  engine.stop.mockResolvedValue()
  engine.getAvailableVoicesAsync.mockResolvedValue([buildEngineVoice("daniel")])
}

/** Makes the voice query hang until the returned function is called. */
export function deferVoiceQuery() {
  let resolveQuery
  engine.getAvailableVoicesAsync.mockReturnValue(
    new Promise((resolve) => (resolveQuery = resolve)),
  )
  return async () => {
    resolveQuery([buildEngineVoice("daniel")])
    await jest.advanceTimersByTimeAsync(0)
  }
}

/** Returns the text, options and event callbacks of each `speak` call. */
export function getUtterances() {
  return engine.speak.mock.calls.map(([text, options]) => ({
    text,
    ...options,
  }))
}

/** Returns "stop" or the spoken text for each call to the engine, in call order. */
export function getEngineCalls(): string[] {
  const calls = [
    ...engine.stop.mock.invocationCallOrder.map((order) => [order, "stop"]),
    ...engine.speak.mock.invocationCallOrder.map((order, index) => [
      order,
      engine.speak.mock.calls[index][0],
    ]),
  ]
  return calls
    .sort(([first], [second]) => first - second)
    .map(([, call]) => call)
}
