import { Dimensions } from "react-native"

/** Simulates the system font size, which a browser always reports as 1. */
function overrideFontScale(fontScale: number): void {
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
function preventClickThrough(): void {
  document.addEventListener(
    "touchend",
    (event) => {
      const isCovered =
        event.target instanceof Element &&
        event.target.closest('[aria-hidden="true"] main') !== null
      if (isCovered && event.cancelable) event.preventDefault()
    },
    { passive: false },
  )
}

/** On a phone, Space activates any focused control. react-native-web limits it to buttons. */
function enableSpaceActivation(): void {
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
function orderFocusByPosition(): void {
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

/** On a phone a mounted image loads at once. expo-image makes a browser wait until it has been laid out. */
function disableLazyImageLoading(): void {
  HTMLImageElement.prototype.setAttribute = function (name, value) {
    if (name !== "loading")
      Element.prototype.setAttribute.call(this, name, value)
  }
}

/**
 * A Modal is a plain window on a phone, but an ARIA dialog in a browser, which needs a name. The
 * dropdown library cannot pass one, so its list takes the name of its button.
 */
function labelDropdownDialogs(): void {
  document.addEventListener("focusin", () => {
    const dialog = document.querySelector("[aria-modal]:not([aria-label])")
    if (dialog)
      dialog.ariaLabel =
        document.querySelector('[aria-expanded="true"]')?.ariaLabel ?? null
  })
}

/** Removes the differences between a browser and a phone that the app would otherwise have to know. */
export function emulatePhone(fontScale: number): void {
  overrideFontScale(fontScale)
  preventClickThrough()
  enableSpaceActivation()
  orderFocusByPosition()
  disableLazyImageLoading()
  labelDropdownDialogs()
}
