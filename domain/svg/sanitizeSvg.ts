import { parseXml, XmlElement } from "@rgrove/parse-xml"

import {
  getElementName,
  sanitizeElement,
  SHAPE_NAMES,
  type SvgElement,
} from "@/domain/svg/elements"
import { listElements, resolveReferences } from "@/domain/svg/references"
import { parseStylesheet } from "@/domain/svg/styles"

/** A tile parses its SVG on the JavaScript thread each time it mounts. */
const MAX_SVG_BYTES = 1_000_000
const SVG_NAMESPACE = "http://www.w3.org/2000/svg"
const ENTITY_DECLARATION = /<!ENTITY\s+([\w.-]+)\s+"([^"<]*)"/g
const EMBEDDED_BITMAP = /href=["']data:/
const PIXELS_PER_UNIT: Record<string, number> = {
  "": 1,
  px: 1,
  pt: 96 / 72,
  pc: 16,
  in: 96,
  cm: 96 / 2.54,
  mm: 96 / 25.4,
}
/** The tile decides where the picture goes and how large it is. */
const PLACEMENT_ATTRIBUTES = ["x", "y", "width", "height", "transform"]

/** Illustrator declares entities for namespaces and styles. They are expanded once, not recursively. */
function parseRootElement(text: string): XmlElement | null {
  const entities = new Map(
    [...text.matchAll(ENTITY_DECLARATION)].map(([, name, value]) => [
      `&${name};`,
      value,
    ]),
  )
  let expandedLength = 0
  return parseXml(text.trim(), {
    resolveUndefinedEntity(entity) {
      expandedLength += entities.get(entity)?.length ?? 0
      return expandedLength > MAX_SVG_BYTES ? undefined : entities.get(entity)
    },
  }).root
}

function collectCssText(element: XmlElement): string {
  if (getElementName(element) === "style") return element.text
  return element.children
    .map((child) => (child instanceof XmlElement ? collectCssText(child) : ""))
    .join("")
}

/** Returns NaN for a missing or relative length. */
function convertToPixels(length = ""): number {
  const unit = length.replace(/^.*[\d.]/, "")
  return parseFloat(length) * (PIXELS_PER_UNIT[unit] ?? NaN)
}

/** Without a viewBox the picture would be cropped to the tile instead of scaled. */
function getViewBox({ attributes }: SvgElement): string | null {
  const viewBox =
    attributes.get("viewBox") ??
    `0 0 ${convertToPixels(attributes.get("width"))} ${convertToPixels(attributes.get("height"))}`
  const hasArea = viewBox
    .split(/[ ,]+/)
    .slice(2)
    .every((length) => Number(length) > 0)
  return hasArea ? viewBox : null
}

/** No allowed value or text contains a character that needs escaping. */
function serializeNode(node: SvgElement | string): string {
  if (typeof node === "string") return node
  const attributes = [...node.attributes]
    .map(([name, value]) => ` ${name}="${value}"`)
    .join("")
  const content = node.children.map(serializeNode).join("")
  return content === ""
    ? `<${node.name}${attributes}/>`
    : `<${node.name}${attributes}>${content}</${node.name}>`
}

function sanitizeDocument(text: string): string | null {
  // Without its bitmap the rest of the drawing could mean something else.
  if (EMBEDDED_BITMAP.test(text)) return null
  const source = parseRootElement(text)
  if (source === null || getElementName(source) !== "svg") return null
  const root = sanitizeElement(source, parseStylesheet(collectCssText(source)))
  if (root === null || !resolveReferences(root)) return null
  const viewBox = getViewBox(root)
  if (
    viewBox === null ||
    !listElements(root).some(({ name }) => SHAPE_NAMES.includes(name))
  )
    return null

  for (const name of PLACEMENT_ATTRIBUTES) root.attributes.delete(name)
  root.attributes = new Map([
    ["xmlns", SVG_NAMESPACE],
    ["viewBox", viewBox],
    ...root.attributes,
  ])
  return serializeNode(root)
}

/**
 * Returns SVG text that refers to nothing outside itself and is safe for react-native-svg, or null
 * when `bytes` hold no usable picture. Its own output and the app's symbols pass through unchanged.
 */
export function sanitizeSvg(bytes: Uint8Array): string | null {
  if (bytes.length > MAX_SVG_BYTES) return null
  try {
    const text = sanitizeDocument(new TextDecoder().decode(bytes))
    // Inlined styles can make the output larger than the input.
    return text !== null &&
      new TextEncoder().encode(text).length <= MAX_SVG_BYTES
      ? text
      : null
  } catch {
    // Malformed XML, or nesting deep enough to overflow the stack.
    return null
  }
}
