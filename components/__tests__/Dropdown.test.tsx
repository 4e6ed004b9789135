import { act, render, screen } from "@testing-library/react-native"
import { Dimensions, Keyboard } from "react-native"

import Dropdown from "@/components/Dropdown"
import {
  getDropdown,
  openDropdown,
  selectDropdownOption,
} from "@/test/dropdown"

const OPTIONS = [
  { value: "food", label: "Food" },
  { value: "play", label: "Play" },
]

function renderDropdown(props = {}) {
  jest.useFakeTimers()
  const onChange = jest.fn()
  render(
    <Dropdown
      label="Category"
      options={OPTIONS}
      value="food"
      onChange={onChange}
      {...props}
    />,
  )
  return onChange
}

test("exposes the selected option as its value", () => {
  renderDropdown()

  expect(getDropdown("Category")).toHaveAccessibilityValue({ text: "Food" })
})

test("checks only the selected option in the list", async () => {
  renderDropdown()

  await openDropdown("Category")

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(
    "Food",
  )
})

test("reports the value of a chosen option", async () => {
  const onChange = renderDropdown()

  await selectDropdownOption("Category", "Play")

  expect(onChange.mock.calls).toEqual([["play"]])
})

test("does not open while disabled", async () => {
  renderDropdown({ isDisabled: true })

  await openDropdown("Category")

  expect(screen.queryAllByRole("radio")).toEqual([])
})

test("dismisses the keyboard when it opens", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss")
  renderDropdown()

  await openDropdown("Category")

  expect(dismissKeyboard).toHaveBeenCalled()
})

test("closes when the device rotates", async () => {
  renderDropdown()
  await openDropdown("Category")
  const size = Dimensions.get("window")

  act(() =>
    Dimensions.set({
      window: { ...size, width: size.height, height: size.width },
    }),
  )

  expect(screen.queryAllByRole("radio")).toEqual([])
})
