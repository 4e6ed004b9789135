import type { Language } from "@/domain/languages"
import {
  EMPTY_RECORDS,
  listFileNames,
  type BoardRecords,
} from "@/domain/records"
import { importCategories } from "@/stores/backup/importCategories"
import { inspectFile } from "@/stores/backup/inspectFile"
import { restoreBackup } from "@/stores/backup/restoreBackup"
import { shareBackup } from "@/stores/backup/shareBackup"
import { createTask } from "@/stores/backup/task"
import { getReviewStep } from "@/stores/backup/transferStep"
import { createRecordsStore } from "@/stores/recordsStore"
import type { FakeFile } from "@/test/fakeFileTransfer"
import { createFakeServices } from "@/test/fakeServices"
import { encodeContent } from "@/test/openBoardFiles"
import { LIGHT_THEME } from "@/utils/theme"

/**
 * Runs the transfer operations on fake services, without screens. `files` sets the content of
 * stored files by name, and null removes one.
 */
export function createTestDevice(
  records: BoardRecords = EMPTY_RECORDS,
  files: Record<string, unknown> = {},
) {
  const services = createFakeServices(records)
  const recordsStore = createRecordsStore(services)
  const abortController = new AbortController()
  const task = createTask(abortController.signal, () => {})
  for (const [fileName, content] of Object.entries(files)) {
    if (content === null) services.boardStore.files.delete(fileName)
    else
      services.boardStore.files.set(fileName, {
        extension: "",
        bytes: encodeContent(content),
      })
  }

  async function pickArchive(file: FakeFile, language: Language = "en") {
    services.fileTransfer.nextFile = file
    const pickedFile = await services.fileTransfer.pickFile()
    return inspectFile(
      pickedFile,
      { language, createId: services.system.createId },
      task,
    )
  }

  return {
    ...services,
    abortController,
    pickArchive,
    async createBackup(): Promise<FakeFile> {
      const { categoryColors } = LIGHT_THEME
      const input = {
        records: services.boardStore.records,
        locale: "en",
        categoryColors,
        createdAt: "2027-03-15T12:00:00.000Z",
      }
      await shareBackup(services, input, task)
      return services.fileTransfer.sharedFiles.at(-1)
    },
    async restoreFile(file: FakeFile, skipsDamagedMedia = false) {
      const { archive, backup } = await pickArchive(file)
      return restoreBackup(
        recordsStore,
        { archive, backup, skipsDamagedMedia },
        task,
      )
    },
    async importFile(file: FakeFile, language?: Language) {
      const { contents } = getReviewStep(
        await pickArchive(file, language),
        "import",
      )
      const summary = await importCategories(
        { services, recordsStore },
        contents,
        contents.boards,
        task,
      )
      const { categories, cards } = services.boardStore.records
      return {
        summary,
        categories,
        cards,
        names: categories.map(({ name }) => name),
        labels: cards.map(({ label }) => label),
        images: cards.map(({ imageUri }) =>
          services.boardStore.files.get(imageUri),
        ),
      }
    },
    /** Returns the stored records in id order, and the content of their files as hex. */
    async readSnapshot() {
      const { boardStore } = services
      const sortById = (items) =>
        [...items].sort((first, second) => first.id.localeCompare(second.id))
      const contents = {}
      for (const fileName of new Set([
        ...listFileNames(boardStore.records),
        ...boardStore.files.keys(),
      ])) {
        const bytes = await boardStore.readImage(fileName)
        contents[fileName] = bytes && Buffer.from(bytes).toString("hex")
      }
      const { categories, cards, settings } = boardStore.records
      return {
        categories: sortById(categories),
        cards: sortById(cards),
        settings,
        contents,
      }
    },
  }
}

/** Imports every board of `file` on an empty device. */
export function importFile(file: FakeFile, language?: Language) {
  return createTestDevice().importFile(file, language)
}
