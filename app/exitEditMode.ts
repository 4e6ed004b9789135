import { CommonActions, type NavigationAction } from "@react-navigation/native"

/** Returns to Home and removes Edit mode from the stack, so that no back action re-enters it. */
export function exitEditMode(navigation: {
  dispatch(action: NavigationAction): void
}): void {
  navigation.dispatch(CommonActions.reset({ routes: [{ name: "Home" }] }))
}
