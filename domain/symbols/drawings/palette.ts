import type { SkinTone } from "@/domain/symbols/skinTones"

export type SkinColors = {
  base: string
  shadow: string
  crease: string
  hair: string
  eyebrow: string
  mouth: string
}

// Every colour is one that Fluent Emoji Flat uses, so that both sets look like one.
export const SKIN_COLORS: Record<SkinTone, SkinColors> = {
  default: {
    base: "#ffc83d",
    shadow: "#fdbb11",
    crease: "#ed9200",
    hair: "#f1a11e",
    eyebrow: "#d37034",
    mouth: "#990839",
  },
  light: {
    base: "#ffd7c2",
    shadow: "#f4c6ad",
    crease: "#e5af93",
    hair: "#212121",
    eyebrow: "#212121",
    mouth: "#990838",
  },
  "medium-light": {
    base: "#eebfaa",
    shadow: "#e4b29a",
    crease: "#d19479",
    hair: "#a56953",
    eyebrow: "#a56953",
    mouth: "#990838",
  },
  medium: {
    base: "#c68d7b",
    shadow: "#bb806e",
    crease: "#ab6a55",
    hair: "#593b39",
    eyebrow: "#593b39",
    mouth: "#990838",
  },
  "medium-dark": {
    base: "#966661",
    shadow: "#8b5c56",
    crease: "#75443e",
    hair: "#2d242d",
    eyebrow: "#372128",
    mouth: "#290118",
  },
  dark: {
    base: "#573739",
    shadow: "#4e3233",
    crease: "#341a1c",
    hair: "#000",
    eyebrow: "#000",
    mouth: "#290118",
  },
}

export const RED = "#f8312f"
export const ORANGE = "#ff6723"
export const AMBER = "#ffb02e"
export const YELLOW = "#fcd53f"
export const GREEN = "#00d26a"
export const BLUE = "#00a6ed"
export const DARK_BLUE = "#0074ba"
export const LIGHT_BLUE = "#26c9fc"
export const PALE_BLUE = "#aeddff"
export const DARK_PURPLE = "#433b6b"
export const GRAY = "#b4acbc"
export const WHITE = "#fff"
export const BLACK = "#000"
export const LIGHT_BROWN = "#f3ad61"
export const BROWN = "#d3883e"
export const DARK_BROWN = "#7d4533"
