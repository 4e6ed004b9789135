import { readFileSync } from "node:fs"

import type { Page } from "@playwright/test"
import { createInstance } from "i18next"

import type { Language } from "@/domain/languages"
import {
  getButton,
  openEditMode,
  openPreview,
  type PreviewQuery,
} from "@/scripts/previewDriver"

/** Returns the text for a translation key, and any other string unchanged. */
export type Translate = (
  key: string,
  values?: Record<string, unknown>,
) => string

/** A string is the name of a button to tap, or its translation key. */
export type Step =
  string | ((page: Page, translate: Translate) => Promise<unknown>)

/** One screen in one state, and the way there. The screenshots and the axe tests cover every scene. */
export type Scene = { query?: PreviewQuery; steps?: Step[] }

/** Longer than the time for which a grid ignores touches after a scroll. */
const STEP_DELAY_MS = 250

function createTranslate(language: Language): Translate {
  const translation = JSON.parse(
    readFileSync(`locales/${language}/translation.json`, "utf8"),
  )
  const i18n = createInstance()
  void i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
  })
  return (key, values) => i18n.t(key, { ...values, defaultValue: key })
}

export async function openScene(
  page: Page,
  { query, steps = [] }: Scene,
  language: Language = "en",
  fontScale: number = 1,
): Promise<void> {
  const translate = createTranslate(language)
  await openPreview(page, {
    ...query,
    fontScale,
    settings: { lockoutMs: 0, ...query?.settings },
  })
  for (const step of steps) {
    if (typeof step === "function") {
      await step(page, translate)
      continue
    }
    const button = getButton(page, translate(step))
    await button.scrollIntoViewIfNeeded()
    await page.waitForTimeout(STEP_DELAY_MS)
    await button.tap()
  }
}

export function createEditScene(
  steps: Step[],
  query: PreviewQuery = {},
): Scene {
  return {
    query: {
      board: "sample",
      ...query,
      settings: { lockoutMs: 800, ...query.settings },
    },
    steps: [openEditMode, ...steps],
  }
}

export function tapItemButton(key: string, name: string): Step {
  return (page, translate) => getButton(page, translate(key, { name })).tap()
}

export function fillField(key: string, text: string): Step {
  return (page, translate) =>
    page
      .getByRole("textbox", { name: translate(key), exact: true })
      .or(page.getByRole("searchbox"))
      .fill(text)
}

export function scrollToText(key: string): Step {
  return (page, translate) =>
    page
      .getByText(translate(key), { exact: true })
      .evaluate((element) => element.scrollIntoView())
}
