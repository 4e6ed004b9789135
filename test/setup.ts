import "react-native-gesture-handler/jestSetup"

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
)
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)
jest.mock("expo-font", () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
}))

// useScrollOffset warns without a native scroll view.
jest.mock("react-native-reanimated", () => {
  const reanimated = jest.requireActual("react-native-reanimated")
  return {
    ...reanimated,
    __esModule: true,
    useScrollOffset: () => reanimated.useSharedValue(0),
  }
})

// FlashList's own jestSetup replaces the list with an export that does not exist.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 200 }),
}))

// Hermes lacks these built-ins, so no test may pass because Node has them.
Reflect.deleteProperty(Array.prototype, "toSorted")
Reflect.deleteProperty(Array, "fromAsync")
Reflect.deleteProperty(Object, "groupBy")
Reflect.deleteProperty(Map, "groupBy")
for (const name of [
  "PluralRules",
  "Segmenter",
  "ListFormat",
  "RelativeTimeFormat",
  "DisplayNames",
]) {
  Reflect.deleteProperty(Intl, name)
}
