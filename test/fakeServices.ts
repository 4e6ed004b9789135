import { createMemoryKeyValueStore } from "@/dev/browserKeyValueStore"
import type { BoardRecords } from "@/domain/records"
import { createFakeAudio } from "@/test/fakeAudio"
import { createFakeFileTransfer } from "@/test/fakeFileTransfer"
import { createFakeImaging } from "@/test/fakeImaging"
import { createFakePrinter } from "@/test/fakePrinter"
import { createFakeSystem } from "@/test/fakeSystem"
import { createMemoryBoardStore } from "@/test/memoryBoardStore"

export type FakeServices = ReturnType<typeof createFakeServices>

export function createFakeServices(records?: BoardRecords) {
  return {
    ...createFakeAudio(),
    ...createFakeImaging(),
    boardStore: createMemoryBoardStore(records),
    keyValueStore: createMemoryKeyValueStore(),
    fileTransfer: createFakeFileTransfer(),
    printer: createFakePrinter(),
    haptics: { playPulse: jest.fn() },
    system: createFakeSystem(),
  }
}
