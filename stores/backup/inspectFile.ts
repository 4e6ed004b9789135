import type { Language } from "@/domain/languages"
import { BACKUP_VERSION } from "@/domain/openBoard/backupMapping"
import { arrangeBoards, type BoardSummary } from "@/domain/openBoard/boardList"
import { mapImportedBoard } from "@/domain/openBoard/importMapping"
import { exceedsRecordLimits } from "@/domain/openBoard/limits"
import { mapBackup, type Backup } from "@/domain/openBoard/restoreMapping"
import {
  EMPTY_MANIFEST,
  MANIFEST_PATH,
  parseBoardDocument,
  parseManifestDocument,
  type BoardDocument,
  type ManifestDocument,
  type MediaKind,
} from "@/domain/openBoard/schema"
import { catchDamage, TransferError } from "@/domain/openBoard/transferError"
import {
  findEntryKey,
  openBoardArchive,
  type BoardArchive,
} from "@/services/boardArchive"
import type { PickedFile } from "@/services/fileTransfer"
import type { Task } from "@/stores/backup/task"

/** The reason why a file that has boards cannot be restored. */
export type RestoreRefusal = "notBackup" | "newerBackup" | "damagedBackup"

type BoardSource = {
  archive: BoardArchive
  manifest: ManifestDocument
  language: Language
}

export type FileContents = BoardSource & {
  fileName: string
  /** The boards that have a visible card. Their content is read again on import. */
  boards: BoardSummary[]
  /** The entry key of a board that defines each image and sound id. */
  mediaOwnerKeys: Record<MediaKind, Map<string, string>>
  emptyBoardCount: number
  unreadableBoardCount: number
  backup: Backup | RestoreRefusal
}

/** Resolves with null when the manifest is damaged. */
async function readManifest(
  archive: BoardArchive,
  task: Task,
): Promise<ManifestDocument | null> {
  const entryKey = findEntryKey(archive, MANIFEST_PATH)
  if (entryKey === null) return EMPTY_MANIFEST
  return catchDamage(
    archive.readEntry(entryKey, task.yieldToUi).then(parseManifestDocument),
  )
}

/** The manifest can omit a board or list an absent one, so every .obf entry counts as well. */
function locateBoards({ archive, manifest }: BoardSource): {
  rootKey: string | null
  boardKeys: string[]
  absentBoardCount: number
} {
  const rootKey = findEntryKey(archive, manifest.root)
  const listedKeys = [...manifest.paths.boards.values()].map((path) =>
    findEntryKey(archive, path),
  )
  const obfKeys = [...archive.entryKeys].filter((key) => /\.obf$/i.test(key))
  return {
    rootKey,
    boardKeys: [...new Set([rootKey, ...listedKeys, ...obfKeys])].filter(
      (key) => key !== null,
    ),
    absentBoardCount: listedKeys.filter((key) => key === null).length,
  }
}

function summarizeBoard(
  { archive, language }: BoardSource,
  entryKey: string,
  board: BoardDocument,
): BoardSummary {
  const { id, name, cards, links } = mapImportedBoard(board, language)
  const hiddenCardCount = cards.filter((card) => card.isHidden).length
  return {
    entryKey,
    id,
    name,
    visibleCardCount: cards.length - hiddenCardCount,
    hiddenCardCount,
    links: links.map((link) => ({
      ...link,
      path: findEntryKey(archive, link.path) ?? "",
    })),
  }
}

function getRestoreRefusal(
  manifest: ManifestDocument | null,
  unreadableBoardCount: number,
): RestoreRefusal | null {
  if (manifest === null) return "damagedBackup"
  const version = manifest.ext_showsay_version
  if (typeof version !== "number") return "notBackup"
  if (version > BACKUP_VERSION) return "newerBackup"
  return version === BACKUP_VERSION && unreadableBoardCount === 0
    ? null
    : "damagedBackup"
}

/** Reads the boards of `file` one at a time, and no picture or sound. */
export async function inspectFile(
  file: PickedFile,
  { language, createId }: { language: Language; createId(): string },
  task: Task,
): Promise<FileContents> {
  const archive = await openBoardArchive(file)
  const manifest = await readManifest(archive, task)
  const source = { archive, manifest: manifest ?? EMPTY_MANIFEST, language }
  const { rootKey, boardKeys, absentBoardCount } = locateBoards(source)
  const isBackup = manifest?.ext_showsay_version === BACKUP_VERSION
  const linkedBoardCount = boardKeys.filter((key) => key !== rootKey).length

  const summaries: BoardSummary[] = []
  const backupBoards: BoardDocument[] = []
  const mediaOwnerKeys: FileContents["mediaOwnerKeys"] = {
    images: new Map(),
    sounds: new Map(),
  }
  let cardCount = 0
  for (const [index, entryKey] of boardKeys.entries()) {
    await task.reportProgress(index / boardKeys.length)
    const boardPromise = archive
      .readEntry(entryKey, task.yieldToUi)
      .then(parseBoardDocument)
    const board = await (archive.isZip
      ? catchDamage(boardPromise)
      : boardPromise)
    if (board) {
      const summary = summarizeBoard(source, entryKey, board)
      summaries.push(summary)
      cardCount += summary.visibleCardCount + summary.hiddenCardCount
      for (const { id } of board.images) mediaOwnerKeys.images.set(id, entryKey)
      for (const { id } of board.sounds) mediaOwnerKeys.sounds.set(id, entryKey)
      if (isBackup && entryKey !== rootKey)
        backupBoards.push({ ...board, images: [], sounds: [] })
    }
    if (exceedsRecordLimits(linkedBoardCount, cardCount))
      throw new TransferError("tooManyRecords")
  }

  const boards = arrangeBoards(summaries, rootKey).filter(
    (board) => board.visibleCardCount > 0,
  )
  const unreadableBoardCount =
    absentBoardCount + boardKeys.length - summaries.length
  return {
    ...source,
    fileName: file.name,
    boards,
    mediaOwnerKeys,
    emptyBoardCount: summaries.length - boards.length,
    unreadableBoardCount,
    backup:
      getRestoreRefusal(manifest, unreadableBoardCount) ??
      mapBackup(source.manifest, backupBoards, createId) ??
      "damagedBackup",
  }
}
