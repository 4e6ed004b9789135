import { expect } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import { getButton, getSpokenTexts, openPreview } from "@/scripts/previewDriver"

test("a mouse click speaks a card", async ({ page }) => {
  await openPreview(page, { board: "sample", settings: { lockoutMs: 0 } })
  await getButton(page, "Food").click()

  await getButton(page, "Sandwich").click()

  expect(await getSpokenTexts(page)).toEqual(["Sandwich"])
})

test("holding the mouse button on the gear opens Edit mode", async ({
  page,
}) => {
  await openPreview(page)

  await getButton(page, "Edit mode").hover()
  await page.mouse.down()

  await expect(getButton(page, "Add category")).toBeVisible()
})
