import { openForm } from "@/test/forms"
import { advanceTime, pressButton } from "@/test/interactions"

// Hoisted, like the jest.mock calls, so that it also records an evaluation during the imports above.
function mockEvaluateModule(moduleName) {
  globalThis.evaluatedModules = [
    ...(globalThis.evaluatedModules ?? []),
    moduleName,
  ]
  return jest.requireActual(moduleName)
}

jest.mock("minisearch", () => mockEvaluateModule("minisearch"))
jest.mock("@iconify-json/fluent-emoji-flat/icons.json", () =>
  mockEvaluateModule("@iconify-json/fluent-emoji-flat/icons.json"),
)
jest.mock("emojibase-data/en/compact.json", () =>
  mockEvaluateModule("emojibase-data/en/compact.json"),
)
jest.mock("emojibase-data/de/compact.json", () =>
  mockEvaluateModule("emojibase-data/de/compact.json"),
)

test("the app language's symbol modules are first evaluated when a form opens", async () => {
  await openForm(["Food"])
  await advanceTime(1000)
  expect(globalThis.evaluatedModules).toBeUndefined()

  await pressButton("Add card")
  await advanceTime(1000)

  expect(globalThis.evaluatedModules).toEqual([
    "minisearch",
    "@iconify-json/fluent-emoji-flat/icons.json",
    "emojibase-data/en/compact.json",
  ])
})
