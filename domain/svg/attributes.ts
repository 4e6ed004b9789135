import { sanitizePathData, sanitizePoints } from "@/domain/svg/pathData"

/** Returns the value to keep, or "" to drop the attribute. */
type ValueSanitizer = (value: string) => string

// The digit counts keep every number finite as a native float.
const UNSIGNED = String.raw`(?:\d{1,9}(?:\.\d*)?|\.\d+)(?:[eE](?:-\d+|\+?0*\d))?`
const NUMBER = `[+-]?${UNSIGNED}`
const UNIT = "(?:%|px|pt|pc|mm|cm|in|em|ex)?"
const SEPARATOR = "(?: ?, ?| )"
const ID = String.raw`[\p{L}\p{N}_.:-]+`
const REFERENCE = String.raw`url\(#${ID}\)`
const COLOR = String.raw`#[0-9a-fA-F]{3,8}|[a-zA-Z]+|(?:rgb|hsl)a?\([\d.,% ]+\)`
const TRANSFORM = String.raw`(?:matrix|translate|scale|rotate|skewX|skewY) ?\((?:[\d., +-]|[eE]-){1,200}\)`

function createMatcher(pattern: string): ValueSanitizer {
  const expression = new RegExp(`^(?:${pattern})$`, "u")
  return (value) => (expression.test(value) ? value : "")
}

const sanitizeColor = createMatcher(COLOR)
const matchReference = createMatcher(REFERENCE)

function sanitizeReference(value: string): string {
  return matchReference(
    value.slice(0, value.indexOf(")") + 1).replace(/["' ]/g, ""),
  )
}

function sanitizePaint(value: string): string {
  // Dropping an external paint would fill the shape with the default, black.
  return value.startsWith("url(")
    ? sanitizeReference(value) || "none"
    : sanitizeColor(value)
}

const SANITIZER_GROUPS: [names: string, sanitizer: ValueSanitizer][] = [
  ["id in in2 result", createMatcher(ID)],
  ["href", createMatcher(`#${ID}`)],
  ["clip-path mask filter", sanitizeReference],
  ["d", sanitizePathData],
  ["points", sanitizePoints],
  [
    "x y x1 y1 x2 y2 cx cy fx fy dx dy offset stroke-dashoffset",
    createMatcher(NUMBER + UNIT),
  ],
  [
    "width height r rx ry stroke-width font-size",
    createMatcher(UNSIGNED + UNIT),
  ],
  [
    "opacity fill-opacity stroke-opacity stop-opacity flood-opacity stroke-miterlimit",
    createMatcher(UNSIGNED),
  ],
  ["viewBox", createMatcher(`${NUMBER}(?:${SEPARATOR}${NUMBER}){3}`)],
  [
    "transform gradientTransform",
    createMatcher(`(?:${TRANSFORM}${SEPARATOR}?){1,16}`),
  ],
  ["fill stroke", sanitizePaint],
  ["color stop-color flood-color", sanitizeColor],
  ["fill-rule clip-rule", createMatcher("nonzero|evenodd")],
  ["stroke-linecap", createMatcher("butt|round|square")],
  ["stroke-linejoin", createMatcher("miter|round|bevel")],
  [
    "stroke-dasharray",
    createMatcher(
      `none|${UNSIGNED}${UNIT}(?:${SEPARATOR}${UNSIGNED}${UNIT}){0,31}`,
    ),
  ],
  [
    "gradientUnits clipPathUnits maskUnits maskContentUnits filterUnits",
    createMatcher("userSpaceOnUse|objectBoundingBox"),
  ],
  ["font-family", createMatcher(String.raw`'?[a-zA-Z][\w ,'-]*`)],
  ["font-weight", createMatcher("normal|bold|[1-9]00")],
  ["font-style", createMatcher("normal|italic|oblique")],
  ["text-anchor", createMatcher("start|middle|end")],
  ["color-interpolation-filters", createMatcher("sRGB|linearRGB")],
  ["stdDeviation", createMatcher(String.raw`\d{1,2}|\d{0,2}\.\d+`)],
  ["values", createMatcher(`${NUMBER}(?: ${NUMBER}){19}`)],
]

const SANITIZERS = new Map(
  SANITIZER_GROUPS.flatMap(([names, sanitizer]) =>
    names.split(" ").map((name) => [name, sanitizer] as const),
  ),
)

/**
 * Returns the allowed attributes that have a valid value. The native renderers parse lengths and
 * keywords without catching errors, so an unchecked value could end the process.
 */
export function sanitizeAttributes(
  attributes: ReadonlyMap<string, string>,
): Map<string, string> {
  const safeAttributes = new Map<string, string>()
  for (const [qualifiedName, rawValue] of attributes) {
    const name = qualifiedName === "xlink:href" ? "href" : qualifiedName
    const value = SANITIZERS.get(name)?.(rawValue.replace(/\s+/g, " ").trim())
    if (value && value !== "inherit") safeAttributes.set(name, value)
  }
  return safeAttributes
}
