import { impactAsync } from "expo-haptics";

import { haptics } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
}));

it.each([
  ["pageFound", "light"],
  ["captured", "medium"],
] as const)("plays %s as a %s impact", (event, style) => {
  haptics.play(event);
  expect(impactAsync).toHaveBeenLastCalledWith(style);
});

it("handles the library's rejection", () => {
  const rejection = Promise.reject(new Error("No vibrator"));
  const catchRejection = jest.spyOn(rejection, "catch");
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);
  haptics.play("captured");
  expect(catchRejection).toHaveBeenCalled();
});
