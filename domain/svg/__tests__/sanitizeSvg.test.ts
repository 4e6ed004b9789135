import iconSet from "@iconify-json/fluent-emoji-flat/icons.json"
import fc from "fast-check"
import { parse as parseForRenderer } from "react-native-svg"

import { sanitizeSvg } from "@/domain/svg/sanitizeSvg"
import { buildSvgText, DRAWING_IDS } from "@/domain/symbols/symbolSvg"

const SHAPE = '<path d="M0 0h8"/>'
const URL = "https://symbols.invalid/a"

function wrapInSvg(content: string, attributes = 'viewBox="0 0 8 8"'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`
}

function sanitizeText(text: string): string | null {
  return sanitizeSvg(Buffer.from(text))
}

test("leaves every symbol of the app unchanged", () => {
  const changedIds = [...DRAWING_IDS, ...Object.keys(iconSet.icons)].filter(
    (symbolId) => {
      const text = buildSvgText(iconSet.icons, symbolId, "default")
      return sanitizeText(text) !== text
    },
  )

  expect(changedIds).toEqual([])
})

test.each([
  `<image href="${URL}"/>`,
  `<filter id="f"><feImage href="${URL}"/></filter>`,
  `<style>@import url(${URL});</style>`,
  "<script>alert(1)</script>",
  "<foreignObject><p>text</p></foreignObject>",
  "stray text",
  '<g display="none"><rect/></g>',
  '<path d="L1 1"/>',
  '<polygon points="1"/>',
  '<radialGradient id="a" r="0"/>',
])("removes %s", (content) => {
  expect(sanitizeText(wrapInSvg(content + SHAPE))).toBe(wrapInSvg(SHAPE))
})

test.each([
  ["an external use", `<use xlink:href="${URL}#a"/>`, "<g/>"],
  ["an external paint", `<rect fill="url(${URL}#a)"/>`, '<rect fill="none"/>'],
  ["a link", `<a href="${URL}"><rect/></a>`, "<g><rect/></g>"],
  ["an event handler", '<rect onclick="alert(1)"/>', "<rect/>"],
  [
    "invalid values",
    '<rect x="auto" width="1e99" stroke-width="1rem" stroke-linejoin="arcs" fill="inherit"/>',
    "<rect/>",
  ],
  [
    "a mask of the wrong type",
    '<g id="a"/><rect mask="url(#a)"/>',
    '<g id="a"/><rect/>',
  ],
  ["a repeated id", '<mask id="a"/><g id="a"/>', '<mask id="a"/><g/>'],
  [
    "compact points",
    '<polygon points="1,2 10-5 7"/>',
    '<polygon points="1 2 10 -5"/>',
  ],
  ["markup in text", "<text>&lt;b&gt;&amp;</text>", "<text>＜b＞＆</text>"],
  [
    "class styles",
    '<style><![CDATA[/* x */.a,.b{fill:red;stroke:blue}.b{fill:green}]]></style><rect class="b a" fill="black"/>',
    '<rect fill="green" stroke="blue"/>',
  ],
  [
    "specificity",
    '<style>#a{fill:red}rect{fill:blue;stroke:blue}</style><rect id="a" style="stroke: green"/>',
    '<rect id="a" fill="red" stroke="green"/>',
  ],
  [
    "an inherited gradient",
    '<linearGradient id="a"><stop offset="1"/></linearGradient><linearGradient id="b" xlink:href="#a"/>',
    '<linearGradient id="a"><stop offset="1"/></linearGradient><linearGradient id="b"><stop offset="1"/></linearGradient>',
  ],
])("rewrites %s", (_, content, expectedContent) => {
  expect(sanitizeText(wrapInSvg(content + SHAPE))).toBe(
    wrapInSvg(expectedContent + SHAPE),
  )
})

test.each([
  ["M1 1L2", "M1 1"],
  ["M1 1L20", "M1 1"],
  ["M1 1z2 2", "M1 1z"],
  ["M1 1X2 2", "M1 1"],
  ["M1 1LNaN 2", "M1 1"],
  ["M1 1L1e99 2", "M1 1"],
  ["M1 1a1 1 0 2 0 1 1", "M1 1"],
  ["M1 1 2 2,,3 3", "M1 1 2 2"],
  ["M.5.5a1 1 0 011-1", "M.5.5a1 1 0 011-1"],
  ["M1 1\r\n\ta1 1 0 0 ,1 1 1", "M1 1 a1 1 0 0,1 1 1"],
])("turns the path data %j into %j", (pathData, expectedPathData) => {
  expect(sanitizeText(wrapInSvg(`<path d="${pathData}"/>`))).toBe(
    wrapInSvg(`<path d="${expectedPathData}"/>`),
  )
})

test("derives a viewBox from the size", () => {
  expect(sanitizeText(wrapInSvg(SHAPE, 'width="1in" height="48px"'))).toBe(
    wrapInSvg(SHAPE, 'viewBox="0 0 96 48"'),
  )
})

test("removes an aspect ratio that would crop the picture", () => {
  expect(
    sanitizeText(
      wrapInSvg(
        SHAPE,
        'viewBox="0 0 8 8" preserveAspectRatio="xMidYMid slice"',
      ),
    ),
  ).toBe(wrapInSvg(SHAPE))
})

test("expands the entities of a document type", () => {
  const text = `\uFEFF<?xml version="1.0"?><!DOCTYPE svg [<!ENTITY st0 "fill:red">]>${wrapInSvg('<rect style="&st0;"/>')}`

  expect(sanitizeText(text)).toBe(wrapInSvg('<rect fill="red"/>'))
})

const FAN_OUT = Array.from(
  { length: 8 },
  (_, index) =>
    `<g id="a${index}">${`<use href="#a${index + 1}"/>`.repeat(10)}</g>`,
).join("")

test.each([
  ["malformed XML", wrapInSvg("<g>" + SHAPE)],
  ["another root element", `<html>${wrapInSvg(SHAPE)}</html>`],
  ["no size", wrapInSvg(SHAPE, 'width="100%"')],
  ["an empty viewBox", wrapInSvg(SHAPE, 'viewBox="0 0 0 8"')],
  ["nothing to draw", wrapInSvg(`<image href="${URL}"/>`)],
  [
    "an external entity",
    `<!DOCTYPE svg [<!ENTITY a SYSTEM "${URL}">]>${wrapInSvg("<text>&a;</text>")}`,
  ],
  ["a bitmap", wrapInSvg(`${SHAPE}<image href="data:image/png;base64,"/>`)],
  ["a use cycle", wrapInSvg(`<g id="a">${SHAPE}<use href="#a"/></g>`)],
  [
    "a clip path cycle",
    wrapInSvg('<clipPath id="a"><rect clip-path="url(#a)"/></clipPath>'),
  ],
  ["exponential use", wrapInSvg(SHAPE + FAN_OUT)],
  ["deep nesting", wrapInSvg("<g>".repeat(50) + SHAPE + "</g>".repeat(50))],
  [
    "nesting beyond the stack",
    wrapInSvg("<g>".repeat(100_000) + SHAPE + "</g>".repeat(100_000)),
  ],
  ["more than 1 MB", wrapInSvg(SHAPE + " ".repeat(1_000_000))],
])("rejects a document with %s", (_, text) => {
  expect(sanitizeText(text)).toBeNull()
})

describe("for any document", () => {
  const value = fc.oneof(
    fc.constantFrom(
      "a",
      "#a",
      "url(#a)",
      "url('#a') red",
      `url(${URL})`,
      URL,
      "1",
      "fill:red",
      "rotate(1)",
    ),
    fc.string({ unit: fc.constantFrom(..."MLaz01.-e, \\") }),
  )
  const attributes = fc
    .dictionary(
      fc.constantFrom(
        "id",
        "href",
        "fill",
        "mask",
        "style",
        "d",
        "points",
        "x",
        "r",
        "transform",
        "font-family",
      ),
      value,
    )
    .map((values) =>
      Object.entries(values)
        .map(([name, text]) => ` ${name}="${text}"`)
        .join(""),
    )
  const name = fc.constantFrom(
    "g",
    "a",
    "use",
    "path",
    "polygon",
    "rect",
    "image",
    "mask",
    "text",
    "linearGradient",
    "radialGradient",
    "stop",
  )
  const buildElements = (content) =>
    fc
      .array(fc.tuple(name, attributes, content), { maxLength: 3 })
      .map((elements) =>
        elements
          .map(([tag, text, inner]) => `<${tag}${text}>${inner}</${tag}>`)
          .join(""),
      )
  const output = buildElements(buildElements(fc.constantFrom("", " ", "x")))
    .map((content) => sanitizeText(wrapInSvg(SHAPE + content)))
    .filter((text) => text !== null)

  test("the output has no external reference", () => {
    fc.assert(
      fc.property(output, (text) => !text.includes(URL)),
      { numRuns: 300 },
    )
  })

  test("the output passes through unchanged", () => {
    fc.assert(
      fc.property(output, (text) => sanitizeText(text) === text),
      { numRuns: 300 },
    )
  })

  test("the renderer parses the output", () => {
    fc.assert(
      fc.property(output, (text) => parseForRenderer(text).tag === "svg"),
      { numRuns: 300 },
    )
  })
})
