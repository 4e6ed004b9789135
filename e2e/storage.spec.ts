import { expect } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import {
  getButton,
  listStoredFiles,
  openEditMode,
  openPreview,
} from "@/scripts/previewDriver"

async function fillCategoryForm(page, query) {
  await openPreview(page, query)
  await openEditMode(page)
  await getButton(page, "Add category").tap()
  await page.getByRole("textbox", { name: "Name" }).fill("Garden")
}

async function saveCategory(page) {
  await getButton(page, "Save").tap()
  await getButton(page, "Edit Garden").waitFor()
}

async function addCategoryWithPhoto(page, query = {}) {
  await fillCategoryForm(page, { camera: "sample", ...query })
  await getButton(page, "Camera").tap()
  await page.locator("img:visible").first().waitFor()
  await saveCategory(page)
}

function deleteDatabaseEntry(key) {
  return new Promise((resolve) => {
    indexedDB.open("showsay").onsuccess = ({ target }) => {
      const transaction = target.result.transaction("board", "readwrite")
      transaction.objectStore("board").delete(key)
      transaction.oncomplete = () => resolve(null)
    }
  })
}

test("shows a saved photo after a reload", async ({ page }) => {
  await addCategoryWithPhoto(page)

  await page.reload()

  await expect(getButton(page, "Garden").locator("img")).not.toHaveJSProperty(
    "naturalWidth",
    0,
  )
})

test("shows the placeholder for a photo whose file is missing", async ({
  page,
}) => {
  await addCategoryWithPhoto(page)
  const [fileName] = await listStoredFiles(page)
  await page.evaluate(deleteDatabaseEntry, fileName)

  await page.reload()

  await expect(
    getButton(page, "Garden").getByText("G", { exact: true }),
  ).toBeVisible()
})

test("does not persist the changes to a seeded board", async ({ page }) => {
  await addCategoryWithPhoto(page, { board: "sample" })

  await openPreview(page)

  await expect(page.getByText("No categories yet")).toBeVisible()
})

test("saves a category without a picture when storage is full", async ({
  page,
}) => {
  await fillCategoryForm(page, { storage: "full" })
  await saveCategory(page)

  await page.reload()

  await expect(getButton(page, "Garden")).toBeVisible()
})
