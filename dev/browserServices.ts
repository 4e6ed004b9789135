import { createBrowserAudio } from "@/dev/browserAudio"
import { createBrowserBoardStore } from "@/dev/browserBoardStore"
import { createBrowserFileTransfer } from "@/dev/browserFileTransfer"
import { createBrowserImaging } from "@/dev/browserImaging"
import { createBrowserKeyValueStore } from "@/dev/browserKeyValueStore"
import { createBrowserPrinter } from "@/dev/browserPrinter"
import { createBrowserSystem } from "@/dev/browserSystem"
import { emulatePhone } from "@/dev/phoneEmulation"
import { loadSeedBoard } from "@/dev/seedBoard"
import type { Services } from "@/services/services"

declare global {
  /** Read by the browser tests and the benchmark. */
  var preview: { spokenTexts: string[]; listImages(): string[] }
}

/** Creates the preview's services, in the state that the page's query parameters describe. */
export async function createBrowserServices(): Promise<Services> {
  const query = new URLSearchParams(location.search)
  const seedBoard = await loadSeedBoard(query)
  const boardStore = await createBrowserBoardStore(query, seedBoard)
  const { spokenTexts, ...audio } = createBrowserAudio(query)
  emulatePhone(Number(query.get("fontScale") ?? 1))
  globalThis.preview = { spokenTexts, listImages: boardStore.listImages }

  return {
    ...audio,
    ...createBrowserImaging(query),
    boardStore,
    keyValueStore: createBrowserKeyValueStore(seedBoard === null),
    fileTransfer: createBrowserFileTransfer(),
    printer: createBrowserPrinter(),
    haptics: { playPulse() {} },
    system: createBrowserSystem(),
  }
}
