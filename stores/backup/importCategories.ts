import { getLeastUsedColorId, upsertCategory } from "@/domain/categories"
import { countAllCards, type BoardSummary } from "@/domain/openBoard/boardList"
import {
  mapImportedBoard,
  type ImportEvent,
} from "@/domain/openBoard/importMapping"
import { exceedsRecordLimits, MAX_FILE_BYTES } from "@/domain/openBoard/limits"
import { createNameAllocator } from "@/domain/openBoard/names"
import type { MediaKind } from "@/domain/openBoard/schema"
import { TransferError } from "@/domain/openBoard/transferError"
import type { Card } from "@/domain/records"
import type { Services } from "@/services/services"
import type { AppContextValue } from "@/stores/appContext"
import { convertImage, convertSound } from "@/stores/backup/importMedia"
import type { FileContents } from "@/stores/backup/inspectFile"
import {
  createMediaReader,
  readBoardDocument,
  type MediaContent,
} from "@/stores/backup/mediaReader"
import type { Task } from "@/stores/backup/task"
import type { StageFile } from "@/stores/recordsStore"

export type ImportSummary = Partial<Record<ImportEvent, number>>

type ImportContext = {
  services: Services
  contents: FileContents
  task: Task
  stageFile: StageFile
  timestamp: string
  summary: ImportSummary
  /** Each card gets its own copy of a shared entry, so this can outgrow the archive. */
  mediaByteCount: number
}

const MEDIA_EVENTS = {
  images: {
    added: "image",
    external: "externalImage",
    unreadable: "unreadableImage",
  },
  sounds: {
    added: "sound",
    external: "externalSound",
    unreadable: "unreadableSound",
  },
} as const

function countEvent(summary: ImportSummary, event: ImportEvent): void {
  summary[event] = (summary[event] ?? 0) + 1
}

/** Resolves with the name of the staged file, or with null when the card gets none. */
async function stageMedia(
  context: ImportContext,
  cardId: string,
  kind: MediaKind,
  content: MediaContent,
): Promise<string | null> {
  if (content === null) return null
  const { services, stageFile, summary } = context
  const events = MEDIA_EVENTS[kind]
  if (typeof content === "string") {
    countEvent(summary, events[content])
    return null
  }
  context.mediaByteCount += content.length
  if (context.mediaByteCount > MAX_FILE_BYTES)
    throw new TransferError("boardTooLarge")

  const source =
    kind === "images"
      ? await convertImage(services.imageProcessor, content)
      : convertSound(content)
  countEvent(summary, source ? events.added : events.unreadable)
  if (source === null) return null
  try {
    return await stageFile(cardId, source)
  } finally {
    if ("uri" in source) services.temporaryFiles.deleteFile(source.uri)
  }
}

async function stageCards(
  context: ImportContext,
  entryKey: string,
  categoryId: string,
  onCard: () => Promise<void>,
): Promise<Card[]> {
  const { services, contents, task, timestamp, summary } = context
  const boardDocument = await readBoardDocument(contents, entryKey, task)
  const readMedia = createMediaReader(contents, boardDocument, task)
  const board = mapImportedBoard(boardDocument, contents.language)
  for (const event of board.events) countEvent(summary, event)

  const cards: Card[] = []
  for (const { mediaIds, ...fields } of board.cards) {
    const id = services.system.createId()
    cards.push({
      ...fields,
      id,
      categoryId,
      imageUri: await stageMedia(
        context,
        id,
        "images",
        await readMedia("images", mediaIds.images),
      ),
      recordingUri: await stageMedia(
        context,
        id,
        "sounds",
        await readMedia("sounds", mediaIds.sounds),
      ),
      isQuick: false,
      sortOrder: cards.length,
      createdAt: timestamp,
      updatedAt: timestamp,
    })
    countEvent(summary, fields.isHidden ? "hiddenCard" : "card")
    await onCard()
  }
  return cards
}

/** Appends a category for each of `boards` in one transaction. */
export async function importCategories(
  {
    services,
    recordsStore,
  }: Pick<AppContextValue, "services" | "recordsStore">,
  contents: FileContents,
  boards: readonly BoardSummary[],
  task: Task,
): Promise<ImportSummary> {
  const summary: ImportSummary = {
    emptyBoard: contents.emptyBoardCount,
    unreadableBoard: contents.unreadableBoardCount,
  }
  const timestamp = new Date().toISOString()
  const cardCount = countAllCards(boards)
  let stagedCardCount = 0
  const reportCard = (): Promise<void> =>
    task.reportProgress(++stagedCardCount / cardCount)

  const writeError = await recordsStore
    .getState()
    .commitChange(async (previousRecords, stageFile) => {
      let records = previousRecords
      if (
        exceedsRecordLimits(
          records.categories.length + boards.length,
          records.cards.length + cardCount,
        )
      )
        throw new TransferError("boardTooLarge")
      const context = {
        services,
        contents,
        task,
        stageFile,
        timestamp,
        summary,
        mediaByteCount: 0,
      }
      const allocateName = createNameAllocator(
        records.categories.map(({ name }) => name),
      )
      const cardLists = [records.cards]

      for (const board of boards) {
        const id = services.system.createId()
        const name = allocateName(board.name)
        const colorId = getLeastUsedColorId(records.categories)
        records = upsertCategory(
          records,
          { id, name, colorId, coverImageUri: null, coverCardId: null },
          timestamp,
        )
        countEvent(summary, "category")
        if (name !== board.name) countEvent(summary, "renamedBoard")
        cardLists.push(
          await stageCards(context, board.entryKey, id, reportCard),
        )
      }
      return { ...records, cards: cardLists.flat() }
    })
  if (writeError) throw new TransferError(writeError)
  return summary
}
