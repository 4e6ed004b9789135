import fs from "node:fs"

import type { Page } from "@playwright/test"

import { chooseFiles, getButton } from "@/scripts/previewDriver"
import { createSampleArchive } from "@/scripts/sampleArchive"
import {
  createEditScene,
  fillField,
  scrollToText,
  tapItemButton,
  type Scene,
  type Translate,
} from "@/scripts/scenes/scene"

const LONG_CATEGORY = "Things to say on a long afternoon out"
const LONG_LABEL = "I would like to go to the swimming pool!"
const NEW_CARD_STEPS = ["Food", "edit.addCard"]
const BACKUP_STEPS = ["edit.settings", "backup.title"]
const IMPORT_STEPS = [...BACKUP_STEPS, "backup.importBoards"]
const EMPTY_BOARD = { board: "" }

async function chooseFirstSuggestion(
  page: Page,
  translate: Translate,
): Promise<void> {
  await page
    .getByLabel(translate("symbols.suggestions.title"))
    .getByRole("button")
    .first()
    .tap()
}

async function waitForSymbolGroups(
  page: Page,
  translate: Translate,
): Promise<void> {
  await page.getByText(translate("symbols.groups.core")).waitFor()
}

async function chooseSampleArchive(
  page: Page,
  translate: Translate,
): Promise<void> {
  await chooseFiles(
    page,
    translate("backup.import.chooseFile"),
    await createSampleArchive(100),
  )
  await page.getByText("Topic 1").waitFor()
}

async function confirmImport(page: Page, translate: Translate): Promise<void> {
  await getButton(page, translate("backup.import.confirm", { count: 5 })).tap()
  await getButton(page, translate("backup.import.showCategories")).waitFor()
}

async function chooseOwnBackup(
  page: Page,
  translate: Translate,
): Promise<void> {
  const pendingDownload = page.waitForEvent("download")
  await getButton(page, translate("backup.saveBackup")).tap()
  await page.getByText(translate("backup.shared.title")).waitFor()
  const download = await pendingDownload
  await chooseFiles(page, translate("backup.restoreBackup"), {
    name: download.suggestedFilename(),
    mimeType: "application/zip",
    buffer: fs.readFileSync(await download.path()),
  })
  await page.getByText(translate("backup.restore.question")).waitFor()
}

