import { expect, type Page } from "@playwright/test"
import sharp, { type Sharp } from "sharp"

import { test } from "@/e2e/support/fixtures"
import { chooseFiles, openFoodCardList } from "@/e2e/support/forms"
import { getButton } from "@/scripts/previewDriver"

/** RGBA, with each channel rounded to 0 or 1. */
const RED = [1, 0, 0, 1]
const BLUE = [0, 0, 1, 1]
const BLACK = [0, 0, 0, 1]
const TRANSPARENT = [0, 0, 0, 0]

/** Returns an image of equally wide vertical stripes. */
function createStripes(width: number, height: number, colors: string[]) {
  const stripeWidth = width / colors.length
  const stripes = colors.map(
    (color, index) =>
      `<rect x="${index * stripeWidth}" width="${stripeWidth}" height="${height}" fill="${color}"/>`,
  )
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${stripes.join("")}</svg>`,
    ),
  )
}

async function readColor(image: Sharp, left: number, top: number) {
  const pixel = await image
    .clone()
    .extract({ left, top, width: 1, height: 1 })
    .ensureAlpha()
    .raw()
    .toBuffer()
  return [...pixel].map((channel) => Math.round(channel / 255))
}

/** Saves `image` as the picture of a card, and returns the stored file. */
async function storeImage(page: Page, image: Sharp) {
  const { data, info } = await image.toBuffer({ resolveWithObject: true })
  await openFoodCardList(page)
  await getButton(page, "Edit Apple").tap()
  await chooseFiles(page, "Gallery", [
    { mimeType: `image/${info.format}`, buffer: data },
  ])
  await getButton(page, "Save").tap()
  await getButton(page, "Edit Apple").tap()
  const bytes = await page
    .getByRole("img", { name: "Preview" })
    .locator("img")
    .evaluate(async ({ src }) => (await fetch(src)).bytes())
  return sharp(bytes)
}

test("a large photo is stored as a 1024 px square JPEG", async ({ page }) => {
  const stored = await storeImage(
    page,
    createStripes(1600, 1200, ["red"]).jpeg(),
  )

  expect(await stored.metadata()).toMatchObject({
    format: "jpeg",
    width: 1024,
    height: 1024,
  })
})

test("the EXIF orientation is applied to the pixels", async ({ page }) => {
  // Orientation 6 turns the left edge into the top edge.
  const photo = createStripes(300, 200, ["red", "blue"])
    .withMetadata({ orientation: 6 })
    .jpeg()

  const stored = await storeImage(page, photo)

  expect(await readColor(stored, 190, 10)).toEqual(RED)
  expect(await readColor(stored, 10, 190)).toEqual(BLUE)
})

test("the GPS tags of a photo are not stored", async ({ page }) => {
  const photo = createStripes(200, 200, ["red"])
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
  expect((await sharp(await photo.toBuffer()).metadata()).exif).toBeDefined()

  const stored = await storeImage(page, photo)

  expect((await stored.metadata()).exif).toBeUndefined()
})

test("a small picture is not enlarged", async ({ page }) => {
  const stored = await storeImage(page, createStripes(32, 32, ["red"]).webp())

  expect(await stored.metadata()).toMatchObject({ width: 32, height: 32 })
})

test("a panorama is cropped to its centre square", async ({ page }) => {
  const stored = await storeImage(
    page,
    createStripes(1500, 300, ["red", "red", "blue", "red", "red"]).jpeg(),
  )

  expect(await readColor(stored, 10, 150)).toEqual(BLUE)
  expect(await readColor(stored, 290, 150)).toEqual(BLUE)
})

test("a transparent picture keeps its transparency", async ({ page }) => {
  const stored = await storeImage(
    page,
    createStripes(200, 200, ["none", "black"]).png(),
  )

  expect(await readColor(stored, 10, 100)).toEqual(TRANSPARENT)
  expect(await readColor(stored, 190, 100)).toEqual(BLACK)
})
