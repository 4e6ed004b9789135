import { expect } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import {
  getButton,
  getCenter,
  getSpokenTexts,
  openEditMode,
  openPreview,
  sendTouch,
  slideTouch,
  tapControl,
} from "@/scripts/previewDriver"

const SENTENCE_STEPS = [
  "My day",
  "I want",
  "Close",
  "Back",
  "Food",
  "Juice",
  "Close",
  "Speak all",
]
const EXPECTED_SENTENCE = /^I want,? Juice$/
const LOCKOUT_WAIT_MS = 900
const MAX_TAB_COUNT = 30

function getFocusedName(page) {
  return page.evaluate(() => document.activeElement.ariaLabel)
}

async function focusByTab(page, name) {
  for (
    let tabCount = 0;
    tabCount < MAX_TAB_COUNT && (await getFocusedName(page)) !== name;
    tabCount++
  ) {
    await page.keyboard.press("Tab")
  }
  await expect(getButton(page, name)).toBeFocused()
}

/** Steps the paused clock until `name` is highlighted, touches one fixed point, and repeats inside a row. */
async function selectByScanning(page, name) {
  const highlights = page.getByTestId("scan-highlight")
  await page.clock.runFor(LOCKOUT_WAIT_MS)
  await expect(async () => {
    await page.clock.runFor(500)
    await expect(
      getButton(page, name).getByTestId("scan-highlight"),
    ).toBeInViewport({ timeout: 100 })
  }).toPass({ intervals: [0] })
  const isRowHighlighted = (await highlights.count()) > 1
  await page.touchscreen.tap(200, 700)
  if (isRowHighlighted) await selectByScanning(page, name)
}

test("says a sentence across two categories by keyboard alone", async ({
  page,
}) => {
  await openPreview(page, { board: "sample", settings: { holdMs: 1000 } })

  for (const name of SENTENCE_STEPS) {
    await focusByTab(page, name)
    await page.keyboard.press("Enter")
    await page.waitForTimeout(LOCKOUT_WAIT_MS)
  }

  expect((await getSpokenTexts(page)).at(-1)).toMatch(EXPECTED_SENTENCE)
})

test("says a sentence across two categories by scanning with touches at one point", async ({
  page,
}) => {
  await page.clock.install()
  await openPreview(page, { board: "sample", settings: { scanningOn: true } })
  await page.clock.pauseAt(Date.now() + 60_000)

  for (const name of SENTENCE_STEPS) await selectByScanning(page, name)

  expect((await getSpokenTexts(page)).at(-1)).toMatch(EXPECTED_SENTENCE)
})

test("says a sentence across two categories by pages with touches that slide 25 dp", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openPreview(page, {
    board: "sample",
    settings: { pagesOn: true, slideToleranceOn: true },
  })

  for (const name of [
    "Next page",
    "My day",
    "I want",
    "Close",
    "Back",
    "Previous page",
    "Food",
    "Next page",
    "Juice",
    "Close",
    "Speak all",
  ]) {
    await slideTouch(page, await getCenter(getButton(page, name)), {
      x: 15,
      y: 20,
    })
    await page.waitForTimeout(LOCKOUT_WAIT_MS)
  }

  expect((await getSpokenTexts(page)).at(-1)).toMatch(EXPECTED_SENTENCE)
})

test("a resting second finger does not cancel a sliding touch", async ({
  page,
}) => {
  await openPreview(page, {
    board: "sample",
    settings: { pagesOn: true, slideToleranceOn: true },
  })
  await tapControl(page, "Food")
  const firstFinger = { ...(await getCenter(getButton(page, "Juice"))), id: 0 }
  const secondFinger = { x: firstFinger.x + 40, y: firstFinger.y, id: 1 }

  await sendTouch(page, "touchStart", [firstFinger])
  await sendTouch(page, "touchStart", [firstFinger, secondFinger])
  await sendTouch(page, "touchEnd", [firstFinger])

  expect(await getSpokenTexts(page)).toEqual(["Juice"])
})

test("scanning scrolls the highlighted row into view", async ({ page }) => {
  await openPreview(page, {
    board: "large",
    settings: { scanningOn: true, scanIntervalMs: 1000 },
  })

  await getButton(page, "Category 13").getByTestId("scan-highlight").waitFor()

  await expect(getButton(page, "Category 13")).toBeInViewport({ ratio: 1 })
})

test("holding the gear opens Edit mode while scanning", async ({ page }) => {
  await openPreview(page, { board: "sample", settings: { scanningOn: true } })

  await openEditMode(page)

  await expect(getButton(page, "Done")).toBeVisible()
})

test("Tab follows the layout through a long category", async ({ page }) => {
  await openPreview(page, { board: "large" })
  await tapControl(page, "60 cards")
  await focusByTab(page, "Card 1")

  for (let cardNumber = 2; cardNumber <= 30; cardNumber++) {
    await getButton(page, `Card ${cardNumber}`).waitFor()
    await page.keyboard.press("Tab")
    await expect(getButton(page, `Card ${cardNumber}`)).toBeFocused()
  }
})

test("a keyboard opens Edit mode", async ({ page }) => {
  await openPreview(page)
  await focusByTab(page, "Edit mode")

  await page.keyboard.type("\n".repeat(5))
  await focusByTab(page, "Open")
  await page.keyboard.press("Enter")

  await expect(getButton(page, "Done")).toBeVisible()
})

test("focus returns to the button that opened a dialog", async ({ page }) => {
  await openPreview(page, { board: "sample" })
  await openEditMode(page)
  await focusByTab(page, "Delete Food")
  await page.keyboard.press("Enter")

  await focusByTab(page, "Cancel")
  await page.keyboard.press("Enter")

  await expect(getButton(page, "Delete Food")).toBeFocused()
})

test("Tab reaches no control under Card display", async ({ page }) => {
  await openPreview(page, { board: "sample" })
  await tapControl(page, "Food")
  await tapControl(page, "Apple")

  const focusedNames = new Set()
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    await page.keyboard.press("Tab")
    focusedNames.add(await getFocusedName(page))
  }

  focusedNames.delete(null)
  expect(focusedNames).toEqual(new Set(["Close", "Say Apple again"]))
})
