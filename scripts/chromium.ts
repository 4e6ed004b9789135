import { existsSync } from "node:fs"
import path from "node:path"

import type { LaunchOptions } from "@playwright/test"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"]

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-US",
} as const

/** Returns the options that launch the Chromium in CHROMIUM_PATH, or else the first one on PATH. */
export function getLaunchOptions(): LaunchOptions {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter)
  const candidates = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  )
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath)
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`,
    )

  return {
    executablePath,
    args: [
      "--disable-background-networking",
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
    ],
  }
}
