import { expect } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import { getButton, openPreview, tapControl } from "@/scripts/previewDriver"

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
  { width: 1024, height: 768 },
]

/** Returns the names of the visible buttons that overlap `box`. */
function getButtonNamesUnder(page, box) {
  return page.getByRole("button").evaluateAll(
    (buttons, { x, y, width, height }) =>
      buttons
        .filter((button) => {
          const { left, right, top, bottom } = button.getBoundingClientRect()
          return left < x + width && right > x && top < y + height && bottom > y
        })
        .map((button) => button.ariaLabel),
    box,
  )
}

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport })

    test.beforeEach(async ({ page }) => {
      await openPreview(page, {
        board: "edgeCases",
        fontScale: 2,
        settings: { pagesOn: true, gridColumns: 4 },
      })
      await tapControl(page, "Food")
    })

    test("no button lies under Close", async ({ page }) => {
      await tapControl(page, "Apple")
      const closeBox = await getButton(page, "Close").boundingBox()

      await tapControl(page, "Close")

      expect(await getButtonNamesUnder(page, closeBox)).toEqual([])
    })

    test("no button lies under Back", async ({ page }) => {
      const backBox = await getButton(page, "Back").boundingBox()

      await tapControl(page, "Back")

      expect(await getButtonNamesUnder(page, backBox)).toEqual([])
    })

    test("no two controls of a full board overlap at 200% font scale", async ({
      page,
    }) => {
      for (const button of await page.getByRole("button").all()) {
        expect(
          await getButtonNamesUnder(page, await button.boundingBox()),
        ).toHaveLength(1)
      }
    })

    test("every control of a full board is on screen at 200% font scale", async ({
      page,
    }) => {
      for (const button of await page.getByRole("button").all()) {
        await expect(button).toBeInViewport({ ratio: 1 })
      }
    })
  })
}

test("a card keeps its position when the strip fills", async ({ page }) => {
  await openPreview(page, {
    board: "sample",
    settings: { quietSentencesOn: true },
  })
  await tapControl(page, "Food")
  const expectedBox = await getButton(page, "Juice").boundingBox()

  await tapControl(page, "Apple")

  expect(await getButton(page, "Juice").boundingBox()).toEqual(expectedBox)
})

test("a card keeps its position when an earlier card is hidden", async ({
  page,
}) => {
  await openPreview(page, { board: "sample" })
  await tapControl(page, "Food")
  const expectedBox = await getButton(page, "Pizza").boundingBox()

  await openPreview(page, { board: "edgeCases" })
  await tapControl(page, "Food")

  expect(await getButton(page, "Pizza").boundingBox()).toEqual(expectedBox)
})
