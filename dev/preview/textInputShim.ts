import { TextInput } from "react-native";

/** The bottom sheet calls `currentlyFocusedInput` on blur; react-native-web has only the older name. */
export function installTextInputShim(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
