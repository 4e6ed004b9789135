import { chromium, type Browser } from "@playwright/test"

import type { Language } from "@/domain/languages"
import { getLaunchOptions, PHONE_CONTEXT } from "@/scripts/chromium"
import { startPreviewServer } from "@/scripts/previewServer"
import { ALL_SCENES } from "@/scripts/scenes/allScenes"
import { openScene, type Scene } from "@/scripts/scenes/scene"

const OUTPUT_DIRECTORY = "screenshots"
const RENDER_DELAY_MS = 500

const VIEWPORTS = {
  phone: PHONE_CONTEXT.viewport,
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1024, height: 768 },
}

type Variant = {
  language: Language
  fontScale: number
  viewportNames: (keyof typeof VIEWPORTS)[]
}

const VARIANTS: Record<string, Variant> = {
  english: {
    language: "en",
    fontScale: 1,
    viewportNames: ["phone", "small", "landscape", "tablet"],
  },
  german: { language: "de", fontScale: 1, viewportNames: ["phone", "small"] },
  "large-text": { language: "en", fontScale: 2, viewportNames: ["small"] },
}

async function captureScene(
  browser: Browser,
  baseURL: string,
  sceneName: string,
  scene: Scene,
): Promise<void> {
  const captures = Object.entries(VARIANTS).map(
    async ([variantName, { language, fontScale, viewportNames }]) => {
      const page = await browser.newPage({
        ...PHONE_CONTEXT,
        baseURL,
        locale: language,
      })
      await openScene(page, scene, language, fontScale)
      for (const viewportName of viewportNames) {
        await page.setViewportSize(VIEWPORTS[viewportName])
        for (const colorScheme of ["light", "dark"] as const) {
          await page.emulateMedia({ colorScheme })
          await page.waitForFunction(() =>
            [...document.images].every((image) => image.complete),
          )
          await page.waitForTimeout(RENDER_DELAY_MS)
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${variantName}-${viewportName}-${colorScheme}/${sceneName}.png`,
          })
        }
      }
      await page.close()
    },
  )
  await Promise.all(captures)
}

/** Captures the scenes whose names start with one of `namePrefixes`, or all of them when it is empty. */
async function captureScreenshots(namePrefixes: string[]): Promise<void> {
  const server = await startPreviewServer()
  const browser = await chromium.launch(getLaunchOptions())
  for (const [sceneName, scene] of Object.entries(ALL_SCENES)) {
    if (
      namePrefixes.length > 0 &&
      !namePrefixes.some((prefix) => sceneName.startsWith(prefix))
    )
      continue
    console.log(sceneName)
    await captureScene(browser, server.url, sceneName, scene)
  }
  await browser.close()
  server.close()
}

void captureScreenshots(process.argv.slice(2))
