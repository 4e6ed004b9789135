import { parseIdList } from "@/domain/symbols/idList"

/** Rude, violent and adult symbols. Each is found only by a query that is exactly one of its names. */
export const RESTRICTED_SYMBOL_IDS = new Set(
  parseIdList(`
  middle-finger face-with-symbols-on-mouth pile-of-poo biting-lip love-hotel no-one-under-eighteen
  oncoming-fist water-pistol kitchen-knife dagger crossed-swords person-fencing ninja
  bomb firecracker axe bow-and-arrow military-helmet
  skull skull-and-crossbones pirate-flag coffin headstone funeral-urn
  smiling-face-with-horns angry-face-with-horns ogre goblin person-zombie man-zombie woman-zombie
  cigarette slot-machine sake bottle-with-popping-cork wine-glass cocktail-glass tropical-drink
  beer-mug clinking-beer-mugs clinking-glasses tumbler-glass
`),
)
