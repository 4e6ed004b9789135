export function createFakePrinter() {
  return {}
}
