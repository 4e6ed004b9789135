import { expect } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import {
  getButton,
  listStoredFiles,
  openEditMode,
  openPreview,
} from "@/scripts/previewDriver"

test("a suggested symbol becomes the new card's own SVG file", async ({
  page,
}) => {
  await openPreview(page, { board: "sample" })
  const initialFileNames = await listStoredFiles(page)
  await openEditMode(page)
  await getButton(page, "People").tap()
  await getButton(page, "Add card").tap()

  await page.getByRole("textbox", { name: "Label" }).pressSequentially("apple")
  await getButton(page, "red apple").tap()
  await getButton(page, "Save").tap()

  await expect(getButton(page, "Edit apple")).toBeVisible()
  const fileNames = await listStoredFiles(page)
  expect(
    fileNames.filter((fileName) => !initialFileNames.includes(fileName)),
  ).toEqual([expect.stringMatching(/\.svg$/)])
})
