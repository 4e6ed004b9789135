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

async function openFoodBoard(page, settings = {}) {
  await openPreview(page, { board: "sample", settings })
  await tapControl(page, "Food")
}

test("a swipe scrolls the grid", async ({ page }) => {
  await openFoodBoard(page)

  await slideTouch(page, await getCenter(getButton(page, "Juice")), {
    x: 0,
    y: -300,
  })

  await expect(getButton(page, "Pasta")).toBeInViewport()
})

test("a swipe selects nothing", async ({ page }) => {
  await openFoodBoard(page)

  await slideTouch(page, await getCenter(getButton(page, "Juice")), {
    x: 0,
    y: -300,
  })

  expect(await getSpokenTexts(page)).toEqual([])
})

for (const { slideDp, expected } of [
  { slideDp: 8, expected: ["Juice"] },
  { slideDp: 12, expected: [] },
]) {
  test(`a ${slideDp} dp slide speaks [${expected}]`, async ({ page }) => {
    await openFoodBoard(page)

    await slideTouch(page, await getCenter(getButton(page, "Juice")), {
      x: slideDp,
      y: 0,
    })

    expect(await getSpokenTexts(page)).toEqual(expected)
  })
}

test("a 3-second press selects once", async ({ page }) => {
  await openFoodBoard(page)

  await sendTouch(page, "touchStart", [
    await getCenter(getButton(page, "Juice")),
  ])
  await page.waitForTimeout(3000)
  await sendTouch(page, "touchEnd")
  await getButton(page, "Close").waitFor()

  expect(await getSpokenTexts(page)).toEqual(["Juice"])
})

test("a tap selects once with no lockout", async ({ page }) => {
  await openFoodBoard(page, { lockoutMs: 0 })

  await tapControl(page, "Sandwich")

  expect(await getSpokenTexts(page)).toEqual(["Sandwich"])
})

test("a double tap on a category speaks no card", async ({ page }) => {
  await openPreview(page, { board: "sample", settings: { lockoutMs: 2000 } })
  const { x, y } = await getCenter(getButton(page, "Play"))

  await page.touchscreen.tap(x, y)
  await getButton(page, "Slide").waitFor()
  await page.touchscreen.tap(x, y)

  expect(await getSpokenTexts(page)).toEqual([])
})

test("the grid keeps its scroll position under Card display", async ({
  page,
}) => {
  await openFoodBoard(page)
  await tapControl(page, "Pasta")

  await tapControl(page, "Close")

  await expect(getButton(page, "Pasta")).toBeInViewport()
})

test("a one-second hold on the gear does nothing", async ({ page }) => {
  await openPreview(page)

  await getButton(page, "Edit mode").click({ delay: 1000 })
  await page.waitForTimeout(1500)

  await expect(page.getByRole("heading", { name: "Showsay" })).toBeVisible()
})

test("the touch that opens the gate does not press Done", async ({ page }) => {
  await openPreview(page)

  await openEditMode(page)
  await page.waitForTimeout(500)

  await expect(getButton(page, "Done")).toBeVisible()
})
