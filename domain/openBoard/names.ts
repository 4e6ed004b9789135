import { getNameKey, MAX_NAME_LENGTH } from "@/domain/categories"

/** Returns `text`, or its start and an ellipsis in at most `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  // A code point has at most two code units.
  const codePoints = Array.from(text.slice(0, 2 * maxLength + 1))
  if (codePoints.length <= maxLength) return text
  const spaceIndex = codePoints.lastIndexOf(" ", maxLength - 1)
  const endIndex = spaceIndex > maxLength / 2 ? spaceIndex : maxLength - 1
  return `${codePoints.slice(0, endIndex).join("")}…`
}

/** Returns a function that turns a board name into a category name that no earlier one has. */
export function createNameAllocator(
  existingNames: readonly string[],
): (boardName: string) => string {
  const usedKeys = new Set(existingNames.map(getNameKey))
  const lastNumbers = new Map<string, number>()

  return (boardName) => {
    let name = truncateText(boardName, MAX_NAME_LENGTH)
    const baseKey = getNameKey(name)
    while (usedKeys.has(getNameKey(name))) {
      const number = (lastNumbers.get(baseKey) ?? 1) + 1
      lastNumbers.set(baseKey, number)
      const suffix = ` (${number})`
      name = truncateText(boardName, MAX_NAME_LENGTH - suffix.length) + suffix
    }
    usedKeys.add(getNameKey(name))
    return name
  }
}
