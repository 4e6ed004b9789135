import { Dimensions } from "react-native"

/** Simulates the system font size, which a browser always reports as 1. */
export function overrideFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get
  Dimensions.get = (dimension) =>
    Object.assign(getDimensions(dimension), { fontScale })
  Dimensions.addEventListener("change", ({ window }) =>
    Object.assign(window, { fontScale }),
  )
}

/**
 * A browser turns a touch into a click on whatever is under the finger when it lifts. On a phone a
 * touch belongs to the view that it began on, so it does nothing once another screen covers that view.
 */
export function preventClickThrough(): void {
  document.addEventListener(
    "touchend",
    (event) => {
      const isCovered =
        event.target instanceof Element &&
        !event.target.checkVisibility({ visibilityProperty: true })
      if (isCovered && event.cancelable) event.preventDefault()
    },
    { passive: false },
  )
}

/** On a phone, Space activates any focused control. react-native-web limits it to buttons. */
export function enableSpaceActivation(): void {
  document.addEventListener("keydown", (event) => {
    const { key, repeat, target } = event
    if (key !== " " || !(target instanceof HTMLElement)) return
    if (
      !["switch", "checkbox", "radio", "combobox"].includes(target.role ?? "")
    )
      return
    event.preventDefault()
    if (!repeat) target.click()
  })
}

/**
 * A phone orders the focus by position; a browser by the document, whose order list recycling
 * shuffles. This sorts the absolutely positioned cells of each list before Tab is handled.
 */
export function orderFocusByPosition(): void {
  document.addEventListener("keydown", ({ key }) => {
    if (key !== "Tab") return
    const cells = [
      ...document.querySelectorAll<HTMLElement>(
        '[style*="position: absolute"][style*="top:"][style*="left:"]:has(button)',
      ),
    ]
    cells.sort(
      (first, second) =>
        first.offsetTop - second.offsetTop ||
        first.offsetLeft - second.offsetLeft,
    )
    // Unlike append, moveBefore keeps the focus.
    for (const cell of cells) cell.parentElement?.moveBefore(cell, null)
  })
}
