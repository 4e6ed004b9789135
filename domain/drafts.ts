import type { LabelError } from "@/domain/cards"
import { getLeastUsedColorId, type NameError } from "@/domain/categories"
import type { TemporaryFile } from "@/domain/files"
import type { Card, Category } from "@/domain/records"

/** A picture or a recording in a form: either a stored file, or content that Save will store. */
export type DraftFile =
  { fileName: string } | TemporaryFile | { extension: "svg"; text: string }

/** The unsaved input for a card. Drafts are JSON values, so that they can be persisted. */
export type CardDraft = Pick<
  Card,
  "id" | "categoryId" | "label" | "phrase" | "isHidden" | "isQuick"
> & { picture: DraftFile | null; recording: DraftFile | null }

export type CategoryDraft = Pick<
  Category,
  "id" | "name" | "colorId" | "coverCardId"
> & { picture: DraftFile | null }

export type CardBatchDraft = { cards: readonly CardDraft[] }

export type FormDraft = CardDraft | CategoryDraft | CardBatchDraft

export const MAX_BATCH_SIZE = 30

export function createStoredFile(fileName: string | null): DraftFile | null {
  return fileName === null ? null : { fileName }
}

export function createSymbolFile(svgText: string): DraftFile {
  return { extension: "svg", text: svgText }
}

export function createBlankCardDraft(
  id: string,
  categoryId: string,
): CardDraft {
  return {
    id,
    categoryId,
    label: "",
    phrase: "",
    isHidden: false,
    isQuick: false,
    picture: null,
    recording: null,
  }
}

export function createCardDraft(card: Card): CardDraft {
  const { id, categoryId, label, phrase, isHidden, isQuick } = card
  return {
    id,
    categoryId,
    label,
    phrase,
    isHidden,
    isQuick,
    picture: createStoredFile(card.imageUri),
    recording: createStoredFile(card.recordingUri),
  }
}

export function createBlankCategoryDraft(
  id: string,
  categories: readonly Category[],
): CategoryDraft {
  const colorId = getLeastUsedColorId(categories)
  return { id, name: "", colorId, coverCardId: null, picture: null }
}

export function createCategoryDraft(category: Category): CategoryDraft {
  const { id, name, colorId, coverCardId } = category
  const picture = createStoredFile(category.coverImageUri)
  return { id, name, colorId, coverCardId, picture }
}

export function isTemporaryFile(file: DraftFile | null): file is TemporaryFile {
  return file !== null && "uri" in file
}

/** Returns the URI of every temporary picture and recording that `draft` references. */
export function listTemporaryUris(draft: FormDraft): string[] {
  if ("cards" in draft) return draft.cards.flatMap(listTemporaryUris)
  const files = [draft.picture, "recording" in draft ? draft.recording : null]
  return files.filter(isTemporaryFile).map((file) => file.uri)
}

/** Before the first Save only a length error is visible, because more typing resolves any other. */
export function getVisibleError<TextError extends LabelError | NameError>(
  error: TextError | null,
  hasSubmitted: boolean,
): TextError | null {
  const isTooLong = error === "labelTooLong" || error === "nameTooLong"
  return hasSubmitted || isTooLong ? error : null
}
