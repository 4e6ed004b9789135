import { expect, type Page } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import { getButton, openEditMode, openPreview } from "@/scripts/previewDriver"

const CSS_PIXELS_PER_MM = 96 / 25.4

/** Prints the edge-case board, then replaces the preview in `page` with the printed document. */
async function openPrintedDocument(page: Page, cardSize: string) {
  await openPreview(page, { board: "edgeCases" })
  await openEditMode(page)
  await getButton(page, "Settings").tap()
  await getButton(page, "Backup and print").tap()
  await getButton(page, "Print cards").tap()
  await page.getByRole("radio", { name: cardSize }).tap()
  const summary = await page.getByText(/cards · \d+ pages/).textContent()
  await getButton(page, "Print or save PDF").tap()
  await getButton(page, "Print anyway").tap()
  const html = await page.locator("#print-frame").getAttribute("srcdoc")

  await page.goto("about:blank")
  await page.setContent(html!)
  return { summary }
}

// Medium cards make the tallest grid, and Letter is the shorter paper.
test("renders as many PDF pages as the screen states", async ({ page }) => {
  const { summary } = await openPrintedDocument(page, "Medium")

  const pdf = await page.pdf({ format: "Letter" })

  const pageObjects = pdf.toString("latin1").match(/\/Type \/Page\b/g)
  expect(summary).toContain(`· ${pageObjects?.length} pages`)
})

test("fits every label inside a small card of the stated size", async ({
  page,
}) => {
  await openPrintedDocument(page, "Small")

  const cards = await page.getByRole("figure").evaluateAll((figures) =>
    figures.map((figure) => ({
      width: figure.getBoundingClientRect().width,
      height: figure.getBoundingClientRect().height,
      isClipped:
        figure.scrollWidth > figure.clientWidth ||
        figure.scrollHeight > figure.clientHeight,
    })),
  )

  expect(cards).not.toHaveLength(0)
  expect(cards).toEqual(
    cards.map(() => ({
      width: expect.closeTo(45 * CSS_PIXELS_PER_MM, 0),
      height: expect.closeTo(55 * CSS_PIXELS_PER_MM, 0),
      isClipped: false,
    })),
  )
})
