import { customAlphabet } from "nanoid"

const generateId = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 21)

/** The alphabet has one case only: ids become file names, and some file systems ignore case. */
export function createId(): string {
  return generateId()
}
