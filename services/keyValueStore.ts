/** Small persistent values that are not part of the board, and so not part of a backup. */
export interface KeyValueStore {
  getValue(key: string): string | null
  /** Best effort: on a full disk the value is dropped without an error. */
  setValue(key: string, value: string): void
  removeValue(key: string): void
}
