import { MAX_LABEL_LENGTH, MAX_PHRASE_LENGTH } from "@/domain/cards"
import { getLanguageSubtag, type Language } from "@/domain/languages"
import { truncateText } from "@/domain/openBoard/names"
import type {
  BoardDocument,
  ButtonDocument,
  MediaKind,
} from "@/domain/openBoard/schema"
import type { Card } from "@/domain/records"
import { countCharacters, normalizeText } from "@/domain/text"

export const IMPORT_CHANGES = [
  "renamedBoard",
  "shortenedLabel",
  "shortenedPhrase",
] as const
export const IMPORT_OMISSIONS = [
  "externalImage",
  "unreadableImage",
  "externalSound",
  "unreadableSound",
  "linkButton",
  "actionButton",
  "unlabelledButton",
  "emptyBoard",
  "unreadableBoard",
] as const

/** Something that the summary of an import counts. */
export type ImportEvent =
  | "category"
  | "card"
  | "hiddenCard"
  | "image"
  | "sound"
  | (typeof IMPORT_CHANGES)[number]
  | (typeof IMPORT_OMISSIONS)[number]

type ImportedCard = Pick<Card, "label" | "phrase" | "isHidden"> & {
  /** Empty when the button has none. */
  mediaIds: Record<MediaKind, string>
}

export type BoardLink = { id: string; path: string; label: string }

type ImportedBoard = {
  id: string
  /** Empty when the board has no name. */
  name: string
  cards: ImportedCard[]
  links: BoardLink[]
  /** One entry for each button that was changed or left out. */
  events: ImportEvent[]
}

/** Returns the buttons in reading order, followed by those outside the grid. */
function sortButtons({ buttons, grid }: BoardDocument): ButtonDocument[] {
  // Ids can repeat, so each cell takes the first button with its id that no cell has taken.
  const stacksById = new Map<string, ButtonDocument[]>()
  for (const button of buttons.toReversed()) {
    const stack = stacksById.get(button.id) ?? []
    stack.push(button)
    stacksById.set(button.id, stack)
  }
  const gridButtons = grid.order
    .flat()
    .filter((id) => id !== "")
    .flatMap((id) => stacksById.get(id)?.pop() ?? [])
  return [...new Set([...gridButtons, ...buttons])]
}

/** Looks text up in the `strings` table of `language`, then in that of the board's own locale. */
function createTextResolver(
  { strings, locale }: BoardDocument,
  language: Language,
): (text: string) => string {
  const locales = [...strings.keys()]
  const filterLocales = (languageTag: string): string[] =>
    locales.filter(
      (tag) => getLanguageSubtag(tag) === getLanguageSubtag(languageTag),
    )
  const tables = [
    ...(getLanguageSubtag(locale) === language ? [] : filterLocales(language)),
    locale,
    ...filterLocales(locale || (locales[0] ?? "")),
  ].map((tag) => strings.get(tag))
  return (text) =>
    normalizeText(tables.map((table) => table?.get(text)).find(Boolean) ?? text)
}

/** Maps the buttons of a board from any app to cards. */
export function mapImportedBoard(
  board: BoardDocument,
  language: Language,
): ImportedBoard {
  const resolveText = createTextResolver(board, language)
  const cards: ImportedCard[] = []
  const links: BoardLink[] = []
  const events: ImportEvent[] = []

  function mapCard(button: ButtonDocument, label: string): ImportedCard {
    const isLabelLong = countCharacters(label) > MAX_LABEL_LENGTH
    const spokenText = resolveText(button.vocalization) || label
    if (isLabelLong) events.push("shortenedLabel")
    if (countCharacters(spokenText) > MAX_PHRASE_LENGTH)
      events.push("shortenedPhrase")
    return {
      label: truncateText(label, MAX_LABEL_LENGTH),
      phrase:
        isLabelLong || spokenText !== label
          ? truncateText(spokenText, MAX_PHRASE_LENGTH)
          : "",
      isHidden: button.hidden,
      mediaIds: { images: button.image_id, sounds: button.sound_id },
    }
  }

  for (const button of sortButtons(board)) {
    const label = resolveText(button.label)
    if (button.load_board) {
      links.push({ ...button.load_board, label })
      events.push("linkButton")
    } else if (button.action || button.actions.some(Boolean)) {
      events.push("actionButton")
    } else if (label === "") {
      events.push("unlabelledButton")
    } else {
      cards.push(mapCard(button, label))
    }
  }
  return { id: board.id, name: resolveText(board.name), cards, links, events }
}
