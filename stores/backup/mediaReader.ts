import { decodeDataUri } from "@/domain/openBoard/media"
import {
  parseBoardDocument,
  type BoardDocument,
  type MediaKind,
} from "@/domain/openBoard/schema"
import { catchDamage, TransferError } from "@/domain/openBoard/transferError"
import { findEntryKey } from "@/services/boardArchive"
import type { FileContents } from "@/stores/backup/inspectFile"
import type { Task } from "@/stores/backup/task"

/** null is a button without an id. "external" is content that the file does not embed, such as a URL. */
export type MediaContent = Uint8Array | "external" | "unreadable" | null

type MediaReader = (kind: MediaKind, id: string) => Promise<MediaContent>

type MediaIndex = Record<
  MediaKind,
  Map<string, BoardDocument[MediaKind][number]>
>

export async function readBoardDocument(
  { archive }: FileContents,
  entryKey: string,
  task: Task,
): Promise<BoardDocument> {
  const board = parseBoardDocument(
    await archive.readEntry(entryKey, task.yieldToUi),
  )
  if (board === null) throw new TransferError("damagedFile")
  return board
}

/** The first of several records with one id is used. */
function indexMedia({ images, sounds }: BoardDocument): MediaIndex {
  const indexById = (records: typeof images): MediaIndex[MediaKind] =>
    new Map(records.toReversed().map((record) => [record.id, record]))
  return { images: indexById(images), sounds: indexById(sounds) }
}

/** Returns a reader for the ids that the buttons of `board` use. An id can be defined by another board. */
export function createMediaReader(
  contents: FileContents,
  board: BoardDocument,
  task: Task,
): MediaReader {
  const { archive, manifest, mediaOwnerKeys } = contents
  const ownIndex = indexMedia(board)
  let otherBoard: { entryKey: string; index: MediaIndex } | undefined

  async function loadIndex(kind: MediaKind, id: string): Promise<MediaIndex> {
    const entryKey = mediaOwnerKeys[kind].get(id)
    if (ownIndex[kind].has(id) || entryKey === undefined) return ownIndex
    if (otherBoard?.entryKey !== entryKey)
      otherBoard = {
        entryKey,
        index: indexMedia(await readBoardDocument(contents, entryKey, task)),
      }
    return otherBoard.index
  }

  return async (kind, id) => {
    if (id === "") return null
    const record = (await loadIndex(kind, id))[kind].get(id)
    const dataUri = [record?.data, record?.url].find((uri) =>
      uri?.startsWith("data:"),
    )
    const inlineBytes = dataUri === undefined ? null : decodeDataUri(dataUri)
    if (inlineBytes?.length) return inlineBytes

    // Ids can repeat across boards, so the record's own path takes precedence over the manifest's.
    const path = record?.path || manifest.paths[kind].get(id)
    if (!path) return dataUri === undefined ? "external" : "unreadable"
    return (
      (await catchDamage(
        archive.readEntry(findEntryKey(archive, path), task.yieldToUi),
      )) ?? "unreadable"
    )
  }
}
