import { XmlElement, XmlText } from "@rgrove/parse-xml"

import { sanitizeAttributes } from "@/domain/svg/attributes"
import { resolveStyles, type Stylesheet } from "@/domain/svg/styles"

export type SvgElement = {
  name: string
  attributes: Map<string, string>
  children: (SvgElement | string)[]
}

export const SHAPE_NAMES = [
  "path",
  "rect",
  "circle",
  "ellipse",
  "line",
  "polyline",
  "polygon",
  "text",
]
export const GRADIENT_NAMES = ["linearGradient", "radialGradient"]

const CONTENT_NAMES = [
  ...SHAPE_NAMES,
  ...GRADIENT_NAMES,
  "svg",
  "g",
  "defs",
  "symbol",
  "use",
  "clipPath",
  "mask",
  "filter",
]
const GROUP_ALIASES = ["a", "switch"]

const ALLOWED_CHILD_NAMES: Record<string, readonly string[]> = {
  svg: CONTENT_NAMES,
  g: CONTENT_NAMES,
  defs: CONTENT_NAMES,
  symbol: CONTENT_NAMES,
  mask: CONTENT_NAMES,
  clipPath: [...SHAPE_NAMES, "use"],
  linearGradient: ["stop"],
  radialGradient: ["stop"],
  filter: ["feFlood", "feColorMatrix", "feOffset", "feGaussianBlur", "feBlend"],
  text: ["tspan"],
  tspan: ["tspan"],
}

const REQUIRED_ATTRIBUTES: Record<string, string> = {
  path: "d",
  polyline: "points",
  polygon: "points",
  feColorMatrix: "values",
}

/** The renderer does not decode entities, so markup characters become their fullwidth forms. */
function replaceMarkupCharacters(text: string): string {
  return text.replaceAll("&", "＆").replaceAll("<", "＜").replaceAll(">", "＞")
}

export function getElementName(element: XmlElement): string {
  const name = element.name.replace(/^svg:/, "")
  return GROUP_ALIASES.includes(name) ? "g" : name
}

export function getChildElements(element: SvgElement): SvgElement[] {
  return element.children.filter((child) => typeof child !== "string")
}

/** Returns the allowed part of `source`, or null when it is hidden or cannot be drawn. */
export function sanitizeElement(
  source: XmlElement,
  stylesheet: Stylesheet,
): SvgElement | null {
  const name = getElementName(source)
  const styledAttributes = resolveStyles(source, stylesheet)
  if (
    styledAttributes.get("display") === "none" ||
    styledAttributes.get("visibility") === "hidden"
  )
    return null

  const attributes = sanitizeAttributes(styledAttributes)
  const requiredAttribute = REQUIRED_ATTRIBUTES[name]
  if (requiredAttribute && !attributes.has(requiredAttribute)) return null
  // Android throws for a radial gradient without a positive radius.
  if (
    name === "radialGradient" &&
    ["r", "rx", "ry"].some(
      (radius) => parseFloat(attributes.get(radius) ?? "") === 0,
    )
  )
    return null

  const children = source.children.flatMap<SvgElement | string>((child) => {
    if (child instanceof XmlText && (name === "text" || name === "tspan"))
      return replaceMarkupCharacters(child.text.replace(/\s/g, " "))
    if (
      child instanceof XmlElement &&
      ALLOWED_CHILD_NAMES[name]?.includes(getElementName(child))
    )
      return sanitizeElement(child, stylesheet) ?? []
    return []
  })
  // A filter that lacks a step can hide its shape; without the filter only the effect is lost.
  if (
    name === "filter" &&
    children.length <
      source.children.filter((child) => child instanceof XmlElement).length
  )
    return null
  return { name, attributes, children }
}
