import type {
  BoardDocument,
  ButtonDocument,
  ManifestDocument,
} from "@/domain/openBoard/schema"
import { listFileNames, type BoardRecords } from "@/domain/records"
import { parseRecords } from "@/domain/recordParsing"
import { parseSettings } from "@/domain/settingsParsing"

// One case only, because some file systems ignore case.
const SAFE_ID = /^[0-9a-z]{1,64}$/
const SAFE_EXTENSION = /\.[0-9a-z]{1,8}$/

export type Backup = {
  createdAt: string
  records: BoardRecords
  /** The path in the archive by file name. A file that was missing at backup time has none. */
  mediaPaths: ReadonlyMap<string, string>
}

function readCommonFields(source: BoardDocument | ButtonDocument): object {
  return {
    id: source.id,
    sortOrder: source.ext_showsay_sort_order,
    createdAt: source.ext_showsay_created_at,
    updatedAt: source.ext_showsay_updated_at,
  }
}

/** Returns `boards` with a new id for each board and button whose id is unsafe or repeated. */
function replaceUnsafeIds(
  boards: readonly BoardDocument[],
  createId: () => string,
): BoardDocument[] {
  const usedIds = new Set<string>()
  function allocateId(id: string): string {
    const safeId = SAFE_ID.test(id) && !usedIds.has(id) ? id : createId()
    usedIds.add(safeId)
    return safeId
  }

  return boards.map((board) => {
    const id = allocateId(board.id)
    const coverIndex = board.buttons.findIndex(
      (button) => button.id === board.ext_showsay_cover_button_id,
    )
    const buttons = board.buttons.map((button) => ({
      ...button,
      id: allocateId(button.id),
    }))
    return {
      ...board,
      id,
      buttons,
      ext_showsay_cover_button_id: buttons[coverIndex]?.id ?? null,
    }
  })
}

/** Maps the category boards of a backup back to records. Returns null when a field is invalid. */
export function mapBackup(
  manifest: ManifestDocument,
  categoryBoards: readonly BoardDocument[],
  createId: () => string,
): Backup | null {
  const boards = replaceUnsafeIds(categoryBoards, createId)
  const parsed = parseRecords({
    categories: boards.map((board) => ({
      ...readCommonFields(board),
      name: board.name,
      colorId: board.ext_showsay_color,
      coverImageUri: board.ext_showsay_cover_file,
      coverCardId: board.ext_showsay_cover_button_id,
    })),
    cards: boards.flatMap((board) =>
      board.buttons.map((button) => ({
        ...readCommonFields(button),
        categoryId: board.id,
        label: button.label,
        phrase: button.vocalization,
        imageUri: button.ext_showsay_image_file,
        recordingUri: button.ext_showsay_recording_file,
        isHidden: button.hidden,
        isQuick: button.ext_showsay_quick,
      })),
    ),
    settings: parseSettings(manifest.ext_showsay_settings),
  })
  const createdAt = manifest.ext_showsay_created_at
  if (parsed === null || parsed.isDamaged) return null
  if (typeof createdAt !== "string" || Number.isNaN(Date.parse(createdAt)))
    return null
  if (
    ![...listFileNames(parsed.records)].every((name) =>
      SAFE_EXTENSION.test(name),
    )
  )
    return null

  return {
    createdAt,
    records: parsed.records,
    mediaPaths: new Map([...manifest.paths.images, ...manifest.paths.sounds]),
  }
}
