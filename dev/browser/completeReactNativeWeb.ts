import { BackHandler, TextInput } from "react-native";

/** Stands in for the parts of React Native that the app uses and react-native-web lacks. */
export function completeReactNativeWeb(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => {} }) });

  // Moving a phone's screen reader focus draws no keyboard focus ring.
  const style = document.createElement("style");
  style.textContent = '[tabindex="-1"]:focus { outline: none; }';
  document.head.append(style);
}
