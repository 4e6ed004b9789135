import { defineConfig } from "@playwright/test"

import { getLaunchOptions, PHONE_CONTEXT } from "./scripts/chromium"

const STATIC_PORT = 4173
const DEV_SERVER_PORT = 4174
const DEV_SERVER_SPEC = "devServer.spec.ts"
const SERVER_TIMEOUT_MS = 600_000

export default defineConfig({
  testDir: "e2e",
  reporter: "list",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: getLaunchOptions() },
  projects: [
    {
      name: "static",
      testIgnore: DEV_SERVER_SPEC,
      use: { ...PHONE_CONTEXT, baseURL: `http://127.0.0.1:${STATIC_PORT}` },
    },
    {
      name: "dev",
      testMatch: DEV_SERVER_SPEC,
      timeout: SERVER_TIMEOUT_MS,
      use: { baseURL: `http://localhost:${DEV_SERVER_PORT}` },
    },
  ],
  webServer: [
    {
      command: `npm run build:preview && sirv dev/dist --host 127.0.0.1 --port ${STATIC_PORT} --quiet`,
      port: STATIC_PORT,
      timeout: SERVER_TIMEOUT_MS,
    },
    {
      command: `npm run dev -- --port ${DEV_SERVER_PORT}`,
      env: { BROWSER: "none", CI: "1" },
      port: DEV_SERVER_PORT,
      timeout: SERVER_TIMEOUT_MS,
    },
  ],
})
