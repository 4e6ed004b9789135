import {
  getChildElements,
  GRADIENT_NAMES,
  SHAPE_NAMES,
  type SvgElement,
} from "@/domain/svg/elements"

const MAX_DEPTH = 40
const MAX_DRAWN_ELEMENT_COUNT = 10_000

/** Android casts the target of a reference to the expected class without a check. */
const TARGET_NAMES: Record<string, readonly string[]> = {
  href: [...SHAPE_NAMES, "g", "symbol", "use"],
  fill: GRADIENT_NAMES,
  stroke: GRADIENT_NAMES,
  "clip-path": ["clipPath"],
  mask: ["mask"],
  filter: ["filter"],
}

type ElementsById = ReadonlyMap<string | undefined, SvgElement>

export function listElements(element: SvgElement): SvgElement[] {
  return [element, ...getChildElements(element).flatMap(listElements)]
}

function getTargetId(
  { attributes }: SvgElement,
  attributeName: string,
): string | undefined {
  const pattern = attributeName === "href" ? /^#(.+)/ : /^url\(#(.+)\)/
  return attributes.get(attributeName)?.match(pattern)?.[1]
}

/** Removes a repeated id from the later element: browsers use the first and native renderers the last. */
function indexElements(elements: readonly SvgElement[]): ElementsById {
  const elementsById = new Map<string | undefined, SvgElement>()
  for (const element of elements) {
    const id = element.attributes.get("id")
    if (elementsById.has(id)) element.attributes.delete("id")
    else if (id) elementsById.set(id, element)
  }
  return elementsById
}

/** The renderer does not follow a gradient's `href`, so the gradient gets what it would inherit. */
function inlineGradientTemplates(
  gradient: SvgElement,
  elementsById: ElementsById,
): void {
  let template: SvgElement | undefined = gradient
  for (let depth = 0; depth < MAX_DEPTH; depth++) {
    template = elementsById.get(getTargetId(template, "href"))
    if (!template || !GRADIENT_NAMES.includes(template.name)) break
    if (gradient.children.length === 0) gradient.children = template.children
    for (const [name, value] of template.attributes) {
      if (name !== "id" && !gradient.attributes.has(name))
        gradient.attributes.set(name, value)
    }
  }
  gradient.attributes.delete("href")
}

function removeInvalidReferences(
  element: SvgElement,
  elementsById: ElementsById,
): void {
  for (const [attributeName, targetNames] of Object.entries(TARGET_NAMES)) {
    const targetId = getTargetId(element, attributeName)
    if (
      !targetId ||
      targetNames.includes(elementsById.get(targetId)?.name ?? "")
    )
      continue
    if (targetNames === GRADIENT_NAMES)
      element.attributes.set(attributeName, "none")
    else element.attributes.delete(attributeName)
  }
  // The renderer requires a target for <use>; an empty group draws the same.
  if (element.name === "use" && !element.attributes.has("href"))
    element.name = "g"
}

/** Follows children and references as the renderer does. A cycle exceeds MAX_DEPTH. */
function isWithinLimits(root: SvgElement, elementsById: ElementsById): boolean {
  let elementCount = 0
  function visitElement(element: SvgElement, depth: number): boolean {
    elementCount += 1
    if (depth > MAX_DEPTH || elementCount > MAX_DRAWN_ELEMENT_COUNT)
      return false
    const targets = Object.keys(TARGET_NAMES).flatMap(
      (attributeName) =>
        elementsById.get(getTargetId(element, attributeName)) ?? [],
    )
    return [...getChildElements(element), ...targets].every((next) =>
      visitElement(next, depth + 1),
    )
  }
  return visitElement(root, 0)
}

/** Repairs the references under `root` in place. Returns false when drawing it would not be safe. */
export function resolveReferences(root: SvgElement): boolean {
  const elements = listElements(root)
  const elementsById = indexElements(elements)
  for (const element of elements) {
    // Gradients can share stops, whose ids would then repeat.
    if (element.name === "stop") element.attributes.delete("id")
    if (GRADIENT_NAMES.includes(element.name))
      inlineGradientTemplates(element, elementsById)
    removeInvalidReferences(element, elementsById)
  }
  return isWithinLimits(root, elementsById)
}
