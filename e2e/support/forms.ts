import type { Page } from "@playwright/test"

import {
  getButton,
  openEditMode,
  openPreview,
  type PreviewQuery,
} from "@/scripts/previewDriver"

type ImageFile = { mimeType: string; buffer: Buffer }

export function getTextField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true })
}

/** Taps the button named `buttonName` and answers the browser's file chooser with `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: ImageFile[],
) {
  const fileChooser = page.waitForEvent("filechooser")
  await getButton(page, buttonName).tap()
  await (
    await fileChooser
  ).setFiles(files.map((file, index) => ({ ...file, name: `image-${index}` })))
}

export async function openFoodCardList(page: Page, query: PreviewQuery = {}) {
  await openPreview(page, { board: "sample", ...query })
  await openEditMode(page)
  await getButton(page, "Food").tap()
}
