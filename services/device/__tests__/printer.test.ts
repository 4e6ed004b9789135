import { printAsync } from "expo-print"

import { PAPER_SIZES_MM } from "@/domain/printLayout"
import { createDevicePrinter } from "@/services/device/printer"

jest.mock("expo-print", () => ({ printAsync: jest.fn() }))

const HTML = "<p>Apple</p>"
const printer = createDevicePrinter()

test.each([
  ["a4", 595, 842],
  ["letter", 612, 792],
])("prints %s as %d by %d points", async (paper, width, height) => {
  await printer.printHtml(HTML, PAPER_SIZES_MM[paper])

  expect(printAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: HTML, width, height }),
  )
})

test("prints without the system font scale", async () => {
  await printer.printHtml(HTML, PAPER_SIZES_MM.a4)

  expect(printAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ textZoom: 100 }),
  )
})

test("resolves with null after printing", async () => {
  expect(await printer.printHtml(HTML, PAPER_SIZES_MM.a4)).toBeNull()
})

test.each([
  ["ERR_PRINT_INCOMPLETE", null],
  ["ERR_PDF_NOT_RENDERED", "printFailed"],
  [undefined, "printFailed"],
])("maps a rejection with code %s to %s", async (code, expectedResult) => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(Object.assign(new Error(), { code }))

  expect(await printer.printHtml(HTML, PAPER_SIZES_MM.a4)).toBe(expectedResult)
})
