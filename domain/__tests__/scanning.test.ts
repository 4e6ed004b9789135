import {
  advanceScan,
  getHighlightedItems,
  INITIAL_SCAN_STATE,
  selectHighlighted,
} from "@/domain/scanning"

const ROWS = [["back"], ["apple", "juice"], ["cookie", "pizza"]]
const ROW_LENGTHS = ROWS.map((row) => row.length)

function advanceSteps(state, stepCount) {
  return stepCount === 0
    ? state
    : advanceSteps(advanceScan(state, ROW_LENGTHS), stepCount - 1)
}

function enterSecondRow() {
  return selectHighlighted(advanceSteps(INITIAL_SCAN_STATE, 1), ROW_LENGTHS)
}

test.each([
  { stepCount: 0, expected: ["back"] },
  { stepCount: 1, expected: ["apple", "juice"] },
  { stepCount: 3, expected: ["back"] },
])(
  "highlights the row $expected after $stepCount steps",
  ({ stepCount, expected }) => {
    expect(
      getHighlightedItems(advanceSteps(INITIAL_SCAN_STATE, stepCount), ROWS),
    ).toEqual(expected)
  },
)

test("entering a row selects nothing", () => {
  expect(enterSecondRow().selected).toBeNull()
})

test.each([
  { stepCount: 0, expected: ["apple"] },
  { stepCount: 1, expected: ["juice"] },
  { stepCount: 2, expected: ["apple"] },
])(
  "highlights $expected $stepCount steps into a row",
  ({ stepCount, expected }) => {
    expect(
      getHighlightedItems(
        advanceSteps(enterSecondRow().state, stepCount),
        ROWS,
      ),
    ).toEqual(expected)
  },
)

test("returns to rows after two passes over the items", () => {
  expect(
    getHighlightedItems(advanceSteps(enterSecondRow().state, 4), ROWS),
  ).toEqual(["apple", "juice"])
})

test("selects the highlighted item of an entered row", () => {
  const { selected } = selectHighlighted(
    advanceSteps(enterSecondRow().state, 1),
    ROW_LENGTHS,
  )

  expect(selected).toEqual({ rowIndex: 1, itemIndex: 1 })
})

test("restarts at the first row after a selection", () => {
  expect(selectHighlighted(enterSecondRow().state, ROW_LENGTHS).state).toEqual(
    INITIAL_SCAN_STATE,
  )
})

test("selects the only item of a row without entering it", () => {
  expect(selectHighlighted(INITIAL_SCAN_STATE, ROW_LENGTHS).selected).toEqual({
    rowIndex: 0,
    itemIndex: 0,
  })
})

test("restarts when the highlighted row no longer exists", () => {
  expect(advanceScan(advanceSteps(INITIAL_SCAN_STATE, 2), [1])).toEqual(
    INITIAL_SCAN_STATE,
  )
})
