import type { Card, ColorId } from "@/domain/records"

/** `symbols` maps each card's label to its symbol id. An empty id gives a missing file. */
export type SampleCategory = {
  name: string
  colorId: ColorId
  symbols: Record<string, string>
}

export const SAMPLE_CATEGORIES: SampleCategory[] = [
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
      "I want": "want",
      Yes: "check-mark-button",
      No: "cross-mark",
      Help: "help",
      Toilet: "toilet",
      Bed: "bed",
      Teeth: "toothbrush",
      Clothes: "t-shirt",
      Home: "house",
    },
  },
]

const LONG_LABEL = "I would like to go to the swimming pool!"

export const EDGE_CASE_CATEGORIES: SampleCategory[] = [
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

export const SAMPLE_CARD_FIELDS: Record<string, Partial<Card>> = {
  Apple: { phrase: "I want an apple" },
}

export const EDGE_CASE_CARD_FIELDS: Record<string, Partial<Card>> = {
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
