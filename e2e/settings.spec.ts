import { expect, type Page } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import { getButton, openEditMode, openPreview } from "@/scripts/previewDriver"

const PORTRAIT = { width: 390, height: 844 }
const LANDSCAPE = { width: 844, height: 390 }

async function openSettings(page: Page) {
  await openPreview(page, { board: "sample" })
  await openEditMode(page)
  await getButton(page, "Settings").tap()
}

for (const key of ["Space", "Enter"]) {
  test(`${key} toggles a switch`, async ({ page }) => {
    await openSettings(page)
    const stripSwitch = page.getByRole("switch", { name: "Sentence strip" })

    await stripSwitch.press(key)

    await expect(stripSwitch).not.toBeChecked()
  })
}

test("a switch is one focus stop", async ({ page }) => {
  await openSettings(page)

  await page.getByRole("switch", { name: "Sentence strip" }).press("Tab")

  await expect(page.getByRole("switch", { name: "Speech" })).toBeFocused()
})

for (const [orientation, launchSize, rotatedSize] of [
  ["landscape", PORTRAIT, LANDSCAPE],
  ["portrait", LANDSCAPE, PORTRAIT],
] as const) {
  test(`a dropdown at the bottom edge opens on screen after a rotation to ${orientation}`, async ({
    page,
  }) => {
    await page.setViewportSize(launchSize)
    await openSettings(page)
    await page.setViewportSize(rotatedSize)
    const dropdown = page.getByRole("combobox", { name: "Language" })
    const options = page.getByRole("dialog").getByRole("radio")

    // The rotation remounts the dropdown at a time that the test cannot observe.
    await expect(async () => {
      await dropdown.evaluate((button) => button.scrollIntoView(false))
      await dropdown.tap()
      await expect(options.first()).toBeVisible({ timeout: 5000 })
    }).toPass()

    await expect(options.first()).toBeInViewport({ ratio: 0.9 })
    await options.last().scrollIntoViewIfNeeded()
    await expect(options.last()).toBeInViewport({ ratio: 0.9 })
  })
}
