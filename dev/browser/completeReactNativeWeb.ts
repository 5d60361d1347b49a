import { BackHandler, TextInput } from "react-native";

/** Stands in for the parts of React Native that the app uses and react-native-web lacks. */
export function completeReactNativeWeb(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => {} }) });

  // A phone draws no ring around a text field or the target of the screen reader's focus.
  const style = document.createElement("style");
  style.textContent = ':is(input, textarea, [tabindex="-1"]):focus { outline: none; }';
  document.head.append(style);
}
