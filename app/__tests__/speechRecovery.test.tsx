import { buildCard, buildFoodRecords } from "@/test/builders"
import { openEditMode, pressButton, tapControl } from "@/test/interactions"
import { setAppState } from "@/test/platformEvents"
import { renderApp } from "@/test/renderApp"

let speech

beforeEach(async () => {
  const cards = [buildCard("Help", { isQuick: true })]
  speech = (await renderApp(buildFoodRecords({ cards }))).speech
  jest.spyOn(speech, "recoverEngine")
})

async function loseEngineInBackground() {
  await setAppState("background")
  speech.engine.isFailing = true
  await setAppState("active")
}

test("a lost engine is recovered on Home", async () => {
  await loseEngineInBackground()

  expect(speech.recoverEngine).toHaveBeenCalledTimes(1)
})

test("recovery, which can reload the app, waits until Edit mode has closed", async () => {
  await openEditMode()
  await loseEngineInBackground()
  expect(speech.recoverEngine).not.toHaveBeenCalled()

  await pressButton("Done")

  expect(speech.recoverEngine).toHaveBeenCalledTimes(1)
})

test("recovery waits until Card display has closed", async () => {
  await tapControl("Help")
  await loseEngineInBackground()
  expect(speech.recoverEngine).not.toHaveBeenCalled()

  await tapControl("Close")

  expect(speech.recoverEngine).toHaveBeenCalledTimes(1)
})
