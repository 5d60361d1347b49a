import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

// Metro resolves this entry point to its source, which is the form that the worklets plugin expects.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
