/** Every tone but "default" is also the suffix of that tone's variant in Fluent's icon names. */
export const SKIN_TONES = [
  "default",
  "light",
  "medium-light",
  "medium",
  "medium-dark",
  "dark",
] as const

export type SkinTone = (typeof SKIN_TONES)[number]

/** The symbol that illustrates a skin tone. */
export const SKIN_TONE_SAMPLE_ID = "raised-hand"

export function parseSkinTone(value: string | null): SkinTone {
  return SKIN_TONES.find((skinTone) => skinTone === value) ?? "default"
}
