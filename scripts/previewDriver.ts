import type { CDPSession, FileChooser, Locator, Page } from "@playwright/test"

import type { Point } from "@/domain/geometry"
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings"

export type PreviewQuery = {
  settings?: Partial<Settings>
  [name: string]: unknown
}

const LOCKOUT_MARGIN_MS = 100

const sessions = new WeakMap<Page, Promise<CDPSession>>()

export function getCdpSession(page: Page): Promise<CDPSession> {
  const session = sessions.get(page) ?? page.context().newCDPSession(page)
  sessions.set(page, session)
  return session
}

export function buildPreviewPath({
  settings,
  ...parameters
}: PreviewQuery): string {
  const query = new URLSearchParams(
    Object.entries(parameters).map(([name, value]) => [name, String(value)]),
  )
  if (settings) query.set("settings", JSON.stringify(settings))
  return `/?${query}`
}

/** Opens the preview with the query parameters that the README lists, and waits for its first screen. */
export async function openPreview(
  page: Page,
  query: PreviewQuery = {},
): Promise<void> {
  await page.goto(buildPreviewPath(query))
  await page.getByRole("main").waitFor()
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true })
}

export async function getCenter(locator: Locator): Promise<Point> {
  await locator.waitFor()
  const box = await locator.boundingBox()
  if (box === null) throw new Error(`${locator} has no bounding box`)
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}

/** Sends a trusted touch event. `points` lists every finger that is down; for "touchEnd", those that lift. */
export async function sendTouch(
  page: Page,
  type: "touchStart" | "touchMove" | "touchEnd",
  points: (Point & { id?: number })[] = [],
): Promise<void> {
  const session = await getCdpSession(page)
  await session.send("Input.dispatchTouchEvent", { type, touchPoints: points })
}

/** Moves a finger that is down from `start` to `end`, one step a frame. */
export async function moveTouch(
  page: Page,
  start: Point,
  end: Point,
  stepCount = 12,
): Promise<void> {
  for (let step = 1; step <= stepCount; step++) {
    const fraction = step / stepCount
    await sendTouch(page, "touchMove", [
      {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      },
    ])
    await page.waitForTimeout(16)
  }
}

/** Taps a communicator control, then waits until the default lockout has ended. */
export async function tapControl(page: Page, name: string): Promise<void> {
  const button = getButton(page, name)
  await button.scrollIntoViewIfNeeded()
  // The grid ignores a touch that follows a scroll immediately.
  await page.waitForTimeout(200)
  await button.tap()
  await page.waitForTimeout(DEFAULT_SETTINGS.lockoutMs + LOCKOUT_MARGIN_MS)
}

/** Holds the gear, which is Home's first button in every language, until Edit mode has opened. */
export async function openEditMode(page: Page): Promise<void> {
  await sendTouch(page, "touchStart", [
    await getCenter(page.getByRole("button").first()),
  ])
  await page
    .getByRole("heading", { name: "Showsay" })
    .waitFor({ state: "detached" })
  await page.getByRole("main").waitFor()
  await sendTouch(page, "touchEnd")
}

export function getSpokenTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => globalThis.preview.spokenTexts)
}

export function listStoredFiles(page: Page): Promise<string[]> {
  return page.evaluate(() => globalThis.preview.listImages())
}

/** Touches `start`, moves by `offset` and lifts. */
export async function slideTouch(
  page: Page,
  start: Point,
  offset: Point,
): Promise<void> {
  await sendTouch(page, "touchStart", [start])
  await moveTouch(page, start, { x: start.x + offset.x, y: start.y + offset.y })
  await sendTouch(page, "touchEnd")
}

/** Taps the button named `buttonName` and answers the file chooser that it opens. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, buttonName).tap(),
  ])
  await fileChooser.setFiles(files)
}
