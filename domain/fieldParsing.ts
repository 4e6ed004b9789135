import * as v from "valibot"

/** `output` is null when a field without a default is invalid. */
type ParsedFields<T> = { output: T | null; isDamaged: boolean }

/** Parses `value` with an object `schema`, replacing each invalid field with its entry in `defaults`. */
export function parseFields<T>(
  schema: v.GenericSchema<unknown, T>,
  value: unknown,
  defaults: Partial<T>,
): ParsedFields<T> {
  const result = v.safeParse(schema, value)
  if (result.success) return { output: result.output, isDamaged: false }

  const invalidKeys = result.issues.map((issue) => issue.path?.[0].key)
  const validEntries = Object.entries(
    typeof value === "object" && value !== null ? value : {},
  ).filter(([key]) => !invalidKeys.includes(key))
  const repaired = v.safeParse(schema, {
    ...defaults,
    ...Object.fromEntries(validEntries),
  })
  return { output: repaired.success ? repaired.output : null, isDamaged: true }
}
