import { chunkArray } from "@/domain/arrays"
import { getCardIndex } from "@/domain/cardIndex"
import { getCoverFileName } from "@/domain/categories"
import { MANIFEST_PATH, type MediaKind } from "@/domain/openBoard/schema"
import { sortByOrder } from "@/domain/ordering"
import type { BoardRecords, Card, Category, ColorId } from "@/domain/records"

export const BACKUP_VERSION = 1

const FORMAT = "open-board-0.1"
/** The hyphen keeps it distinct from every generated category id. */
const ROOT_BOARD_ID = "showsay-root"
const ROOT_BOARD_NAME = "Showsay"

/** A record of a board's `images` or `sounds`. `id` is the stored file's name. */
export type MediaRecord = { id: string; path: string; content_type: string }

export type BackupInput = {
  records: BoardRecords
  /** The files that are in the archive, by name. */
  media: Record<MediaKind, ReadonlyMap<string | null, MediaRecord>>
  locale: string
  /** Colours in the form #RRGGBB. */
  categoryColors: Record<ColorId, { fill: string; edge: string }>
  createdAt: string
}

type Button = {
  id: string
  image_id?: string
  sound_id?: string
  [field: string]: unknown
}
type Board = { id: string; [field: string]: unknown }

function getBoardPath(boardId: string): string {
  return `boards/${boardId}.obf`
}

function formatRgb(hexColor: string): string {
  const channels = [1, 3, 5].map((index) =>
    parseInt(hexColor.slice(index, index + 2), 16),
  )
  return `rgb(${channels.join(", ")})`
}

function buildColors(
  { categoryColors }: BackupInput,
  { colorId }: Category,
): object {
  const { fill, edge } = categoryColors[colorId]
  return { background_color: formatRgb(fill), border_color: formatRgb(edge) }
}

/** Other apps fit a whole grid on the screen, so it is close to square. It has at least one cell. */
function buildGrid(buttons: readonly Button[]): object {
  const cellCount = Math.max(1, buttons.length)
  const columns = Math.ceil(Math.sqrt(cellCount))
  const rows = Math.ceil(cellCount / columns)
  const cells = Array.from(
    { length: rows * columns },
    (_, index) => buttons[index]?.id ?? null,
  )
  return { rows, columns, order: chunkArray(cells, columns) }
}

function buildBoard(
  { media, locale }: BackupInput,
  id: string,
  name: string,
  buttons: readonly Button[],
): Board {
  const listMedia = (
    kind: MediaKind,
    field: "image_id" | "sound_id",
  ): MediaRecord[] => [
    ...new Set(
      buttons.flatMap((button) => media[kind].get(button[field] ?? null) ?? []),
    ),
  ]
  return {
    format: FORMAT,
    id,
    locale,
    name,
    buttons,
    grid: buildGrid(buttons),
    images: listMedia("images", "image_id"),
    sounds: listMedia("sounds", "sound_id"),
  }
}

function getCards(
  { records }: BackupInput,
  category: Category,
): readonly Card[] {
  return getCardIndex(records.cards).cardsByCategoryId.get(category.id) ?? []
}

function buildCommonExtensions(record: Card | Category): object {
  return {
    ext_showsay_sort_order: record.sortOrder,
    ext_showsay_created_at: record.createdAt,
    ext_showsay_updated_at: record.updatedAt,
  }
}

function buildCategoryBoard(input: BackupInput, category: Category): Board {
  const colors = buildColors(input, category)
  const buttons = getCards(input, category).map((card) => ({
    id: card.id,
    label: card.label,
    vocalization: card.phrase || undefined,
    image_id: input.media.images.get(card.imageUri)?.id,
    sound_id: input.media.sounds.get(card.recordingUri)?.id,
    hidden: card.isHidden,
    ...colors,
    ext_showsay_quick: card.isQuick,
    ext_showsay_image_file: card.imageUri,
    ext_showsay_recording_file: card.recordingUri,
    ...buildCommonExtensions(card),
  }))
  return {
    ...buildBoard(input, category.id, category.name, buttons),
    ext_showsay_color: category.colorId,
    ext_showsay_cover_file: category.coverImageUri,
    ext_showsay_cover_button_id: category.coverCardId,
    ...buildCommonExtensions(category),
  }
}

function buildRootBoard(
  input: BackupInput,
  categories: readonly Category[],
): Board {
  const buttons = categories.map((category) => ({
    id: `link-${category.id}`,
    label: category.name,
    image_id: input.media.images.get(
      getCoverFileName(category, getCards(input, category)),
    )?.id,
    ...buildColors(input, category),
    load_board: {
      id: category.id,
      name: category.name,
      path: getBoardPath(category.id),
    },
  }))
  return buildBoard(input, ROOT_BOARD_ID, ROOT_BOARD_NAME, buttons)
}

function buildManifest(
  { records, media, createdAt }: BackupInput,
  boardIds: readonly string[],
): object {
  const listPaths = (kind: MediaKind): object =>
    Object.fromEntries(
      [...media[kind].values()].map(({ id, path }) => [id, path]),
    )
  return {
    format: FORMAT,
    root: getBoardPath(ROOT_BOARD_ID),
    paths: {
      boards: Object.fromEntries(boardIds.map((id) => [id, getBoardPath(id)])),
      images: listPaths("images"),
      sounds: listPaths("sounds"),
    },
    ext_showsay_version: BACKUP_VERSION,
    ext_showsay_created_at: createdAt,
    ext_showsay_settings: records.settings,
  }
}

/** Yields the path and the content of each JSON entry of a backup. */
export function* generateBackupDocuments(
  input: BackupInput,
): Generator<[path: string, content: object]> {
  const categories = sortByOrder(input.records.categories)
  yield [
    MANIFEST_PATH,
    buildManifest(input, [ROOT_BOARD_ID, ...categories.map(({ id }) => id)]),
  ]
  yield [getBoardPath(ROOT_BOARD_ID), buildRootBoard(input, categories)]
  for (const category of categories) {
    yield [getBoardPath(category.id), buildCategoryBoard(input, category)]
  }
}
