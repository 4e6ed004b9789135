import iconSet from "@iconify-json/fluent-emoji-flat/icons.json"

import type { BrowserFile } from "@/dev/browserBoardStore"
import type { SeedBoard } from "@/dev/seedBoard"
import type { Card, ColorId } from "@/domain/records"
import { buildCard, buildCategory, buildRecords } from "@/test/builders"

/** `symbols` maps each card's label to the name of its Fluent Emoji. An unknown name gives a missing file. */
type SampleCategory = {
  name: string
  colorId: ColorId
  symbols: Record<string, string>
}

const SAMPLE_CATEGORIES: SampleCategory[] = [
  {
    name: "Food",
    colorId: "orange",
    symbols: {
      Apple: "red-apple",
      Sandwich: "sandwich",
      Juice: "beverage-box",
      Cookie: "cookie",
      Pizza: "pizza",
      Berries: "strawberry",
      Pasta: "spaghetti",
      Carrot: "carrot",
      Banana: "banana",
      Cheese: "cheese-wedge",
      Milk: "glass-of-milk",
      "Ice cream": "soft-ice-cream",
    },
  },
  {
    name: "Feelings",
    colorId: "yellow",
    symbols: {
      Happy: "smiling-face-with-smiling-eyes",
      Sad: "crying-face",
      Angry: "pouting-face",
      Tired: "sleeping-face",
      Scared: "fearful-face",
      "It hurts": "face-with-head-bandage",
      Excited: "star-struck",
      Hot: "hot-face",
      Cold: "cold-face",
    },
  },
  {
    name: "Play",
    colorId: "green",
    symbols: {
      Slide: "playground-slide",
      Ball: "soccer-ball",
      Teddy: "teddy-bear",
      Puzzle: "puzzle-piece",
      Bubbles: "bubbles",
      Music: "musical-notes",
      Bike: "bicycle",
      Paint: "artist-palette",
    },
  },
  {
    name: "School",
    colorId: "blue",
    symbols: {
      Class: "school",
      Book: "open-book",
      Pencil: "pencil",
      Bag: "backpack",
      Bus: "bus",
      Scissors: "scissors",
      Crayon: "crayon",
      Computer: "laptop",
    },
  },
  {
    name: "People",
    colorId: "pink",
    symbols: {
      Hug: "people-hugging",
      Mum: "woman",
      Dad: "man",
      Baby: "baby",
      Grandma: "old-woman",
      Teacher: "teacher",
    },
  },
  {
    name: "My day",
    colorId: "purple",
    symbols: {
      Bath: "bathtub",
      "I want": "palms-up-together",
      Yes: "check-mark-button",
      No: "cross-mark",
      Help: "person-raising-hand",
      Toilet: "toilet",
      Bed: "bed",
      Teeth: "toothbrush",
      Clothes: "t-shirt",
      Home: "house",
    },
  },
]

const LONG_LABEL = "I would like to go to the swimming pool!"

const EDGE_CASE_CATEGORIES: SampleCategory[] = [
  {
    name: "Things to say on a long afternoon out",
    colorId: "teal",
    symbols: {
      [LONG_LABEL]: "person-swimming",
      Missing: "",
      Donaudampfschifffahrtskapitänsmützenband: "ship",
      "أريد ماء": "droplet",
      我想吃苹果: "green-apple",
      "Café ☕": "hot-beverage",
    },
  },
  { name: "Empty", colorId: "gray", symbols: {} },
]

const SAMPLE_CARD_FIELDS: Record<string, Partial<Card>> = {
  Apple: { phrase: "I want an apple" },
}

const EDGE_CASE_CARD_FIELDS: Record<string, Partial<Card>> = {
  ...SAMPLE_CARD_FIELDS,
  Cookie: { isHidden: true },
  Yes: { isQuick: true },
  No: { isQuick: true },
  Help: { isQuick: true },
  Toilet: { isQuick: true },
  [LONG_LABEL]: {
    phrase:
      "I would like to go to the swimming pool this afternoon, please, and I want to take the blue towel, my goggles and the big yellow float, and afterwards I would like a hot chocolate on the way home.",
  },
}

export function createSampleBoard(): SeedBoard {
  return createSymbolBoard(SAMPLE_CATEGORIES, SAMPLE_CARD_FIELDS)
}

/** The sample board plus long and non-Latin text, a missing file, an empty category, a hidden card and quick cards. */
export function createEdgeCaseBoard(): SeedBoard {
  return createSymbolBoard(
    [...SAMPLE_CATEGORIES, ...EDGE_CASE_CATEGORIES],
    EDGE_CASE_CARD_FIELDS,
  )
}

function createSymbolBoard(
  sampleCategories: SampleCategory[],
  fieldsByLabel: Record<string, Partial<Card>>,
): SeedBoard {
  const icons: Record<string, { body: string } | undefined> = iconSet.icons
  const files = new Map<string, BrowserFile>()
  const categories = sampleCategories.map(({ name, colorId }, index) =>
    buildCategory(name, { id: `category${index}`, colorId }),
  )
  const cards = sampleCategories.flatMap(({ symbols }, categoryIndex) =>
    Object.entries(symbols).map(([label, iconName], cardIndex) => {
      const categoryId = `category${categoryIndex}`
      const id = `${categoryId}card${cardIndex}`
      const body = icons[iconName]?.body
      if (body)
        files.set(`${id}.svg`, {
          svgText: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${body}</svg>`,
        })
      return buildCard(label, {
        id,
        categoryId,
        imageUri: `${id}.svg`,
        ...fieldsByLabel[label],
      })
    }),
  )
  return { records: buildRecords({ categories, cards }), files }
}