export const ALL_SCENES: Record<string, Scene> = {
  "home-empty": {},
  home: { query: { board: "sample" } },
  "home-4-columns": {
    query: { board: "edgeCases", settings: { gridColumns: 4 } },
  },
  board: {
    query: { board: "sample", settings: { quietSentencesOn: true } },
    steps: ["My day", "I want", "common.back", "Food", "Juice"],
  },
  "board-photos": {
    query: { board: "large", settings: { gridColumns: 3 } },
    steps: ["60 cards"],
  },
  "board-4-columns": {
    query: { board: "sample", settings: { gridColumns: 4 } },
    steps: ["Food"],
  },
  "board-long-labels": {
    query: { board: "edgeCases" },
    steps: [LONG_CATEGORY],
  },
  "board-empty": { query: { board: "edgeCases" }, steps: ["Empty"] },
  "board-pages": {
    query: { board: "edgeCases", settings: { pagesOn: true, gridColumns: 3 } },
    steps: ["Food"],
  },
  "board-scanning": {
    query: {
      board: "sample",
      settings: { scanningOn: true, picturesOnlyOn: true, gridColumns: 3 },
    },
    steps: [
      (page) => getButton(page, "Food").press("Enter"),
      (page) => page.waitForTimeout(1200),
    ],
  },
  display: {
    query: { board: "sample", settings: { displayTimeoutS: 10 } },
    steps: ["Food", "Apple"],
  },
  "display-long-text": {
    query: { board: "edgeCases" },
    steps: [LONG_CATEGORY, LONG_LABEL],
  },
  "display-no-speech": {
    query: { board: "sample", speech: "unavailable" },
    steps: ["Feelings", "Sad"],
  },
  "edit-empty": createEditScene([], EMPTY_BOARD),
  "edit-categories": createEditScene([]),
  "edit-recovered": createEditScene([], { storage: "restoredFromSnapshot" }),
  "edit-delete-category": createEditScene([
    tapItemButton("edit.deleteItem", "Food"),
  ]),
  "edit-move-dialog": createEditScene([
    (page, translate) =>
      getButton(page, translate("edit.reorderItem", { name: "Food" })).press(
        "Enter",
      ),
  ]),
  "edit-cards": createEditScene(
    ["Food", tapItemButton("edit.deleteItem", "Juice")],
    { board: "edgeCases" },
  ),
  "edit-cards-photos": createEditScene(["600 cards"], { board: "large" }),
  "edit-cards-empty": createEditScene(["Empty"], { board: "edgeCases" }),
  "category-form": createEditScene([tapItemButton("edit.editItem", "Food")]),
  "category-form-errors": createEditScene(
    [
      "edit.addCategory",
      fillField("forms.category.name", "food"),
      "common.save",
      "forms.camera",
    ],
    { camera: "denied" },
  ),
  "card-form": createEditScene([
    ...NEW_CARD_STEPS,
    fillField("forms.card.label", "Ball"),
    chooseFirstSuggestion,
  ]),
  "card-form-errors": createEditScene([...NEW_CARD_STEPS, "common.save"]),
  "card-form-recording": createEditScene([
    ...NEW_CARD_STEPS,
    "recording.empty.action",
    scrollToText("recording.title"),
  ]),
  "card-form-discard": createEditScene([
    ...NEW_CARD_STEPS,
    fillField("forms.card.phrase", "More, please"),
    "common.cancel",
  ]),
  "add-several": createEditScene(["Food", "edit.addSeveral"], {
    gallery: "sample",
  }),
  "add-several-denied": createEditScene(["Food", "edit.addSeveral"], {
    gallery: "denied",
  }),
  symbols: createEditScene([
    ...NEW_CARD_STEPS,
    "forms.symbols",
    waitForSymbolGroups,
  ]),
  "symbols-no-results": createEditScene([
    ...NEW_CARD_STEPS,
    "forms.symbols",
    waitForSymbolGroups,
    fillField("symbols.search", "xyzzy"),
  ]),
  settings: createEditScene(["edit.settings"]),
  "settings-dropdown": createEditScene([
    "edit.settings",
    (page) => page.getByRole("combobox").first().tap(),
  ]),
  "settings-tap-guard": createEditScene(
    [
      "edit.settings",
      "settings.tapGuard.tryIt",
      scrollToText("settings.tapGuard.title"),
    ],
    { settings: { holdMs: 300 } },
  ),
  "settings-no-speech": createEditScene(
    ["edit.settings", scrollToText("settings.display.strip")],
    { speech: "unavailable" },
  ),
  "ways-to-choose": createEditScene(["edit.settings", "settings.access.title"]),
  about: createEditScene(["edit.settings", "settings.about.title"]),
  backup: createEditScene(BACKUP_STEPS),
  "backup-restore": createEditScene([...BACKUP_STEPS, chooseOwnBackup]),
  "backup-wrong-file": createEditScene([
    ...BACKUP_STEPS,
    (page, translate) =>
      chooseFiles(
        page,
        translate("backup.restoreBackup"),
        "dev/assets/sample-photo.jpg",
      ),
  ]),
  import: createEditScene(IMPORT_STEPS),
  "import-boards": createEditScene([...IMPORT_STEPS, chooseSampleArchive]),
  "import-summary": createEditScene([
    ...IMPORT_STEPS,
    chooseSampleArchive,
    confirmImport,
  ]),
  print: createEditScene([...BACKUP_STEPS, "backup.printCards"]),
}
