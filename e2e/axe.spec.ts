import AxeBuilder from "@axe-core/playwright"
import { expect } from "@playwright/test"

import { test } from "@/e2e/support/fixtures"
import { ALL_SCENES } from "@/scripts/scenes/allScenes"
import { openScene } from "@/scripts/scenes/scene"

const RENDER_DELAY_MS = 400

async function listViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme })
  await page.waitForTimeout(RENDER_DELAY_MS)
  const { violations } = await new AxeBuilder({ page })
    .options({ rules: { "color-contrast-enhanced": { enabled: true } } })
    .analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
  )
}

for (const [sceneName, scene] of Object.entries(ALL_SCENES)) {
  test(`axe finds nothing on ${sceneName}`, async ({ page }) => {
    await openScene(page, scene)

    const violations = [
      ...(await listViolations(page, "light")),
      ...(await listViolations(page, "dark")),
    ]

    expect(violations).toEqual([])
  })
}
