import {
  addTouch,
  evaluatePress,
  movePress,
  startPress,
} from "@/domain/tapGuard"

const TILE_BOUNDS = { x: 0, y: 0, width: 100, height: 100 }
const STRICT_RULES = { holdMs: 0, isSlideAllowed: false }
const SLIDE_RULES = { holdMs: 0, isSlideAllowed: true }

function buildPress({
  startX = 50,
  pathX = [],
  durationMs = 0,
  beganInLockout = false,
} = {}) {
  const press = startPress(
    { x: startX, y: 50, timestampMs: 1000 },
    TILE_BOUNDS,
    beganInLockout,
  )
  return [startX, ...pathX]
    .map((x) => ({ x, y: 50, timestampMs: 1000 + durationMs }))
    .reduce(movePress, press)
}

test.each([
  { durationMs: 299, expected: "tooShort" },
  { durationMs: 300, expected: null },
  { durationMs: 60_000, expected: null },
])(
  "a press of $durationMs ms against a 300 ms hold has rejection $expected",
  ({ durationMs, expected }) => {
    expect(
      evaluatePress(buildPress({ durationMs }), {
        ...STRICT_RULES,
        holdMs: 300,
      }),
    ).toEqual({ rejection: expected, durationMs })
  },
)

test.each([
  { distanceDp: 9.9, expected: null },
  { distanceDp: 10, expected: "movedTooFar" },
])(
  "a move of $distanceDp dp has rejection $expected",
  ({ distanceDp, expected }) => {
    expect(
      evaluatePress(buildPress({ pathX: [50 + distanceDp] }), STRICT_RULES)
        .rejection,
    ).toBe(expected)
  },
)

test("measures a diagonal move as a straight line", () => {
  const press = movePress(buildPress(), { x: 56, y: 58, timestampMs: 1000 })

  expect(evaluatePress(press, STRICT_RULES).rejection).toBe("movedTooFar")
})

test("rejects a finger that returns after moving too far", () => {
  expect(
    evaluatePress(buildPress({ pathX: [70, 50] }), STRICT_RULES).rejection,
  ).toBe("movedTooFar")
})

test("rejects a short move that lifts outside the tile", () => {
  expect(
    evaluatePress(buildPress({ startX: 98, pathX: [103] }), STRICT_RULES)
      .rejection,
  ).toBe("releasedOutside")
})

test("rejects a long press that began in the lockout", () => {
  expect(
    evaluatePress(
      buildPress({ beganInLockout: true, durationMs: 5000 }),
      STRICT_RULES,
    ).rejection,
  ).toBe("lockedOut")
})

test.each([
  { position: "on the tile", x: 20, expected: "secondTouch" },
  { position: "elsewhere", x: 300, expected: null },
])("a second finger $position gives rejection $expected", ({ x, expected }) => {
  expect(
    evaluatePress(addTouch(buildPress(), { x, y: 20 }), STRICT_RULES).rejection,
  ).toBe(expected)
})

describe("with sliding allowed", () => {
  test("accepts any move within the tile", () => {
    expect(
      evaluatePress(buildPress({ pathX: [95] }), SLIDE_RULES).rejection,
    ).toBeNull()
  })

  test("accepts a second finger", () => {
    expect(
      evaluatePress(addTouch(buildPress(), { x: 20, y: 20 }), SLIDE_RULES)
        .rejection,
    ).toBeNull()
  })

  test("rejects a finger that lifts outside the tile", () => {
    expect(
      evaluatePress(buildPress({ pathX: [130] }), SLIDE_RULES).rejection,
    ).toBe("releasedOutside")
  })
})
