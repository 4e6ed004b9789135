import { fireEvent, render, screen } from "@testing-library/react-native"
import { useReducedMotion } from "react-native-reanimated"
import ToggleSwitch from "toggle-switch-react-native"

import SwitchRow from "@/components/SwitchRow"

jest.mock("react-native-reanimated", () => ({ useReducedMotion: jest.fn() }))

function renderSwitchRow(props = {}) {
  jest.useFakeTimers()
  const onChange = jest.fn()
  render(<SwitchRow title="Speech" isOn onChange={onChange} {...props} />)
  return onChange
}

test.each([true, false])("reports the opposite of isOn=%s", (isOn) => {
  const onChange = renderSwitchRow({ isOn })

  fireEvent.press(screen.getByRole("switch", { name: "Speech", checked: isOn }))

  expect(onChange.mock.calls).toEqual([[!isOn]])
})

test("ignores a press while disabled", () => {
  const onChange = renderSwitchRow({ isDisabled: true })

  fireEvent.press(screen.getByRole("switch", { disabled: true }))

  expect(onChange).not.toHaveBeenCalled()
})

test("does not animate under Reduce Motion", () => {
  jest.mocked(useReducedMotion).mockReturnValueOnce(true)

  renderSwitchRow()

  expect(screen.UNSAFE_getByType(ToggleSwitch).props.animationSpeed).toBe(0)
})
