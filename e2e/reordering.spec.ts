import { expect } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import {
  getButton,
  getCenter,
  moveTouch,
  openEditMode,
  openPreview,
  sendTouch,
  slideTouch,
  tapControl,
} from "@/scripts/previewDriver"

const LAYOUT_SETTLE_MS = 600
const BOTTOM_EDGE_Y = 750

function getHandle(page, name) {
  return getButton(page, `Reorder ${name}`)
}

async function startDrag(page, name, end) {
  await page.waitForTimeout(LAYOUT_SETTLE_MS)
  const start = await getCenter(getHandle(page, name))
  await sendTouch(page, "touchStart", [start])
  await moveTouch(page, start, { ...start, ...end }, 20)
  await page.waitForTimeout(LAYOUT_SETTLE_MS)
}

async function dropItem(page) {
  await sendTouch(page, "touchEnd")
  await page.waitForTimeout(LAYOUT_SETTLE_MS)
}

function getTiles(page, namePattern) {
  return page.getByRole("button", { name: namePattern })
}

test("a dragged category has its new position on Home", async ({ page }) => {
  await openPreview(page, { board: "sample" })
  await openEditMode(page)

  await startDrag(page, "Food", await getCenter(getHandle(page, "Play")))
  await dropItem(page)
  await getButton(page, "Done").tap()

  await expect(getTiles(page, /Food|Feelings|Play|School/)).toHaveText([
    "Feelings",
    "Play",
    "Food",
    "School",
  ])
})

test("a neighbour makes way during a drag", async ({ page }) => {
  await openPreview(page, { board: "sample" })
  await openEditMode(page)
  const firstRowY = (await getCenter(getHandle(page, "Food"))).y

  await startDrag(page, "Food", await getCenter(getHandle(page, "Play")))

  expect((await getCenter(getHandle(page, "Feelings"))).y).toBeCloseTo(
    firstRowY,
    0,
  )
})

test("a dragged card has its new position on the board", async ({ page }) => {
  await openPreview(page, { board: "sample" })
  await openEditMode(page)
  await getButton(page, "Food").tap()

  await startDrag(page, "Cookie", await getCenter(getHandle(page, "Apple")))
  await dropItem(page)
  await getButton(page, "Done").tap()
  await tapControl(page, "Food")

  await expect(getTiles(page, /Apple|Sandwich|Juice|Cookie/)).toHaveText([
    "Cookie",
    "Apple",
    "Sandwich",
    "Juice",
  ])
})

test("a drag at the bottom edge carries a category past several screens", async ({
  page,
}) => {
  await openPreview(page, { board: "large" })
  await openEditMode(page)

  await startDrag(page, "12 cards", { y: BOTTOM_EDGE_Y })
  await expect(getHandle(page, "Category 50")).toBeInViewport({
    timeout: 60_000,
  })
  await page.waitForTimeout(2 * LAYOUT_SETTLE_MS)
  await dropItem(page)
  await getHandle(page, "12 cards").press("Enter")

  await expect(page.getByText("Position 50 of 50")).toBeVisible()
})

test("a swipe beside the handle scrolls the list", async ({ page }) => {
  await openPreview(page, { board: "large" })
  await openEditMode(page)

  await slideTouch(page, await getCenter(getButton(page, "Category 7")), {
    x: 0,
    y: -400,
  })

  await expect(getHandle(page, "12 cards")).not.toBeInViewport()
})

test("a new category is scrolled into view", async ({ page }) => {
  await openPreview(page, { board: "large" })
  await openEditMode(page)
  await getButton(page, "Add category").tap()

  await page.getByRole("textbox", { name: "Name" }).fill("Animals")
  await getButton(page, "Save").tap()

  await expect(getHandle(page, "Animals")).toBeInViewport()
})
