import { screen } from "@testing-library/react-native"

import { buildCard, buildFoodRecords } from "@/test/builders"
import { openForm } from "@/test/forms"
import { advanceTime, getButton, pressButton } from "@/test/interactions"
import { setAppState } from "@/test/platformEvents"

const NEW_RECORDING_URI = "cache://recording-1.m4a"
const PROMPT_DURATION_MS = 5000

function renderCardForm(recordingUri = null) {
  const cards = [buildCard("Apple", { recordingUri })]
  return openForm(["Food", "Edit Apple"], buildFoodRecords({ cards }))
}

function delayRecorderStart(recorder) {
  const { startRecording } = recorder
  recorder.startRecording = jest.fn(async () => {
    await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS))
    return startRecording()
  })
}

test("the timer shows the elapsed time", async () => {
  await renderCardForm()
  await pressButton("Record")

  await advanceTime(7000)

  expect(screen.getByRole("timer")).toHaveTextContent("0:07")
})

test.each([
  [14_999, true],
  [15_000, false],
])(
  "after %d ms the recorder's isRecording is %s",
  async (elapsedMs, isRecording) => {
    const { recorder } = await renderCardForm()
    await pressButton("Record")

    await advanceTime(elapsedMs)

    expect(recorder.isRecording).toBe(isRecording)
  },
)

test.each([
  ["Stop", () => pressButton("Stop")],
  ["the time limit", () => advanceTime(15_000)],
  ["going to the background", () => setAppState("background")],
])("a recording that is ended by %s can be played", async (_, endRecording) => {
  const { recordingPlayer } = await renderCardForm()
  await pressButton("Record")
  await endRecording()

  await pressButton("Play")

  expect(recordingPlayer.playedUris).toEqual([NEW_RECORDING_URI])
})

test("Record stops the speech in progress", async () => {
  const { speech } = await renderCardForm()
  speech.output.durationMs = 60_000
  speech.speak("Apple", {})

  await pressButton("Record")

  expect(speech.output.isPlaying).toBe(false)
})

test("a double tap on Record opens the microphone once", async () => {
  const { recorder } = await renderCardForm()
  delayRecorderStart(recorder)

  await pressButton("Record")
  await pressButton("Record")

  expect(recorder.startRecording).toHaveBeenCalledTimes(1)
})

test("Android's permission prompt, which backgrounds the app, does not end the recording", async () => {
  const { recorder } = await renderCardForm()
  delayRecorderStart(recorder)
  await pressButton("Record")

  await setAppState("background")
  await setAppState("active")
  await advanceTime(PROMPT_DURATION_MS)

  expect(recorder.isRecording).toBe(true)
})

describe.each([
  ["while recording", PROMPT_DURATION_MS],
  ["during the permission prompt", 0],
])("unmounting %s", (_, elapsedMs) => {
  let services

  beforeEach(async () => {
    services = await renderCardForm()
    jest.spyOn(services.temporaryFiles, "deleteFile")
    delayRecorderStart(services.recorder)
    await pressButton("Record")
    await advanceTime(elapsedMs)
    screen.unmount()
    await advanceTime(PROMPT_DURATION_MS)
  })

  test("releases the microphone", () => {
    expect(services.recorder.isRecording).toBe(false)
  })

  test("deletes the file", () => {
    expect(services.temporaryFiles.deleteFile).toHaveBeenCalledWith(
      NEW_RECORDING_URI,
    )
  })
})

describe("with a stored recording", () => {
  let services

  beforeEach(async () => {
    services = await renderCardForm("apple.m4a")
  })

  test("Redo replaces it", async () => {
    await pressButton("Redo")
    await pressButton("Stop")
    await pressButton("Play")

    expect(services.recordingPlayer.playedUris).toEqual([NEW_RECORDING_URI])
  })

  test("a failed Redo keeps it", async () => {
    services.recorder.stopError = "recordingFailed"

    await pressButton("Redo")
    await pressButton("Stop")
    await pressButton("Play")

    expect(services.recordingPlayer.playedUris).toEqual([
      expect.stringContaining("apple.m4a"),
    ])
  })

  test("removing it offers Record again", async () => {
    await pressButton("Remove recording")

    expect(getButton("Record")).toBeOnTheScreen()
  })

  test.each(["Stop playing", "Remove recording", "Cancel"])(
    "%s ends its playback",
    async (buttonName) => {
      const { output } = services.recordingPlayer
      output.durationMs = 10_000
      await pressButton("Play")

      await pressButton(buttonName)

      expect(output.isPlaying).toBe(false)
    },
  )

  test("a failed playback is explained", async () => {
    services.recordingPlayer.isFailing = true

    await pressButton("Play")

    expect(
      screen.getByText(/This recording cannot be played/),
    ).toBeOnTheScreen()
  })
})

test.each([
  ["recordingTooShort", /That was too short/],
  ["recordingFailed", /The recording did not work/],
  ["storageFull", /Not enough space to record/],
])("the error %s is explained", async (error, expectedMessage) => {
  const { recorder } = await renderCardForm()
  recorder.stopError = error

  await pressButton("Record")
  await pressButton("Stop")

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

describe("when the microphone is denied", () => {
  let services

  beforeEach(async () => {
    services = await renderCardForm()
    services.recorder.startError = "microphoneDenied"
    await pressButton("Record")
  })

  test("the denial is explained", () => {
    expect(screen.getByText(/^Microphone access is off/)).toBeOnTheScreen()
  })

  test("Open settings opens the system settings", async () => {
    await pressButton("Open settings")

    expect(services.system.openAppSettings).toHaveBeenCalledTimes(1)
  })
})
