export const MAX_SENTENCE_LENGTH = 6

/** Adds `cardId` at the end of the sentence. A full sentence loses its oldest card. */
export function addToSentence(
  cardIds: readonly string[],
  cardId: string,
): string[] {
  return cardIds.concat(cardId).slice(-MAX_SENTENCE_LENGTH)
}
