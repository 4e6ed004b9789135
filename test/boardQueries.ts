import { screen } from "@testing-library/react-native"

import { buildFoodRecords } from "@/test/builders"
import { queryButton, tapControl } from "@/test/interactions"
import { renderApp } from "@/test/renderApp"

/** Renders the app on `buildFoodRecords(options)` and opens the Food board. */
export async function renderFoodBoard(
  options?: Parameters<typeof buildFoodRecords>[0],
) {
  const services = await renderApp(buildFoodRecords(options))
  await tapControl("Food")
  return services
}

/** Taps each card of the open board and closes its Card display. */
export async function selectCards(...labels: string[]): Promise<void> {
  for (const label of labels) {
    await tapControl(label)
    await tapControl("Close")
  }
}

export function isCardDisplayOpen(): boolean {
  return queryButton("Close") !== null
}

export function getHeading(name: string) {
  return screen.getByRole("heading", { name })
}

/** Returns the URI of every bitmap inside `container`, in tree order. */
export function getPictureUris(
  container: Pick<typeof screen, "queryAllByTestId"> = screen,
): string[] {
  return container
    .queryAllByTestId("bitmap-picture")
    .map((picture) => picture.props.source[0].uri)
}

/** Returns the accessible name of every button whose name matches `pattern`, in tree order. */
export function getButtonNames(pattern: RegExp): string[] {
  return screen
    .queryAllByRole("button", { name: pattern })
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel)
}
