import { fireEvent, screen } from "@testing-library/react-native"
import { View } from "react-native"

import { advanceTime } from "@/test/interactions"

export function getDropdown(name: string) {
  return screen.getByRole("combobox", { name })
}

/** The list opens from the callback of `measure`, which the mocked View never calls by itself. */
export async function openDropdown(name: string): Promise<void> {
  jest.mocked(View.prototype.measure).withImplementation(
    (callback) => callback(0, 0, 200, 48, 16, 300),
    () => void fireEvent.press(getDropdown(name)),
  )
  await advanceTime(0)
}

export async function selectDropdownOption(
  dropdownName: string,
  optionName: string,
): Promise<void> {
  await openDropdown(dropdownName)
  fireEvent.press(screen.getByRole("radio", { name: optionName }))
  await advanceTime(0)
}
