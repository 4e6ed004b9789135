import { test as baseTest, expect } from "@playwright/test"

/** Playwright's `test`, failing on a request to another origin and on any uncaught or logged error. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = []
    const { origin } = new URL(baseURL!)
    await page.context().route(
      (url) => url.protocol.startsWith("http") && url.origin !== origin,
      (route) => {
        violations.push(`request to ${route.request().url()}`)
        return route.abort()
      },
    )
    page.on("pageerror", (error) =>
      violations.push(`uncaught ${error.message}`),
    )
    page.on("console", (message) => {
      if (message.type() === "error")
        violations.push(`console.error ${message.text()}`)
    })

    await runTest(page)

    expect(violations).toEqual([])
  },
})
