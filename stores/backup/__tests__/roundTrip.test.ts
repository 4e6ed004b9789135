import fc from "fast-check"

import { LANGUAGES } from "@/domain/languages"
import { COLOR_IDS } from "@/domain/records"
import {
  DEFAULT_SETTINGS,
  GRID_COLUMN_COUNTS,
  THEME_PREFERENCES,
} from "@/domain/settings"
import { SVG_TEXT } from "@/test/openBoardFiles"
import { createTestDevice } from "@/test/transfers"

const name = fc.oneof(
  fc.string({ unit: "binary", minLength: 1, maxLength: 40 }),
  fc.constantFrom("<b>&", '"\\', "__proto__", "007", ":clear"),
)
const timestamp = fc
  .date({ noInvalidDate: true })
  .map((date) => date.toISOString())
const commonFields = {
  sortOrder: fc.nat(),
  createdAt: timestamp,
  updatedAt: timestamp,
}

/** A null `content` is a file that the record references and the storage lacks. */
function buildBinaryFile(...extensions: string[]) {
  return fc.record({
    extension: fc.constantFrom(...extensions),
    content: fc.option(fc.uint8Array({ maxLength: 300, size: "max" })),
  })
}

const image = fc.option(
  fc.oneof(
    buildBinaryFile("jpg", "png"),
    fc.constant({ extension: "svg", content: SVG_TEXT }),
  ),
)
const card = fc.record({
  ...commonFields,
  label: name,
  phrase: fc.string({ unit: "binary", maxLength: 200 }),
  isHidden: fc.boolean(),
  isQuick: fc.boolean(),
  image,
  recording: fc.option(buildBinaryFile("m4a", "mp3")),
})
const category = fc.record({
  ...commonFields,
  name,
  colorId: fc.constantFrom(...COLOR_IDS),
  cover: image,
  coverIndex: fc.nat(8),
  cardFields: fc.array(card, { maxLength: 6 }),
})
const settings = fc.record({
  theme: fc.constantFrom(...THEME_PREFERENCES),
  language: fc.constantFrom(null, ...LANGUAGES),
  voiceId: fc.option(fc.string()),
  speechRate: fc.constantFrom(0.5, 1.1, 1.5),
  gridColumns: fc.constantFrom(...GRID_COLUMN_COUNTS),
  holdMs: fc.constantFrom(0, 300, 1000),
  scanningOn: fc.boolean(),
})

function createSourceDevice(categoryFields, settingChanges) {
  const files = {}
  function addFile(ownerId: string, file) {
    if (file === null) return null
    files[`${ownerId}.${file.extension}`] = file.content
    return `${ownerId}.${file.extension}`
  }

  const cards = []
  const categories = categoryFields.map(
    ({ cover, coverIndex, cardFields, ...fields }, categoryIndex) => {
      const categoryId = `category${categoryIndex}`
      const ownCards = cardFields.map(
        ({ image, recording, ...ownFields }, cardIndex) => {
          const id = `${categoryId}card${cardIndex}`
          return {
            ...ownFields,
            id,
            categoryId,
            imageUri: addFile(id, image),
            recordingUri: addFile(id, recording),
          }
        },
      )
      cards.push(...ownCards)
      return {
        ...fields,
        id: categoryId,
        coverImageUri: addFile(categoryId, cover),
        coverCardId: ownCards[coverIndex]?.id ?? null,
      }
    },
  )
  return createTestDevice(
    { categories, cards, settings: { ...DEFAULT_SETTINGS, ...settingChanges } },
    files,
  )
}

test("restores any board on an empty device with identical records and files", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(category, { maxLength: 5 }),
      settings,
      async (categoryFields, settingChanges) => {
        const sourceDevice = createSourceDevice(categoryFields, settingChanges)
        const emptyDevice = createTestDevice()

        await emptyDevice.restoreFile(await sourceDevice.createBackup())

        expect(await emptyDevice.readSnapshot()).toEqual(
          await sourceDevice.readSnapshot(),
        )
      },
    ),
  )
})
