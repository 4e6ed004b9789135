import { expect, type Page } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import {
  getButton,
  getSpokenTexts,
  listStoredFiles,
  openEditMode,
  openPreview,
  tapControl,
} from "@/scripts/previewDriver"
import {
  buildBoard,
  buildDataUri,
  buildObz,
  buildPng,
  SVG_TEXT,
} from "@/test/openBoardFiles"

const EXTERNAL_URL = "https://symbols.invalid/picture.png"
const FOREIGN_ARCHIVE = buildObz({
  "drinks.obf": buildBoard(
    "Drinks",
    ["Tea", "Cocoa", "Lemonade"].map((label, index) => ({
      label,
      image_id: index,
    })),
    {
      images: [
        { id: 0, path: "tea.png" },
        {
          id: 1,
          data: buildDataUri(
            SVG_TEXT.replace("<path", `<image href="${EXTERNAL_URL}"/><path`),
          ),
        },
        { id: 2, url: EXTERNAL_URL },
      ],
    },
  ),
  "tea.png": buildPng(),
})

async function openBackupScreen(page: Page, query = {}) {
  await openPreview(page, query)
  await openEditMode(page)
  await getButton(page, "Settings").tap()
  await getButton(page, "Backup and print").tap()
}

async function pickFile(page: Page, buttonName: string, file) {
  const fileChooser = page.waitForEvent("filechooser")
  await getButton(page, buttonName).tap()
  await (await fileChooser).setFiles(file)
}

test("restores a downloaded backup on an empty device", async ({ page }) => {
  await openBackupScreen(page, { board: "sample" })
  const expectedFileNames = (await listStoredFiles(page)).sort()
  const download = page.waitForEvent("download")
  await getButton(page, "Save backup").tap()
  const backupPath = await (await download).path()

  await openBackupScreen(page)
  await pickFile(page, "Restore backup", backupPath)
  await getButton(page, "Replace board").tap()

  await expect(page.getByText("Backup restored")).toBeVisible()
  expect((await listStoredFiles(page)).sort()).toEqual(expectedFileNames)
})

test("imports a usable board without fetching its URLs", async ({ page }) => {
  await openBackupScreen(page)
  await getButton(page, "Import boards").tap()
  await pickFile(page, "Choose file", {
    name: FOREIGN_ARCHIVE.name,
    mimeType: "application/zip",
    buffer: Buffer.from(FOREIGN_ARCHIVE.bytes),
  })
  await getButton(page, "Import 1 board").tap()
  await getButton(page, "Show categories").tap()
  await tapControl(page, "Done")
  await tapControl(page, "Drinks")

  await expect(getButton(page, "Tea").locator("img")).toHaveJSProperty(
    "naturalWidth",
    1,
  )
  await expect(
    getButton(page, "Cocoa").getByTestId("svg-picture"),
  ).toBeVisible()
  await expect(
    getButton(page, "Lemonade").getByTestId("letter-placeholder"),
  ).toBeVisible()
  await tapControl(page, "Lemonade")
  expect(await getSpokenTexts(page)).toEqual(["Lemonade"])
})
