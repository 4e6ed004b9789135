import { File, Paths } from "expo-file-system"

import { upsertCard } from "@/domain/cards"
import { upsertCategory } from "@/domain/categories"
import { buildCard, buildCategory, buildRecords } from "@/test/builders"
import { buildSource, type DeviceStores } from "@/test/deviceStores"
import type { BoardModel } from "@/test/storageModel/model"

export const EDIT_NAMES = [
  "addCategory",
  "replaceCover",
  "useCardAsCover",
  "reorderCategory",
  "deleteCategory",
  "addCard",
  "renameCard",
  "replaceImage",
  "replaceRecording",
  "removeRecording",
  "moveCard",
  "reorderCard",
  "deleteCard",
  "undo",
  "changeSetting",
  "replaceBoard",
] as const

export type EditCommand = {
  name: (typeof EDIT_NAMES)[number]
  /** Both are taken modulo the number of records. */
  categoryIndex: number
  cardIndex: number
  extension: "jpg" | "png" | "svg"
}

/** `commit` resolves with true when the app reports success. `updateModel` mutates the model. */
type Edit = { commit(): Promise<boolean>; updateModel(): unknown }

type EditContext = {
  stores: DeviceStores
  model: BoardModel
  modelBeforeDeletion: BoardModel
  /** Unique to this edit. It is used as the id, the label and the file content. */
  token: string
}

const TIMESTAMP = "2027-02-01T00:00:00.000Z"

/** Each extension exercises another kind of FileSource. */
function createImageSource(content: string, extension: string) {
  if (extension === "svg") return { extension, text: content }
  if (extension === "png") return buildSource(content, extension)
  const file = new File(Paths.cache, "picked.jpg")
  file.write(content)
  return { extension, uri: file.uri }
}

function removeItem<T>(items: T[], item: T): T {
  return items.splice(items.indexOf(item), 1)[0]
}

/** Returns a falsy value when the board has no record that the edit applies to. */
export function createEdit(
  { name, categoryIndex, cardIndex, extension }: EditCommand,
  { stores, model, modelBeforeDeletion, token }: EditContext,
): Edit | null | undefined {
  const { records, commitChange, updateSettings } = stores.getRecordsState()
  const editState = stores.getEditState()
  const modelCards = model.categories.flatMap(({ cards }) => cards)
  const modelCard = modelCards[cardIndex % modelCards.length]
  const modelParent = model.categories.find(({ cards }) =>
    cards.includes(modelCard),
  )
  const modelCategory =
    model.categories[categoryIndex % model.categories.length]
  const card = records.cards.find(({ id }) => id === modelCard?.id)
  const parent = records.categories.find(({ id }) => id === modelParent?.id)
  const category = records.categories.find(({ id }) => id === modelCategory?.id)
  const image = createImageSource(token, extension)
  const recordingContent = `${token} recording`
  const recording = buildSource(recordingContent, "m4a")

  const commit = async (change) => (await commitChange(change)) === null
  const saveRecord = (upsertRecord, record, getFields) => () =>
    commit(async (current, stageFile) => {
      const fields = await getFields((source) => stageFile(record.id, source))
      return upsertRecord(current, { ...record, ...fields }, TIMESTAMP)
    })
  const stageCover = async (stage) => ({
    coverImageUri: await stage(image),
    coverCardId: null,
  })
  const stageImage = async (stage) => ({
    imageUri: await stage(image),
    label: token,
  })
  const hasSucceeded = () => stores.getEditState().writeError === null

  function detachModelCard() {
    if (modelParent.coverCardId === card.id) modelParent.coverCardId = null
    return removeItem(modelParent.cards, modelCard)
  }

  /** Like the restore of a backup: it keeps some ids, with other content, and drops the rest. */
  function createBoardReplacement(): Edit {
    const retainedIds = modelCards.slice(0, cardIndex % 3).map(({ id }) => id)
    const ids = [...retainedIds, `${token}a`, `${token}b`]
    const cards = ids.map((id) => ({
      id,
      label: token,
      image: `${token} ${id}`,
      recording: null,
    }))
    return {
      commit: () =>
        commit(async (_, stageFile) => {
          for (const { id, image: content } of cards)
            await stageFile(id, buildSource(content))
          return buildRecords({
            categories: [buildCategory(token)],
            cards: ids.map((id) => buildCard(token, { id, categoryId: token })),
          })
        }),
      updateModel: () =>
        Object.assign(model, {
          voiceId: null,
          categories: [{ id: token, cover: null, coverCardId: null, cards }],
        }),
    }
  }

  return {
    addCategory: {
      commit: saveRecord(upsertCategory, buildCategory(token), stageCover),
      updateModel: () =>
        model.categories.push({
          id: token,
          cover: token,
          coverCardId: null,
          cards: [],
        }),
    },
    replaceCover: category && {
      commit: saveRecord(upsertCategory, category, stageCover),
      updateModel: () =>
        Object.assign(modelCategory, { cover: token, coverCardId: null }),
    },
    useCardAsCover: card && {
      commit: saveRecord(upsertCategory, parent, () => ({
        coverImageUri: null,
        coverCardId: card.id,
      })),
      updateModel: () =>
        Object.assign(modelParent, { cover: null, coverCardId: card.id }),
    },
    reorderCategory: category && {
      commit: () => editState.moveCategory(category, 0),
      updateModel: () =>
        model.categories.unshift(removeItem(model.categories, modelCategory)),
    },
    deleteCategory: category && {
      commit: () => editState.deleteCategory(category).then(hasSucceeded),
      updateModel: () => removeItem(model.categories, modelCategory),
    },
    addCard: category && {
      commit: saveRecord(
        upsertCard,
        buildCard(token, { categoryId: category.id }),
        stageImage,
      ),
      updateModel: () =>
        modelCategory.cards.push({
          id: token,
          label: token,
          image: token,
          recording: null,
        }),
    },
    renameCard: card && {
      commit: saveRecord(upsertCard, card, () => ({ label: token })),
      updateModel: () => (modelCard.label = token),
    },
    replaceImage: card && {
      commit: saveRecord(upsertCard, card, stageImage),
      updateModel: () =>
        Object.assign(modelCard, { image: token, label: token }),
    },
    replaceRecording: card && {
      commit: saveRecord(upsertCard, card, async (stage) => ({
        recordingUri: await stage(recording),
      })),
      updateModel: () => (modelCard.recording = recordingContent),
    },
    removeRecording: card && {
      commit: saveRecord(upsertCard, card, () => ({ recordingUri: null })),
      updateModel: () => (modelCard.recording = null),
    },
    moveCard: card && {
      commit: saveRecord(upsertCard, card, () => ({ categoryId: category.id })),
      updateModel: () =>
        parent !== category && modelCategory.cards.push(detachModelCard()),
    },
    reorderCard: card && {
      commit: () => editState.moveCard(card, 0),
      updateModel: () =>
        modelParent.cards.unshift(removeItem(modelParent.cards, modelCard)),
    },
    deleteCard: card && {
      commit: () => editState.deleteCard(card).then(hasSucceeded),
      updateModel: detachModelCard,
    },
    undo: editState.deletion && {
      commit: editState.undoDeletion,
      updateModel: () => (model.categories = modelBeforeDeletion.categories),
    },
    changeSetting: {
      commit: async () => (await updateSettings({ voiceId: token })) === null,
      updateModel: () => (model.voiceId = token),
    },
    replaceBoard: createBoardReplacement(),
  }[name]
}
