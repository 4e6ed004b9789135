import * as v from "valibot"

import { parseRecords, type ParsedRecords } from "@/domain/recordParsing"
import type { BoardRecords } from "@/domain/records"

const SCHEMA_VERSION = 1

const headerSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  sequence: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
})

const newerHeaderSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.gtValue(SCHEMA_VERSION)),
})

/**
 * Returns two lines of JSON: a header, then `records`. The header lets a load compare the
 * copies of a board without parsing each one. `sequence` counts the saves.
 */
export function serializeBoard(
  records: BoardRecords,
  sequence: number,
): string {
  const header = { schemaVersion: SCHEMA_VERSION, sequence }
  return `${JSON.stringify(header)}\n${JSON.stringify(records)}`
}

/** Returns null when the header is damaged or has another schemaVersion. */
export function parseSequence(text: string): number | null {
  const header = parseHeader(text)
  return v.is(headerSchema, header) ? header.sequence : null
}

export function hasNewerSchemaVersion(text: string): boolean {
  return v.is(newerHeaderSchema, parseHeader(text))
}

/** Ignores the header. Returns null when the records are unreadable. */
export function parseBoard(text: string): ParsedRecords | null {
  return parseRecords(parseJson(text.slice(text.indexOf("\n") + 1)))
}

function parseHeader(text: string): unknown {
  return parseJson(text.split("\n", 1)[0] ?? "")
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}
