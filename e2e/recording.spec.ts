import { expect } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import {
  getButton,
  getSpokenTexts,
  openEditMode,
  openPreview,
  tapControl,
} from "@/scripts/previewDriver"

test("Speak all plays a saved recording in place of that card's speech", async ({
  page,
}) => {
  await openPreview(page, {
    board: "sample",
    settings: { quietSentencesOn: true },
  })
  await openEditMode(page)
  await getButton(page, "Food").tap()
  await getButton(page, "Edit Apple").tap()
  await getButton(page, "Record").tap()
  await expect(page.getByRole("timer")).not.toHaveText("0:00")
  await getButton(page, "Stop").tap()
  await getButton(page, "Play").waitFor()
  await getButton(page, "Save").tap()
  await getButton(page, "Done").tap()

  for (const name of ["Food", "Apple", "Sandwich", "Speak all"])
    await tapControl(page, name)

  // An unplayable recording would add "Apple", and one that never ended would leave the list empty.
  await expect.poll(() => getSpokenTexts(page)).toEqual(["Sandwich"])
})
