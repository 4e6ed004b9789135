import { getSpokenText } from "@/domain/cards"
import type { Card } from "@/domain/records"

/** A shorter recording holds no word, and Android can leave its file invalid. */
export const MIN_RECORDING_MS = 400
export const MAX_RECORDING_MS = 15_000

/** A recording with the text to fall back to, or text alone. */
export type SoundSegment = { text: string; recordingFileName: string | null }

/** Joins neighbouring cards without a recording, so that the engine intones them as one sentence. */
export function buildSoundSegments(cards: readonly Card[]): SoundSegment[] {
  const segments: SoundSegment[] = []
  for (const card of cards) {
    const text = getSpokenText(card)
    const lastSegment = segments.at(-1)
    if (card.recordingUri === null && lastSegment?.recordingFileName === null)
      lastSegment.text += ` ${text}`
    else segments.push({ text, recordingFileName: card.recordingUri })
  }
  return segments
}
