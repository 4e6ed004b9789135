import * as v from "valibot"

import { TransferError } from "@/domain/openBoard/transferError"

export const MANIFEST_PATH = "manifest.json"

// Real files omit fields and give them wrong types, so an invalid field reads as an empty one.
const textSchema = v.fallback(
  v.pipe(v.union([v.string(), v.number()]), v.transform(String)),
  "",
)

function createListSchema<T>(
  itemSchema: v.GenericSchema<unknown, T>,
): v.GenericSchema<unknown, T[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.transform((items) => items.filter((item) => item !== null)),
  )
}

/** The output is a Map, so that a key such as "constructor" finds no inherited property. */
function createTableSchema<T>(
  valueSchema: v.GenericSchema<unknown, T>,
): v.GenericSchema<unknown, Map<string, T>> {
  return v.fallback(
    v.pipe(
      v.record(v.string(), valueSchema),
      v.transform((table) => new Map(Object.entries<T>(table))),
    ),
    () => new Map(),
  )
}

const mediaListSchema = v.fallback(
  createListSchema(
    v.object({
      id: textSchema,
      data: textSchema,
      path: textSchema,
      url: textSchema,
    }),
  ),
  [],
)

const buttonSchema = v.looseObject({
  id: textSchema,
  label: textSchema,
  vocalization: textSchema,
  image_id: textSchema,
  sound_id: textSchema,
  hidden: v.fallback(v.boolean(), false),
  action: textSchema,
  actions: v.fallback(v.array(textSchema), []),
  load_board: v.fallback(
    v.nullable(v.object({ id: textSchema, path: textSchema })),
    null,
  ),
})

const boardSchema = v.looseObject({
  id: textSchema,
  name: textSchema,
  locale: textSchema,
  buttons: createListSchema(buttonSchema),
  images: mediaListSchema,
  sounds: mediaListSchema,
  grid: v.fallback(v.object({ order: createListSchema(v.array(textSchema)) }), {
    order: [],
  }),
  strings: createTableSchema(createTableSchema(textSchema)),
})

const pathsSchema = v.object({
  boards: createTableSchema(textSchema),
  images: createTableSchema(textSchema),
  sounds: createTableSchema(textSchema),
})

const manifestSchema = v.looseObject({
  root: textSchema,
  paths: v.fallback(pathsSchema, v.parse(pathsSchema, {})),
})

export type ButtonDocument = v.InferOutput<typeof buttonSchema>
export type BoardDocument = v.InferOutput<typeof boardSchema>
export type ManifestDocument = v.InferOutput<typeof manifestSchema>
export type MediaKind = "images" | "sounds"

export const EMPTY_MANIFEST: ManifestDocument = v.parse(manifestSchema, {})

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file that ends inside a character fails as truncated JSON instead.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, {
      stream: true,
    })
  } catch (cause) {
    throw new TransferError("notUtf8", { cause })
  }
}

function parseJson(bytes: Uint8Array): unknown {
  const text = decodeText(bytes)
  try {
    return JSON.parse(text)
  } catch (cause) {
    throw new TransferError("damagedFile", { cause })
  }
}

/** Returns null for JSON without a `buttons` array. Throws TransferError when `bytes` are not JSON. */
export function parseBoardDocument(bytes: Uint8Array): BoardDocument | null {
  const result = v.safeParse(boardSchema, parseJson(bytes))
  return result.success ? result.output : null
}

/** Throws TransferError when `bytes` are not JSON. */
export function parseManifestDocument(bytes: Uint8Array): ManifestDocument {
  return v.parse(v.fallback(manifestSchema, EMPTY_MANIFEST), parseJson(bytes))
}
