import { screen, within } from "@testing-library/react-native"

import { getButtonNames } from "@/test/boardQueries"
import { buildCard, buildCategory, buildFoodRecords } from "@/test/builders"
import {
  activateAssistively,
  getButton,
  openEditMode,
  pressButton,
  runAccessibilityAction,
  tapControl,
} from "@/test/interactions"
import { getAnnouncements } from "@/test/platformEvents"
import { renderApp } from "@/test/renderApp"

const categories = ["Food", "Play", "School"].map((name) => buildCategory(name))
const CATEGORY_NAME_PATTERN = /^(Food|Play|School)$/

async function renderEditMode(options) {
  const services = await renderApp(buildFoodRecords({ categories, ...options }))
  await openEditMode()
  return services
}

test("a category row shows its card count", async () => {
  await renderEditMode()

  expect(within(getButton("Food")).getByText("3 cards")).toBeOnTheScreen()
})

test("a category row opens its cards", async () => {
  await renderEditMode()

  await pressButton("Food")

  expect(getButtonNames(/^Edit /)).toEqual([
    "Edit Apple",
    "Edit Juice",
    "Edit Cookie",
  ])
})

test.each([
  { fields: { isHidden: true }, badge: "Hidden" },
  { fields: { isQuick: true }, badge: "Quick" },
])("marks a card as $badge", async ({ fields, badge }) => {
  await renderEditMode({ cards: [buildCard("Apple", fields)] })

  await pressButton("Food")

  expect(screen.getByText(badge)).toBeOnTheScreen()
})

test.each([
  { name: "Food", action: "Move later", expected: ["Play", "Food", "School"] },
  { name: "Food", action: "Move to end", expected: ["Play", "School", "Food"] },
  {
    name: "School",
    action: "Move earlier",
    expected: ["Food", "School", "Play"],
  },
  {
    name: "School",
    action: "Move to start",
    expected: ["School", "Food", "Play"],
  },
])(
  "'$action' on $name gives Home the order $expected after a restart",
  async ({ name, action, expected }) => {
    const services = await renderEditMode()
    await runAccessibilityAction(getButton(`Reorder ${name}`), action)

    screen.unmount()
    await renderApp(undefined, services)

    expect(getButtonNames(CATEGORY_NAME_PATTERN)).toEqual(expected)
  },
)

test("a move is announced", async () => {
  await renderEditMode()

  await runAccessibilityAction(getButton("Reorder Food"), "Move later")

  expect(getAnnouncements()).toContain("Position 2 of 3")
})

test("the first item has no action to move earlier", async () => {
  await renderEditMode()

  const actionLabels = getButton("Reorder Food").props.accessibilityActions.map(
    (action) => action.label,
  )

  expect(actionLabels).toEqual(["Move later", "Move to end"])
})

test("a card can be reordered with buttons after activating its handle", async () => {
  await renderEditMode()
  await pressButton("Food")
  await activateAssistively(getButton("Reorder Apple"))

  await pressButton("Move later")
  await pressButton("Close")
  await pressButton("Done")
  await tapControl("Food")

  expect(getButtonNames(/Apple|Juice|Cookie/)).toEqual([
    "Juice",
    "Apple",
    "Cookie",
  ])
})

test("a reorder that cannot be saved says so", async () => {
  const { boardStore } = await renderEditMode()
  boardStore.isFull = true

  await runAccessibilityAction(getButton("Reorder Food"), "Move later")

  expect(
    screen.getByText(/Not enough space to save this change/),
  ).toBeOnTheScreen()
})
