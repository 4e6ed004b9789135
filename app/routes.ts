import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { CardBatchDraft, CardDraft, CategoryDraft } from "@/domain/drafts"

export type RootRoutes = {
  Home: undefined
  Board: { categoryId: string }
  EditMode: NavigatorScreenParams<EditRoutes> | undefined
}

export type EditRoutes = {
  EditCategories: undefined
  EditCards: { categoryId: string }
  CategoryForm: { categoryId?: string; restoredDraft?: CategoryDraft }
  CardForm: { categoryId: string; cardId?: string; restoredDraft?: CardDraft }
  AddSeveral: { categoryId: string; restoredDraft?: CardBatchDraft }
  Settings: undefined
  AccessSettings: undefined
  Backup: undefined
  ImportBoards: undefined
  Print: undefined
  About: undefined
}

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>

export type EditScreenProps<Name extends keyof EditRoutes> =
  NativeStackScreenProps<EditRoutes, Name>

export const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 starts the back gesture anywhere on the screen, so a slide on a tile would leave the board.
  gestureEnabled: false,
  // Android's stack transitions cannot be shortened to the 150 ms limit.
  animation: "none",
} as const
