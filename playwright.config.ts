import { defineConfig } from "@playwright/test"

import { getLaunchOptions, PHONE_CONTEXT } from "./scripts/chromium"

const PORT = 4173
/** Set PREVIEW_URL to test a preview that is already running. */
const previewUrl = process.env.PREVIEW_URL

export default defineConfig({
  testDir: "e2e",
  reporter: "list",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT,
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`,
        port: PORT,
        timeout: 600_000,
      },
})
