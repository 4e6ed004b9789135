import { createAudioPlayer } from "expo-audio"

import { createDeviceRecordingPlayer } from "@/services/device/recordingPlayer"

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn() }))

const URI = "file:///images/apple.m4a"
let recordingPlayer
let nativePlayer

function mockNextPlayer() {
  const player = {
    play: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener(_eventName, listener) {
      player.sendStatus = listener
      return { remove() {} }
    },
  }
  createAudioPlayer.mockReturnValue(player)
  return player
}

beforeEach(() => {
  jest.useFakeTimers()
  recordingPlayer = createDeviceRecordingPlayer()
  nativePlayer = mockNextPlayer()
})

test.each([
  ["plays to its end", [{ didJustFinish: true }], "finished"],
  [
    "cannot be decoded",
    [{ playing: true, currentTime: 1 }, { error: "Source error" }],
    "failed",
  ],
  ["sends no status", [], "failed"],
  ["never stops buffering", [{ playing: true, currentTime: 0 }], "failed"],
  ["is paused by the system", [{ playing: true, currentTime: 1 }], "stopped"],
])(
  "reports the outcome of a recording that %s",
  async (_, statuses, expectedOutcome) => {
    const outcome = recordingPlayer.play(URI)

    statuses.forEach((status) => nativePlayer.sendStatus(status))
    jest.runAllTimers()

    expect(await outcome).toBe(expectedOutcome)
  },
)

test("lets a recording of 15 s play to its end", async () => {
  const outcome = recordingPlayer.play(URI)

  for (let currentTime = 0.5; currentTime <= 15; currentTime += 0.5) {
    jest.advanceTimersByTime(500)
    nativePlayer.sendStatus({ playing: true, currentTime })
  }
  nativePlayer.sendStatus({ didJustFinish: true })

  expect(await outcome).toBe("finished")
})

test("reports a failure when the audio session cannot be activated", async () => {
  nativePlayer.play.mockImplementation(() => {
    throw new Error("session activation failed")
  })

  expect(await recordingPlayer.play(URI)).toBe("failed")
})

test("releases the previous player when the next recording starts", () => {
  recordingPlayer.play(URI)
  const nextPlayer = mockNextPlayer()

  recordingPlayer.play(URI)

  expect(nativePlayer.release).toHaveBeenCalledTimes(1)
  expect(nextPlayer.release).not.toHaveBeenCalled()
})

test("ignores a late status of a replaced player", async () => {
  recordingPlayer.play(URI)
  const nextPlayer = mockNextPlayer()
  const outcome = recordingPlayer.play(URI)

  nativePlayer.sendStatus({ error: "released" })
  nextPlayer.sendStatus({ didJustFinish: true })

  expect(await outcome).toBe("finished")
})

test("keeps the audio session active for the speech that follows", () => {
  recordingPlayer.play(URI)

  expect(createAudioPlayer.mock.lastCall[1]).toEqual({
    keepAudioSessionActive: true,
  })
})

test("opens the file without its cache query", () => {
  recordingPlayer.play(`${URI}?v=3`)

  expect(createAudioPlayer.mock.lastCall[0]).toEqual({ uri: URI })
})
