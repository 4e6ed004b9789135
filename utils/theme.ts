import { createContext, use } from "react"

import type { ColorId } from "@/domain/records"

export type ColorRole =
  | "background"
  | "surface"
  | "surfaceContainer"
  | "onSurface"
  | "onSurfaceVariant"
  | "outline"
  | "outlineVariant"
  | "primary"
  | "onPrimary"
  | "primaryContainer"
  | "onPrimaryContainer"
  | "error"
  | "onError"
  | "errorContainer"
  | "focus"
  | "imageBackground"
  | "onImageBackground"
  | "inverseSurface"
  | "onInverseSurface"
  | "scrim"

type Theme = {
  isDark: boolean
  colors: Record<ColorRole, string>
  categoryColors: Record<ColorId, { fill: string; edge: string }>
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: "#FAF7F2",
    surface: "#FFFFFF",
    surfaceContainer: "#F0EBE3",
    onSurface: "#1A2026",
    onSurfaceVariant: "#434B54",
    outline: "#7B838B",
    outlineVariant: "#E3DDD3",
    primary: "#0A505B",
    onPrimary: "#FFFFFF",
    primaryContainer: "#DDF1F2",
    onPrimaryContainer: "#08434C",
    error: "#931B17",
    onError: "#FFFFFF",
    errorContainer: "#FDECE9",
    focus: "#1A2026",
    imageBackground: "#FFFFFF",
    onImageBackground: "#1A2026",
    inverseSurface: "#1A2026",
    onInverseSurface: "#F4F2ED",
    scrim: "#101417A6",
  },
  categoryColors: {
    orange: { fill: "#FFE2C2", edge: "#C4661A" },
    yellow: { fill: "#FFF0B3", edge: "#A07C06" },
    green: { fill: "#D5F0CE", edge: "#3F8A3C" },
    blue: { fill: "#D3E7FF", edge: "#3677C9" },
    pink: { fill: "#FFDAE4", edge: "#C94A74" },
    purple: { fill: "#E6DDFF", edge: "#7A5ED1" },
    teal: { fill: "#CBF0EC", edge: "#1E8A83" },
    gray: { fill: "#E6E8EB", edge: "#6E7781" },
  },
}

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: "#101417",
    surface: "#1C2227",
    surfaceContainer: "#293138",
    onSurface: "#F4F2ED",
    onSurfaceVariant: "#C3CAD0",
    outline: "#869099",
    outlineVariant: "#333C44",
    primary: "#8FDDE4",
    onPrimary: "#06282D",
    primaryContainer: "#12393F",
    onPrimaryContainer: "#BDEEF2",
    error: "#FFB8AF",
    onError: "#4A0604",
    errorContainer: "#421612",
    focus: "#FFE066",
    imageBackground: "#E4E1DA",
    onImageBackground: "#1A2026",
    inverseSurface: "#F4F2ED",
    onInverseSurface: "#1A2026",
    scrim: "#000000B8",
  },
  categoryColors: {
    orange: { fill: "#4A2C10", edge: "#E99A55" },
    yellow: { fill: "#41360B", edge: "#DDBE48" },
    green: { fill: "#1D3D1E", edge: "#7CC677" },
    blue: { fill: "#173456", edge: "#7DB2F5" },
    pink: { fill: "#4F1E2F", edge: "#F08BAC" },
    purple: { fill: "#33285C", edge: "#B09CF5" },
    teal: { fill: "#113D3A", edge: "#5FCBC2" },
    gray: { fill: "#2F363D", edge: "#A3ACB5" },
  },
}

/** One family per weight: Android registers a font that is loaded at run time as regular only. */
export const fontFamilies = {
  regular: "AtkinsonHyperlegibleNext_400Regular",
  bold: "AtkinsonHyperlegibleNext_700Bold",
} as const

export const fontSizes = {
  caption: 16,
  body: 18,
  heading: 22,
  title: 26,
  displayMin: 32,
  display: 56,
} as const

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const

export const radii = {
  thumbnail: 14,
  control: 18,
  tile: 22,
  panel: 24,
  display: 32,
} as const

export const minTargetSizes = {
  tile: 64,
  communicatorControl: 56,
  editorControl: 48,
} as const

export const MAX_FORM_WIDTH = 600
export const TRANSITION_MS = 150
export const PRESSED_OPACITY = 0.7

export const ThemeContext = createContext(LIGHT_THEME)

export function useTheme(): Theme {
  return use(ThemeContext)
}
