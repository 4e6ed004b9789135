import { fireEvent, screen, within } from "@testing-library/react-native"

import { buildCard, buildCategory, buildFoodRecords } from "@/test/builders"
import { selectDropdownOption } from "@/test/dropdown"
import { findCard, openForm, saveForm, typeText } from "@/test/forms"
import { getButton, pressButton } from "@/test/interactions"
import { getSwitch } from "@/test/settingsScreen"

const NEW_CARD = ["Food", "Add card"]
const EDIT_APPLE = ["Food", "Edit Apple"]
const TWO_CATEGORIES = [buildCategory("Food"), buildCategory("Play")]

function getPreview() {
  return within(screen.getByRole("img", { name: /^Preview/ }))
}

test.each(["Camera", "Gallery"])(
  "stores the processed copy of a %s photo as <id>.jpg",
  async (source) => {
    const services = await openForm(NEW_CARD)
    await pressButton(source)
    typeText("Label", "Pear")

    await saveForm()

    const { id, imageUri } = findCard(services, "Pear")
    expect(imageUri).toBe(`${id}.jpg`)
    expect(services.boardStore.files.get(imageUri).uri).toContain("processed")
  },
)

test("lists a new card last", async () => {
  await openForm([...NEW_CARD, "Camera"])
  typeText("Label", "Pear")

  await saveForm()

  const editButtons = screen.getAllByRole("button", { name: /^Edit / })
  expect(editButtons.at(-1)).toHaveAccessibleName("Edit Pear")
})

test("previews the label as it is typed", async () => {
  await openForm(NEW_CARD)

  typeText("Label", "Pear")

  expect(getPreview().getByText("Pear")).toBeOnTheScreen()
})

test("previews a photo before it is saved", async () => {
  const { temporaryFiles } = await openForm([...EDIT_APPLE, "Camera"])

  const [uri] = temporaryFiles.uris
  expect(getPreview().getByTestId("bitmap-picture")).toHaveProp("source", [
    { uri },
  ])
})

test.each([
  ["surrounding spaces", "  Pear ", "Pear"],
  ["pasted line breaks", "Ice\r\ncream\n", "Ice cream"],
  ["a decomposed accent", "Cafe\u0301", "Caf\u00e9"],
  ["40 emoji", "🍎".repeat(40), "🍎".repeat(40)],
  ["Arabic", "تفاحة", "تفاحة"],
  ["Chinese", "苹果", "苹果"],
])("saves a label with %s", async (_, input, expected) => {
  const services = await openForm(EDIT_APPLE)
  typeText("Label", input)

  await saveForm()

  expect(findCard(services, expected).id).toBe("apple")
})

test.each(["", "I want an apple"])(
  "keeps the phrase %j when the label changes",
  async (phrase) => {
    const services = await openForm(
      EDIT_APPLE,
      buildFoodRecords({ cards: [buildCard("Apple", { phrase })] }),
    )
    typeText("Label", "Pear")

    await saveForm()

    expect(findCard(services, "Pear").phrase).toBe(phrase)
  },
)

test.each([
  ["I want an apple", "I want an apple"],
  ["  ", "Apple"],
])("previews the phrase %j as %j", async (phrase, expected) => {
  const { speech } = await openForm(EDIT_APPLE)
  typeText("Spoken phrase", phrase)

  await pressButton("Hear the phrase")

  expect(speech.spokenTexts).toEqual([expected])
})

test("moves a card to another category", async () => {
  const services = await openForm(
    EDIT_APPLE,
    buildFoodRecords({ categories: TWO_CATEGORIES }),
  )
  await selectDropdownOption("Category", "Play")

  await saveForm()

  expect(findCard(services, "Apple").categoryId).toBe("play")
})

test.each(["apple.jpg", null])(
  "saves a card that has imageUri %j but no file",
  async (imageUri) => {
    const services = await openForm(
      EDIT_APPLE,
      buildFoodRecords({ cards: [buildCard("Apple", { imageUri })] }),
    )
    services.boardStore.files.clear()
    typeText("Label", "Pear")

    await saveForm()

    expect(findCard(services, "Pear").imageUri).toBe(imageUri)
  },
)

test.each([
  ["Hide", { isHidden: true, isQuick: false }],
  ["Quick card", { isHidden: false, isQuick: true }],
])("saves the %s switch", async (name, expected) => {
  const services = await openForm(EDIT_APPLE)
  fireEvent.press(getSwitch(name))

  await saveForm()

  expect(findCard(services, "Apple")).toMatchObject(expected)
})

describe("with four quick cards", () => {
  const quickCards = ["Yes", "No", "Help", "More"].map((label) =>
    buildCard(label, { isQuick: true }),
  )
  const records = buildFoodRecords({
    cards: [buildCard("Apple"), ...quickCards],
  })

  test("refuses a fifth, with the reason", async () => {
    await openForm(EDIT_APPLE, records)

    expect(getSwitch("Quick card")).toBeDisabled()
    expect(screen.getByText(/already 4 quick cards/)).toBeOnTheScreen()
  })

  test("lets one of them be switched off", async () => {
    await openForm(["Food", "Edit Yes"], records)

    fireEvent.press(getSwitch("Quick card"))

    expect(getSwitch("Quick card")).not.toBeChecked()
    expect(getSwitch("Quick card")).toBeEnabled()
  })
})

describe("Save and add another", () => {
  async function addCard(label: string) {
    await pressButton("Camera")
    typeText("Label", label)
    await saveForm("Save and add another")
  }

  test("confirms the saved card", async () => {
    await openForm(NEW_CARD)

    await addCard("Pear")

    expect(screen.getByText("“Pear” saved")).toBeOnTheScreen()
  })

  test("leaves a blank form without errors", async () => {
    await openForm([...NEW_CARD, "Save"])

    await addCard("Pear")

    expect(screen.getByLabelText("Label")).toHaveDisplayValue("")
    expect(screen.getByLabelText("Preview, no picture yet")).toBeOnTheScreen()
    expect(screen.queryByRole("alert")).toBeNull()
  })

  test("adds the next card to the category that was chosen", async () => {
    const services = await openForm(
      NEW_CARD,
      buildFoodRecords({ categories: TWO_CATEGORIES }),
    )
    await selectDropdownOption("Category", "Play")

    await addCard("Ball")
    await addCard("Doll")

    expect(findCard(services, "Ball").categoryId).toBe("play")
    expect(findCard(services, "Doll").categoryId).toBe("play")
  })

  test("closes the blank form without a question", async () => {
    await openForm(NEW_CARD)
    await addCard("Pear")

    await pressButton("Cancel")

    expect(getButton("Edit Pear")).toBeOnTheScreen()
  })
})
