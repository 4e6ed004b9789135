import type { XmlElement } from "@rgrove/parse-xml"

type Declaration = [property: string, value: string]

/** The last declaration of each property, with the index of its rule, by selector. */
export type Stylesheet = Map<
  string,
  Map<string, { declaration: Declaration; ruleIndex: number }>
>

const STYLE_PROPERTY =
  /^(?:fill(?:-rule|-opacity)?|stroke(?:-width|-opacity|-linecap|-linejoin|-miterlimit|-dasharray|-dashoffset)?|stop-(?:color|opacity)|font-(?:family|size|style|weight)|clip-(?:path|rule)|text-anchor|color|opacity|mask|filter|display|visibility)$/

function parseDeclarations(text: string): Declaration[] {
  const declarations = text.split(";").map((declaration): Declaration => {
    const [property = "", ...valueParts] = declaration.split(":")
    return [
      property.trim().toLowerCase(),
      valueParts.join(":").replace("!important", "").trim(),
    ]
  })
  return [...new Map(declarations)].filter(([property]) =>
    STYLE_PROPERTY.test(property),
  )
}

export function parseStylesheet(cssText: string): Stylesheet {
  const stylesheet: Stylesheet = new Map()
  const rules = cssText.replace(/\/\*[^]*?(?:\*\/|$)/g, "").split("}")
  for (const [ruleIndex, rule] of rules.entries()) {
    const [selectorList = "", body = ""] = rule.split("{")
    const declarations = parseDeclarations(body)
    for (const selector of selectorList.split(",").map((text) => text.trim())) {
      const entries = stylesheet.get(selector) ?? new Map()
      for (const declaration of declarations)
        entries.set(declaration[0], { declaration, ruleIndex })
      stylesheet.set(selector, entries)
    }
  }
  return stylesheet
}

/**
 * Returns the attributes of `element` with its styles applied as attributes, because the renderer
 * ignores <style>. Only type, class and id selectors match.
 */
export function resolveStyles(
  { name, attributes }: XmlElement,
  stylesheet: Stylesheet,
): Map<string, string> {
  const classNames = [...new Set(attributes.class?.match(/\S+/g))]
  const selectorsBySpecificity = [
    [name],
    classNames.map((className) => `.${className}`),
    classNames.map((className) => `${name}.${className}`),
    attributes.id ? [`#${attributes.id}`] : [],
  ]
  const declarations = selectorsBySpecificity.flatMap((selectors) =>
    selectors
      .flatMap((selector) => [...(stylesheet.get(selector)?.values() ?? [])])
      .sort((first, second) => first.ruleIndex - second.ruleIndex)
      .map((entry) => entry.declaration),
  )
  return new Map([
    ...Object.entries(attributes),
    ...declarations,
    ...parseDeclarations(attributes.style ?? ""),
  ])
}
