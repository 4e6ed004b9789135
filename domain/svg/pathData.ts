const NUMBER = String.raw`[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]?\d+)?`
const MAX_COORDINATE = 1e9

const COMMAND_TOKEN = / ?([a-z])/iy
const NUMBER_TOKEN = new RegExp(` ?(${NUMBER}),?`, "y")
const FLAG_TOKEN = / ?([01]),?/y

/** The arguments of each command: "n" is a number and "f" is a flag. */
const ARGUMENT_TYPES: Record<string, string> = {
  m: "nn",
  l: "nn",
  h: "n",
  v: "n",
  c: "nnnnnn",
  s: "nnnn",
  q: "nnnn",
  t: "nn",
  a: "nnnffnn",
  z: "",
}

function isInRange(number: string | undefined): boolean {
  return Math.abs(Number(number)) <= MAX_COORDINATE
}

/** Returns the index after one complete set of arguments at `startIndex`, or null. */
function skipArguments(
  pathData: string,
  startIndex: number,
  argumentTypes: string,
): number | null {
  let index = startIndex
  for (const type of argumentTypes) {
    const token = type === "f" ? FLAG_TOKEN : NUMBER_TOKEN
    token.lastIndex = index
    if (!isInRange(token.exec(pathData)?.[1])) return null
    index = token.lastIndex
  }
  return index
}

/**
 * Returns the segments of `value` before its first error, which is what a browser draws.
 * Android's path parser throws a native exception at an error.
 */
export function sanitizePathData(value: string): string {
  const pathData = value.replaceAll(" ,", ",")
  if (!/^m/i.test(pathData)) return ""
  let validLength = 0
  let argumentTypes: string | undefined
  while (validLength < pathData.length) {
    COMMAND_TOKEN.lastIndex = validLength
    const command = COMMAND_TOKEN.exec(pathData)?.[1]
    // Without a letter the previous command repeats, unless it has no arguments.
    if (command) argumentTypes = ARGUMENT_TYPES[command.toLowerCase()]
    if (argumentTypes === undefined || (!command && argumentTypes === "")) break
    const endIndex = skipArguments(
      pathData,
      command ? COMMAND_TOKEN.lastIndex : validLength,
      argumentTypes,
    )
    if (endIndex === null) break
    validLength = endIndex
  }
  return pathData.slice(0, validLength).replace(/,$/, "")
}

/** Returns the complete coordinate pairs of `value`. The renderer turns them into path data. */
export function sanitizePoints(value: string): string {
  const numbers: string[] = value.match(new RegExp(NUMBER, "g")) ?? []
  if (!numbers.every(isInRange)) return ""
  return numbers.slice(0, numbers.length - (numbers.length % 2)).join(" ")
}
