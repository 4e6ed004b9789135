import { execSync } from "node:child_process"
import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"

import sirv from "sirv"

import { createSyntheticPhoto } from "@/scripts/syntheticPhoto"

const DISTINCT_PHOTO_COUNT = 200

type PreviewServer = { url: string; close(): void }

/** Builds the Expo project in `projectDirectory` and serves it on a free loopback port, with a distinct JPEG for each card of `board=large`. */
export async function startPreviewServer(
  projectDirectory: string = "dev",
): Promise<PreviewServer> {
  execSync(`expo export ${projectDirectory} --platform web`, {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  })
  const serveFile = sirv(`${projectDirectory}/dist`, { maxAge: 3600 })
  const seedByCardId = new Map<string, number>()
  const photos: Promise<Buffer>[] = []

  const server = createServer(async (request, response) => {
    const cardId = new URL(
      request.url ?? "/",
      "http://127.0.0.1",
    ).searchParams.get("card")
    if (cardId === null) return serveFile(request, response)

    const seed =
      seedByCardId.get(cardId) ?? seedByCardId.size % DISTINCT_PHOTO_COUNT
    seedByCardId.set(cardId, seed)
    photos[seed] ??= createSyntheticPhoto(seed)
    response
      .writeHead(200, {
        "content-type": "image/jpeg",
        "cache-control": "max-age=3600",
      })
      .end(await photos[seed])
  })
  await once(server.listen(0, "127.0.0.1"), "listening")

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  }
}
