import { expect } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import {
  chooseFiles,
  getTextField,
  openFoodCardList,
} from "@/e2e/support/forms"
import {
  getButton,
  getSpokenTexts,
  listStoredFiles,
  openEditMode,
  openPreview,
  tapControl,
} from "@/scripts/previewDriver"
import { createSyntheticPhoto } from "@/scripts/syntheticPhoto"

async function createPhotoFiles(count: number) {
  const buffer = await createSyntheticPhoto(1)
  return Array.from({ length: count }, () => ({
    mimeType: "image/jpeg",
    buffer,
  }))
}

test("a card made from a photo in an empty app survives a reload", async ({
  page,
}) => {
  await openPreview(page)
  await openEditMode(page)
  await getButton(page, "Add category").tap()
  await getTextField(page, "Name").fill("Food")
  await getButton(page, "Save").tap()
  await getButton(page, "Food").tap()
  await getButton(page, "Add card").tap()
  await chooseFiles(page, "Gallery", await createPhotoFiles(1))
  await getTextField(page, "Label").fill("Apple")
  await getButton(page, "Save").tap()
  await getButton(page, "Done").tap()
  await tapControl(page, "Food")
  await tapControl(page, "Apple")
  expect(await getSpokenTexts(page)).toEqual(["Apple"])

  await page.reload()
  await tapControl(page, "Food")

  await expect(getButton(page, "Apple").locator("img")).toHaveJSProperty(
    "naturalWidth",
    1024,
  )
})

test("ten photo cards take seven taps, from the board and back", async ({
  page,
}) => {
  const photoCount = 10
  await openPreview(page, { board: "sample" })
  await tapControl(page, "Food")
  const previousFileCount = (await listStoredFiles(page)).length
  await page.evaluate(() => {
    globalThis.tapCount = 0
    addEventListener("touchstart", () => (globalThis.tapCount += 1), true)
  })

  await tapControl(page, "Back")
  await openEditMode(page)
  await getButton(page, "Food").tap()
  await chooseFiles(page, "Add several", await createPhotoFiles(photoCount))
  await getTextField(page, `Label for photo ${photoCount}`).waitFor()
  for (let position = 1; position <= photoCount; position++) {
    await expect(
      getTextField(page, `Label for photo ${position}`),
    ).toBeFocused()
    await page.keyboard.insertText(`Snack ${position}`)
    await page.keyboard.press("Enter")
  }
  await getButton(page, "Save").tap()
  await getButton(page, "Done").tap()
  await tapControl(page, "Food")

  await expect(getButton(page, "Apple")).toBeVisible()
  expect(await listStoredFiles(page)).toHaveLength(
    previousFileCount + photoCount,
  )
  expect(await page.evaluate(() => globalThis.tapCount)).toBe(7)
})

test("a rejected Save scrolls the first error into view", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openFoodCardList(page, { fontScale: 2 })
  await getButton(page, "Add card").tap()
  await getTextField(page, "Spoken phrase").fill("a".repeat(201))
  await page.getByRole("switch", { name: "Hide" }).scrollIntoViewIfNeeded()

  await getButton(page, "Save").tap()

  await expect(page.getByText("Add a photo or a symbol")).toBeInViewport()
})

test("a camera denial scrolls into view past an earlier error", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openPreview(page, { fontScale: 2, camera: "denied" })
  await openEditMode(page)
  await getButton(page, "Add category").tap()
  await getButton(page, "Save").tap()

  await getButton(page, "Camera").tap()

  await expect(page.getByText("Camera access is off")).toBeInViewport()
})
